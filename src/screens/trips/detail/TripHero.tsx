import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import { createFileName } from '../../../adapters/files';
import { api, type TripDetail } from '../../../api/generated';
import { ContentMenu } from '../../../components/ContentMenu';
import { DetailHero } from '../../../components/DetailHero';
import { IconButton } from '../../../components/IconButton';
import { Cover } from '../../../components/photos/Cover';
import { useToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../store/hooks';
import { VisibilityBadge } from '../VisibilityBadge';
import { useTripLink } from './useTripLink';

export function TripHero({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { files } = useAdapters();
  const { isShareable, shareLink } = useTripLink(trip);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function exportEvent(): Promise<void> {
    const options = { subscribe: false, forceRefetch: true };
    const request = api.endpoints.getTripEvent.initiate({ id: trip.id }, options);
    const content = String(await dispatch(request).unwrap());
    const fileName = createFileName(trip.title, 'ics');
    await files.exportFile({ fileName, mimeType: 'text/calendar', content });
  }

  return (
    <>
      <DetailHero
        tags={<VisibilityBadge visibility={trip.visibility} isOnCover />}
        actions={
          <>
            {isShareable && (
              <IconButton icon={Share2} label={t('common.share')} onPress={shareLink} />
            )}
            <IconButton
              icon={Ellipsis}
              label={t('common.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      >
        <Cover url={trip.coverUrl} id={trip.id} date={trip.startDate} variant="full" />
      </DetailHero>
      <ContentMenu
        title={trip.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        targetType="trip"
        targetId={trip.id}
        author={trip.guide}
        onBlocked={trip.isJoined ? undefined : navigation.goBack}
        actions={[
          trip.status === 'published' && {
            label: t('trips.card.addToCalendar'),
            icon: CalendarPlus,
            onPress: () => exportEvent().catch(toast.showError),
          },
          trip.isGuide && {
            label: t('trips.tools.duplicate'),
            icon: Copy,
            onPress: () => navigation.navigate('DuplicateTrip', { tripId: trip.id }),
          },
        ]}
      />
    </>
  );
}
