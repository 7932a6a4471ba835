import type {LocationServices} from '../../../src/services/location';

export const browserLocation: LocationServices = {};
