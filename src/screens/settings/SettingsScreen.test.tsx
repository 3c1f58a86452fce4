import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders/users';
import { dropConnection } from '../../../test/FakeServer';
import { press, renderApp } from '../../../test/renderApp';

function storeOutbox(name, item) {
  const items = JSON.stringify([{ id: 'item-1', userId: 'user-ivan', ...item }]);
  return AsyncStorage.setItem(`persist:${name}:0`, JSON.stringify({ items }));
}

test('Sign out warns of a garage edit that has not synced', async () => {
  await storeOutbox('garageOutbox', { edit: { type: 'resetChecklist' }, subject: '' });
  await renderApp({
    path: '/settings',
    routes: { 'POST /garage/checklist/reset': dropConnection },
  });
  await press('Sign out');
  expect(screen.getByText(/1 garage change has not synced/)).toBeOnTheScreen();
});

test('Sign out warns of a message that was not sent', async () => {
  const failure = { status: 403, code: 'forbidden' };
  await storeOutbox('messageOutbox', { chatId: 'chat-1', text: 'Hi', failure, retryCount: 0 });
  await renderApp({ path: '/settings' });
  await press('Sign out');
  expect(screen.getByText(/1 message has not been sent/)).toBeOnTheScreen();
});

test('More shows the number of unread messages', async () => {
  await renderApp({ path: '/more', routes: { 'GET /chats/unread-count': { count: 3 } } });
  expect(await screen.findByRole('button', { name: '3 unread' })).toBeOnTheScreen();
});

test('Find me by phone moves back when saving fails', async () => {
  await renderApp({ path: '/settings', routes: { 'PATCH /me': dropConnection } });
  await press('Find me by phone', 'switch');
  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByRole('switch', { name: 'Find me by phone' })).toBeChecked();
});

test('Share contacts with guides sends only its own field', async () => {
  const routes = { 'PATCH /me': buildMe({ sharesContactsWithGuides: true }) };
  const { server } = await renderApp({ path: '/settings', routes });
  await press('Share contacts with guides', 'switch');
  expect(server.listRequests('PATCH /me')[0].body).toEqual({ sharesContactsWithGuides: true });
});

test('support opens a mail to the configured address', async () => {
  const { adapters } = await renderApp({ path: '/settings' });
  await press(/Write to support/);
  expect(adapters.externalLinks.openWebPage).toHaveBeenCalledWith('mailto:support@koleya.test');
});

test('a failed deletion keeps the user signed in', async () => {
  const routes = { 'DELETE /me': dropConnection };
  const { adapters } = await renderApp({ path: '/delete-account', routes });
  await press('Delete my account');
  await press('Delete for good');
  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  expect(await adapters.tokenStorage.readTokens()).not.toBeNull();
});

test('a link to the privacy notice opens it when signed out', async () => {
  await renderApp({ path: '/privacy', user: null });
  expect(await screen.findByText('What we store')).toBeOnTheScreen();
});
