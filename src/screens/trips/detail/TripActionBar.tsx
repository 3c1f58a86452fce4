import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  api,
  type TripDetail,
  useJoinTripMutation,
  useLeaveTripMutation,
} from '../../../api/generated';
import { BottomBar } from '../../../components/BottomBar';
import { Button, type ButtonProps } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../store/hooks';
import { getPriceText, getSeatsText } from '../tripText';

export function TripActionBar({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const confirm = useConfirm();
  const [joinTrip, { isLoading: isJoining }] = useJoinTripMutation();
  const [leaveTrip, { isLoading: isLeaving }] = useLeaveTripMutation();
  const { id } = trip;

  async function submitJoin(): Promise<void> {
    const joinedTrip = await joinTrip({ id, joinRequest: {} }).unwrap();
    // Shows the seat without waiting for the refetch.
    dispatch(api.util.updateQueryData('getTrip', { id }, () => joinedTrip));
  }

  async function confirmLeave(): Promise<void> {
    const question = {
      title: t('trips.card.leaveTitle'),
      message: t('trips.card.leaveMessage'),
      confirmLabel: t('trips.card.leave'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      await leaveTrip({ id }).unwrap();
    }
  }

  function getAction(): ButtonProps | undefined {
    if (trip.canEdit) {
      return {
        label: t('common.edit'),
        variant: 'secondary',
        onPress: () => navigation.navigate('EditTrip', { tripId: id }),
      };
    }
    if (trip.canLeave) {
      return {
        label: t('trips.card.leave'),
        variant: 'secondary',
        isLoading: isLeaving,
        onPress: () => confirmLeave().catch(toast.showError),
      };
    }
    if (trip.canJoin) {
      const isFull = trip.seatsLeft === 0;
      return {
        label: t(isFull ? 'trips.full' : 'trips.card.join'),
        isDisabled: isFull,
        isLoading: isJoining,
        onPress: () => submitJoin().catch(toast.showError),
      };
    }
  }

  const action = getAction();
  return (
    <BottomBar>
      <Row isSpread>
        <View style={styles.price}>
          <Text variant="cardTitle">{getPriceText(t, trip.price)}</Text>
          <Text variant="metadata">{getSeatsText(t, trip.seatsLeft)}</Text>
        </View>
        {action && <Button {...action} style={styles.action} />}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ price: { flexShrink: 1 }, action: { minWidth: 140 } });
