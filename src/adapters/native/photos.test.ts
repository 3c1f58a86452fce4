import { Platform } from 'react-native';
import FileSystem from 'react-native-fs';
import CropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { photos } from './photos';

const mockDisk = new Set();
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(),
  cleanSingle: async path => void mockDisk.delete(path),
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: async () => {},
  exists: async path => mockDisk.has(path),
  unlink: async path => void mockDisk.delete(path),
  copyFile: jest.fn(async (_source, destination) => void mockDisk.add(destination)),
}));

const asset = { uri: 'file:///caches/picked.jpg', width: 4032, height: 3024 };

async function pickAndCrop(options = {}) {
  const [image] = await photos.pickImages(1);
  const [photo] = await Promise.all([image.crop(options), jest.runAllTimersAsync()]);
  return photo;
}

function getCropperOptions() {
  return jest.mocked(CropPicker.openCropper).mock.calls[0][0];
}

function rejectCrop(code) {
  jest.mocked(CropPicker.openCropper).mockRejectedValue(Object.assign(new Error(code), { code }));
}

describe.each([
  { os: 'ios', croppedPath: '/tmp/cropped.jpg', frameSize: [2048, 1536], isDelayed: true },
  {
    os: 'android',
    croppedPath: 'file:///pictures/cropped.jpg',
    frameSize: [undefined, undefined],
    isDelayed: false,
  },
])('on $os', ({ os, croppedPath, frameSize, isDelayed }) => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', os);
    mockDisk.clear();
    mockDisk.add(asset.uri);
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });
    jest.mocked(CropPicker.openCropper).mockImplementation(async () => {
      mockDisk.add(croppedPath);
      return { path: croppedPath, width: 1200, height: 900 };
    });
  });

  test('crop keeps only the cropped file, in durable storage', async () => {
    const photo = await pickAndCrop();
    expect([...mockDisk]).toEqual([`/documents/files/${photo.key}`]);
  });

  test('crop asks for a free frame, quality 0.8 and at most 2048 pixels', async () => {
    await pickAndCrop();
    expect(getCropperOptions()).toMatchObject({
      path: asset.uri,
      freeStyleCropEnabled: true,
      compressImageQuality: 0.8,
      compressImageMaxWidth: 2048,
      compressImageMaxHeight: 2048,
    });
  });

  test('crop passes a frame size only where the cropper needs one', async () => {
    await pickAndCrop();
    expect([getCropperOptions().width, getCropperOptions().height]).toEqual(frameSize);
  });

  test('crop locks a square frame', async () => {
    await pickAndCrop({ isSquare: true });
    expect(getCropperOptions()).toMatchObject({
      width: 1024,
      height: 1024,
      freeStyleCropEnabled: false,
    });
  });

  test('crop waits for the picker to close only where the platform needs it', async () => {
    const [image] = await photos.pickImages(1);
    const pendingPhoto = image.crop({});
    expect(CropPicker.openCropper).toHaveBeenCalledTimes(isDelayed ? 0 : 1);
    await Promise.all([pendingPhoto, jest.runAllTimersAsync()]);
  });

  test('getUploadFile resolves a photo that was restored from JSON', async () => {
    const photo = JSON.parse(JSON.stringify(await pickAndCrop()));
    expect(await photos.getUploadFile(photo)).toEqual({
      uri: `file:///documents/files/${photo.key}`,
      name: photo.key,
      type: 'image/jpeg',
    });
  });

  test('getUploadFile rejects after deletePhoto', async () => {
    const photo = await pickAndCrop();
    await photos.deletePhoto(photo);
    await expect(photos.getUploadFile(photo)).rejects.toMatchObject({ code: 'photo_unreadable' });
  });

  test('pickImages resolves no image on cancel', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    expect(await photos.pickImages(1)).toEqual([]);
  });

  test.each([
    ['permission', 'photo_access_denied'],
    ['others', 'photo_unreadable'],
  ])('pickImages maps the error %s to %s', async (errorCode, code) => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode });
    await expect(photos.pickImages(1)).rejects.toMatchObject({ code });
  });

  test('crop resolves null and leaves no file on cancel', async () => {
    rejectCrop('E_PICKER_CANCELLED');
    expect([await pickAndCrop(), mockDisk.size]).toEqual([null, 0]);
  });

  test.each([
    ['E_NO_LIBRARY_PERMISSION', 'photo_access_denied'],
    ['E_NO_IMAGE_DATA_FOUND', 'photo_unreadable'],
  ])('crop maps the error %s to %s', async (cropperCode, code) => {
    rejectCrop(cropperCode);
    await expect(pickAndCrop()).rejects.toMatchObject({ code });
  });

  test('crop rejects and leaves no file when the disk is full', async () => {
    jest.mocked(FileSystem.copyFile).mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(pickAndCrop()).rejects.toMatchObject({ code: 'photo_unreadable' });
    expect(mockDisk.size).toBe(0);
  });
});
