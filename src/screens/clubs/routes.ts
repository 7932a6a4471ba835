import type {ScreenRegistry} from '../../navigation/types';

export type ClubRoutes = {
  Clubs: undefined;
  Club: {clubId: string};
  ClubForm: {clubId?: string} | undefined;
  ClubMembers: {clubId: string; pane?: 'members' | 'requests' | 'bans'};
};

export const clubScreens: ScreenRegistry<ClubRoutes> = {
  Clubs: {loadScreen: () => import('./OwnClubsScreen'), path: 'my-clubs'},
  Club: {loadScreen: () => import('./ClubScreen'), path: 'clubs/:clubId'},
  ClubForm: {
    loadScreen: () => import('./ClubFormScreen'),
    path: 'club-form',
    presentation: 'modal',
  },
  ClubMembers: {
    loadScreen: () => import('./ClubMembersScreen'),
    path: 'clubs/:clubId/members',
  },
};
