import {ChatSync} from '../screens/chats/ChatSync';

/** Work that runs while a member is signed in, whichever screen is open. */
export const MemberEffects = () => (
  <>
    <ChatSync />
  </>
);
