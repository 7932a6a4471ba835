import {useEffect} from 'react';
import {useMarkRead} from '../../../api/messages';
import type {ChatConversation, ChatMessage} from '../../../api/schema';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSocketResync} from '../../../hooks/useSocketEvent';
import {emitTransientEvent} from '../../../realtime/socket';
import {useIsOnScreen} from './useIsOnScreen';

// Half of the server's focus lease.
const FOCUS_RENEWAL_INTERVAL_MS = 20_000;

const emitFocus = (conversationId: string, isFocused: boolean) =>
  emitTransientEvent('conversation:focus', {conversationId, isFocused});

/** While the thread is on screen, marks it read and suppresses its notifications. */
export const useThreadPresence = (
  {id, unreadCount}: ChatConversation,
  newestMessage: ChatMessage | undefined,
): void => {
  const isOnScreen = useIsOnScreen();
  const isOnline = useIsOnline();
  const {mutate: markRead} = useMarkRead(id);
  const sequenceNumber = newestMessage?.sequenceNumber;
  const shouldMarkRead = isOnScreen && isOnline && unreadCount > 0;

  useEffect(() => {
    if (shouldMarkRead && sequenceNumber) {
      markRead({sequenceNumber});
    }
  }, [shouldMarkRead, sequenceNumber, markRead]);

  useSocketResync(() => isOnScreen && emitFocus(id, true));
  useEffect(() => {
    if (!isOnScreen) {
      return undefined;
    }
    emitFocus(id, true);
    const timer = setInterval(
      () => emitFocus(id, true),
      FOCUS_RENEWAL_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      emitFocus(id, false);
    };
  }, [id, isOnScreen]);
};
