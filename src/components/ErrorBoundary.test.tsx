import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../test/renderApp';

async function openLinkThatCrashes() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ path: '/trips/broken', routes: { 'GET /trips/broken': { id: 'broken' } } });
}

test('a rendering error shows the restart screen', async () => {
  await openLinkThatCrashes();
  expect(await screen.findByRole('heading', { name: 'Koleya got stuck' })).toBeVisible();
});

test('restart opens the feed instead of the link that crashed', async () => {
  await openLinkThatCrashes();
  await press('Restart');
  expect(await screen.findByRole('tab', { name: 'Trips', selected: true })).toBeVisible();
});
