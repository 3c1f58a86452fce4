import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import type { TripDetail } from '../../../api/generated';
import { useToast } from '../../../components/Toast';
import { useShareLink } from '../../../components/useShareLink';
import { useConfig } from '../../../config';
import { formatDateRange } from '../../../lib/dates';

interface TripLink {
  /** False when the link would open nothing: a draft, or a link trip without its token. */
  isShareable: boolean;
  copyLink: () => void;
  shareLink: () => void;
}

export function useTripLink(trip: TripDetail): TripLink {
  const { t } = useTranslation();
  const toast = useToast();
  const { sharing } = useAdapters();
  const { webUrl } = useConfig();
  const shareLink = useShareLink();
  const query = trip.inviteToken ? `?inviteToken=${trip.inviteToken}` : '';
  const path = `/trips/${trip.id}${query}`;
  const message = `${trip.title}, ${formatDateRange(trip.startDate, trip.endDate)}`;
  const confirmCopy = (): void => toast.showMessage(t('common.linkCopied'));
  return {
    isShareable: trip.status !== 'draft' && (trip.visibility !== 'link' || query !== ''),
    copyLink: () => sharing.copyText(webUrl + path).then(confirmCopy, toast.showError),
    shareLink: () => shareLink(path, message),
  };
}
