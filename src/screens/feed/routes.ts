import type {ScreenRegistry} from '../../navigation/types';

export type FeedRoutes = {
  Post: {postId: string};
  Composer: {clubId?: string; eventId?: string} | undefined;
};

export const feedScreens: ScreenRegistry<FeedRoutes> = {};
