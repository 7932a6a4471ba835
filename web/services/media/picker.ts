import type {MediaSource, PickableKind} from '../../../src/services/media';

type Measurements = Pick<MediaSource, 'width' | 'height' | 'durationMs'>;

const ACCEPTED_TYPES: Record<PickableKind, string> = {
  image: 'image/jpeg,image/png,image/webp,image/avif,image/heic,.heic,.heif',
  animation: 'image/gif',
  video: 'video/mp4,video/quicktime,video/webm',
};

const measureImage = async (uri: string): Promise<Measurements> => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return {width: image.naturalWidth, height: image.naturalHeight};
};

const measureVideo = (uri: string): Promise<Measurements> =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onerror = reject;
    video.onloadedmetadata = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        // A browser recording reports Infinity.
        durationMs: Number.isFinite(video.duration)
          ? Math.round(video.duration * 1000)
          : undefined,
      });
    video.src = uri;
  });

const describeFile = async (file: File): Promise<MediaSource> => {
  const uri = URL.createObjectURL(file);
  const measure = file.type.startsWith('video/') ? measureVideo : measureImage;
  // The server decodes formats that this browser cannot, such as HEIC.
  const measurements = await measure(uri).catch(() => ({}));
  return {uri, mimeType: file.type, ...measurements};
};

const showFileDialog = (accept: string, multiple: boolean): Promise<File[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept, multiple, hidden: true});
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    // Safari sends no change event to a detached input.
    document.body.append(input);
    input.click();
  });

export const pickFiles = async (
  kinds: PickableKind[],
  maxCount: number,
): Promise<MediaSource[]> => {
  const accept = kinds.map(kind => ACCEPTED_TYPES[kind]).join(',');
  const files = await showFileDialog(accept, maxCount > 1);
  return Promise.all(files.map(describeFile));
};
