import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {ChatConversation, ChatMessage} from '../../../api/schema';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {dequeueMessage} from '../../../store/sendQueueSlice';
import {buildThreadRows, type ThreadRow} from '../threadRows';

const removeMedia = (message: ChatMessage): ChatMessage => ({
  ...message,
  media: null,
  disappearing: false,
});

/** Combines the stored messages with those that are still queued. */
export const useThreadRows = (
  {id, peerId, peerReadSequenceNumber, isPeerDeleted}: ChatConversation,
  messages: ChatMessage[] | undefined,
): ThreadRow[] => {
  const dispatch = useAppDispatch();
  const queue = useAppSelector(
    state =>
      state.sendQueue.messages.filter(message => message.conversationId === id),
    shallowEqual,
  );
  const storedClientIds = useMemo(
    () =>
      new Set(
        messages
          ?.filter(message => message.senderId !== peerId)
          .map(message => message.clientId),
      ),
    [messages, peerId],
  );

  // A message can fail on this side although the server stored it.
  useEffect(() => {
    queue
      .filter(({clientId}) => storedClientIds.has(clientId))
      .forEach(({clientId}) => dispatch(dequeueMessage(clientId)));
  }, [queue, storedClientIds, dispatch]);

  return useMemo(() => {
    const unsent = queue.filter(({clientId}) => !storedClientIds.has(clientId));
    // The server stops serving a deleted member's media before it purges the rows.
    const stored = (messages ?? []).map(message =>
      isPeerDeleted && message.senderId === peerId
        ? removeMedia(message)
        : message,
    );
    return buildThreadRows([...stored, ...unsent], {
      peerId,
      peerReadSequenceNumber,
    });
  }, [
    messages,
    queue,
    storedClientIds,
    peerId,
    peerReadSequenceNumber,
    isPeerDeleted,
  ]);
};
