import type {MediaSource} from '../../../src/services/media';
import {CROP_WIDTH_PIXELS} from '../../../src/utils/media';

interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Encodes a region of an image or of a video's current frame as JPEG. */
export const captureRegion = async (
  element: HTMLImageElement | HTMLVideoElement,
  region: Region,
): Promise<MediaSource> => {
  const width = Math.min(region.width, CROP_WIDTH_PIXELS);
  const height = Math.round((width * region.height) / region.width);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The 2d canvas context is unavailable');
  }
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.scale(width / region.width, height / region.height);
  context.drawImage(element, -region.x, -region.y);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.92});
  return {uri: URL.createObjectURL(blob), mimeType: blob.type, width, height};
};
