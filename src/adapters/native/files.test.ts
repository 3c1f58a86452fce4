import { Platform } from 'react-native';
import FileSystem from 'react-native-fs';

import { CANCELLED_SHARE, nativeShareModule } from '../../../test/nativeShareModule';
import { files } from './files';

const mockDisk = new Map();
// Follows the stricter platform for each call: unlink and readFile reject for a missing path,
// and iOS refuses to move onto an existing file.
jest.mock('react-native-fs', () => {
  const listPaths = root =>
    [...mockDisk.keys()].filter(path => path === root || path.startsWith(`${root}/`));
  const requirePaths = root => {
    if (listPaths(root).length === 0) {
      throw new Error(`ENOENT: ${root}`);
    }
    return listPaths(root);
  };
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    mkdir: async () => {},
    exists: async path => listPaths(path).length > 0,
    unlink: async root => requirePaths(root).forEach(path => mockDisk.delete(path)),
    readFile: async path => mockDisk.get(requirePaths(path)[0]),
    writeFile: jest.fn(async (path, content) => void mockDisk.set(path, content)),
    async moveFile(source, destination) {
      if (mockDisk.has(destination)) {
        throw new Error(`EEXIST: ${destination}`);
      }
      mockDisk.set(destination, mockDisk.get(source)).delete(source);
    },
  };
});

const track = { fileName: 'Юг 2.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };
const trackUrl = 'file:///caches/exports/%D0%AE%D0%B3%202.gpx';

beforeEach(() => mockDisk.clear());

test('readText returns the latest written content', async () => {
  await files.writeText('track.gpx', 'the first, longer content');
  await files.writeText('track.gpx', 'second');
  expect(await files.readText('track.gpx')).toBe('second');
});

test('readText rejects for an unknown key', async () => {
  await expect(files.readText('missing.gpx')).rejects.toThrow('ENOENT');
});

test('writeText on a full disk leaves only the previous content', async () => {
  await files.writeText('track.gpx', 'previous');
  jest.mocked(FileSystem.writeFile).mockImplementationOnce(async path => {
    mockDisk.set(path, 'partial');
    throw new Error('ENOSPC');
  });
  await expect(files.writeText('track.gpx', 'next')).rejects.toThrow('ENOSPC');
  expect([...mockDisk]).toEqual([['/documents/files/track.gpx', 'previous']]);
});

test('deleteFile resolves for an unknown key', async () => {
  await expect(files.deleteFile('missing.gpx')).resolves.toBeUndefined();
});

test('deleteAllFiles removes stored and exported files', async () => {
  await files.writeText('track.gpx', 'content');
  await files.exportFile(track);
  await files.deleteAllFiles();
  expect(mockDisk.size).toBe(0);
});

describe.each([
  ['android', { url: trackUrl, showAppsToView: true }],
  ['ios', { urls: [trackUrl] }],
])('on %s', (platform, expectedOptions) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('exportFile shares a copy in the cache directory by its encoded URL', async () => {
    await files.exportFile(track);
    expect(mockDisk.get('/caches/exports/Юг 2.gpx')).toBe(track.content);
    expect(nativeShareModule.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: track.mimeType, ...expectedOptions }),
    );
  });

  test('exportFile resolves when the user closes the share sheet', async () => {
    nativeShareModule.open.mockResolvedValueOnce(CANCELLED_SHARE);
    await expect(files.exportFile(track)).resolves.toBeUndefined();
  });

  test('exportFile rejects when the share sheet cannot open', async () => {
    nativeShareModule.open.mockRejectedValueOnce(new Error('not_available'));
    await expect(files.exportFile(track)).rejects.toThrow('not_available');
  });
});
