import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagTriangleRight from 'lucide-react-native/icons/flag-triangle-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripDetail } from '../../../api/generated';
import { Notice } from '../../../components/Notice';
import { selectVehicles } from '../../../store/garage/selectors';
import { useAppSelector } from '../../../store/hooks';

/** The one thing that the viewer most needs to know about the trip's state, if any. */
export function TripNotice({ trip }: { trip: TripDetail }): ReactElement | null {
  const { t } = useTranslation();
  const garage = useAppSelector(selectVehicles);
  if (trip.status === 'draft') {
    return <Notice icon={EyeOff} tone="neutral" text={t('trips.notices.draft')} />;
  }
  if (trip.status === 'cancelled') {
    const text = [t('trips.notices.cancelled'), trip.cancellationReason].join(' ').trim();
    return <Notice icon={Ban} tone="danger" text={text} />;
  }
  if (trip.status === 'completed') {
    return null;
  }
  if (trip.hasEnded) {
    const key = trip.isGuide ? 'trips.notices.uncompleted' : 'trips.notices.ended';
    return <Notice icon={FlagTriangleRight} text={t(key)} />;
  }
  if (trip.waitlistPosition !== null) {
    const text = t('trips.notices.waitlisted', { position: trip.waitlistPosition });
    return <Notice icon={Hourglass} text={text} />;
  }
  if (!trip.isGuide && !trip.isJoined && !trip.canJoin) {
    return <Notice icon={Ban} tone="neutral" text={t('trips.errors.trip_not_joinable')} />;
  }
  const vehicles = trip.myVehicle ? [trip.myVehicle] : garage;
  const hasFittingVehicle = vehicles.some(vehicle => trip.vehicleTypes.includes(vehicle.type));
  if (!trip.isGuide && vehicles.length > 0 && !hasFittingVehicle) {
    const types = trip.vehicleTypes.map(type => t(`common.vehicleTypes.${type}`)).join(', ');
    return <Notice icon={TriangleAlert} text={t('trips.notices.vehicleMismatch', { types })} />;
  }
  return null;
}
