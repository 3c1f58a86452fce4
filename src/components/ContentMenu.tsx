import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUserQuery, type UserSummary } from '../api/generated';
import { useCurrentUser } from '../store/hooks';
import { ActionRows, type SheetAction } from './ActionSheet';
import { ReportStep, type ReportTarget } from './ReportStep';
import { Sheet } from './Sheet';
import { useBlockActions } from './useBlockActions';

interface ContentMenuProps extends ReportTarget {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Null when the content has no author to block. The viewer's own content has no Report. */
  author: UserSummary | null;
  /** The caller's own actions, listed first. False entries are skipped. */
  actions?: (SheetAction | false)[];
  /** Called after the author is blocked, such as to leave a screen that is now hidden. */
  onBlocked?: () => void;
}

/** The menu of any user content: the caller's actions, Report, and Block or Unblock. */
export function ContentMenu({ title, isOpen, ...props }: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const [wasOpen, setWasOpen] = useState(isOpen);
  // The step is reset on opening, so that the content does not change while the sheet closes.
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setIsReporting(isReporting && !isOpen);
  }
  const { targetType, targetId, onClose } = props;
  return (
    <Sheet
      title={isReporting ? t('profile.report.title') : (title ?? t('common.menu'))}
      isOpen={isOpen}
      onClose={onClose}
    >
      {isReporting ? (
        <ReportStep targetType={targetType} targetId={targetId} onSent={onClose} />
      ) : (
        <ActionStep {...props} onReport={() => setIsReporting(true)} />
      )}
    </Sheet>
  );
}

function ActionStep({
  author,
  actions = [],
  onClose,
  onBlocked,
  onReport,
}: Omit<ContentMenuProps, 'isOpen'> & { onReport: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === author?.id;
  const { blockUser, unblockUser } = useBlockActions();
  const profile = useGetUserQuery({ id: author?.id ?? '' }, { skip: !author || isOwn }).currentData;

  function createBlockAction(user: UserSummary): SheetAction {
    if (profile?.isBlocked) {
      return {
        label: t('profile.unblock.action'),
        icon: UserCheck,
        onPress: () => unblockUser(user),
      };
    }
    return {
      label: t('profile.block.action'),
      icon: Ban,
      isDestructive: true,
      onPress: () => blockUser(user).then(isBlocked => isBlocked && onBlocked?.()),
    };
  }

  return (
    <ActionRows
      onClose={onClose}
      actions={[
        ...actions,
        !isOwn && {
          label: t('profile.report.action'),
          icon: Flag,
          keepsSheetOpen: true,
          onPress: onReport,
        },
        !isOwn && author !== null && createBlockAction(author),
      ]}
    />
  );
}
