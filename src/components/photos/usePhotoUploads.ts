import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAdapters } from '../../adapters/adapters';
import type { LocalPhoto } from '../../adapters/photos';
import { useAppDispatch } from '../../store/hooks';
import { uploadPhoto } from '../../store/uploads';
import { useToast } from '../Toast';

interface PendingUpload {
  photo: LocalPhoto;
  progress: number;
  hasFailed: boolean;
}

interface PhotoUploads {
  uploads: PendingUpload[];
  addUpload: (photo: LocalPhoto) => void;
  retryUpload: (photo: LocalPhoto) => void;
  removeUpload: (photo: LocalPhoto) => void;
}

/** Uploads photos one at a time, which keeps their order. Deletes each local file afterwards. */
export function usePhotoUploads(onUploaded: (url: string) => void): PhotoUploads {
  const dispatch = useAppDispatch();
  const { photos } = useAdapters();
  const { showError } = useToast();
  const [uploads, setUploads] = useState<PendingUpload[]>([]);
  const storedPhotosRef = useRef(new Set<LocalPhoto>());
  const activePhoto = uploads.find(upload => !upload.hasFailed)?.photo;

  function updateUpload(photo: LocalPhoto, changes: Partial<PendingUpload>): void {
    setUploads(current =>
      current.map(upload => (upload.photo === photo ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(photo: LocalPhoto): void {
    setUploads(current => current.filter(upload => upload.photo !== photo));
    storedPhotosRef.current.delete(photo);
    void photos.deletePhoto(photo);
  }

  const finishUpload = useEffectEvent((photo: LocalPhoto, url: string) => {
    onUploaded(url);
    removeUpload(photo);
  });

  useEffect(() => {
    if (!activePhoto) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => updateUpload(activePhoto, { progress });
    dispatch(uploadPhoto(activePhoto, { signal, onProgress })).then(
      ({ url }) => signal.aborted || finishUpload(activePhoto, url),
      error => {
        if (!signal.aborted) {
          updateUpload(activePhoto, { hasFailed: true });
          showError(error);
        }
      },
    );
    return () => controller.abort();
  }, [activePhoto, dispatch, showError]);

  useEffect(() => {
    const storedPhotos = storedPhotosRef.current;
    return () => storedPhotos.forEach(photo => void photos.deletePhoto(photo));
  }, [photos]);

  return {
    uploads,
    addUpload(photo) {
      storedPhotosRef.current.add(photo);
      setUploads(current => [...current, { photo, progress: 0, hasFailed: false }]);
    },
    retryUpload: photo => updateUpload(photo, { progress: 0, hasFailed: false }),
    removeUpload,
  };
}
