import FileSystem from 'react-native-fs';
import Share from 'react-native-share';

import type { Files } from '../files';

const storageDirectory = `${FileSystem.DocumentDirectoryPath}/files`;
// Android's file provider exposes only the cache directory to other apps.
const exportDirectory = `${FileSystem.CachesDirectoryPath}/exports`;

async function writeFile(directory: string, name: string, content: string): Promise<string> {
  const path = `${directory}/${name}`;
  await FileSystem.mkdir(directory);
  // Android does not truncate an existing file that is longer than the new content.
  await deletePath(path);
  await FileSystem.writeFile(path, content);
  return path;
}

async function deletePath(path: string): Promise<void> {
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
