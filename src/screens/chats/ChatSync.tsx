import {useEffect} from 'react';
import {
  applyNewMessage,
  applyReadReceipt,
  reloadChats,
  reloadConversation,
  reloadUnreadCount,
  updateMessage,
} from '../../api/chatCache';
import {useMe} from '../../api/me';
import {useSocketEvent, useSocketResync} from '../../hooks/useSocketEvent';
import {usePlatform} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import {dequeueMessage} from '../../store/sendQueueSlice';
import {startSendQueue} from './sendQueue';

/** Runs the send queue and keeps the cached chats current. */
export const ChatSync = () => {
  const {media, viewOnce} = usePlatform();
  const dispatch = useAppDispatch();
  const me = useMe();

  useEffect(() => startSendQueue(media.files), [media.files]);
  useEffect(() => {
    viewOnce.deleteLeftoverFiles?.();
  }, [viewOnce]);

  useSocketResync(reloadChats);
  useSocketEvent('message:new', message => {
    applyNewMessage(message);
    if (message.senderId === me.id) {
      // The echo settles a send whose acknowledgement was lost.
      dispatch(dequeueMessage(message.clientId));
    } else {
      reloadUnreadCount();
    }
  });
  useSocketEvent('message:viewed', ({conversationId, messageId, viewedAt}) =>
    updateMessage(conversationId, messageId, {viewedAt}),
  );
  useSocketEvent('message:expired', ({conversationId, messageId}) =>
    updateMessage(conversationId, messageId, {state: 'expired'}),
  );
  useSocketEvent('conversation:read', receipt => {
    applyReadReceipt(receipt);
    if (receipt.userId === me.id) {
      reloadUnreadCount();
    }
  });
  useSocketEvent('conversation:changed', ({conversationId}) =>
    reloadConversation(conversationId),
  );

  return null;
};
