import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../src/App';
import { EMPTY_GARAGE } from '../src/store/garage/snapshot';
import { buildMe, buildPage, KAMCHATKA, KARELIA } from './builders/users';
import { createFakeAdapters } from './fakeAdapters';
import { FakeServer } from './FakeServer';

const config = {
  apiUrl: 'https://koleya.test/api',
  webUrl: 'https://koleya.test',
  supportEmail: 'support@koleya.test',
};

configure({ asyncUtilTimeout: 5_000 });

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Renders the whole app at `path`, signed in as `user` (null for signed out), with a fake server.
 * Storage lasts for the test, so a second call after `screen.unmount()` is a restart.
 */
export async function renderApp({
  path = '',
  user = buildMe(),
  routes = {},
  adapters = createFakeAdapters(),
} = {}) {
  const server = new FakeServer({
    'GET /me': user,
    'GET /garage': EMPTY_GARAGE,
    'GET /regions': buildPage([KAMCHATKA, KARELIA]),
    'GET /trips': buildPage([]),
    'GET /trips/mine': buildPage([]),
    ...routes,
  });
  if (user) {
    await adapters.tokenStorage.writeTokens({ accessToken: 'access', refreshToken: 'refresh' });
    await AsyncStorage.setItem('persist:session', JSON.stringify({ user: JSON.stringify(user) }));
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? config.webUrl + path : null);
  jest.mocked(NetInfo.addEventListener).mockClear();
  render(<App adapters={adapters} config={config} />);
  await advanceTime(100);
  return { server, adapters };
}

export async function setConnected(isConnected) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
  await act(async () => listener({ isConnected, isInternetReachable: isConnected }));
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

export async function typeText(label, text) {
  const candidates = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    candidates.find(element => element.type === 'TextInput'),
    text,
  );
  await advanceTime(50);
}
