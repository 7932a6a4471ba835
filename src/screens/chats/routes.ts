import type {ScreenRegistry} from '../../navigation/types';

export type ChatRoutes = {
  NewChat: undefined;
  Thread: {conversationId: string};
  ViewOnce: {conversationId: string; messageId: string};
};

export const chatScreens: ScreenRegistry<ChatRoutes> = {
  NewChat: {
    loadScreen: () => import('./NewChatScreen'),
    path: 'chats/new',
    presentation: 'modal',
  },
  Thread: {
    loadScreen: () => import('./ThreadScreen'),
    path: 'chats/:conversationId',
  },
  ViewOnce: {
    loadScreen: () => import('./ViewOnceScreen'),
    path: 'chats/:conversationId/view/:messageId',
    presentation: 'modal',
  },
};
