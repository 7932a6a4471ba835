import type {MediaObject, OwnProfile, UserSummary} from '../src/api/schema';

export const buildOwnProfile = (fields: Partial<OwnProfile> = {}) => ({
  id: 'robin',
  email: 'robin@example.com',
  status: 'active',
  ageStatus: 'passed',
  isProfileComplete: true,
  isModerator: false,
  isMember: false,
  memberUntil: null,
  verificationRank: 0,
  language: 'en',
  displayName: 'Robin',
  pronouns: '',
  bio: '',
  birthday: '1990-06-15',
  city: 'Berlin',
  homeLat: 52.525,
  homeLng: 13.405,
  photoKeys: [],
  photos: [],
  kinkIds: [],
  messagePolicy: 'everyone',
  visibility: {},
  ...fields,
});

export const buildUserSummary = (fields: Partial<UserSummary> = {}) => ({
  id: 'amara',
  displayName: 'Amara',
  isMember: false,
  verificationRank: 0,
  ...fields,
});

export const buildMedia = (fields: Partial<MediaObject> = {}) => ({
  key: 'photo',
  kind: 'image',
  state: 'ready',
  url: '/files/photo/display',
  thumbnailUrl: '/files/photo/thumbnail',
  width: 1200,
  height: 800,
  durationMs: null,
  ...fields,
});
