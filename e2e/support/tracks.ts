import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

// Starts with a byte order mark, as Garmin BaseCamp writes it.
export const GPX_TEXT = `\ufeff<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>
<trkpt lat="61.70" lon="30.69"><ele>10</ele></trkpt>
<trkpt lat="61.75" lon="30.75"><ele>60</ele></trkpt>
<trkpt lat="61.80" lon="30.70"><ele>40</ele></trkpt>
</trkseg></trk></gpx>`;

/** Answers the file chooser of the upload form. `label` is the field's label. */
export async function chooseGpxFile(
  page: Page,
  { name = 'route.GPX', content = GPX_TEXT, label = 'GPX file' } = {},
) {
  const field = getButton(page, new RegExp(`^${label}:`));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), field.click()]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
