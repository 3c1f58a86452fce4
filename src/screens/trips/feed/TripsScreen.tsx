import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegions } from '../../../api/useRegions';
import { AppBar } from '../../../components/AppBar';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { useCurrentUser } from '../../../store/hooks';
import { NotificationBell } from '../../notifications/NotificationBell';
import { MyTrips } from './MyTrips';
import { TripCalendar } from './TripCalendar';
import { TripFeed } from './TripFeed';
import { NO_FILTERS, TripFilterBar } from './TripFilterBar';

const VIEWS = ['feed', 'calendar', 'mine'] as const;

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionIds } = useCurrentUser();
  const { getRegionName } = useRegions();
  const [view, setView] = useState<(typeof VIEWS)[number]>('feed');
  const [filters, setFilters] = useState(NO_FILTERS);
  return (
    <Screen>
      <AppBar
        title={t('common.tabs.Trips')}
        subtitle={regionIds.map(getRegionName).filter(Boolean).join(' · ')}
      >
        <IconButton
          icon={Award}
          label={t('trips.guides.title')}
          onPress={() => navigation.navigate('TopGuides')}
        />
        <NotificationBell />
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('trips.editor.newTitle')}
          onPress={() => navigation.navigate('NewTrip')}
        />
      </AppBar>
      <Stack gap="sm" isFlexible>
        <Stack hasGutter>
          <SegmentedControl
            options={VIEWS.map(value => ({ value, label: t(`trips.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Stack>
        {view !== 'mine' && <TripFilterBar filters={filters} onChange={setFilters} />}
        {view === 'feed' && (
          <TripFeed filters={filters} onResetFilters={() => setFilters(NO_FILTERS)} />
        )}
        {view === 'calendar' && <TripCalendar filters={filters} />}
        {view === 'mine' && <MyTrips onFindTrip={() => setView('feed')} />}
      </Stack>
    </Screen>
  );
}
