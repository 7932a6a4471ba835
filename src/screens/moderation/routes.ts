import type {ScreenRegistry} from '../../navigation/types';

export type ModerationRoutes = {
  Report: {
    targetType:
      | 'post'
      | 'comment'
      | 'message'
      | 'event'
      | 'club'
      | 'user'
      | 'venue'
      | 'gallery';
    targetId: string;
    userId?: string;
  };
  Legal: {page: 'rules' | 'terms' | 'privacy' | 'contact' | 'deletion'};
  Standing: undefined;
  Suspended: undefined;
  ModerationConsole: undefined;
};

export const moderationScreens: ScreenRegistry<ModerationRoutes> = {};
