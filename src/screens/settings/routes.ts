import type {ScreenRegistry} from '../../navigation/types';

export type SettingsRoutes = {
  Settings: undefined;
  Language: undefined;
  Paywall: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  ChangeEmail: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {};
