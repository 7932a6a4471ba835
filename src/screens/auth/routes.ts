import type {ScreenRegistry} from '../../navigation/types';

export type AuthRoutes = {
  Welcome: undefined;
  Code: undefined;
  AgeCheck: undefined;
  Onboarding: undefined;
  EditProfile: undefined;
};

export const authScreens: ScreenRegistry<AuthRoutes> = {
  Welcome: {
    loadScreen: () => import('./WelcomeScreen'),
    path: 'welcome',
    stages: ['signedOut'],
  },
  Code: {
    loadScreen: () => import('./CodeScreen'),
    path: 'code',
    stages: ['signedOut'],
  },
  AgeCheck: {
    loadScreen: () => import('./AgeCheckScreen'),
    path: 'age-check',
    stages: ['ageCheck'],
  },
  Onboarding: {
    loadScreen: () => import('./OnboardingScreen'),
    path: 'setup',
    stages: ['setup'],
  },
  EditProfile: {
    loadScreen: () => import('./EditProfileScreen'),
    path: 'me/edit',
  },
};
