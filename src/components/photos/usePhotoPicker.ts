import { useState } from 'react';

import { useAdapters } from '../../adapters/adapters';
import type { CropOptions, LocalPhoto } from '../../adapters/photos';
import { useToast } from '../Toast';

interface PickOptions extends CropOptions {
  maximumCount?: number;
}

interface PhotoPicker {
  /** Calls `onPhoto` after each crop. The receiver owns the local file and must delete it. */
  pickPhotos: (onPhoto: (photo: LocalPhoto) => unknown, options?: PickOptions) => Promise<void>;
  /** True from the choice of images until the last one is cropped. */
  isPreparing: boolean;
}

/** The picker, then the crop frame for each image. Failures are shown to the user. */
export function usePhotoPicker(): PhotoPicker {
  const { photos } = useAdapters();
  const { showError } = useToast();
  const [isPreparing, setIsPreparing] = useState(false);

  return {
    isPreparing,
    async pickPhotos(onPhoto, { maximumCount = 1, ...cropOptions } = {}) {
      const images = await photos.pickImages(maximumCount).catch(showError);
      setIsPreparing(true);
      for (const image of images ?? []) {
        const photo = await image.crop(cropOptions).catch(showError);
        if (photo) {
          onPhoto(photo);
        }
      }
      setIsPreparing(false);
    },
  };
}
