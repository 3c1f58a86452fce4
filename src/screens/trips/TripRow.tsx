import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MyTrip, TripSummary } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { Cover } from '../../components/photos/Cover';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../lib/dates';
import { useCurrentUser } from '../../store/hooks';
import { radius, spacing, type Tone } from '../../theme/tokens';
import { GuideBadge } from './GuideBadge';
import { getTripState, type TripState } from './tripState';
import { getSeatsText } from './tripText';
import { VisibilityBadge } from './VisibilityBadge';

const STATE_TONES: Record<TripState, Tone> = {
  draft: 'neutral',
  cancelled: 'danger',
  completed: 'neutral',
  reviewable: 'warning',
  uncompleted: 'warning',
  ended: 'neutral',
  guiding: 'accent',
  going: 'accent',
  waitlisted: 'warning',
};

interface TripRowProps {
  trip: TripSummary & Partial<MyTrip>;
}

/** The compact form of a trip, for the calendar, the viewer's own trips and profiles. */
export const TripRow = memo(function TripRow({ trip }: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getTripState(trip, useCurrentUser().id);
  const dates = formatDateRange(trip.startDate, trip.endDate);
  const hasSeats = trip.status === 'published' && !trip.hasEnded;
  return (
    <ListRow
      title={trip.title}
      subtitle={hasSeats ? `${dates} · ${getSeatsText(t, trip.seatsLeft)}` : dates}
      leading={
        <View style={styles.thumbnail}>
          <Cover url={trip.coverUrl} id={trip.id} date={trip.startDate} />
        </View>
      }
      trailing={null}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <Row isWrapping gap="xs" style={styles.tags}>
        <VisibilityBadge visibility={trip.visibility} />
        {state ? (
          <Tag
            label={t(`trips.states.${state}`)}
            tone={STATE_TONES[state]}
            icon={state === 'going' ? Check : undefined}
          />
        ) : (
          <GuideBadge badge={trip.guideBadge} />
        )}
      </Row>
      {Boolean(trip.cancellationReason) && (
        <Text variant="caption" color="textSecondary" style={styles.tags}>
          {trip.cancellationReason}
        </Text>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, borderRadius: radius.input, overflow: 'hidden' },
  tags: { marginTop: spacing.xs },
});
