import { expect, fillField, getButton, test } from '../support/fixtures';
import { createStripedImage, inspectPhoto, pickAndCropPhoto, uploadPhoto } from '../support/photos';
import { createRider } from '../support/riders';

async function createFollowedStory(viewer, author, caption) {
  await viewer.api.put(`/users/${author.user.id}/follow`);
  return author.api.post('/stories', { caption, photoUrls: [await uploadPhoto(author)] });
}

test('a rider posts a cropped HEIC photo as a story', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp(rider, '/stories');
  await getButton(page, 'New story').click();
  await pickAndCropPhoto(page, { file: createStripedImage('heif'), ratio: '1:1' });
  await getButton(page, 'Remove photo 1').waitFor();
  await fillField(page, 'Caption', 'Green all the way');
  await getButton(page, 'Post').click();
  await expect(page.getByText('No comments yet')).toBeVisible();

  const [story] = (await rider.api.get('/stories')).items;
  expect(await inspectPhoto(page, story.photoUrls[0])).toEqual({
    type: 'image/jpeg',
    width: 300,
    height: 300,
    colors: ['green', 'green', 'green'],
  });
});

test('a rider likes a story and answers a reply', async ({ openApp }) => {
  const [rider, author] = await Promise.all([createRider(), createRider({ name: 'Vera' })]);
  const story = await createFollowedStory(rider, author, 'Mud season');
  const commentsUrl = `/stories/${story.id}/comments`;
  const question = await rider.api.post(commentsUrl, { text: 'How deep?' });
  const reply = await author.api.post(commentsUrl, { text: 'To the seat', parentId: question.id });

  const page = await openApp(rider, `/stories/${story.id}`);
  await page.getByRole('checkbox', { name: '0 likes' }).click();
  await getButton(page, 'Reply to Vera').click();
  await fillField(page, 'Comment', 'Brave!');
  await getButton(page, 'Send comment').click();
  await expect(page.getByRole('heading', { name: '3 comments' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('checkbox', { name: '1 like' })).toBeChecked();
  expect((await author.api.get(commentsUrl)).items[2]).toMatchObject({
    text: 'Brave!',
    parentId: reply.id,
  });
});
