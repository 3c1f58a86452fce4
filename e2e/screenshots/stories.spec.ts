import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES, getDemoId } from '../support/screenshots';

const storyPath = `/stories/${getDemoId('story:ice')}`;

captureScreen('stories-feed', { path: '/stories', states: DETAIL_STATES });
// Every rider sees the demo stories, so the empty feed needs an empty response.
captureScreen('stories-feed-empty', {
  path: '/',
  async prepare(page, t) {
    await page.route(/\/api\/stories/, route =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await page.goto('/stories');
    await page.getByText(t('stories.empty.title')).waitFor();
  },
});
captureScreen('stories-feed-unfollowed', { path: '/stories', states: ['empty'] });
captureScreen('stories-story', { path: storyPath, states: DETAIL_STATES });
captureScreen('stories-reply', {
  path: storyPath,
  prepare: (page, t) =>
    getButton(page, t('stories.comments.replyTo', { name: 'Olga Kuznetsova' }))
      .last()
      .click(),
});
captureScreen('stories-menu', {
  path: storyPath,
  prepare: (page, t) => getButton(page, t('stories.menu')).click(),
});
captureScreen('stories-editor', { path: `/stories/new?tripId=${getDemoId('trip:ladoga')}` });
captureScreen('stories-trip-picker', {
  path: '/stories/new',
  prepare: (page, t) => page.getByRole('button', { name: t('stories.editor.trip') }).click(),
});
