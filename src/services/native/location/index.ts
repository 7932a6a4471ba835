import type {LocationServices} from '../../location';

export const nativeLocation: LocationServices = {};
