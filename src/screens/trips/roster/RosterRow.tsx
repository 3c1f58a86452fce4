import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import {
  api,
  type RosterEntry,
  useMarkParticipantPaidMutation,
  useMarkParticipantUnpaidMutation,
  useRemoveTripParticipantMutation,
} from '../../../api/generated';
import { ActionSheet } from '../../../components/ActionSheet';
import { Chip } from '../../../components/Chip';
import { useConfirm } from '../../../components/ConfirmDialog';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { UserRow } from '../../../components/UserRow';
import { formatPhone } from '../../../lib/phones';
import { useAppDispatch } from '../../../store/hooks';

interface RosterRowProps {
  tripId: string;
  entry: RosterEntry;
  isFrozen: boolean;
}

export function RosterRow({ tripId, entry, isFrozen }: RosterRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const { externalLinks } = useAdapters();
  const [removeParticipant] = useRemoveTripParticipantMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { user, vehicle, isPaid, phone, emergencyContact } = entry;

  async function confirmRemoval(): Promise<void> {
    const question = {
      title: t('trips.roster.remove.title', { name: user.name }),
      message: t('trips.roster.remove.message'),
      confirmLabel: t('trips.roster.remove.action'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      await removeParticipant({ id: tripId, userId: user.id }).unwrap().catch(toast.showError);
    }
  }

  return (
    <>
      <UserRow
        user={user}
        avatarSize={36}
        subtitle={vehicle?.name ?? t('trips.roster.noVehicle')}
        trailing={
          isFrozen && isPaid && <Tag label={t('trips.roster.paid')} icon={Check} tone="accent" />
        }
        action={!isFrozen && <PaidCheckbox tripId={tripId} entry={entry} />}
        onPress={() => setIsMenuOpen(true)}
      >
        {phone !== null && <Text variant="metadata">{formatPhone(phone)}</Text>}
        {emergencyContact !== null && (
          <Text variant="caption" color="textSecondary">
            {t('trips.roster.emergency', { contact: emergencyContact })}
          </Text>
        )}
      </UserRow>
      <ActionSheet
        title={user.name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('trips.roster.openProfile'),
            icon: UserRound,
            onPress: () => navigation.navigate('Profile', { userId: user.id }),
          },
          phone !== null && {
            label: t('trips.roster.call'),
            icon: Phone,
            onPress: () => externalLinks.callPhone(phone).catch(toast.showError),
          },
          !isFrozen && {
            label: t('trips.roster.remove.action'),
            icon: UserX,
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}

function PaidCheckbox({ tripId, entry }: Omit<RosterRowProps, 'isFrozen'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [markPaid, paidRequest] = useMarkParticipantPaidMutation();
  const [markUnpaid, unpaidRequest] = useMarkParticipantUnpaidMutation();
  const userId = entry.user.id;

  async function togglePaid(): Promise<void> {
    // Two requests for one rider could arrive out of order.
    if (paidRequest.isLoading || unpaidRequest.isLoading) {
      return;
    }
    const patch = dispatch(
      api.util.updateQueryData('getTripRoster', { id: tripId }, ({ participants }) => {
        participants
          .filter(participant => participant.user.id === userId)
          .forEach(participant => (participant.isPaid = !entry.isPaid));
      }),
    );
    const { error } = await (entry.isPaid ? markUnpaid : markPaid)({ id: tripId, userId });
    if (error) {
      patch.undo();
      toast.showError(error);
    }
  }

  return (
    <Chip
      label={t('trips.roster.paid')}
      icon={entry.isPaid ? Check : Circle}
      isSelected={entry.isPaid}
      onPress={togglePaid}
    />
  );
}
