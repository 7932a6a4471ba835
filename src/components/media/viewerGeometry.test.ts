import {
  clampZoom,
  findTargetIndex,
  NO_ZOOM,
  scaleAroundPoint,
} from './viewerGeometry';

const VIEWPORT = {width: 400, height: 800};

test('zooming keeps the focused point still', () => {
  const zoom = scaleAroundPoint(NO_ZOOM, 2, {x: 300, y: 400}, VIEWPORT);

  expect(zoom).toEqual({scale: 2, x: -100, y: 0});
});

test('a zoomed image stops at its edge', () => {
  expect(clampZoom({scale: 2, x: 900, y: 0}, VIEWPORT, 1).x).toBe(200);
});

test('an image lower than the viewport stays centred vertically', () => {
  expect(clampZoom({scale: 1.5, x: 0, y: 50}, VIEWPORT, 1).y).toBe(0);
});

test.each([
  ['a long swipe to the left goes forward', 1, -200, 2],
  ['a short swipe stays', 1, -50, 1],
  ['a swipe before the first page stays', 0, 200, 0],
  ['a swipe past the last page stays', 2, -200, 2],
])('%s', (_, index, distance, expectedIndex) => {
  expect(findTargetIndex(index, 3, distance, 400)).toBe(expectedIndex);
});
