import type {Bounds, Coordinates} from '../../services/location';

const PINS_PER_MAP_HEIGHT = 16;

export type PinGroup<Pin> = [Pin, ...Pin[]];

/** Groups pins that would cover each other. A group lies at its first pin. */
export const groupPins = <Pin extends Coordinates>(
  pins: Pin[],
  {south, north}: Bounds,
): PinGroup<Pin>[] => {
  const minLatGap = (north - south) / PINS_PER_MAP_HEIGHT;
  const minLngGap = minLatGap / Math.cos(((south + north) * Math.PI) / 360);
  const groups: PinGroup<Pin>[] = [];
  for (const pin of pins) {
    const group = groups.find(
      ([first]) =>
        Math.abs(first.lat - pin.lat) < minLatGap &&
        Math.abs(first.lng - pin.lng) < minLngGap,
    );
    if (group) {
      group.push(pin);
    } else {
      groups.push([pin]);
    }
  }
  return groups;
};
