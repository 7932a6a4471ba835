import {useReceiptDelivery} from '../api/billing';
import {useOfflineCopies} from '../api/offlineCopies';
import {ChatSync} from '../screens/chats/ChatSync';
import {useNotificationDelivery} from '../screens/settings/useNotificationDelivery';

/** Work that runs while a member is signed in, whichever screen is open. */
export const MemberEffects = () => {
  useNotificationDelivery();
  useReceiptDelivery();
  useOfflineCopies();
  return <ChatSync />;
};
