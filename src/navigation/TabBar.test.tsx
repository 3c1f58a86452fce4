import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

test('the More tab announces unread messages', async () => {
  await renderApp({ routes: { 'GET /chats/unread-count': { count: 2 } } });
  expect(await screen.findByRole('tab', { name: 'More, 2 unread messages' })).toBeOnTheScreen();
});
