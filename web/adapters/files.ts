import { clear, createStore, del, get, set } from 'idb-keyval';

import type { Files } from '../../src/adapters/files';

export const fileStore = createStore('koleya', 'files');

export const files: Files = {
  writeText: (key, content) => set(key, content, fileStore),
  async readText(key) {
    const content = await get<string>(key, fileStore);
    if (content === undefined) {
      throw new Error(`File ${key} does not exist`);
    }
    return content;
  },
  deleteFile: key => del(key, fileStore),
  deleteAllFiles: () => clear(fileStore),
  async exportFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
