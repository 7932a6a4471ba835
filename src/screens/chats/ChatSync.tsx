export const ChatSync = () => null;
