import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildTrack } from '../../../test/builders/tracks';
import { buildMe, buildPage } from '../../../test/builders/users';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { dropConnection, refuseWith } from '../../../test/FakeServer';
import { advanceTime, press, renderApp, setConnected } from '../../../test/renderApp';
import { DocumentTooLargeError } from '../../adapters/documents';

const GPX = '<gpx>Ладога</gpx>';
const EXPORTED_FILE = {
  fileName: 'Ладожский круг.gpx',
  mimeType: 'application/gpx+xml',
  content: GPX,
};

async function downloadTrack(fileRoute: unknown = GPX) {
  const routes = { 'GET /tracks/track-1': buildTrack(), 'GET /tracks/track-1/file': fileRoute };
  const app = await renderApp({ path: '/tracks/track-1', routes });
  await press('Download to navigator');
  return app;
}

async function restartAfterDownload(options) {
  const { adapters } = await downloadTrack();
  await advanceTime(1_000);
  screen.unmount();
  await AsyncStorage.removeItem('persist:cache');
  jest.mocked(adapters.files.exportFile).mockClear();
  return renderApp({ adapters, ...options });
}

async function openUpload(uploadRoute) {
  const adapters = createFakeAdapters();
  const document = { name: 'Onega_shore.GPX', file: new Blob([GPX]) };
  jest.mocked(adapters.documents.pickDocument).mockResolvedValue(document);
  const routes = { 'POST /tracks': uploadRoute };
  return renderApp({ path: '/tracks/new', routes, adapters });
}

async function uploadTrack() {
  await press('GPX file: Choose');
  await press('ATV', 'checkbox');
  await press('Upload');
}

test('Download opens the share sheet with a file named after the title', async () => {
  const { adapters } = await downloadTrack();
  expect(adapters.files.exportFile).toHaveBeenCalledWith(EXPORTED_FILE);
});

test('a failed download says No connection and can be repeated', async () => {
  await downloadTrack(dropConnection);
  expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByRole('button', { name: 'Download to navigator' })).toBeEnabled();
});

test('a downloaded track is listed, opened and shared offline after a restart', async () => {
  const routes = { 'GET /tracks': dropConnection, 'GET /tracks/track-1': dropConnection };
  const { adapters } = await restartAfterDownload({ path: '/tracks', routes });
  await setConnected(false);
  await press('Downloaded', 'tab');
  await press(/Ладожский круг/);
  await press('Send to navigator');
  expect(adapters.files.exportFile).toHaveBeenCalledWith(EXPORTED_FILE);
});

test('a downloaded track opens after it was deleted from the library', async () => {
  await restartAfterDownload({ path: '/tracks/track-1' });
  expect(await screen.findByText('84.2 km')).toBeOnTheScreen();
});

test("another user does not see the previous user's downloads", async () => {
  const routes = { 'GET /tracks': buildPage([]) };
  await restartAfterDownload({ path: '/tracks', routes, user: buildMe({ id: 'other' }) });
  await press('Downloaded', 'tab');
  expect(await screen.findByText('Nothing downloaded')).toBeOnTheScreen();
});

test('Remove from device deletes the stored file', async () => {
  const { adapters } = await downloadTrack();
  await press('More actions');
  await press('Remove from device');
  await advanceTime(1_000);
  await press('Remove from device');
  await expect(adapters.files.readText('track-track-1.gpx')).rejects.toThrow('does not exist');
});

test('a retried upload sends the same id', async () => {
  const { server } = await openUpload(dropConnection);
  await uploadTrack();
  await press('Upload');
  const [first, second] = server.listRequests('POST /tracks').map(({ body }) => body.get('id'));
  expect(second).toBe(first);
  expect(first).toEqual(expect.any(String));
});

test('a refused file shows its cause and keeps the suggested title', async () => {
  await openUpload(refuseWith(422, 'gpx_truncated'));
  await uploadTrack();
  await advanceTime(5_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/cut off/);
  expect(screen.getByDisplayValue('Onega shore')).toBeOnTheScreen();
});

test('an oversized file is refused when it is picked', async () => {
  const { adapters } = await openUpload(buildTrack());
  jest.mocked(adapters.documents.pickDocument).mockRejectedValue(new DocumentTooLargeError());
  await press('GPX file: Choose');
  expect(screen.getByRole('alert')).toHaveTextContent(/over 25 MB/);
});
