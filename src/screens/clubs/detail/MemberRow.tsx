import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ClubMember,
  type ClubRole,
  useBanClubUserMutation,
  useChangeClubRoleMutation,
  useRemoveClubMemberMutation,
} from '../../../api/generated';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { UserRow } from '../../../components/UserRow';
import { formatShortDate } from '../../../lib/dates';
import { RoleTag } from '../RoleTag';
import { useConfirmedRequest } from '../../../components/useConfirmedRequest';

const ACTION_STYLES = {
  appoint: { icon: Shield, isDestructive: false },
  dismiss: { icon: ShieldOff, isDestructive: false },
  handOver: { icon: Crown, isDestructive: false },
  remove: { icon: UserMinus, isDestructive: true },
  ban: { icon: Ban, isDestructive: true },
};

interface MemberRowProps {
  clubId: string;
  member: ClubMember;
}

export const MemberRow = memo(function MemberRow(props: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { member } = props;
  return (
    <UserRow
      user={member}
      subtitle={t('clubs.members.since', { date: formatShortDate(member.joinedAt) })}
      trailing={<RoleTag role={member.role} />}
      action={(member.canRemove || member.canChangeRole) && <MemberMenu {...props} />}
    />
  );
});

function MemberMenu({ clubId, member }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const sendConfirmedRequest = useConfirmedRequest();
  const [changeRole] = useChangeClubRoleMutation();
  const [removeMember] = useRemoveClubMemberMutation();
  const [banUser] = useBanClubUserMutation();
  const [isOpen, setIsOpen] = useState(false);
  const target = { id: clubId, userId: member.id };

  function createAction(
    name: keyof typeof ACTION_STYLES,
    sendRequest: () => Promise<{ error?: unknown }>,
  ): SheetAction {
    const { icon, isDestructive } = ACTION_STYLES[name];
    const question = {
      title: t(`clubs.members.${name}.title`),
      message: t(`clubs.members.${name}.message`, { name: member.name }),
      confirmLabel: t(`clubs.members.${name}.confirm`),
      isDestructive,
    };
    return {
      label: t(`clubs.members.${name}.action`),
      icon,
      isDestructive,
      onPress: () => sendConfirmedRequest(question, sendRequest),
    };
  }

  function createRoleAction(name: keyof typeof ACTION_STYLES, role: ClubRole): SheetAction {
    return createAction(name, () => changeRole({ ...target, roleUpdate: { role } }));
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('clubs.members.menu', { name: member.name })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={member.name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          member.canChangeRole && member.role === 'member' && createRoleAction('appoint', 'admin'),
          member.canChangeRole && member.role === 'admin' && createRoleAction('dismiss', 'member'),
          member.canChangeRole && createRoleAction('handOver', 'owner'),
          member.canRemove && createAction('remove', () => removeMember(target)),
          member.canRemove && createAction('ban', () => banUser(target)),
        ]}
      />
    </>
  );
}
