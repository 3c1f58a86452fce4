import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe, buildPage, buildUserSummary } from '../../../test/builders/users';
import { press, renderApp, typeText } from '../../../test/renderApp';

const REPORT = {
  id: 'report-1',
  targetType: 'message',
  targetId: 'message-1',
  reason: 'abuse',
  comment: '',
  createdAt: '2026-05-01T09:00:00Z',
  reporter: null,
  author: buildUserSummary(),
  contentTitle: '',
  contentText: 'Stay off my trail',
  contentPhotoUrls: [],
  reportCount: 1,
  isAuthorSuspended: false,
  canSuspendAuthor: true,
};
const SUSPEND_ROUTE = `PUT /moderation/suspensions/${REPORT.author.id}`;

async function openSuspensionSheet() {
  const { server } = await renderApp({
    path: '/moderation',
    user: buildMe({ isModerator: true }),
    routes: { 'GET /moderation/reports': buildPage([REPORT]), [SUSPEND_ROUTE]: '' },
  });
  await press('Reports', 'tab');
  await press('Suspend: Andrey Volkov');
  return server;
}

// The card's button has the same text as the sheet's, but a longer label.
function submitSuspension() {
  fireEvent.press(screen.getByLabelText('Suspend'));
}

test('a rider who opens the moderation link is told that it is restricted', async () => {
  await renderApp({ path: '/moderation' });
  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});

test('a suspension sends the typed reason', async () => {
  const server = await openSuspensionSheet();
  await typeText('Reason', 'Threats');
  submitSuspension();
  await screen.findByText('Account suspended');
  expect(server.listRequests(SUSPEND_ROUTE)[0].body).toEqual({ reason: 'Threats' });
});

test('a suspension without a reason shows an error at the field', async () => {
  await openSuspensionSheet();
  submitSuspension();
  expect(await screen.findByRole('alert')).toHaveTextContent(/Give a reason/);
});
