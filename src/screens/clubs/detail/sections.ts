import type { ReactElement } from 'react';

import type { ClubDetail } from '../../../api/generated';

export const SECTIONS = ['news', 'chat', 'trips', 'members'] as const;

export type Section = (typeof SECTIONS)[number];

export interface SectionProps {
  club: ClubDetail;
  /** Scrolls with the section's list. */
  header: ReactElement;
  refetchClub: () => PromiseLike<unknown>;
}
