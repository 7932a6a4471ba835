import {countGraphemes} from 'unicode-segmenter/grapheme';
import type {MessageKind} from '../../../api/schema';
import {usePlatform} from '../../../services/context';
import type {LocalMedia} from '../../../services/media';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  clearMessageDraft,
  EMPTY_DRAFT,
  enqueueMessage,
  updateMessageDraft,
  type MessageDraft,
} from '../../../store/sendQueueSlice';

export const MAX_MESSAGE_LENGTH = 2000;

const getMessageKind = (
  {kind}: LocalMedia,
  disappearing: boolean,
): MessageKind => {
  if (kind === 'video') {
    return 'video';
  }
  return kind === 'animation' && !disappearing ? 'gif' : 'image';
};

/** The composer's persisted text and attachments. */
export const useMessageDraft = (conversationId: string) => {
  const dispatch = useAppDispatch();
  const {files} = usePlatform().media;
  const draft = useAppSelector(
    state => state.sendQueue.drafts[conversationId] ?? EMPTY_DRAFT,
  );
  const {attachments, disappearing} = draft;
  const body = draft.text.trim();

  const updateDraft = (fields: Partial<MessageDraft>) =>
    dispatch(updateMessageDraft({conversationId, ...fields}));

  const removeAttachment = (removed: LocalMedia) => {
    updateDraft({attachments: attachments.filter(({id}) => id !== removed.id)});
    files.deleteFile(removed.id);
  };

  const discardDraft = () => {
    dispatch(clearMessageDraft(conversationId));
    attachments.forEach(({id}) => files.deleteFile(id));
  };

  /** Each attachment becomes a message, and the text follows them. */
  const sendDraft = () => {
    for (const localMedia of attachments) {
      const kind = getMessageKind(localMedia, disappearing);
      dispatch(
        enqueueMessage(conversationId, {kind, localMedia, disappearing}),
      );
    }
    if (body) {
      dispatch(enqueueMessage(conversationId, {kind: 'text', body}));
    }
    dispatch(clearMessageDraft(conversationId));
  };

  return {
    draft,
    isEmpty: body === '' && attachments.length === 0,
    isTooLong: countGraphemes(body) > MAX_MESSAGE_LENGTH,
    updateDraft,
    removeAttachment,
    discardDraft,
    sendDraft,
  };
};
