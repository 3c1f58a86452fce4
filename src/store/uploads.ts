import type { LocalPhoto, UploadFile } from '../adapters/photos';
import type { UploadedPhoto } from '../api/generated';
import type { AppThunk } from './store';

// A megabyte takes minutes on the weakest usable signal.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface UploadOptions {
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

interface UploadRequest extends UploadOptions {
  url: string;
  file: UploadFile;
  /** Other form fields. An array is sent as a repeated field. */
  fields?: Record<string, string | string[]>;
}

/** Posts `file` as the multipart field "file". It invalidates no cached query. */
export function uploadFile<Result>({
  url,
  file,
  fields = {},
  onProgress,
  signal,
}: UploadRequest): AppThunk<Promise<Result>> {
  return (_dispatch, _getState, { apiClient }) => {
    const data = new FormData();
    for (const [name, values] of Object.entries(fields)) {
      [values].flat().forEach(value => data.append(name, value));
    }
    data.append('file', file as Blob);
    return apiClient.request<Result>({
      method: 'POST',
      url,
      data,
      // Android fails on axios's default type. The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    });
  };
}

/** Keeps the local file, which a retry needs. The caller deletes it with `photos.deletePhoto`. */
export function uploadPhoto(
  photo: LocalPhoto,
  options?: UploadOptions,
): AppThunk<Promise<UploadedPhoto>> {
  return async (dispatch, _getState, { adapters }) => {
    const file = await adapters.photos.getUploadFile(photo);
    return dispatch(uploadFile<UploadedPhoto>({ url: '/media', file, ...options }));
  };
}
