import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import i18next from 'i18next';

import type { ChatMessage, ChatSummary, SystemEvent } from '../../api/generated';
import { useRegions } from '../../api/useRegions';
import { formatDate, formatDateRange, formatShortDate } from '../../lib/dates';
import { formatMoney } from '../../lib/numbers';

export function useChatTitle({
  id,
  kind,
  title,
}: Pick<ChatSummary, 'id' | 'kind' | 'title'>): string {
  const { getRegionName } = useRegions();
  return (kind === 'region' && getRegionName(id)) || title;
}

export function formatDay(timestamp: string): string {
  if (isToday(timestamp)) {
    return i18next.t('common.today');
  }
  return isYesterday(timestamp) ? i18next.t('common.yesterday') : formatShortDate(timestamp);
}

export function formatTimeOrDate(timestamp: string): string {
  return isToday(timestamp) ? formatDate(timestamp, 'HH:mm') : formatShortDate(timestamp);
}

function formatEventDetail(event: SystemEvent, detail: string): string {
  if (event === 'dates_changed') {
    const [startDate = '', endDate = startDate] = detail.split('/');
    return formatDateRange(startDate, endDate);
  }
  if (event === 'price_changed') {
    return Number(detail) ? formatMoney(Number(detail)) : i18next.t('chats.free');
  }
  return detail;
}

export function describeSystemEvent(event: SystemEvent, detail: string | null): string {
  const label = i18next.t(`chats.events.${event}`);
  return detail ? `${label}: ${formatEventDetail(event, detail)}` : label;
}

/** One line for the chat list. A group chat names the sender. */
export function describeLastMessage(
  { systemEvent, text, sender }: ChatMessage,
  { isOwn, isGroup }: { isOwn: boolean; isGroup: boolean },
): string {
  if (systemEvent) {
    return describeSystemEvent(systemEvent, text);
  }
  const content = text ?? i18next.t('photos.photo');
  const author = isOwn ? i18next.t('chats.you') : isGroup && sender?.name.split(' ')[0];
  return author ? `${author}: ${content}` : content;
}
