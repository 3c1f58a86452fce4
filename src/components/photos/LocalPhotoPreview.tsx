import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useAdapters } from '../../adapters/adapters';
import type { LocalPhoto } from '../../adapters/photos';

/** Fills its parent with a photo that is not uploaded yet. */
export function LocalPhotoPreview({ photo }: { photo: LocalPhoto }): ReactElement | null {
  const { photos } = useAdapters();
  const [preview, setPreview] = useState<{ key: string; uri: string }>();

  useEffect(() => {
    // The upload reports a missing file.
    photos.getPreviewUri(photo).then(
      uri => setPreview({ key: photo.key, uri }),
      () => undefined,
    );
  }, [photos, photo]);

  return preview?.key === photo.key ? (
    <Image aria-hidden source={{ uri: preview.uri }} style={StyleSheet.absoluteFill} />
  ) : null;
}
