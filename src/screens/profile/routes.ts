import type {ScreenRegistry} from '../../navigation/types';

export type ProfileRoutes = {
  Profile: {userId: string};
  Friends:
    {pane?: 'friends' | 'requests' | 'followers' | 'following'} | undefined;
  Privacy: undefined;
  Blocked: undefined;
  Verification: undefined;
};

export const profileScreens: ScreenRegistry<ProfileRoutes> = {};
