import { v4 as createUuid } from 'uuid';

import type { ApiError } from '../api/errors';

export const MAXIMUM_PHOTO_SIDE = 2048;
export const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/**
 * A cropped JPEG in the app's private storage. It is plain JSON and stays valid across restarts,
 * until `deletePhoto` or `files.deleteAllFiles`.
 */
export interface LocalPhoto extends Size {
  key: string;
}

export interface CropOptions {
  /** Locks the frame to a square, for an avatar. */
  isSquare?: boolean;
}

/** An image that the user chose, in any format. */
interface PickedImage {
  /** Opens the crop frame. Resolves null when the user cancels. Call it exactly once. */
  crop(options: CropOptions): Promise<LocalPhoto | null>;
}

/** What the platform's FormData sends as a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface Photos {
  /** Opens the photo library. Resolves an empty list when the user cancels. */
  pickImages(maximumCount: number): Promise<PickedImage[]>;
  /** A URI that `Image` can show. */
  getPreviewUri(photo: LocalPhoto): Promise<string>;
  getUploadFile(photo: LocalPhoto): Promise<UploadFile>;
  /** Resolves when `photo` does not exist. */
  deletePhoto(photo: LocalPhoto): Promise<void>;
}

/** The rejection of every `Photos` method. `showError` has a text for each code. */
export class PhotoError extends Error implements ApiError {
  readonly status = null;
  readonly code: 'photo_access_denied' | 'photo_unreadable';

  constructor(code: PhotoError['code'], cause?: unknown) {
    super(`Photo operation failed with ${code}: ${String(cause)}`);
    this.code = code;
  }
}

export function createPhotoKey(): string {
  return `photo-${createUuid()}.jpg`;
}

/** Scales `size` down until its long side is at most `MAXIMUM_PHOTO_SIDE`. */
export function limitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAXIMUM_PHOTO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
