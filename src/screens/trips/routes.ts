import { TripScreen } from './detail/TripScreen';
import { EditTripScreen, NewTripScreen } from './editor/TripEditorScreens';
import { TripsScreen } from './feed/TripsScreen';

export const tripsTabs = { Trips: { screen: TripsScreen, linking: '' } };

export const tripsScreens = {
  NewTrip: { screen: NewTripScreen, linking: 'trips/new' },
  Trip: { screen: TripScreen, linking: 'trips/:tripId' },
  EditTrip: { screen: EditTripScreen, linking: 'trips/:tripId/edit' },
};
