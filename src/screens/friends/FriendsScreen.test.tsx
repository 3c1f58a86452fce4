import { screen } from '@testing-library/react-native';

import { buildPage, buildUserSummary } from '../../../test/builders/users';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { refuseWith } from '../../../test/FakeServer';
import { press, renderApp, typeText } from '../../../test/renderApp';

const LOOKUP_ROUTE = 'POST /users/lookup';
const ANDREY = { ...buildUserSummary(), isFollowed: false };

function openFriends({ phoneNumbers = [], routes = {} } = {}) {
  const contacts = { readPhoneNumbers: jest.fn(async () => phoneNumbers) };
  return renderApp({
    path: '/friends',
    adapters: { ...createFakeAdapters(), contacts },
    routes: { 'GET /me/following': buildPage([]), [LOOKUP_ROUTE]: { items: [ANDREY] }, ...routes },
  });
}

async function findByPhone(text) {
  await typeText('Find by phone number', text);
  await press('Find');
}

test('contacts are not read without consent', async () => {
  const { adapters } = await openFriends();
  await press('Find in contacts');
  await press('Cancel');
  expect(adapters.contacts.readPhoneNumbers).not.toHaveBeenCalled();
});

test('a contact stored as 8 (900) 000-00-01 is looked up as +79000000001', async () => {
  const { server } = await openFriends({ phoneNumbers: ['8 (900) 000-00-01'] });
  await press('Find in contacts');
  await press('Continue');
  expect(server.listRequests(LOOKUP_ROUTE)[0].body).toEqual({ phones: ['+79000000001'] });
});

test('denied permission leaves the phone field instead of the contacts button', async () => {
  await openFriends({ phoneNumbers: null });
  await press('Find in contacts');
  await press('Continue');
  expect(screen.getByText(/can't see your contacts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Find by phone number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Find in contacts' })).toBeNull();
});

test('an incomplete number shows its error at the field', async () => {
  await openFriends();
  await findByPhone('900 12');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter the full number/);
});

test('a refused follow leaves the rider unfollowed', async () => {
  await openFriends({
    routes: { 'PUT /users/user-andrey/follow': refuseWith(403, 'follow_refused') },
  });
  await findByPhone('+7 900 000-00-02');
  await press('Follow Andrey Volkov');
  expect(screen.getByRole('alert')).toHaveTextContent("You can't follow this rider.");
  expect(screen.getByRole('button', { name: 'Follow Andrey Volkov' })).toBeEnabled();
});

test("the invite link is the inviter's profile", async () => {
  const { adapters } = await openFriends();
  await press('Share an invite link');
  expect(adapters.sharing.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'https://koleya.test/riders/user-ivan' }),
  );
});
