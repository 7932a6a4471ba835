import {useCallback, useEffect, useState} from 'react';
import {uploadMedia} from '../../api/media';
import type {UploadedMedia} from '../../api/schema';
import {usePlatform} from '../../services/context';
import type {LocalMedia} from '../../services/media';

export interface Upload {
  status: 'uploading' | 'ready' | 'failed';
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

interface UploadTask {
  controller: AbortController;
  result: Promise<UploadedMedia>;
}

/** Tracks uploads by the id of their local file, and cancels them on unmount. */
export const useUploads = () => {
  const {files} = usePlatform().media;
  const [uploads, setUploads] = useState<Partial<Record<string, Upload>>>({});
  const [tasks] = useState(() => new Map<string, UploadTask>());

  /** Joins a running or finished upload of `media`, and retries a failed one. */
  const startUpload = useCallback(
    (media: LocalMedia): Promise<UploadedMedia> => {
      const existingTask = tasks.get(media.id);
      if (existingTask) {
        return existingTask.result;
      }
      const controller = new AbortController();
      const {signal} = controller;
      const setUpload = (upload: Upload) => {
        if (!signal.aborted) {
          setUploads(current => ({...current, [media.id]: upload}));
        }
      };
      const onProgress = (progress: number) =>
        setUpload({status: 'uploading', progress});

      onProgress(0);
      const result = uploadMedia(files, media, {signal, onProgress});
      tasks.set(media.id, {controller, result});
      result.then(
        () => setUpload({status: 'ready', progress: 1}),
        error => {
          if (!signal.aborted) {
            setUpload({status: 'failed', progress: 0, error});
            // Also silences a progress event that arrives after the failure.
            controller.abort();
            tasks.delete(media.id);
          }
        },
      );
      return result;
    },
    [files, tasks],
  );

  /** A running upload then rejects with the error code `cancelled`. */
  const cancelUpload = useCallback(
    (id: string) => {
      tasks.get(id)?.controller.abort();
      tasks.delete(id);
      setUploads(current => ({...current, [id]: undefined}));
    },
    [tasks],
  );

  useEffect(
    () => () => {
      tasks.forEach(({controller}) => controller.abort());
      tasks.clear();
    },
    [tasks],
  );

  return {uploads, startUpload, cancelUpload};
};
