import { EditListingScreen, NewListingScreen } from './editor/ListingEditorScreens';
import { ListingScreen } from './ListingScreen';
import { MarketScreen } from './MarketScreen';
import { MyListingsScreen } from './MyListingsScreen';

export const marketScreens = {
  Market: { screen: MarketScreen, linking: 'market' },
  MyListings: { screen: MyListingsScreen, linking: 'market/mine' },
  NewListing: { screen: NewListingScreen, linking: 'market/new' },
  Listing: { screen: ListingScreen, linking: 'market/:listingId' },
  EditListing: { screen: EditListingScreen, linking: 'market/:listingId/edit' },
};
