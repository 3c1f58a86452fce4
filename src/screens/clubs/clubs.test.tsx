import { screen } from '@testing-library/react-native';

import { buildClub, buildOwnedClub } from '../../../test/builders/clubs';
import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { dropConnection } from '../../../test/FakeServer';
import { press, renderApp, typeText } from '../../../test/renderApp';

const JOIN_ROUTE = 'PUT /clubs/club-1/membership';
const NOTE_LABEL = 'About you and your vehicle';

function openClub(club, routes = {}, subpath = '') {
  return renderApp({
    path: `/clubs/club-1${subpath}`,
    routes: { 'GET /clubs/club-1': club, 'GET /clubs/club-1/news': buildPage([]), ...routes },
  });
}

test('one tap in the list joins an open club', async () => {
  const club = buildClub({ isClosed: false });
  const routes = { 'GET /clubs': buildPage([club]), [JOIN_ROUTE]: { ...club, role: 'member' } };
  await renderApp({ path: '/clubs', routes });
  await press('Join Forest ATV');
  expect(await screen.findByRole('alert')).toHaveTextContent('Welcome to the club');
});

test('a request carries the note', async () => {
  const { server } = await openClub(buildClub(), { [JOIN_ROUTE]: buildClub() });
  await press('Request to join');
  await typeText(NOTE_LABEL, 'CForce 600');
  await press('Send request');
  expect(server.listRequests(JOIN_ROUTE)[0].body).toEqual({ note: 'CForce 600' });
});

test('a request that fails offline keeps the note', async () => {
  await openClub(buildClub(), { [JOIN_ROUTE]: dropConnection });
  await press('Request to join');
  await typeText(NOTE_LABEL, 'CForce 600');
  await press('Send request');
  await screen.findByText('No connection');
  expect(screen.getByDisplayValue('CForce 600')).toBeOnTheScreen();
});

test('a rejected applicant sees when they can ask again', async () => {
  const reapplyAt = '2099-03-05T12:00:00Z';
  await openClub(buildClub({ membershipStatus: 'rejected', canJoin: false, reapplyAt }));
  expect(await screen.findByText(/You can ask again on 5 Mar 2099/)).toBeOnTheScreen();
});

test('an owner who tries to leave is told to hand the club over', async () => {
  await openClub(buildOwnedClub());
  await press('More actions');
  await press('Leave the club');
  expect(await screen.findByRole('alert')).toHaveTextContent(/hand the club over/);
});

test('an owner hands the club over after confirming', async () => {
  const member = {
    ...buildUserSummary(),
    role: 'member',
    joinedAt: '2026-05-01T09:00:00Z',
    canRemove: true,
    canChangeRole: true,
  };
  const roleRoute = `PUT /clubs/club-1/members/${member.id}/role`;
  const routes = { 'GET /clubs/club-1/members': buildPage([member]), [roleRoute]: '' };
  const { server } = await openClub(buildOwnedClub(), routes);
  await press('Members', 'tab');
  await press('Manage Andrey Volkov');
  await press('Hand the club over');
  await press('Hand over');
  expect(server.listRequests(roleRoute)[0].body).toEqual({ role: 'owner' });
});

test('news without text or a photo shows an error at the field', async () => {
  await openClub(buildOwnedClub(), {}, '/news/new');
  await press('Publish');
  expect(await screen.findByRole('alert')).toHaveTextContent('Write something or add a photo.');
});
