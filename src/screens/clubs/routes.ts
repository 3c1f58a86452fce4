import { ClubBansScreen } from './admin/ClubBansScreen';
import { ClubRequestsScreen } from './admin/ClubRequestsScreen';
import { ClubScreen } from './detail/ClubScreen';
import { EditClubScreen, NewClubScreen } from './editor/ClubEditorScreens';
import { EditClubNewsScreen, NewClubNewsScreen } from './editor/NewsEditorScreens';
import { ClubsScreen } from './list/ClubsScreen';

export const clubsTabs = { Clubs: { screen: ClubsScreen, linking: 'clubs' } };

export const clubsScreens = {
  NewClub: { screen: NewClubScreen, linking: 'clubs/new' },
  Club: { screen: ClubScreen, linking: 'clubs/:clubId' },
  EditClub: { screen: EditClubScreen, linking: 'clubs/:clubId/edit' },
  ClubRequests: { screen: ClubRequestsScreen, linking: 'clubs/:clubId/requests' },
  ClubBans: { screen: ClubBansScreen, linking: 'clubs/:clubId/bans' },
  NewClubNews: { screen: NewClubNewsScreen, linking: 'clubs/:clubId/news/new' },
  EditClubNews: { screen: EditClubNewsScreen, linking: 'clubs/:clubId/news/:newsId/edit' },
};
