import type {ProfileField} from '../../api/schema';

/** Every field with a visibility rule, in display order. */
export const PROFILE_FIELDS: ProfileField[] = [
  'photos',
  'kinks',
  'age',
  'birthday',
  'distance',
  'attendance',
  'trips',
  'clubs',
  'friends',
  'lastActive',
  'city',
  'bio',
];
