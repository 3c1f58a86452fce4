import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripSummary } from '../../api/generated';
import { useRegions } from '../../api/useRegions';
import { Avatar } from '../../components/Avatar';
import { Card, Divider } from '../../components/Card';
import { Cover } from '../../components/photos/Cover';
import { Row, Stack } from '../../components/Stack';
import { Rating } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { VehicleTypeIcons } from '../../components/VehicleTypeIcons';
import { formatDateRange } from '../../lib/dates';
import { spacing } from '../../theme/tokens';
import { DifficultyBars } from './DifficultyBars';
import { GuideBadge } from './GuideBadge';
import { getDifficultyName, getPriceText, getSeatsText } from './tripText';
import { VisibilityBadge } from './VisibilityBadge';

export const TripCard = memo(function TripCard({ trip }: { trip: TripSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRegionName } = useRegions();
  return (
    <Card onPress={() => navigation.navigate('Trip', { tripId: trip.id })}>
      <View style={styles.cover}>
        <Cover url={trip.coverUrl} id={trip.id} date={trip.startDate} />
        <Row isSpread style={styles.coverTags}>
          <VisibilityBadge visibility={trip.visibility} isOnCover />
          {trip.isJoined ? (
            <Tag label={t('trips.states.going')} icon={Check} tone="solid" />
          ) : (
            <Tag
              label={getSeatsText(t, trip.seatsLeft)}
              tone={trip.seatsLeft ? 'overlayLight' : 'overlayDark'}
            />
          )}
        </Row>
      </View>
      <Stack gap="sm" style={styles.body}>
        <Stack gap="xs">
          <Row isSpread>
            <Text variant="overline">{formatDateRange(trip.startDate, trip.endDate)}</Text>
            <Text variant="metadata" numberOfLines={1} style={styles.shrinking}>
              {getRegionName(trip.regionId)}
            </Text>
          </Row>
          <Text variant="cardTitle">{trip.title}</Text>
        </Stack>
        <Row isSpread>
          <Row isWrapping>
            <VehicleTypeIcons types={trip.vehicleTypes} />
            <Row>
              <DifficultyBars difficulty={trip.difficulty} />
              <Text variant="caption" color="textSecondary">
                {getDifficultyName(t, trip.difficulty)}
              </Text>
            </Row>
          </Row>
          <Text variant="section">{getPriceText(t, trip.price)}</Text>
        </Row>
        <Divider />
        <Row style={styles.guide}>
          <Avatar user={trip.guide} size={28} />
          <Text variant="control" numberOfLines={1} style={styles.shrinking}>
            {trip.guide?.name ?? t('common.deletedUser')}
          </Text>
          <GuideBadge badge={trip.guideBadge} />
          {trip.guideRating !== null && (
            <View style={styles.rating}>
              <Rating value={trip.guideRating} />
            </View>
          )}
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { height: 124 },
  coverTags: { padding: spacing.md },
  body: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  shrinking: { flexShrink: 1 },
  guide: { marginTop: 2 },
  rating: { marginLeft: 'auto' },
});
