import { act, screen } from '@testing-library/react-native';

import { buildChat, buildMessage } from '../../../../test/builders/chats';
import { buildMe, buildUserSummary } from '../../../../test/builders/users';
import { createFakeAdapters } from '../../../../test/fakeAdapters';
import { dropConnection, refuseWith } from '../../../../test/FakeServer';
import { FakeSocketServer } from '../../../../test/FakeSocketServer';
import { advanceTime, press, renderApp, setConnected, typeText } from '../../../../test/renderApp';

const RETRY_LABEL = 'Not sent. Tap to retry.';
const UPLOAD = { url: '/media/photo.jpg', width: 800, height: 600 };

let socketServer;

beforeEach(() => {
  socketServer = new FakeSocketServer();
});

async function openChat({ routes = {}, ...options } = {}) {
  const app = await renderApp({
    path: '/chats/chat-1',
    adapters: { ...createFakeAdapters(), createSocket: socketServer.createSocket },
    routes: {
      'GET /chats/chat-1': buildChat(),
      'GET /chats/chat-1/messages': ({ params }) => socketServer.listMessages(params, 2),
      'PUT /chats/chat-1/read': null,
      'POST /media': UPLOAD,
      ...routes,
    },
    ...options,
  });
  await screen.findByRole('button', { name: 'Send' });
  await advanceTime(100);
  return app;
}

async function sendText(text) {
  await typeText('Message', text);
  await press('Send');
}

function storePeerMessage(text) {
  return socketServer.storeMessage({ id: text, chatId: 'chat-1', text }, buildUserSummary());
}

async function emitEvent(event, payload) {
  await act(async () => socketServer.emitEvent(event, payload));
  await advanceTime(100);
}

function listStoredContents() {
  return socketServer.messages.map(message => message.text ?? message.photoUrl);
}

test('a sent text is shown once', async () => {
  await openChat();
  await sendText('  On my way ');
  expect(screen.getAllByText(/On my way/)).toHaveLength(1);
  expect(listStoredContents()).toEqual(['On my way']);
});

test('a lost acknowledgement gives one message, and the same text again gives two', async () => {
  await openChat();
  socketServer.losesNextResponse = true;
  await sendText('On my way');
  await advanceTime(16_000);
  expect(screen.getAllByText(/On my way/)).toHaveLength(1);

  await sendText('On my way');
  expect(listStoredContents()).toEqual(['On my way', 'On my way']);
});

test('texts written offline are sent in order after reconnecting', async () => {
  await openChat();
  await setConnected(false);
  await sendText('First');
  await sendText('Second');
  await setConnected(true);
  await advanceTime(100);
  await advanceTime(100);
  expect(listStoredContents()).toEqual(['First', 'Second']);
});

test('a retry bubble survives a restart', async () => {
  await openChat();
  await setConnected(false);
  await sendText('Stuck at the ford');
  screen.unmount();
  socketServer.isReachable = false;
  await openChat();
  expect(screen.getByText(/Stuck at the ford/)).toBeOnTheScreen();
  expect(screen.getByText(RETRY_LABEL)).toBeOnTheScreen();
});

test("one user's unsent message is not sent by the next user", async () => {
  await openChat();
  await setConnected(false);
  await sendText('Stuck at the ford');
  screen.unmount();
  await openChat({ user: buildMe({ id: 'user-olga' }) });
  expect(listStoredContents()).toEqual([]);
});

test('a draft survives a restart', async () => {
  await openChat();
  await typeText('Message', 'Half a thought');
  screen.unmount();
  await openChat();
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a text over 4,000 characters is kept and cannot be sent', async () => {
  await openChat();
  await typeText('Message', 'x'.repeat(4_001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a failed upload sends no message until its retry succeeds', async () => {
  const { server } = await openChat({ routes: { 'POST /media': dropConnection } });
  await press('Add photo');
  await screen.findByText(RETRY_LABEL);
  expect(listStoredContents()).toEqual([]);

  server.routes['POST /media'] = UPLOAD;
  await press(RETRY_LABEL);
  expect(listStoredContents()).toEqual([UPLOAD.url]);
});

test('a slow upload does not delay a text', async () => {
  await openChat({ routes: { 'POST /media': () => new Promise(() => {}) } });
  await press('Add photo');
  await sendText('Photo follows');
  expect(listStoredContents()).toEqual(['Photo follows']);
});

test('the local photo is kept until the send is acknowledged', async () => {
  const { adapters } = await openChat();
  socketServer.refusalCodes = ['internal_error'];
  await press('Add photo');
  await screen.findByText(/Not sent/);
  expect(adapters.photos.storedKeys.size).toBe(1);

  await press('Retry');
  expect(adapters.photos.storedKeys.size).toBe(0);
});

test('an upload that the server has deleted is uploaded again', async () => {
  const { server } = await openChat();
  socketServer.refusalCodes = ['internal_error', 'photo_not_found'];
  await press('Add photo');
  await press('Retry');
  await advanceTime(100);
  expect(server.listRequests('POST /media')).toHaveLength(2);
  expect(listStoredContents()).toEqual([UPLOAD.url]);
});

test('a reconnection fetches every page of missed messages', async () => {
  await openChat();
  await act(async () => socketServer.setReachable(false));
  ['Missed 1', 'Missed 2', 'Missed 3'].forEach(storePeerMessage);
  await act(async () => socketServer.setReachable(true));
  await advanceTime(100);
  await advanceTime(100);
  expect(screen.getAllByText(/Missed \d/)).toHaveLength(3);
});

test('a gap in the sequence fetches the skipped message', async () => {
  await openChat();
  storePeerMessage('Skipped');
  await emitEvent('message:new', storePeerMessage('Delivered'));
  expect(await screen.findByText(/Skipped/)).toBeOnTheScreen();
});

test('a shown message is marked as read', async () => {
  const { server } = await openChat();
  await emitEvent('message:new', storePeerMessage('Hello'));
  expect(server.listRequests('PUT /chats/chat-1/read').pop().body).toEqual({ sequence: 1 });
});

test('a deleted message disappears', async () => {
  socketServer.messages = [buildMessage(1, { text: 'Oops' })];
  await openChat();
  await screen.findByText(/Oops/);
  await emitEvent('message:deleted', { id: 'message-1', chatId: 'chat-1' });
  expect(screen.queryByText(/Oops/)).toBeNull();
});

test('losing access closes the thread', async () => {
  const { server } = await openChat();
  server.routes['GET /chats/chat-1'] = refuseWith(404, 'not_found');
  await emitEvent('chat:removed', { chatId: 'chat-1' });
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
