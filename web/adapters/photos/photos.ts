import { del, get, set } from 'idb-keyval';

import {
  createPhotoKey,
  type CropOptions,
  type LocalPhoto,
  PhotoError,
  type Photos,
} from '../../../src/adapters/photos';
import { chooseFiles } from '../chooseFiles';
import { fileStore } from '../files';
import { decodeImage, encodeJpeg } from './images';

const previewUris = new Map<string, string>();

async function cropFile(file: File, options: CropOptions): Promise<LocalPhoto | null> {
  const [bitmap, { openCropFrame }] = await Promise.all([decodeImage(file), import('./CropFrame')]);
  const sourceSize = { width: bitmap.width, height: bitmap.height };
  const preview = await encodeJpeg(bitmap, { x: 0, y: 0, ...sourceSize });
  const previewUri = URL.createObjectURL(preview.blob);
  try {
    const area = await openCropFrame({ ...options, previewUri, sourceSize });
    if (!area) {
      return null;
    }
    const { blob, width, height } = await encodeJpeg(bitmap, area);
    const key = createPhotoKey();
    // Safari's private mode stores buffers in IndexedDB, but not blobs.
    await set(key, await blob.arrayBuffer(), fileStore);
    return { key, width, height };
  } finally {
    URL.revokeObjectURL(previewUri);
    bitmap.close();
  }
}

async function readPhotoFile({ key }: LocalPhoto): Promise<File> {
  const content = await get<ArrayBuffer>(key, fileStore);
  if (!content) {
    throw new PhotoError('photo_unreadable', `${key} does not exist`);
  }
  return new File([content], key, { type: 'image/jpeg' });
}

export const photos: Photos = {
  async pickImages(maximumCount) {
    const files = await chooseFiles({ accept: 'image/*,.heic,.heif', multiple: maximumCount > 1 });
    return files.slice(0, maximumCount).map(file => ({
      crop: options =>
        cropFile(file, options).catch(error => {
          throw new PhotoError('photo_unreadable', error);
        }),
    }));
  },
  async getPreviewUri(photo) {
    const file = await readPhotoFile(photo);
    const uri = previewUris.get(photo.key) ?? URL.createObjectURL(file);
    previewUris.set(photo.key, uri);
    return uri;
  },
  getUploadFile: readPhotoFile,
  async deletePhoto({ key }) {
    URL.revokeObjectURL(previewUris.get(key) ?? '');
    previewUris.delete(key);
    await del(key, fileStore);
  },
};
