import {differenceInMinutes, isSameDay} from 'date-fns';
import type {ChatConversation, ChatMessage} from '../../api/schema';
import type {QueuedMessage} from '../../store/sendQueueSlice';

const GROUP_INTERVAL_MINUTES = 5;

export type ThreadMessage = ChatMessage | QueuedMessage;
export type DeliveryStatus = 'pending' | 'failed' | 'sent' | 'read';

export interface ThreadRow {
  message: ThreadMessage;
  /** Undefined for a received message. */
  deliveryStatus?: DeliveryStatus;
  startsDay: boolean;
  continuesGroup: boolean;
}

type Peer = Pick<ChatConversation, 'peerId' | 'peerReadSequenceNumber'>;

export const isQueued = (message: ThreadMessage): message is QueuedMessage =>
  !('id' in message);

export const getDeliveryStatus = (
  message: ThreadMessage,
  {peerId, peerReadSequenceNumber}: Peer,
): DeliveryStatus | undefined => {
  if (isQueued(message)) {
    return message.errorCode ? 'failed' : 'pending';
  }
  if (message.senderId === peerId) {
    return undefined;
  }
  return message.sequenceNumber <= (peerReadSequenceNumber ?? 0)
    ? 'read'
    : 'sent';
};

/** Returns rows newest first. A row depends only on the message before it. */
export const buildThreadRows = (
  messages: ThreadMessage[],
  peer: Peer,
): ThreadRow[] =>
  messages
    .map((message, index) => {
      const previous = messages[index - 1];
      const deliveryStatus = getDeliveryStatus(message, peer);
      const startsDay =
        !previous || !isSameDay(previous.createdAt, message.createdAt);
      const continuesGroup =
        !startsDay &&
        !deliveryStatus === !getDeliveryStatus(previous, peer) &&
        differenceInMinutes(message.createdAt, previous.createdAt) <
          GROUP_INTERVAL_MINUTES;
      return {message, deliveryStatus, startsDay, continuesGroup};
    })
    .reverse();
