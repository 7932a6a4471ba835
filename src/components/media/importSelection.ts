import {ApiError, getErrorMessage} from '../../api/errors';
import {i18n} from '../../i18n';
import type {
  LocalMedia,
  MediaFiles,
  MediaSource,
  PickableKind,
} from '../../services/media';
import {findExceededLimit} from '../../utils/media';
import {showToast} from '../feedback/toast';

export interface SelectionRules {
  kinds: PickableKind[];
  maxCount: number;
  maxVideoSeconds: number;
}

const describeRefusal = (
  media: LocalMedia,
  {kinds, maxVideoSeconds}: SelectionRules,
): string | undefined => {
  if (!kinds.some(kind => kind === media.kind)) {
    return i18n.t('media:picker.wrongKind');
  }
  const exceededLimit = findExceededLimit(media, maxVideoSeconds);
  if (exceededLimit === 'video_too_long') {
    return i18n.t('media:picker.videoTooLong', {seconds: maxVideoSeconds});
  }
  return exceededLimit && getErrorMessage(new ApiError(exceededLimit));
};

/** Stores the files that meet `rules`, and tells the member about the others. */
export const importSelection = async (
  files: MediaFiles,
  sources: MediaSource[],
  rules: SelectionRules,
): Promise<LocalMedia[]> => {
  const acceptedMedia = [];
  // Browsers and older Android pickers do not enforce the limit.
  if (sources.length > rules.maxCount) {
    showToast(i18n.t('media:picker.tooMany', {max: rules.maxCount}), 'error');
  }
  for (const source of sources.slice(0, rules.maxCount)) {
    const media = await files.importFile(source);
    const refusal = describeRefusal(media, rules);
    if (refusal) {
      showToast(refusal, 'error');
      await files.deleteFile(media.id);
    } else {
      acceptedMedia.push(media);
    }
  }
  return acceptedMedia;
};
