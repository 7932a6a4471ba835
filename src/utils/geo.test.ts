import {createBounds, snapToGrid} from './geo';

// The expected values come from the server's snap_to_grid.
test.each([
  [
    {lat: 52.5212, lng: 13.4051},
    {lat: 52.525, lng: 13.411861},
  ],
  [
    {lat: -16.803, lng: -179.998},
    {lat: -16.805, lng: -179.994777},
  ],
  [
    {lat: 90, lng: 180},
    {lat: 89.995, lng: -135.0},
  ],
])('%j is snapped to the same cell as on the server', (point, expected) => {
  expect(snapToGrid(point)).toEqual(expected);
});

test('bounds across the antimeridian have west greater than east', () => {
  expect(createBounds({lat: 0, lng: 180}, 2, 2)).toEqual({
    west: 179,
    south: -1,
    east: -179,
    north: 1,
  });
});

test('bounds larger than the world are clamped to it', () => {
  expect(createBounds({lat: 10, lng: 20}, 400, 400)).toEqual({
    west: -180,
    south: -90,
    east: 180,
    north: 90,
  });
});
