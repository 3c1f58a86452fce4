import type { ReactElement } from 'react';

import type { ClubDetail } from '../../../api/generated';
import type { PagedListState } from '../../../api/usePagedList';

export const SECTIONS = ['news', 'chat', 'trips', 'members'] as const;

export type Section = (typeof SECTIONS)[number];

export interface SectionProps {
  club: ClubDetail;
  /** Scrolls with the section's list. */
  header: ReactElement;
  refetchClub: () => PromiseLike<unknown>;
}

/** Makes a pull on `list` refresh the club in its header too. */
export function addClubRefetch<Item>(
  list: PagedListState<Item>,
  refetchClub: SectionProps['refetchClub'],
): PagedListState<Item> {
  return { ...list, refetch: () => Promise.all([list.refetch(), refetchClub()]) };
}
