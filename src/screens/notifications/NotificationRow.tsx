import { useLinkTo } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type NotificationItem,
  type NotificationKind,
  useMarkNotificationReadMutation,
} from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatAge } from '../../lib/dates';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import {
  getNotificationDetail,
  getNotificationPath,
  getNotificationText,
  getSubject,
} from './notificationContent';

const ICONS = {
  device: Smartphone,
  rider: User,
  trip: Compass,
  club: Users,
  story: Camera,
  track: Route,
  place: MapPin,
  moderation: Shield,
};
const WARNING_KINDS: NotificationKind[] = [
  'new_sign_in',
  'trip_changed',
  'trip_cancelled',
  'trip_removed',
  'club_rejected',
  'club_removed',
  'track_rejected',
  'place_rejected',
  'content_removed',
  'account_suspended',
];

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: NotificationItem;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const [markRead] = useMarkNotificationReadMutation();
  const { id, kind, actor, isRead, createdAt } = notification;
  const subject = getSubject(notification);
  const path = getNotificationPath(notification);
  const detail = getNotificationDetail(notification);
  const isWarning = WARNING_KINDS.includes(kind);

  function openNotification(): void {
    if (!isRead) {
      void markRead({ id });
    }
    if (path) {
      linkTo(path);
    }
  }

  return (
    <ListRow
      title={getNotificationText(notification)}
      titleLines={0}
      leading={
        actor && !isWarning ? (
          <Avatar user={actor} />
        ) : (
          <IconTile
            icon={subject ? ICONS[subject] : Bell}
            tone={isWarning ? 'warning' : 'accent'}
          />
        )
      }
      trailing={
        isRead ? null : (
          <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />
        )
      }
      onPress={path || !isRead ? openNotification : undefined}
    >
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary" numberOfLines={path ? 2 : undefined}>
          {detail}
        </Text>
      )}
      <Text variant="metadata">{formatAge(createdAt)}</Text>
    </ListRow>
  );
});

const useStyles = createStyles(colors => ({
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accentText },
}));
