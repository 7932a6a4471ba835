export const useUnreadChatCount = (): number => 0;
