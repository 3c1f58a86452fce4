import { execFileSync } from 'node:child_process';

import type { Locator, Page } from '@playwright/test';

import { getButton } from './fixtures';

/** A 900 × 300 image of three squares: red, green and blue. A 1:1 crop keeps the green one. */
export function createStripedImage(format: 'jpeg' | 'heif' = 'jpeg') {
  const command = ['-C', 'server', 'run', 'python', '-m', 'dev.write_striped_image', format];
  const name = format === 'heif' ? 'stripes.heic' : 'stripes.jpg';
  return { name, mimeType: `image/${format}`, buffer: execFileSync('poetry', command) };
}

/** Presses `button` and answers the file chooser, which opens the crop frame. */
export async function pickPhoto(page: Page, button: Locator, file = createStripedImage()) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

/** Picks a photo and confirms its crop. `ratio` is a chip of the frame, such as "1:1". */
export async function pickAndCropPhoto(
  page: Page,
  { button = getButton(page, 'Add photo'), file = createStripedImage(), ratio = '' } = {},
) {
  await pickPhoto(page, button, file);
  await page.getByRole('group', { name: 'Crop frame' }).waitFor();
  if (ratio) {
    await page.getByRole('radio', { name: ratio }).click();
  }
  await getButton(page, 'Use photo').click();
}

/** Uploads a JPEG through the API and returns its URL. */
export async function uploadPhoto(rider) {
  const form = new FormData();
  form.append('file', new Blob([createStripedImage().buffer]), 'stripes.jpg');
  return (await rider.api.post('/media', form)).url;
}

/** Downloads a served photo. `colors` has the dominant channel at its left, centre and right. */
export function inspectPhoto(page: Page, photoUrl: string) {
  return page.evaluate(async url => {
    const blob = await (await fetch(`/api${url}`)).blob();
    const bitmap = await createImageBitmap(blob);
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const colors = [0.03, 0.5, 0.97].map(fraction => {
      const channels = [
        ...context.getImageData(width * fraction, height / 2, 1, 1).data.slice(0, 3),
      ];
      return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
    });
    return { type: blob.type, width, height, colors };
  }, photoUrl);
}
