import type { Photos } from '../src/adapters/photos';

/** Each pick yields one new photo. `storedKeys` holds those that were not deleted. */
export function createFakePhotos(): Photos & { storedKeys: Set<string> } {
  const storedKeys = new Set<string>();
  let photoCount = 0;

  async function crop() {
    photoCount += 1;
    const key = `photo-${photoCount}.jpg`;
    storedKeys.add(key);
    return { key, width: 800, height: 600 };
  }

  return {
    storedKeys,
    pickImages: jest.fn(async () => [{ crop }]),
    getPreviewUri: async ({ key }) => `file:///${key}`,
    getUploadFile: async ({ key }) => ({ uri: `file:///${key}`, name: key, type: 'image/jpeg' }),
    deletePhoto: jest.fn(async ({ key }) => void storedKeys.delete(key)),
  };
}
