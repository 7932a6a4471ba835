import {applyNewMessage} from '../../api/chatCache';
import {toApiError, type ApiError} from '../../api/errors';
import {uploadMedia} from '../../api/media';
import {sendMessage} from '../../api/messages';
import {getSocket} from '../../realtime/socket';
import type {MediaFiles} from '../../services/media';
import {persistor, store} from '../../store';
import {
  dequeueMessage,
  updateQueuedMessage,
  type QueuedMessage,
} from '../../store/sendQueueSlice';

const MAX_ATTEMPT_COUNT = 3;
export const RETRY_DELAY_MS = 1000;
// Every change of the queue is written to the disk, so progress moves in steps.
const PROGRESS_STEP_COUNT = 20;

const getQueue = () => store.getState().sendQueue.messages;

const isTransient = ({code, status = 0}: ApiError): boolean =>
  code === 'unreachable' || code === 'service_unavailable' || status >= 500;

const resolveMediaKey = async (
  files: MediaFiles,
  {clientId, localMedia, mediaKey}: QueuedMessage,
  signal: AbortSignal,
): Promise<string | undefined> => {
  if (!localMedia || mediaKey) {
    return mediaKey;
  }
  let reportedStep = -1;
  const onProgress = (progress: number) => {
    const step = Math.floor(progress * PROGRESS_STEP_COUNT);
    if (step !== reportedStep) {
      reportedStep = step;
      store.dispatch(updateQueuedMessage({clientId, uploadProgress: progress}));
    }
  };
  const upload = await uploadMedia(files, localMedia, {signal, onProgress});
  store.dispatch(updateQueuedMessage({clientId, mediaKey: upload.mediaKey}));
  return upload.mediaKey;
};

const recordFailure = (message: QueuedMessage, error: ApiError): void => {
  const failedAttemptCount = message.failedAttemptCount + 1;
  const canRetry = isTransient(error) && failedAttemptCount < MAX_ATTEMPT_COUNT;
  store.dispatch(
    updateQueuedMessage({
      clientId: message.clientId,
      failedAttemptCount,
      errorCode: canRetry ? undefined : error.code,
    }),
  );
};

const attemptDelivery = async (
  files: MediaFiles,
  message: QueuedMessage,
  signal: AbortSignal,
): Promise<void> => {
  const {conversationId, clientId, kind, body, disappearing} = message;
  const connectionId = getSocket().id;
  try {
    await persistor.flush();
    const mediaKey = await resolveMediaKey(files, message, signal);
    if (signal.aborted) {
      return;
    }
    const creation = {conversationId, clientId, kind, body, disappearing};
    applyNewMessage(await sendMessage({...creation, mediaKey}));
    store.dispatch(dequeueMessage(clientId));
  } catch (cause) {
    const error = toApiError(cause);
    const wasInterrupted = getSocket().id !== connectionId;
    if (signal.aborted || (wasInterrupted && isTransient(error))) {
      return;
    }
    recordFailure(message, error);
    if (isTransient(error)) {
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
};

/**
 * Sends queued messages while the socket is connected: one at a time within a
 * conversation, so that they keep their order. Returns the function that stops.
 */
export const startSendQueue = (files: MediaFiles): (() => void) => {
  const attempts = new Map<
    string,
    {clientId: string; controller: AbortController}
  >();
  let previousQueue = getQueue();
  let isRunning = true;

  const startAttempts = () => {
    for (const message of isRunning ? getQueue() : []) {
      const {conversationId, clientId, errorCode} = message;
      if (
        getSocket().connected &&
        !errorCode &&
        !attempts.has(conversationId)
      ) {
        const controller = new AbortController();
        attempts.set(conversationId, {clientId, controller});
        attemptDelivery(files, message, controller.signal).finally(() => {
          attempts.delete(conversationId);
          startAttempts();
        });
      }
    }
  };

  const releaseMessage = (message: QueuedMessage) => {
    const attempt = attempts.get(message.conversationId);
    if (attempt?.clientId === message.clientId) {
      attempt.controller.abort();
    }
    if (message.localMedia) {
      files.deleteFile(message.localMedia.id);
    }
  };

  const handleStoreChange = () => {
    const queue = getQueue();
    if (queue !== previousQueue) {
      const queuedIds = new Set(queue.map(message => message.clientId));
      previousQueue
        .filter(message => !queuedIds.has(message.clientId))
        .forEach(releaseMessage);
      previousQueue = queue;
      startAttempts();
    }
  };

  const unsubscribe = store.subscribe(handleStoreChange);
  getSocket().on('connect', startAttempts);
  startAttempts();

  return () => {
    isRunning = false;
    unsubscribe();
    getSocket().off('connect', startAttempts);
    attempts.forEach(({controller}) => controller.abort());
  };
};
