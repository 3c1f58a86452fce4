import { TrackScreen } from './TrackScreen';
import { TracksScreen } from './TracksScreen';
import { EditTrackScreen, UploadTrackScreen } from './upload/TrackEditorScreens';

export const tracksScreens = {
  Tracks: { screen: TracksScreen, linking: 'tracks' },
  UploadTrack: { screen: UploadTrackScreen, linking: 'tracks/new' },
  Track: { screen: TrackScreen, linking: 'tracks/:trackId' },
  EditTrack: { screen: EditTrackScreen, linking: 'tracks/:trackId/edit' },
};
