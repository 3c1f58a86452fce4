import i18next from 'i18next';
import { Platform } from 'react-native';
import FileSystem from 'react-native-fs';
import CropPicker from 'react-native-image-crop-picker';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import {
  createPhotoKey,
  type CropOptions,
  JPEG_QUALITY,
  limitPhotoSize,
  type LocalPhoto,
  MAXIMUM_PHOTO_SIDE,
  PhotoError,
  type Photos,
  type Size,
} from '../photos';
import { deletePath, storageDirectory } from './files';

// iOS shows no controller while the previous one is closing, and both libraries resolve earlier.
const IOS_DISMISSAL_DELAY_MS = 700;
const SQUARE_SIZE = { width: 1024, height: 1024 };

// iOS moves the storage directory on an update, so a `LocalPhoto` holds no absolute path.
function getPath({ key }: LocalPhoto): string {
  return `${storageDirectory}/${key}`;
}

function getFrameSize({ width, height }: Asset, { isSquare }: CropOptions): Size | undefined {
  if (isSquare) {
    return SQUARE_SIZE;
  }
  // Without a size iOS returns 200 × 200. With one, Android distorts a free-style crop.
  return Platform.OS === 'ios'
    ? limitPhotoSize({ width: width || MAXIMUM_PHOTO_SIDE, height: height || MAXIMUM_PHOTO_SIDE })
    : undefined;
}

async function cropAndStore(path: string, asset: Asset, options: CropOptions): Promise<LocalPhoto> {
  const image = await CropPicker.openCropper({
    path,
    mediaType: 'photo',
    ...getFrameSize(asset, options),
    freeStyleCropEnabled: !options.isSquare,
    compressImageMaxWidth: MAXIMUM_PHOTO_SIDE,
    compressImageMaxHeight: MAXIMUM_PHOTO_SIDE,
    compressImageQuality: JPEG_QUALITY,
    cropperToolbarTitle: i18next.t('photos.crop.title'),
    cropperChooseText: i18next.t('photos.crop.confirm'),
    cropperCancelText: i18next.t('common.cancel'),
  });
  const photo = { key: createPhotoKey(), width: image.width, height: image.height };
  try {
    await FileSystem.mkdir(storageDirectory);
    await FileSystem.copyFile(image.path, getPath(photo));
  } finally {
    // Android never deletes the cropper's output by itself.
    await CropPicker.cleanSingle(image.path).catch(() => undefined);
  }
  return photo;
}

async function cropAsset(asset: Asset, options: CropOptions): Promise<LocalPhoto | null> {
  if (!asset.uri) {
    throw new PhotoError('photo_unreadable', 'the picked asset has no uri');
  }
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_DELAY_MS));
  }
  try {
    return await cropAndStore(asset.uri, asset, options);
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') {
      return null;
    }
    const isDenied = code === 'E_NO_LIBRARY_PERMISSION';
    throw new PhotoError(isDenied ? 'photo_access_denied' : 'photo_unreadable', error);
  } finally {
    // The picker's own copy, which still has the original metadata.
    await deletePath(asset.uri).catch(() => undefined);
  }
}

export const photos: Photos = {
  async pickImages(maximumCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maximumCount,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      const code = errorCode === 'permission' ? 'photo_access_denied' : 'photo_unreadable';
      throw new PhotoError(code, errorMessage);
    }
    // Android 12 and older can ignore `selectionLimit`.
    return assets
      .slice(0, maximumCount)
      .map(asset => ({ crop: options => cropAsset(asset, options) }));
  },
  getPreviewUri: async photo => `file://${getPath(photo)}`,
  async getUploadFile(photo) {
    // A request with a missing file would fail as a network error and be retried forever.
    if (!(await FileSystem.exists(getPath(photo)))) {
      throw new PhotoError('photo_unreadable', `${photo.key} does not exist`);
    }
    return { uri: `file://${getPath(photo)}`, name: photo.key, type: 'image/jpeg' };
  },
  deletePhoto: photo => deletePath(getPath(photo)),
};
