import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildChat, buildMessage } from '../test/builders/chats';
import { buildComment, buildStory } from '../test/builders/stories';
import { buildTrip } from '../test/builders/trips';
import { buildPage } from '../test/builders/users';
import { dropConnection } from '../test/FakeServer';
import { advanceTime, press, renderApp, setConnected, typeText } from '../test/renderApp';

const MAXIMUM_MOUNTED_ROWS = 30;
// FlashList's Jest set-up measures every row as 100 points and the viewport as 900.
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 400, height: 900 };

const neverRespond = () => new Promise(() => undefined);

function buildItems(count, buildItem) {
  return Array.from({ length: count }, (_, index) => buildItem(index + 1));
}

const buildNumberedTrip = number => buildTrip({ id: `trip-${number}`, title: `Trip ${number}` });
const buildNumberedStory = number => buildStory({ id: `story-${number}`, caption: `No ${number}` });

/** Five pages of one trip each, all of which the list loads to fill its viewport. */
function getSingleTripPage({ params }) {
  const number = Number(params.cursor ?? 1);
  return buildPage([buildNumberedTrip(number)], number < 5 ? String(number + 1) : null);
}

function renderChat(messageCount) {
  const messages = buildItems(messageCount, buildMessage);
  return renderApp({
    path: '/chats/chat-1',
    routes: {
      'GET /chats/chat-1': buildChat(),
      'GET /chats/chat-1/messages': ({ params }) => buildPage(params?.after ? [] : messages),
    },
  });
}

async function scrollToRow(mountedText, rowIndex) {
  const [mountedRow] = await screen.findAllByText(mountedText);
  fireEvent.scroll(mountedRow, {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { ...VIEWPORT, height: 2 * rowIndex * ROW_HEIGHT },
      layoutMeasurement: VIEWPORT,
    },
  });
  await advanceTime(500);
}

/** `Text` creates its style array in each render, so an identical array shows that none ran. */
async function getTextStyle(text) {
  return (await screen.findByText(text)).props.style;
}

async function returnToForeground() {
  for (const appState of ['background', 'active']) {
    const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
    await act(async () =>
      subscriptions
        .filter(([event]) => event === 'change')
        .forEach(([, listener]) => listener(appState)),
    );
  }
  await advanceTime(100);
}

async function recordRoutes(server, runAction) {
  const startIndex = server.requests.length;
  await runAction();
  return server.requests
    .slice(startIndex)
    .map(request => request.route)
    .sort();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('opening a screen', () => {
  test('the feed shows from the cache before any response', async () => {
    await renderApp({ routes: { 'GET /trips': buildPage([buildNumberedTrip(1)]) } });
    await advanceTime(1_000);
    screen.unmount();
    await renderApp({
      routes: { 'GET /trips': neverRespond, 'GET /me': neverRespond, 'GET /regions': neverRespond },
    });
    expect(screen.getByText('Trip 1')).toBeOnTheScreen();
  });

  test.each([
    ['/', 'GET /trips'],
    ['/chats/chat-1', 'GET /chats/chat-1/messages'],
    ['/stories/story-1', 'GET /stories/story-1/comments'],
  ])('%s sends %s before any response', async (path, route) => {
    const routes = { 'GET /me': neverRespond, 'GET /regions': neverRespond };
    const { server } = await renderApp({
      path,
      routes: { ...routes, [`GET ${path}`]: neverRespond },
    });
    expect(server.listRequests(route)).toHaveLength(1);
  });
});

describe('mounted rows', () => {
  test('stay bounded at the end of 1,000 trips', async () => {
    await renderApp({ routes: { 'GET /trips': buildPage(buildItems(1_000, buildNumberedTrip)) } });
    // FlashList lays out rows as they come near, so it cannot jump to a distant offset.
    for (let rowIndex = 90; rowIndex < 1_000; rowIndex += 90) {
      await scrollToRow(/^Trip \d/, rowIndex);
    }
    expect(screen.getByText('Trip 992')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Trip \d/).length).toBeLessThanOrEqual(MAXIMUM_MOUNTED_ROWS);
  });

  test('stay bounded in the middle of 5,000 messages', async () => {
    await renderChat(5_000);
    await scrollToRow(/^Text \d/, 2_500);
    expect(screen.getByText(/^Text 2502/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Text \d/).length).toBeLessThanOrEqual(MAXIMUM_MOUNTED_ROWS);
  });
});

describe('renders', () => {
  test('a like renders no other story', async () => {
    const stories = [buildStory({ likeCount: 9 }), buildNumberedStory(2)];
    await renderApp({
      path: '/stories',
      routes: { 'GET /stories': buildPage(stories), 'PUT /stories/story-1/like': null },
    });
    const expectedStyle = await getTextStyle('No 2');
    await press('9 likes', 'checkbox');
    expect(await getTextStyle('No 2')).toBe(expectedStyle);
  });

  test('a keystroke in a chat renders no message', async () => {
    await renderChat(2);
    const expectedStyle = await getTextStyle(/^Text 2/);
    await typeText('Message', 'O');
    expect(await getTextStyle(/^Text 2/)).toBe(expectedStyle);
  });

  test('a keystroke in a comment renders no other comment', async () => {
    await renderApp({
      path: '/stories/story-1',
      routes: {
        'GET /stories/story-1': buildStory(),
        'GET /stories/story-1/comments': buildPage([buildComment({ text: 'How deep?' })]),
      },
    });
    const expectedStyle = await getTextStyle('How deep?');
    await typeText('Comment', 'O');
    expect(await getTextStyle('How deep?')).toBe(expectedStyle);
  });
});

describe('requests', () => {
  test('a like sends one', async () => {
    const { server } = await renderApp({
      path: '/stories',
      routes: { 'GET /stories': buildPage([buildStory()]), 'PUT /stories/story-1/like': null },
    });
    const routes = await recordRoutes(server, () => press('4 likes', 'checkbox'));
    expect(routes).toEqual(['PUT /stories/story-1/like']);
  });

  test('a return to the foreground refetches the visible list only', async () => {
    const { server } = await renderApp({ routes: { 'GET /stories': buildPage([]) } });
    await press('Stories', 'tab');
    const routes = await recordRoutes(server, returnToForeground);
    expect(routes).toContain('GET /stories');
    expect(routes).not.toContain('GET /trips');
  });

  test('a list that was hidden at the return refetches when it is shown', async () => {
    const { server } = await renderApp({ routes: { 'GET /stories': buildPage([]) } });
    await press('Stories', 'tab');
    await returnToForeground();
    expect(await recordRoutes(server, () => press('Trips', 'tab'))).toEqual(['GET /trips']);
  });

  test('a return to the foreground does not refetch a list of many pages', async () => {
    const { server } = await renderApp({ routes: { 'GET /trips': getSingleTripPage } });
    await screen.findByText('Trip 5');
    expect(await recordRoutes(server, returnToForeground)).not.toContain('GET /trips');
  });
});

describe('the cache of a closed screen', () => {
  async function reconnect() {
    await setConnected(false);
    await setConnected(true);
  }

  test.each([
    ['a return to the foreground', returnToForeground],
    ['a reconnection', reconnect],
  ])('survives %s', async (_description, resumeApp) => {
    const trip = buildNumberedTrip(1);
    const { server } = await renderApp({
      path: '/trips/trip-1',
      routes: { 'GET /trips': buildPage([trip]), 'GET /trips/trip-1': trip },
    });
    await press('Back');
    await resumeApp();
    server.routes['GET /trips/trip-1'] = dropConnection;
    fireEvent.press(await screen.findByText('Trip 1'));
    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });
});
