import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  api,
  type CompletionOffer,
  type TripDetail,
  useCloseCompletionOfferMutation,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { useToast } from '../../../components/Toast';
import { type GarageVehicle, selectVehicles } from '../../../store/garage/selectors';
import { queueReadingUpdate } from '../../../store/garage/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { formatReading } from '../../garage/garageText';
import { getServiceSchedule, roundReading } from '../../garage/serviceSchedule';
import { listTripVehicles } from './serviceCheck';

interface CompletionOffersProps {
  trip: TripDetail;
  routeKm: number | undefined;
}

/** Each offer is shown until the rider accepts or declines it, on any of their devices. */
export function CompletionOffers({ trip, routeKm }: CompletionOffersProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const garage = useAppSelector(selectVehicles);
  const [requestClosing, { isLoading, originalArgs }] = useCloseCompletionOfferMutation();
  const distance = roundReading(routeKm ?? 0);
  const hasStoryOffer = trip.completionOffers.includes('story');
  const vehicles =
    distance > 0 && trip.completionOffers.includes('odometer')
      ? listTripVehicles(trip, garage).filter(vehicle => vehicle.meter === 'km')
      : [];
  if (vehicles.length === 0 && !hasStoryOffer) {
    return null;
  }

  /** `onClosed` runs only after the server has recorded the answer, so it cannot run twice. */
  async function closeOffer(offer: CompletionOffer, onClosed?: () => void): Promise<void> {
    const { error } = await requestClosing({ id: trip.id, offer });
    if (error) {
      toast.showError(error);
      return;
    }
    dispatch(
      api.util.updateQueryData('getTrip', { id: trip.id }, draft => {
        draft.completionOffers = draft.completionOffers.filter(other => other !== offer);
      }),
    );
    onClosed?.();
  }

  function renderButtons(offer: CompletionOffer, onAccepted: () => void): ReactElement {
    return (
      <Row isWrapping style={styles.buttons}>
        <Button
          variant="secondary"
          isSmall
          label={t(`tripPlan.offers.accept.${offer}`)}
          isLoading={isLoading && originalArgs?.offer === offer}
          onPress={() => closeOffer(offer, onAccepted)}
        />
        <Button
          variant="text"
          isSmall
          label={t('tripPlan.offers.skip')}
          accessibleLabel={t(`tripPlan.offers.decline.${offer}`)}
          isDisabled={isLoading}
          onPress={() => closeOffer(offer)}
        />
      </Row>
    );
  }

  function renderOdometerOffer(vehicle: GarageVehicle): ReactElement {
    const { currentReading } = getServiceSchedule(vehicle);
    const reading = roundReading(currentReading + distance);
    const texts = { name: vehicle.name, reading: formatReading(reading, 'km') };
    function addDistance(): void {
      dispatch(queueReadingUpdate(vehicle, reading));
      toast.showMessage(t('tripPlan.offers.added', texts));
    }
    return (
      <ListRow
        key={vehicle.id}
        leading={<IconTile icon={Gauge} />}
        title={t('tripPlan.offers.addDistance', { distance: formatReading(distance, 'km') })}
        titleLines={0}
        subtitle={t('tripPlan.offers.newReading', texts)}
      >
        {renderButtons('odometer', addDistance)}
      </ListRow>
    );
  }

  const openStoryEditor = (): void => navigation.navigate('NewStory', { tripId: trip.id });
  return (
    <RowGroup>
      {vehicles.map(renderOdometerOffer)}
      {hasStoryOffer && (
        <ListRow
          leading={<IconTile icon={Camera} />}
          title={t('tripPlan.offers.postStory')}
          subtitle={t('tripPlan.offers.storyHint')}
        >
          {renderButtons('story', openStoryEditor)}
        </ListRow>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.xs } });
