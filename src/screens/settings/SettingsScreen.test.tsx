import { screen } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders/users';
import { dropConnection } from '../../../test/FakeServer';
import { press, renderApp } from '../../../test/renderApp';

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
