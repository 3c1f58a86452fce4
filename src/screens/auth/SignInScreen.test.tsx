import { screen } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders/users';
import { dropConnection } from '../../../test/FakeServer';
import { advanceTime, press, renderApp, typeText } from '../../../test/renderApp';

const POLL_ROUTE = 'GET /auth/verifications/verification-1';
const WAITING = { id: 'verification-1', callInNumber: '+78005550142', status: 'waiting' };
const NEW_USER = buildMe({ name: '', regionIds: [] });
const VERIFIED = {
  ...WAITING,
  status: 'verified',
  accessToken: 'access',
  refreshToken: 'refresh',
  user: NEW_USER,
};

async function submitPhone(phone = '8 (900) 000-00-01') {
  const routes = {
    'POST /auth/verifications': WAITING,
    [POLL_ROUTE]: WAITING,
    'GET /me': NEW_USER,
  };
  const app = await renderApp({ user: null, routes });
  await typeText('Phone number', phone);
  await press('Continue');
  return app;
}

test('an incomplete phone number shows an error at the field', async () => {
  await submitPhone('900 12');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter the full number/);
});

test('Call dials the call-in number', async () => {
  const { adapters } = await submitPhone();
  await press('Call');
  expect(adapters.externalLinks.callPhone).toHaveBeenCalledWith('+78005550142');
});

test('a verified call leads a new user to the region picker', async () => {
  const { server } = await submitPhone();
  server.routes[POLL_ROUTE] = VERIFIED;
  expect(await screen.findByRole('checkbox', { name: 'Karelia' })).toBeOnTheScreen();
});

test('an expired verification shows Try again', async () => {
  const { server } = await submitPhone();
  server.routes[POLL_ROUTE] = { ...WAITING, status: 'expired' };
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a network error shows the offline note', async () => {
  const { server } = await submitPhone();
  server.routes[POLL_ROUTE] = dropConnection;
  expect(await screen.findByText('No connection. We keep checking.')).toBeOnTheScreen();
});

test('polling continues after a network error', async () => {
  const { server } = await submitPhone();
  server.routes[POLL_ROUTE] = dropConnection;
  await advanceTime(4_500);
  server.routes[POLL_ROUTE] = VERIFIED;
  expect(await screen.findByRole('heading', { name: 'Where do you ride?' })).toBeOnTheScreen();
});
