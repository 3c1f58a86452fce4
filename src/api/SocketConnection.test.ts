import { FakeSocketServer } from '../../test/FakeSocketServer';
import { NETWORK_ERROR } from './errors';
import { getSocketAddress, SocketConnection } from './SocketConnection';

async function startConnection() {
  const server = new FakeSocketServer();
  let token = 'first';
  const tokenSource = {
    getAccessToken: async () => token,
    refreshAccessToken: jest.fn(async () => (token = 'second')),
  };
  const connection = new SocketConnection(
    'https://koleya.test/api',
    tokenSource,
    server.createSocket,
  );
  connection.start();
  await jest.advanceTimersByTimeAsync(0);
  return { server, connection, tokenSource };
}

function expireToken(server) {
  server.expiredTokens.push('first');
  server.connectedSockets[0].disconnect();
}

test.each([
  ['https://koleya.test/api', 'https://koleya.test', '/api/socket.io'],
  ['http://10.0.2.2:8000', 'http://10.0.2.2:8000', '/socket.io'],
])('%s has its socket at %s with the path %s', (apiUrl, origin, path) => {
  expect(getSocketAddress(apiUrl)).toEqual({ origin, path });
});

test('an expired token is refreshed and the socket reconnects', async () => {
  const { server } = await startConnection();
  expireToken(server);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(server.connectedSockets).toHaveLength(1);
});

test('a refresh that fails on the network is retried', async () => {
  const { server, tokenSource } = await startConnection();
  tokenSource.refreshAccessToken.mockRejectedValueOnce(NETWORK_ERROR);
  expireToken(server);
  await jest.advanceTimersByTimeAsync(4_000);
  expect(server.connectedSockets).toHaveLength(1);
});

test('a stopped connection does not reconnect', async () => {
  const { server, connection } = await startConnection();
  expireToken(server);
  connection.stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.connectedSockets).toEqual([]);
});

test('an unanswered request replaces the connection', async () => {
  const { server, connection } = await startConnection();
  const [firstSocket] = server.connectedSockets;
  server.losesNextResponse = true;
  const result = connection.request('message:send', { id: '1', chatId: '1' }).catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toBe(NETWORK_ERROR);
  expect(server.connectedSockets.map(socket => socket === firstSocket)).toEqual([false]);
});
