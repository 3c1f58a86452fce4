import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type TripDetail,
  useCompleteTripMutation,
  useDeleteTripDraftMutation,
  useResetTripInviteMutation,
} from '../../../api/generated';
import { RowGroup } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmDialog';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../components/Toast';
import { CancelTripSheet } from './CancelTripSheet';
import { ToolRow } from './ToolRow';
import { useStoreTrip } from './tripCache';
import { useTripLink } from './useTripLink';

export function GuideTools({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyLink } = useTripLink(trip);
  const [isCancelling, setIsCancelling] = useState(false);
  const isDraft = trip.status === 'draft';
  const isPublished = trip.status === 'published';
  const hasInvite = isPublished && trip.inviteToken !== null;
  return (
    <>
      <SectionHeader title={t('trips.tools.title')} />
      <RowGroup>
        {isDraft ? (
          <ToolRow
            icon={Pencil}
            title={t('common.edit')}
            onPress={() => navigation.navigate('EditTrip', { tripId: trip.id })}
          />
        ) : (
          <ToolRow
            icon={ClipboardList}
            title={t('trips.roster.title')}
            subtitle={t('trips.tools.rosterHint')}
            onPress={() => navigation.navigate('TripRoster', { tripId: trip.id })}
          />
        )}
        {hasInvite && <ToolRow icon={Link} title={t('trips.tools.copyLink')} onPress={copyLink} />}
        {hasInvite && <ResetLinkRow trip={trip} />}
        {isPublished && <CompleteRow trip={trip} />}
        {isPublished && (
          <ToolRow
            icon={Ban}
            title={t('trips.tools.cancel.action')}
            isDestructive
            onPress={() => setIsCancelling(true)}
          />
        )}
        {isDraft && <DeleteDraftRow trip={trip} />}
      </RowGroup>
      <CancelTripSheet
        tripId={trip.id}
        isOpen={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}

type ConfirmedTool = 'resetLink' | 'complete' | 'deleteDraft';

/** Returns a function that asks the tool's question, runs `action` and reports its failure. */
function useConfirmedAction(
  tool: ConfirmedTool,
  action: () => Promise<void>,
  warnings: (string | false)[] = [],
): () => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: t(`trips.tools.${tool}.title`),
      message: [...warnings, t(`trips.tools.${tool}.message`)].filter(Boolean).join(' '),
      confirmLabel: t(`trips.tools.${tool}.action`),
      isDestructive: tool !== 'complete',
    });
    if (isConfirmed) {
      await action().catch(toast.showError);
    }
  };
}

function ResetLinkRow({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const storeTrip = useStoreTrip();
  const [resetInvite, { isLoading }] = useResetTripInviteMutation();
  const onPress = useConfirmedAction('resetLink', async () => {
    storeTrip(await resetInvite({ id: trip.id }).unwrap());
    toast.showMessage(t('trips.tools.resetLink.done'));
  });
  const title = t('trips.tools.resetLink.action');
  return <ToolRow icon={RotateCcw} title={title} isLoading={isLoading} onPress={onPress} />;
}

function CompleteRow({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const storeTrip = useStoreTrip();
  const [completeTrip, { isLoading }] = useCompleteTripMutation();
  const onPress = useConfirmedAction(
    'complete',
    async () => storeTrip(await completeTrip({ id: trip.id }).unwrap()),
    [
      !trip.hasStarted && t('trips.tools.complete.notStarted'),
      trip.participants.length === 0 && t('trips.tools.complete.noParticipants'),
    ],
  );
  const title = t('trips.tools.complete.action');
  return <ToolRow icon={CircleCheck} title={title} isLoading={isLoading} onPress={onPress} />;
}

function DeleteDraftRow({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteDraft, { isLoading }] = useDeleteTripDraftMutation();
  const onPress = useConfirmedAction('deleteDraft', async () => {
    await deleteDraft({ id: trip.id }).unwrap();
    navigation.goBack();
  });
  const title = t('trips.tools.deleteDraft.action');
  return (
    <ToolRow icon={Trash} title={title} isDestructive isLoading={isLoading} onPress={onPress} />
  );
}
