import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ClubDetail,
  useDeleteClubMutation,
  useLeaveClubMutation,
} from '../../../api/generated';
import { ContentMenu } from '../../../components/ContentMenu';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useCurrentUser } from '../../../store/hooks';
import { useConfirmedRequest } from '../../../components/useConfirmedRequest';

interface ClubMenuProps {
  club: ClubDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function ClubMenu({ club, isOpen, onClose }: ClubMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const user = useCurrentUser();
  const sendConfirmedRequest = useConfirmedRequest();
  const [leaveClub] = useLeaveClubMutation();
  const [deleteClub] = useDeleteClubMutation();
  const [isDescriptionOpen, setIsDescriptionOpen] = useState(false);
  const { id, name } = club;
  const isOwner = club.role === 'owner';

  function confirmLeaving(): void {
    if (isOwner) {
      toast.showError({ status: null, code: 'club_owner_must_hand_over' });
      return;
    }
    const question = {
      title: t('clubs.leave.title', { name }),
      message: t('clubs.leave.message'),
      confirmLabel: t('clubs.leave.confirm'),
    };
    void sendConfirmedRequest(question, () => leaveClub({ id }));
  }

  async function confirmDeletion(): Promise<void> {
    const question = {
      title: t('clubs.deletion.title', { name }),
      message: t('clubs.deletion.message'),
      confirmLabel: t('common.delete'),
    };
    if (await sendConfirmedRequest(question, () => deleteClub({ id }))) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ContentMenu
        title={name}
        isOpen={isOpen}
        onClose={onClose}
        targetType="club"
        targetId={id}
        author={isOwner ? user : null}
        actions={[
          club.role !== null &&
            club.description !== '' && {
              label: t('clubs.about'),
              icon: Info,
              onPress: () => setIsDescriptionOpen(true),
            },
          club.canManage && {
            label: t('clubs.editor.editTitle'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditClub', { clubId: id }),
          },
          club.canManage &&
            club.isClosed && {
              label: t('clubs.requests.title'),
              icon: UserPlus,
              onPress: () => navigation.navigate('ClubRequests', { clubId: id }),
            },
          club.canManage && {
            label: t('clubs.bans.title'),
            icon: Ban,
            onPress: () => navigation.navigate('ClubBans', { clubId: id }),
          },
          club.role !== null && {
            label: t('clubs.leave.action'),
            icon: LogOut,
            isDestructive: true,
            onPress: confirmLeaving,
          },
          isOwner && {
            label: t('clubs.deletion.action'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <Sheet
        title={t('clubs.about')}
        isOpen={isDescriptionOpen}
        onClose={() => setIsDescriptionOpen(false)}
      >
        <Text selectable>{club.description}</Text>
      </Sheet>
    </>
  );
}
