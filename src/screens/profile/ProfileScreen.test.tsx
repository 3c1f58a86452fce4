import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/builders/users';
import { dropConnection } from '../../../test/FakeServer';
import { press, renderApp, typeText } from '../../../test/renderApp';

async function openMenu(profile = buildProfile(), routes = {}) {
  const app = await renderApp({
    path: `/riders/${profile.id}`,
    routes: { [`GET /users/${profile.id}`]: profile, ...routes },
  });
  await press('More actions');
  return app;
}

test('the menu of the own profile has neither Report nor Block', async () => {
  await openMenu(buildProfile({ id: 'user-ivan', canContact: false }));
  expect(await screen.findByRole('button', { name: 'Share profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Report|Block/ })).toBeNull();
});

test('a report needs a reason', async () => {
  await openMenu();
  await press('Report');
  await press('Send report');
  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a reason.');
});

test('a failed report is sent again with the same id and text', async () => {
  const { server } = await openMenu(buildProfile(), { 'POST /reports': dropConnection });
  await press('Report');
  await press('Scam', 'radio');
  await typeText('Details (optional)', 'Asks for money');
  await press('Send report');
  await press('Send report');
  const [first, second] = server.listRequests('POST /reports');
  expect(second.body).toEqual({
    id: first.body.id,
    targetType: 'user',
    targetId: 'user-andrey',
    reason: 'fraud',
    comment: 'Asks for money',
  });
});

test('cancelling the question blocks nobody', async () => {
  const { server } = await openMenu();
  await press('Block');
  await press('Cancel');
  expect(server.listRequests('PUT /users/user-andrey/block')).toEqual([]);
});
