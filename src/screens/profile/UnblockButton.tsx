import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { Button, type ButtonProps } from '../../components/Button';
import { useBlockActions } from '../../components/useBlockActions';

interface UnblockButtonProps extends Pick<ButtonProps, 'variant' | 'isSmall'> {
  user: UserSummary;
}

export function UnblockButton({ user, ...buttonProps }: UnblockButtonProps): ReactElement {
  const { t } = useTranslation();
  const { unblockUser, isUnblocking } = useBlockActions();
  return (
    <Button
      {...buttonProps}
      label={t('profile.unblock.action')}
      accessibleLabel={t('profile.unblock.label', { name: user.name })}
      isLoading={isUnblocking}
      onPress={() => unblockUser(user)}
    />
  );
}
