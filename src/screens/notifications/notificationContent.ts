import i18next from 'i18next';

import type { NotificationItem, NotificationKind } from '../../api/generated';

export type Subject =
  'device' | 'rider' | 'trip' | 'club' | 'story' | 'track' | 'place' | 'moderation';

const SUBJECTS: Record<NotificationKind, Subject> = {
  new_sign_in: 'device',
  new_follower: 'rider',
  trip_published: 'trip',
  trip_joined: 'trip',
  trip_left: 'trip',
  trip_changed: 'trip',
  trip_cancelled: 'trip',
  trip_seat_granted: 'trip',
  trip_removed: 'trip',
  trip_reminder: 'trip',
  trip_completion_reminder: 'trip',
  trip_completed: 'trip',
  review_received: 'trip',
  club_trip: 'trip',
  club_request: 'club',
  club_approved: 'club',
  club_rejected: 'club',
  club_removed: 'club',
  club_role_changed: 'club',
  club_news: 'club',
  story_comment: 'story',
  comment_reply: 'story',
  track_approved: 'track',
  track_rejected: 'track',
  place_approved: 'place',
  place_rejected: 'place',
  content_removed: 'moderation',
  report_resolved: 'moderation',
  account_suspended: 'moderation',
  account_restored: 'moderation',
};
const CLUB_ROLES = ['owner', 'admin', 'member'] as const;

/** A kind that a newer server added has no subject here. */
export function getSubject({ kind }: NotificationItem): Subject | undefined {
  return SUBJECTS[kind];
}

/** The path of the screen that the notification opens. A moderator's decision has none. */
export function getNotificationPath(notification: NotificationItem): string | undefined {
  const { kind, subjectId } = notification;
  const paths = {
    device: '/settings/devices',
    rider: `/riders/${subjectId}`,
    trip: `/trips/${subjectId}`,
    club: kind === 'club_request' ? `/clubs/${subjectId}/requests` : `/clubs/${subjectId}`,
    story: `/stories/${subjectId}`,
    track: `/tracks/${subjectId}`,
    place: `/places/${subjectId}`,
    moderation: undefined,
  };
  const subject = getSubject(notification);
  return subject && paths[subject];
}

export function getNotificationText({ kind, actor, subjectTitle }: NotificationItem): string {
  return i18next.t(`notifications.kinds.${kind}`, {
    name: actor?.name ?? i18next.t('common.deletedUser'),
    title: subjectTitle,
    defaultValue: subjectTitle,
  });
}

/** The second line: a reason, an excerpt, a role or a device name. It can be empty. */
export function getNotificationDetail({ kind, detail, subjectTitle }: NotificationItem): string {
  if (kind === 'new_sign_in') {
    return subjectTitle;
  }
  // These open no screen, so the row itself has to say what they are about.
  if (kind === 'content_removed' || kind === 'report_resolved') {
    return [subjectTitle, detail].filter(Boolean).join('\n');
  }
  const role = kind === 'club_role_changed' && CLUB_ROLES.find(name => name === detail);
  return role ? i18next.t(`notifications.clubRoles.${role}`) : detail;
}
