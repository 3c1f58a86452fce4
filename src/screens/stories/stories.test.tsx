import { screen } from '@testing-library/react-native';

import { buildComment, buildStory } from '../../../test/builders/stories';
import { buildPage } from '../../../test/builders/users';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { dropConnection } from '../../../test/FakeServer';
import { advanceTime, press, renderApp, typeText } from '../../../test/renderApp';
import { PhotoError } from '../../adapters/photos';

const LIKE_ROUTE = 'PUT /stories/story-1/like';
const UNLIKE_ROUTE = 'DELETE /stories/story-1/like';
const COMMENT_ROUTE = 'POST /stories/story-1/comments';

const respondSlowly = body => () => new Promise(resolve => setTimeout(resolve, 10_000, body));

function renderStories(path, routes, adapters?) {
  return renderApp({
    path,
    adapters,
    routes: {
      'GET /stories': buildPage([buildStory()]),
      'GET /stories/story-1': buildStory(),
      'GET /stories/story-1/comments': buildPage([buildComment()]),
      ...routes,
    },
  });
}

describe('likes', () => {
  test('a like shows before the server answers', async () => {
    await renderStories('/stories', { [LIKE_ROUTE]: respondSlowly(null) });
    await press('4 likes', 'checkbox');
    expect(screen.getByRole('checkbox', { name: '5 likes' })).toBeChecked();
    await advanceTime(10_000);
  });

  test('a failed like is undone', async () => {
    await renderStories('/stories', { [LIKE_ROUTE]: dropConnection });
    await press('4 likes', 'checkbox');
    expect(screen.getByRole('checkbox', { name: '4 likes' })).not.toBeChecked();
  });

  test('an unlike is sent only after the slow like before it', async () => {
    const routes = { [LIKE_ROUTE]: respondSlowly(null), [UNLIKE_ROUTE]: null };
    const { server } = await renderStories('/stories/story-1', routes);
    await press('4 likes', 'checkbox');
    await press('5 likes', 'checkbox');
    expect(server.listRequests(UNLIKE_ROUTE)).toHaveLength(0);
    await advanceTime(10_000);
    expect(server.listRequests(UNLIKE_ROUTE)).toHaveLength(1);
  });
});

test('a failed reply is sent again with the same id, text and parent', async () => {
  const { server } = await renderStories('/stories/story-1', { [COMMENT_ROUTE]: dropConnection });
  await press('Reply to Olga');
  await typeText('Comment', 'Up to the seat');
  await press('Send comment');
  await press('Send comment');
  const [first, second] = server.listRequests(COMMENT_ROUTE);
  expect(second.body).toEqual({ id: first.body.id, text: 'Up to the seat', parentId: 'comment-1' });
});

describe('new story', () => {
  test('Post asks for a photo', async () => {
    await renderStories('/stories/new', {});
    await press('Post');
    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  });

  test('Post is disabled while a photo uploads', async () => {
    await renderStories('/stories/new', { 'POST /media': respondSlowly({ url: '/media/a.jpg' }) });
    await press('Add photo');
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  test('a failed upload is retried and then posted', async () => {
    const { server } = await renderStories('/stories/new', { 'POST /media': dropConnection });
    await press('Add photo');
    server.routes['POST /media'] = { url: '/media/a.jpg' };
    await press('Retry upload');
    await press('Post');
    expect(server.listRequests('POST /stories')[0].body.photoUrls).toEqual(['/media/a.jpg']);
  });

  test('the local file is deleted after its upload', async () => {
    const { adapters } = await renderStories('/stories/new', { 'POST /media': { url: '/a.jpg' } });
    await press('Add photo');
    expect(adapters.photos.deletePhoto).toHaveBeenCalledTimes(1);
  });

  test('denied photo access says what to do', async () => {
    const adapters = createFakeAdapters();
    adapters.photos.pickImages.mockRejectedValue(new PhotoError('photo_access_denied'));
    await renderStories('/stories/new', {}, adapters);
    await press('Add photo');
    expect(screen.getByText(/Allow Koleya to use your photos/)).toBeOnTheScreen();
  });
});
