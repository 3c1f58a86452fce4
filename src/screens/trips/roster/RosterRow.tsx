import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { UserRow } from '../../../components/UserRow';
import { formatPhone } from '../../../lib/phones';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { useOpenDirectChat } from '../../chats/useOpenDirectChat';

const AVATAR_SIZE = 36;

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
  const openDirectChat = useOpenDirectChat();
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
        avatarSize={AVATAR_SIZE}
        subtitle={vehicle?.modelName ?? t('trips.roster.noVehicle')}
        trailing={
          isFrozen && isPaid && <Tag label={t('trips.roster.paid')} icon={Check} tone="accent" />
        }
        action={!isFrozen && <PaidCheckbox tripId={tripId} entry={entry} />}
        onPress={() => setIsMenuOpen(true)}
      />
      {phone !== null && (
        <Stack gap="xs" style={styles.contacts}>
          <Text variant="metadata" color="textSecondary" selectable>
            {formatPhone(phone)}
          </Text>
          {emergencyContact !== null && (
            <Text variant="caption" color="textSecondary" selectable>
              {t('trips.roster.emergency', { contact: emergencyContact })}
            </Text>
          )}
        </Stack>
      )}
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
          {
            label: t('trips.roster.message'),
            icon: MessageCircle,
            onPress: () => openDirectChat(user.id),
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

const styles = StyleSheet.create({
  // Lines up with the name.
  contacts: {
    paddingLeft: spacing.lg + AVATAR_SIZE + spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    marginTop: -spacing.xs,
  },
});
