import { PlaceScreen } from './detail/PlaceScreen';
import { EditPlaceScreen, ProposePlaceScreen } from './editor/PlaceEditorScreens';
import { PlacesScreen } from './map/PlacesScreen';
import { OwnPlacesScreen } from './OwnPlacesScreen';

export const placesScreens = {
  Places: { screen: PlacesScreen, linking: 'places' },
  OwnPlaces: { screen: OwnPlacesScreen, linking: 'places/mine' },
  ProposePlace: { screen: ProposePlaceScreen, linking: 'places/new' },
  Place: { screen: PlaceScreen, linking: 'places/:placeId' },
  EditPlace: { screen: EditPlaceScreen, linking: 'places/:placeId/edit' },
};
