import type { ReactElement } from 'react';

import type { CalendarDate } from '../../lib/dates';
import { chooseLandscape, Landscape } from '../Landscape';
import { Photo } from './Photo';

interface CoverProps {
  url: string | null | undefined;
  /** The record's id and date choose its landscape. */
  id: string;
  date?: CalendarDate;
  variant?: 'small' | 'full';
}

/** Fills its parent with a record's photo, or with a landscape when none can be shown. */
export function Cover({ url, id, date, variant }: CoverProps): ReactElement {
  const landscape = <Landscape {...chooseLandscape(id, date)} />;
  return url ? <Photo url={url} variant={variant} fallback={landscape} /> : landscape;
}
