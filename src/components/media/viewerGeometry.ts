export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` move the image's centre away from the viewport's centre. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 5;
// A release counts as if the finger had moved on for this long.
const FLING_SECONDS = 0.2;

const clamp = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.min(Math.max(value, min), max);
};

/** Keeps the edges of the zoomed image from moving inside the viewport. */
export const clampZoom = (
  {scale, x, y}: Zoom,
  viewport: Size,
  aspectRatio: number,
): Zoom => {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (width - viewport.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - viewport.height) / 2);
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
};

/** Scales by `factor`, keeping the image still at `focus` in the viewport. */
export const scaleAroundPoint = (
  zoom: Zoom,
  factor: number,
  focus: {x: number; y: number},
  viewport: Size,
): Zoom => {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX - (focusX - zoom.x) * ratio,
    y: focusY - (focusY - zoom.y) * ratio,
  };
};

export const projectDistance = (distance: number, velocity: number): number => {
  'worklet';
  return distance + velocity * FLING_SECONDS;
};

/** Returns the page on which a horizontal swipe of `distance` settles. */
export const findTargetIndex = (
  index: number,
  itemCount: number,
  distance: number,
  pageWidth: number,
): number => {
  'worklet';
  const step = Math.abs(distance) > pageWidth / 3 ? -Math.sign(distance) : 0;
  return clamp(index + step, 0, itemCount - 1);
};
