import { buildNotification } from '../../../test/builders/chats';
import {
  getNotificationDetail,
  getNotificationPath,
  getNotificationText,
} from './notificationContent';

test.each([
  ['new_sign_in', '/settings/devices'],
  ['new_follower', '/riders/7'],
  ['club_trip', '/trips/7'],
  ['club_request', '/clubs/7/requests'],
  ['club_news', '/clubs/7'],
  ['comment_reply', '/stories/7'],
  ['content_removed', undefined],
])('%s opens %s', (kind, expectedPath) => {
  expect(getNotificationPath(buildNotification({ kind, subjectId: '7' }))).toBe(expectedPath);
});

test('a deleted actor is named as a deleted rider', () => {
  expect(getNotificationText(buildNotification({ actor: null }))).toBe(
    'Deleted rider joined “Ladoga skerries”',
  );
});

test('an unknown kind shows its subject title', () => {
  expect(getNotificationText(buildNotification({ kind: 'added_later' }))).toBe('Ladoga skerries');
});

test('a club role is translated', () => {
  const notification = buildNotification({ kind: 'club_role_changed', detail: 'admin' });
  expect(getNotificationDetail(notification)).toBe('You are now an admin.');
});
