import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';

/** `YYYY-MM-DD`. It stays a string, so that no time zone can shift it. */
export type CalendarDate = string;

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Today in `timeZone`, or on this device. */
export function getToday(timeZone?: string): CalendarDate {
  const [month, day, year] = new Date()
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Formats a calendar date or an ISO timestamp with a date-fns pattern, in the app's language. */
export function formatDate(isoDate: string, pattern = 'd MMM yyyy'): string {
  const locale = i18next.language === 'ru' ? ru : enGB;
  // Russian month abbreviations end in a full stop, which the design omits.
  return format(parseISO(isoDate), pattern, { locale }).replace(/\./g, '');
}

/** "23 Jan", with the year unless it is the current one. */
export function formatShortDate(isoDate: string): string {
  const isCurrentYear = parseISO(isoDate).getFullYear() === new Date().getFullYear();
  return formatDate(isoDate, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
}

/** "23 Jan, 08:30", on this device's clock. `timestamp` is in milliseconds since the epoch. */
export function formatDateTime(timestamp: number): string {
  return formatDate(new Date(timestamp).toISOString(), 'd MMM, HH:mm');
}

export function formatDateRange(start: CalendarDate, end: CalendarDate): string {
  if (start === end) {
    return formatShortDate(end);
  }
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  return isSameMonth
    ? `${formatDate(start, 'd')}–${formatShortDate(end)}`
    : `${formatDate(start, 'd MMM')} – ${formatShortDate(end)}`;
}

/** The age of a post: "Just now", "5 min ago", "2 h ago", "Yesterday" or its date. */
export function formatAge(timestamp: string): string {
  const date = parseISO(timestamp);
  const minutes = Math.floor((Date.now() - date.getTime()) / 60_000);
  if (minutes < 1) {
    return i18next.t('common.age.now');
  }
  if (minutes < 60) {
    return i18next.t('common.age.minutes', { minutes });
  }
  if (isToday(date)) {
    return i18next.t('common.age.hours', { hours: Math.floor(minutes / 60) });
  }
  return isYesterday(date) ? i18next.t('common.yesterday') : formatShortDate(timestamp);
}

/** Reads "8:30", "08.30", "830" or "8" as `HH:mm`. Returns null otherwise. */
export function parseTime(text: string): string | null {
  const match = /^([01]?\d|2[0-3])(?:[:., -]?([0-5]\d))?$/.exec(text.trim());
  return match ? `${match[1]?.padStart(2, '0')}:${match[2] ?? '00'}` : null;
}
