import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import type { Files } from '../files';

export const storageDirectory = `${FileSystem.DocumentDirectoryPath}/files`;
// Android's file provider exposes only the cache directory to other apps.
const exportDirectory = `${FileSystem.CachesDirectoryPath}/exports`;

async function writeFile(directory: string, name: string, content: string): Promise<string> {
  const path = `${directory}/${name}`;
  // A write that fails, as on a full disk, must leave the previous content intact.
  const temporaryPath = `${directory}/${createUuid()}.tmp`;
  await FileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  try {
    await FileSystem.writeFile(temporaryPath, content);
    // iOS refuses to move onto an existing file.
    await deletePath(path);
    await FileSystem.moveFile(temporaryPath, path);
  } finally {
    await deletePath(temporaryPath);
  }
  return path;
}

export async function deletePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export const files: Files = {
  async writeText(key, content) {
    await writeFile(storageDirectory, key, content);
  },
  readText: key => FileSystem.readFile(`${storageDirectory}/${key}`),
  deleteFile: key => deletePath(`${storageDirectory}/${key}`),
  async deleteAllFiles() {
    await Promise.all([storageDirectory, exportDirectory].map(deletePath));
  },
  async exportFile({ fileName, mimeType, content }) {
    const path = await writeFile(exportDirectory, fileName, content);
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
      showAppsToView: true,
    });
  },
};
