import type {ScreenRegistry} from '../../navigation/types';

export type AuthRoutes = {
  Welcome: undefined;
  Code: undefined;
  AgeCheck: undefined;
  Onboarding: undefined;
  EditProfile: undefined;
};

export const authScreens: ScreenRegistry<AuthRoutes> = {};
