import {groupPins, separateClusters} from './markerLayout';

const BOUNDS = {west: 13, south: 52, east: 14, north: 53};
const MAP_HEIGHT = 560;
const CENTER = {lat: 52.5, lng: 13.5};

test('pins that would overlap form one group', () => {
  const nearby = {lat: 52.51, lng: 13.5};
  const distant = {lat: 52.9, lng: 13.5};

  expect(groupPins([CENTER, distant, nearby], BOUNDS, MAP_HEIGHT)).toEqual([
    [CENTER, nearby],
    [distant],
  ]);
});

test('a cluster under a pin is moved', () => {
  const [cluster] = separateClusters([CENTER], [CENTER], BOUNDS, MAP_HEIGHT);

  expect(cluster).not.toEqual(CENTER);
});

test('a cluster that nothing covers keeps its position', () => {
  expect(separateClusters([CENTER], [], BOUNDS, MAP_HEIGHT)).toEqual([CENTER]);
});

test('a shorter map groups pins that are further apart', () => {
  const pins = [CENTER, {lat: 52.6, lng: 13.5}];

  expect(groupPins(pins, BOUNDS, MAP_HEIGHT)).toHaveLength(2);
  expect(groupPins(pins, BOUNDS, MAP_HEIGHT / 2)).toHaveLength(1);
});
