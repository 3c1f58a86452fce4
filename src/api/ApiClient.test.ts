import { createFakeTokenStorage } from '../../test/fakeAdapters';
import { dropConnection, FakeServer, refuseWith } from '../../test/FakeServer';
import { ApiClient } from './ApiClient';

const NEW_TOKENS = { accessToken: 'new', refreshToken: 'new-refresh' };
const refuseToken = refuseWith(401, 'unauthorized');

function setUpExpiredToken(refreshRoute) {
  const server = new FakeServer({
    'GET /me': ({ accessToken }) => (accessToken === 'new' ? 'profile' : refuseToken()),
    'POST /auth/refresh': refreshRoute,
  });
  const tokenStorage = createFakeTokenStorage({ accessToken: 'old', refreshToken: 'refresh' });
  const onSessionExpired = jest.fn();
  const client = new ApiClient('https://koleya.test', tokenStorage, onSessionExpired);
  return {
    server,
    client,
    tokenStorage,
    onSessionExpired,
    getMe: () => client.request({ url: '/me' }),
  };
}

test('a 401 repeats the request with a refreshed token', async () => {
  const { getMe } = setUpExpiredToken(NEW_TOKENS);
  expect(await getMe()).toBe('profile');
});

test('concurrent 401s share one refresh', async () => {
  const { server, getMe } = setUpExpiredToken(NEW_TOKENS);
  await Promise.all([getMe(), getMe(), getMe()]);
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 from the refresh ends the session', async () => {
  const { getMe, onSessionExpired } = setUpExpiredToken(refuseToken);
  await getMe().catch(() => {});
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a network error during the refresh keeps the tokens', async () => {
  const { getMe, tokenStorage } = setUpExpiredToken(dropConnection);
  await expect(getMe()).rejects.toMatchObject({ code: 'network' });
  expect(await tokenStorage.readTokens()).toMatchObject({ refreshToken: 'refresh' });
});

test('a refresh that finishes after sign-out stores no tokens', async () => {
  const { client, getMe, tokenStorage } = setUpExpiredToken(async () => {
    await client.endSession();
    return NEW_TOKENS;
  });
  await getMe().catch(() => {});
  expect(await tokenStorage.readTokens()).toBeNull();
});
