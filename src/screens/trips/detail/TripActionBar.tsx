import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type TripDetail,
  useJoinTripMutation,
  useJoinTripWaitlistMutation,
  useLeaveTripMutation,
  useLeaveTripWaitlistMutation,
  useUpdateTripMutation,
} from '../../../api/generated';
import { Button, type ButtonProps } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { getPriceText, getSeatsText } from '../tripText';
import { useStoreTrip } from './tripCache';

/** The price, the seats and the viewer's main action. */
export function TripActionBar({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const action = useMainAction(trip);
  return (
    <Row isWrapping>
      <View style={styles.price}>
        <Text variant="cardTitle">{getPriceText(t, trip.price)}</Text>
        <Text variant="metadata">
          {trip.status === 'published'
            ? getSeatsText(t, trip.seatsLeft)
            : t(`trips.states.${trip.status}`)}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </Row>
  );
}

function useMainAction(trip: TripDetail): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const storeTrip = useStoreTrip();
  const [updateTrip] = useUpdateTripMutation();
  const [joinTrip] = useJoinTripMutation();
  const [leaveTrip] = useLeaveTripMutation();
  const [joinWaitlist] = useJoinTripWaitlistMutation();
  const [leaveWaitlist] = useLeaveTripWaitlistMutation();
  const [isLoading, setIsLoading] = useState(false);
  const { id } = trip;

  async function sendRequest(request: Promise<unknown>): Promise<void> {
    setIsLoading(true);
    await request.catch(toast.showError);
    setIsLoading(false);
  }

  function createJoinAction(
    label: string,
    join: typeof joinTrip | typeof joinWaitlist,
  ): ButtonProps {
    async function joinAndConfirm(): Promise<void> {
      const joinedTrip = await join({ id, joinRequest: {} }).unwrap();
      storeTrip(joinedTrip);
      if (joinedTrip.isJoined) {
        toast.showMessage(t('trips.card.joined'));
      }
    }
    return { label, isLoading, onPress: () => sendRequest(joinAndConfirm()) };
  }

  function createLeaveAction(
    key: 'leave' | 'leaveWaitlist',
    leave: typeof leaveTrip | typeof leaveWaitlist,
  ): ButtonProps {
    const label = t(`trips.card.${key}.action`);
    const title = t(`trips.card.${key}.title`);
    const message = t(`trips.card.${key}.message`);
    async function confirmLeave(): Promise<void> {
      if (await confirm({ title, message, confirmLabel: label, isDestructive: true })) {
        await sendRequest(leave({ id }).unwrap());
      }
    }
    return { label, variant: 'secondary', isLoading, onPress: confirmLeave };
  }

  function publishDraft(): void {
    if (trip.hasStarted) {
      // The dates may need moving, which the editor explains at the field.
      navigation.navigate('EditTrip', { tripId: id });
    } else {
      const tripUpdate = { status: 'published' } as const;
      void sendRequest(updateTrip({ id, tripUpdate }).unwrap().then(storeTrip));
    }
  }

  if (trip.status === 'draft') {
    return { label: t('trips.editor.publish'), isLoading, onPress: publishDraft };
  }
  if (trip.canEdit) {
    const onPress = (): void => navigation.navigate('EditTrip', { tripId: id });
    return { label: t('common.edit'), variant: 'secondary', onPress };
  }
  if (trip.canLeave) {
    return createLeaveAction('leave', leaveTrip);
  }
  if (trip.isWaitlisted) {
    return createLeaveAction('leaveWaitlist', leaveWaitlist);
  }
  if (trip.canJoin) {
    return trip.seatsLeft > 0
      ? createJoinAction(t('trips.card.join'), joinTrip)
      : createJoinAction(t('trips.card.joinWaitlist'), joinWaitlist);
  }
}

// The price takes the spare width. A button that wraps below a long price fills its own line.
const styles = StyleSheet.create({
  price: { flexGrow: 100, flexShrink: 1 },
  action: { flexGrow: 1, minWidth: 140 },
});
