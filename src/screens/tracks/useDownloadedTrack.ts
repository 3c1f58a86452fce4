import { useEffect, useState } from 'react';

import type { TrackDetail } from '../../api/generated';
import { readDownloadedTrack, selectIsTrackDownloaded } from '../../store/downloadedTracks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The stored copy of a track. Undefined while it is read, or if the track is not downloaded. */
export function useDownloadedTrack(trackId: string): TrackDetail | undefined {
  const dispatch = useAppDispatch();
  const isDownloaded = useAppSelector(state => selectIsTrackDownloaded(state, trackId));
  const [track, setTrack] = useState<TrackDetail>();
  useEffect(() => {
    if (isDownloaded) {
      void dispatch(readDownloadedTrack(trackId)).then(setTrack);
    }
  }, [dispatch, isDownloaded, trackId]);
  return isDownloaded && track?.id === trackId ? track : undefined;
}
