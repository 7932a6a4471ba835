import type {MediaFailure, MediaKind, MediaObject} from '../api/schema';
import type {LocalMedia} from '../services/media';

export const MAX_VIDEO_SECONDS = 60;
export const CROP_WIDTH_PIXELS = 1600;

const MAX_IMAGE_BYTES = 20_000_000;
const MAX_VIDEO_BYTES = 100_000_000;
// A recorder that is stopped at the limit runs slightly past it.
const DURATION_TOLERANCE_MS = 500;

/** A guess for previews and limits. The server decides by content. */
export const inferMediaKind = (mimeType: string): MediaKind => {
  if (mimeType.startsWith('video/')) {
    return 'video';
  }
  if (mimeType.startsWith('audio/')) {
    return 'audio';
  }
  return mimeType === 'image/gif' ? 'animation' : 'image';
};

/** Returns the error code that the server would answer with, if any. */
export const findExceededLimit = (
  {kind, byteCount, durationMs = 0}: LocalMedia,
  maxVideoSeconds = MAX_VIDEO_SECONDS,
): MediaFailure | undefined => {
  if (kind !== 'video') {
    return byteCount > MAX_IMAGE_BYTES ? 'image_too_large' : undefined;
  }
  if (durationMs > maxVideoSeconds * 1000 + DURATION_TOLERANCE_MS) {
    return 'video_too_long';
  }
  return byteCount > MAX_VIDEO_BYTES ? 'video_too_large' : undefined;
};

export const getAspectRatio = ({
  width,
  height,
}: Partial<Pick<MediaObject, 'width' | 'height'>>): number =>
  width && height ? width / height : 1;
