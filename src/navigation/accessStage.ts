import type {OwnProfile} from '../api/schema';

export type AccessStage =
  'signedOut' | 'suspended' | 'ageCheck' | 'setup' | 'member';

export const SIGNED_IN_STAGES: AccessStage[] = [
  'suspended',
  'ageCheck',
  'setup',
  'member',
];
export const ALL_STAGES: AccessStage[] = ['signedOut', ...SIGNED_IN_STAGES];

export const getAccessStage = (profile: OwnProfile | null): AccessStage => {
  if (!profile) {
    return 'signedOut';
  }
  if (profile.status === 'suspended') {
    return 'suspended';
  }
  if (profile.ageStatus !== 'passed') {
    return 'ageCheck';
  }
  return profile.isProfileComplete ? 'member' : 'setup';
};
