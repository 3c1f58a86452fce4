import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import type { TripDetail } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { StatCard } from '../../../components/StatCard';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { VehicleTypeIcons } from '../../../components/VehicleTypeIcons';
import { formatCoordinates } from '../../../lib/coordinates';
import { DifficultyBars } from '../DifficultyBars';

export function TripStats({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const difficulty = (
    <Row>
      <DifficultyBars difficulty={trip.difficulty} />
      <Text variant="cardTitle">{trip.difficulty}/5</Text>
    </Row>
  );
  return (
    <StatCard
      stats={[
        { label: t('trips.difficulty.label'), value: difficulty },
        {
          label: t('trips.card.seats'),
          value: t('trips.card.seatsTaken', {
            taken: trip.seats - trip.seatsLeft,
            total: trip.seats,
          }),
        },
        { label: t('trips.card.vehicles'), value: <VehicleTypeIcons types={trip.vehicleTypes} /> },
      ]}
    />
  );
}

export function TripLogistics({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { externalLinks } = useAdapters();
  const navigation = useNavigation();
  const { club } = trip;
  const meetPoint = { lat: trip.meetLat, lng: trip.meetLng };
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={MapPin} />}
        title={trip.meetLabel || formatCoordinates(meetPoint)}
        titleLines={0}
        subtitle={
          trip.meetTime
            ? t('trips.card.meetAt', { time: trip.meetTime.slice(0, 5) })
            : t('trips.card.meetingPoint')
        }
        action={
          <Button
            variant="secondary"
            isSmall
            label={t('trips.card.route')}
            onPress={() => externalLinks.openYandexMaps(meetPoint).catch(toast.showError)}
          />
        }
      />
      {trip.destination !== '' && (
        <ListRow
          leading={<IconTile icon={Flag} />}
          title={trip.destination}
          titleLines={0}
          subtitle={t('trips.card.destination')}
        />
      )}
      {trip.lodging !== '' && (
        <ListRow
          leading={<IconTile icon={BedDouble} />}
          title={trip.lodging}
          titleLines={0}
          subtitle={t('trips.card.lodging')}
        />
      )}
      {club && (
        <ListRow
          leading={<IconTile icon={Users} />}
          title={club.name}
          subtitle={t('trips.card.membersOnly')}
          onPress={() => navigation.navigate('Club', { clubId: club.id })}
        />
      )}
    </RowGroup>
  );
}
