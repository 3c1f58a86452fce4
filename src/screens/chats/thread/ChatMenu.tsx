import { useLinkTo } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Compass from 'lucide-react-native/icons/compass';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ChatDetail,
  useMuteChatMutation,
  useUnmuteChatMutation,
} from '../../../api/generated';
import { ActionSheet } from '../../../components/ActionSheet';
import { ContentMenu } from '../../../components/ContentMenu';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/Toast';

const SUBJECTS = {
  trip: { icon: Compass, path: '/trips' },
  club: { icon: Users, path: '/clubs' },
  direct: { icon: User, path: '/riders' },
};

/** The app bar's button and its sheet. A direct chat adds Report and Block. */
export function ChatMenu({ chat, title }: { chat: ChatDetail; title: string }): ReactElement {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const toast = useToast();
  const [muteChat] = useMuteChatMutation();
  const [unmuteChat] = useUnmuteChatMutation();
  const [isOpen, setIsOpen] = useState(false);
  const { id, kind, peer, isMuted } = chat;

  function toggleMute(): void {
    (isMuted ? unmuteChat : muteChat)({ id })
      .unwrap()
      .then(() => toast.showMessage(t(isMuted ? 'chats.unmuted' : 'chats.muted')), toast.showError);
  }

  const sheetProps = {
    title,
    isOpen,
    onClose: () => setIsOpen(false),
    actions: [
      kind !== 'region' && {
        label: t(`chats.open.${kind}`),
        icon: SUBJECTS[kind].icon,
        onPress: () => linkTo(`${SUBJECTS[kind].path}/${peer?.id ?? id}`),
      },
      {
        label: t(isMuted ? 'chats.unmute' : 'chats.mute'),
        icon: isMuted ? Bell : BellOff,
        onPress: toggleMute,
      },
    ],
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.menu')} onPress={() => setIsOpen(true)} />
      {peer ? (
        <ContentMenu {...sheetProps} targetType="user" targetId={peer.id} author={peer} />
      ) : (
        <ActionSheet {...sheetProps} />
      )}
    </>
  );
}
