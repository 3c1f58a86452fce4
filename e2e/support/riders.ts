import { randomInt } from 'node:crypto';
import { Agent } from 'node:http';

import axios from 'axios';

import { API_URL } from './environment';

export const TEST_LOGINS = {
  rider: '+79000000001',
  guide: '+79000000002',
  clubAdmin: '+79000000003',
  moderator: '+79000000004',
};

function createHttpClient(accessToken?) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  // A kept-alive connection can be closed by the server just as a request reuses it.
  const httpAgent = new Agent({ keepAlive: false });
  const client = axios.create({ baseURL: API_URL, headers, httpAgent, proxy: false });
  client.interceptors.response.use(
    response => response.data,
    error =>
      Promise.reject(
        new Error(`${error.config.url}: ${JSON.stringify(error.response?.data ?? error.message)}`),
      ),
  );
  return client;
}

const anonymousClient = createHttpClient();

export function createPhone() {
  return `+7916${randomInt(1_000_000, 10_000_000)}`;
}

async function getRegionId(name) {
  const { items } = await anonymousClient.get('/regions');
  return items.find(region => region.name === name).id;
}

/** Signs in through the API. `api` is an axios client whose calls resolve to the response body. */
export async function signIn(phone) {
  for (;;) {
    const { id } = await anonymousClient.post('/auth/verifications', { phone, deviceName: 'Web' });
    await anonymousClient.post('/dev/calls', { phone });
    const { user, accessToken, refreshToken } = await anonymousClient.get(
      `/auth/verifications/${id}`,
    );
    // The call goes to the phone's newest verification, which can be another worker's.
    if (user) {
      return { user, tokens: { accessToken, refreshToken }, api: createHttpClient(accessToken) };
    }
  }
}

/** A new user past the first run. Tests share a database, so a test that reads a feed picks its own region. */
export async function createRider({ name = 'Test Rider', region = 'Tver Oblast' } = {}) {
  const rider = await signIn(createPhone());
  const user = await rider.api.patch('/me', { name, regionIds: [await getRegionId(region)] });
  return { ...rider, user };
}
