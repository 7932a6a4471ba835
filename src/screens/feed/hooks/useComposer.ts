import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError, getErrorCode, getErrorMessage} from '../../../api/errors';
import {useCreatePost} from '../../../api/posts';
import type {PostKind} from '../../../api/schema';
import {showToast} from '../../../components/feedback/toast';
import {useUploads} from '../../../components/media/useUploads';
import {useGoBack} from '../../../hooks/useGoBack';
import {usePlatform} from '../../../services/context';
import type {DraftAudience} from '../../../store/draftsSlice';
import {countCharacters} from '../../../utils/validation';
import {useDraft} from './useDraft';

export const MAX_POST_LENGTH = 2000;
const MAX_REPLACED_ID_COUNT = 20;

/** Uploads a draft's attachments as they are added, and publishes the draft. */
export const useComposer = (kind: PostKind, defaultTarget: DraftAudience) => {
  const {t} = useTranslation('feed');
  const {device} = usePlatform();
  const goBack = useGoBack();
  const draftKey = defaultTarget.clubId ?? defaultTarget.eventId ?? kind;
  const editor = useDraft(draftKey, defaultTarget);
  const {draft} = editor;
  const {uploads, startUpload, cancelUpload} = useUploads();
  const creation = useCreatePost();
  // An attempt whose response was lost may have created a post, which an edited
  // retry replaces. The ids are not stored: a draft reopened later may be
  // rewritten as an unrelated post.
  const [sentClientIds] = useState(() => new Set<string>());

  useEffect(() => {
    // `uploads` reports the outcome of each.
    Promise.allSettled(draft.attachments.map(startUpload));
  }, [draft.attachments, startUpload]);

  const publication = useMutation({
    mutationFn: async () => {
      const media = await Promise.all(draft.attachments.map(startUpload));
      const {clientId, text, target, attachments} = editor.getLatestDraft();
      if (attachments.length !== media.length) {
        // An attachment was removed while the others were still uploading.
        throw new ApiError('cancelled');
      }
      sentClientIds.add(clientId);
      await creation.mutateAsync({
        clientId,
        replacedClientIds: [...sentClientIds]
          .filter(id => id !== clientId)
          .slice(-MAX_REPLACED_ID_COUNT),
        kind,
        text,
        mediaKeys: media.map(item => item.mediaKey),
        ...target,
      });
      return clientId;
    },
    onSuccess: publishedClientId => {
      // The composer can be closed, reopened and edited during a slow request.
      if (editor.getLatestDraft().clientId === publishedClientId) {
        editor.discardDraft();
      }
      device.triggerHaptic?.('success');
      showToast(t(kind === 'moment' ? 'moments.posted' : 'composer.posted'));
    },
    onError: () => device.triggerHaptic?.('error'),
    meta: {isErrorShownInline: true},
  });

  const removeAttachment = (id: string) => {
    cancelUpload(id);
    editor.removeAttachment(id);
    if (publication.isError) {
      publication.reset();
    }
  };

  const textLength = countCharacters(draft.text);
  const hasContent = textLength > 0 || draft.attachments.length > 0;
  const error =
    publication.error ??
    Object.values(uploads).find(upload => upload?.error)?.error;
  const hasFailed = Boolean(error) && getErrorCode(error) !== 'cancelled';

  return {
    ...editor,
    removeAttachment,
    uploads,
    retryUpload: startUpload,
    textLength,
    hasContent,
    canPublish: hasContent && textLength <= MAX_POST_LENGTH,
    isPublishing: publication.isPending,
    errorMessage: hasFailed
      ? t('composer.failed', {reason: getErrorMessage(error)})
      : undefined,
    publishDraft: () => publication.mutate(undefined, {onSuccess: goBack}),
  };
};

export type Composer = ReturnType<typeof useComposer>;
