import type {LocalMedia, MediaFiles} from '../services/media';
import {findExceededLimit} from '../utils/media';
import {apiClient} from './client';
import {ApiError, toApiError} from './errors';
import type {UploadedMedia} from './schema';

export interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. At 1 the server is converting the file. */
  onProgress?: (progress: number) => void;
}

const CONVERSION_TIMEOUT_MS = 60_000;
const SLOWEST_BYTES_PER_MS = 20;
const POLL_INTERVAL_MS = 1000;
const PROCESSING_TIMEOUT_MS = 10 * 60_000;

const buildForm = async (files: MediaFiles, media: LocalMedia) => {
  const part = await files.getUploadPart(media).catch(() => {
    throw new ApiError('media_missing', 404);
  });
  const form = new FormData();
  // The browser's FormData type does not know the phone's file descriptor.
  form.append('file', part as Blob);
  return form;
};

const postFile = async (
  form: FormData,
  byteCount: number,
  {signal, onProgress}: UploadOptions,
): Promise<UploadedMedia> => {
  const {data} = await apiClient.post<UploadedMedia>('/media', form, {
    signal,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout:
      CONVERSION_TIMEOUT_MS + Math.ceil(byteCount / SLOWEST_BYTES_PER_MS),
    onUploadProgress: ({progress = 0}) => onProgress?.(Math.min(progress, 1)),
  });
  return data;
};

/** Returns `upload` unchanged during an outage, so that it need not be sent again. */
const pollUpload = async (upload: UploadedMedia, signal?: AbortSignal) => {
  try {
    const path = `/media/${upload.key}`;
    return (await apiClient.get<UploadedMedia>(path, {signal})).data;
  } catch (error) {
    const {code, status = 0} = toApiError(error);
    if (code === 'unreachable' || status >= 500) {
      return upload;
    }
    throw error;
  }
};

const waitUntilReady = async (first: UploadedMedia, signal?: AbortSignal) => {
  const deadline = Date.now() + PROCESSING_TIMEOUT_MS;
  let upload = first;
  while (upload.state === 'processing' && Date.now() < deadline) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    upload = await pollUpload(upload, signal);
  }
  if (upload.state !== 'ready') {
    throw new ApiError(upload.failureCode ?? 'processing_failed', 422);
  }
  return upload;
};

/**
 * Resolves once the media can be attached. Rejects with an ApiError, whose
 * status is 4xx when sending the same file again cannot succeed.
 */
export const uploadMedia = async (
  files: MediaFiles,
  media: LocalMedia,
  options: UploadOptions = {},
): Promise<UploadedMedia> => {
  const exceededLimit = findExceededLimit(media);
  if (exceededLimit) {
    throw new ApiError(exceededLimit, 413);
  }
  const form = await buildForm(files, media);
  const upload = await postFile(form, media.byteCount, options);
  options.onProgress?.(1);
  return waitUntilReady(upload, options.signal);
};
