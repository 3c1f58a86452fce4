import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Backpack from 'lucide-react-native/icons/backpack';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter, TripDetail } from '../../../api/generated';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { type GarageVehicle, selectGarage, selectVehicles } from '../../../store/garage/selectors';
import { useAppSelector } from '../../../store/hooks';
import type { Tone } from '../../../theme/tokens';
import { listChecklistItems } from '../../garage/checklist/checklistItems';
import { formatJobs, formatReading } from '../../garage/garageText';
import { ProgressBar } from '../../garage/ProgressBar';
import { formatLength } from '../../tracks/trackText';
import { getServiceCheck, listTripVehicles, type ServiceCheck } from './serviceCheck';

const STATUS_TONES: Record<ServiceCheck['status'], Tone> = {
  overdue: 'danger',
  dueOnTrip: 'warning',
  dueSoon: 'warning',
  ok: 'accent',
  noRecord: 'neutral',
};

interface TripPreparationProps {
  trip: TripDetail;
  routeKm: number | undefined;
}

/** The state of the rider's vehicle and gear. It reads only the garage, so it works offline. */
export function TripPreparation({ trip, routeKm }: TripPreparationProps): ReactElement | null {
  const vehicles = listTripVehicles(trip, useAppSelector(selectVehicles));
  const isRiding = trip.isJoined || trip.isGuide;
  if (vehicles.length === 0 && !isRiding) {
    return null;
  }
  return (
    <RowGroup>
      {vehicles.map(vehicle => (
        <ServiceCheckRow key={vehicle.id} vehicle={vehicle} routeKm={routeKm} />
      ))}
      {isRiding && <PackingRow />}
    </RowGroup>
  );
}

/** "in 120 km, route 184 km". */
function formatDetails(t: TFunction, check: ServiceCheck, meter: Meter, routeKm?: number): string {
  if (check.status === 'noRecord') {
    return t('tripPlan.service.logFirst');
  }
  const parts: string[] = [];
  const remaining = check.jobs[0]?.remaining ?? 0;
  if (remaining !== 0) {
    const reading = formatReading(Math.abs(remaining), meter);
    parts.push(t(remaining < 0 ? 'tripPlan.service.over' : 'tripPlan.service.left', { reading }));
  }
  if (routeKm !== undefined && meter === 'km') {
    parts.push(t('tripPlan.service.route', { length: formatLength(t, routeKm) }));
  }
  return parts.join(', ');
}

interface ServiceCheckRowProps {
  vehicle: GarageVehicle;
  routeKm: number | undefined;
}

function ServiceCheckRow({ vehicle, routeKm }: ServiceCheckRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const check = getServiceCheck(vehicle, routeKm);
  const { status, jobs } = check;
  const [nearestJob] = jobs;
  const jobCodes = jobs.map(job => job.code);

  function openGarage(): void {
    if (status === 'ok') {
      navigation.navigate('Vehicle', { vehicleId: vehicle.id });
    } else {
      navigation.navigate('NewServiceEntry', { vehicleId: vehicle.id, jobCodes });
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={Wrench} tone={STATUS_TONES[status]} />}
      title={t(`tripPlan.service.${status}`, {
        job:
          nearestJob?.code === 'oil' ? t('tripPlan.service.oil') : formatJobs(jobCodes.slice(0, 1)),
      })}
      titleLines={0}
      subtitle={[vehicle.name, formatDetails(t, check, vehicle.meter, routeKm)]
        .filter(Boolean)
        .join(' · ')}
      onPress={openGarage}
    >
      {jobs.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {formatJobs(jobCodes)}
        </Text>
      )}
    </ListRow>
  );
}

function PackingRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = listChecklistItems(useAppSelector(selectGarage).checklistItems);
  const checkedCount = items.filter(item => item.checked).length;
  const hasItems = items.length > 0;
  return (
    <ListRow
      leading={<IconTile icon={Backpack} />}
      title={t('tripPlan.packing')}
      subtitle={
        hasItems
          ? t('garage.checklist.packed', { checkedCount, totalCount: items.length })
          : undefined
      }
      onPress={() => navigation.navigate('Checklist')}
    >
      {hasItems && <ProgressBar progress={checkedCount / items.length} />}
    </ListRow>
  );
}
