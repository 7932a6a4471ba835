import type {ScreenRegistry} from '../../navigation/types';

export type FeedRoutes = {
  Post: {postId: string};
  Composer: {clubId?: string; eventId?: string} | undefined;
  MomentComposer: undefined;
  Moments: {userId: string};
};

export const feedScreens: ScreenRegistry<FeedRoutes> = {
  Post: {loadScreen: () => import('./PostScreen'), path: 'posts/:postId'},
  Composer: {
    loadScreen: () => import('./ComposerScreen'),
    path: 'new-post',
    presentation: 'modal',
  },
  MomentComposer: {
    loadScreen: () => import('./MomentComposerScreen'),
    path: 'new-moment',
    presentation: 'modal',
  },
  Moments: {
    loadScreen: () => import('./MomentsScreen'),
    path: 'moments/:userId',
    presentation: 'modal',
  },
};
