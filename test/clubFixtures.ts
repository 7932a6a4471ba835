import type {ClubDetail, OwnTrip} from '../src/api/schema';

export const buildClub = (fields: Partial<ClubDetail> = {}): ClubDetail => ({
  id: 'spree',
  name: 'Spree Leather Club',
  description: '',
  scope: 'local',
  state: 'active',
  city: 'Berlin',
  lat: 52.52,
  lng: 13.405,
  cover: null,
  requiresApproval: false,
  memberCount: 3,
  viewerStatus: 'none',
  viewerRole: null,
  ...fields,
});

export const buildTrip = (fields: Partial<OwnTrip> = {}): OwnTrip => ({
  id: 'antwerp',
  city: 'Antwerp',
  lat: 51.225,
  lng: 4.4,
  radiusKm: 50,
  timeZone: 'Europe/Brussels',
  fromDate: '2040-09-12',
  toDate: '2040-09-15',
  isActive: false,
  hasEnded: false,
  eventCount: 6,
  friendCount: 3,
  ...fields,
});
