import type {ScreenRegistry} from '../../navigation/types';

export type ChatRoutes = {
  Thread: {conversationId: string};
};

export const chatScreens: ScreenRegistry<ChatRoutes> = {};
