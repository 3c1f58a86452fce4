import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/adapters';
import { createFileName } from '../../adapters/files';
import type { TrackDetail } from '../../api/generated';
import { Button, type ButtonProps } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { loadTrackGpx, selectIsTrackDownloaded } from '../../store/downloadedTracks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface DownloadTrackButtonProps extends Pick<ButtonProps, 'variant' | 'isSmall'> {
  track: TrackDetail;
  /** Reads a copy that is kept outside the downloaded tracks, such as a saved trip's. */
  readStoredGpx?: () => Promise<string>;
}

/** Keeps the track on the device and opens the share sheet. A stored track needs no connection. */
export function DownloadTrackButton({
  track,
  readStoredGpx,
  ...props
}: DownloadTrackButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { files } = useAdapters();
  const isDownloaded = useAppSelector(state => selectIsTrackDownloaded(state, track.id));
  const isStored = isDownloaded || readStoredGpx !== undefined;
  const [isLoading, setIsLoading] = useState(false);

  async function exportTrack(): Promise<void> {
    setIsLoading(true);
    try {
      await files.exportFile({
        fileName: createFileName(track.title, 'gpx'),
        mimeType: 'application/gpx+xml',
        content: await (readStoredGpx?.() ?? dispatch(loadTrackGpx(track))),
      });
    } catch (error) {
      toast.showError(error);
    }
    setIsLoading(false);
  }

  return (
    <Button
      {...props}
      icon={isStored ? Share2 : Download}
      label={t(isStored ? 'tracks.sendToNavigator' : 'tracks.download')}
      isLoading={isLoading}
      onPress={exportTrack}
    />
  );
}
