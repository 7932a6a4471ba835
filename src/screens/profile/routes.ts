import type {ScreenRegistry} from '../../navigation/types';

export type FriendsPane = 'friends' | 'requests' | 'followers' | 'following';

export type ProfileRoutes = {
  Profile: {userId: string};
  MemberFriends: {userId: string; pane?: 'mutual' | 'all'};
  Friends: {pane?: FriendsPane} | undefined;
  Privacy: undefined;
  ProfilePreview: undefined;
  Blocked: undefined;
  Verification: undefined;
  Selfie: undefined;
};

export const profileScreens: ScreenRegistry<ProfileRoutes> = {
  Profile: {loadScreen: () => import('./ProfileScreen'), path: 'users/:userId'},
  MemberFriends: {
    loadScreen: () => import('./MemberFriendsScreen'),
    path: 'users/:userId/friends',
  },
  Friends: {loadScreen: () => import('./FriendsScreen'), path: 'me/friends'},
  Privacy: {loadScreen: () => import('./PrivacyScreen'), path: 'me/privacy'},
  ProfilePreview: {
    loadScreen: () => import('./ProfilePreviewScreen'),
    path: 'me/preview',
  },
  Blocked: {loadScreen: () => import('./BlockedScreen'), path: 'me/blocked'},
  Verification: {
    loadScreen: () => import('./VerificationScreen'),
    path: 'me/verification',
  },
  Selfie: {
    loadScreen: () => import('./SelfieScreen'),
    path: 'me/verification/selfie',
  },
};
