import { TripScreen } from './detail/TripScreen';
import { DuplicateTripScreen, EditTripScreen, NewTripScreen } from './editor/TripEditorScreens';
import { TripsScreen } from './feed/TripsScreen';
import { GuideTripsScreen } from './guides/GuideTripsScreen';
import { TopGuidesScreen } from './guides/TopGuidesScreen';
import { GuideReviewsScreen, TripReviewsScreen } from './reviews/ReviewScreens';
import { RosterScreen } from './roster/RosterScreen';

export const tripsTabs = { Trips: { screen: TripsScreen, linking: '' } };

export const tripsScreens = {
  NewTrip: { screen: NewTripScreen, linking: 'trips/new' },
  Trip: { screen: TripScreen, linking: 'trips/:tripId' },
  EditTrip: { screen: EditTripScreen, linking: 'trips/:tripId/edit' },
  DuplicateTrip: { screen: DuplicateTripScreen, linking: 'trips/:tripId/duplicate' },
  TripRoster: { screen: RosterScreen, linking: 'trips/:tripId/roster' },
  TripReviews: { screen: TripReviewsScreen, linking: 'trips/:tripId/reviews' },
  TopGuides: { screen: TopGuidesScreen, linking: 'guides' },
  GuideTrips: { screen: GuideTripsScreen, linking: 'riders/:userId/trips' },
  GuideReviews: { screen: GuideReviewsScreen, linking: 'riders/:userId/reviews' },
};
