import { act, screen } from '@testing-library/react-native';

import { buildNotification } from '../../../test/builders/chats';
import { buildPage } from '../../../test/builders/users';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { FakeSocketServer } from '../../../test/FakeSocketServer';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

test('a notification from the socket refreshes the unread count', async () => {
  const socketServer = new FakeSocketServer();
  const { server } = await renderApp({
    path: '/notifications',
    adapters: { ...createFakeAdapters(), createSocket: socketServer.createSocket },
    routes: {
      'GET /notifications': buildPage([]),
      'GET /notifications/unread-count': { count: 0 },
    },
  });
  await screen.findByText('All quiet');
  await advanceTime(100);
  server.routes['GET /notifications/unread-count'] = { count: 1 };
  await act(async () => socketServer.emitEvent('notification:new', buildNotification()));
  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

test('a pressed notification opens its subject', async () => {
  const notification = buildNotification({ kind: 'new_sign_in', actor: null });
  await renderApp({
    path: '/notifications',
    routes: { 'GET /notifications': buildPage([notification]) },
  });
  await press(/New sign-in/);
  expect(await screen.findByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
});

test('another device is signed out after a confirmation', async () => {
  const timestamp = '2027-01-05T09:00:00Z';
  const device = { id: 'device-2', name: 'Pixel 9', createdAt: timestamp, refreshedAt: timestamp };
  const { server } = await renderApp({
    path: '/settings/devices',
    routes: { 'GET /me/devices': buildPage([device]), 'DELETE /me/devices/device-2': null },
  });
  await press('Sign out Pixel 9');
  await press('Sign out');
  expect(server.listRequests('DELETE /me/devices/device-2')).toHaveLength(1);
});
