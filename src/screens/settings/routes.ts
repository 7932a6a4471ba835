import {SIGNED_IN_STAGES} from '../../navigation/accessStage';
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

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {
  Settings: {loadScreen: () => import('./SettingsScreen'), path: 'settings'},
  Language: {
    loadScreen: () => import('./LanguageScreen'),
    path: 'settings/language',
  },
  Paywall: {
    loadScreen: () => import('./PaywallScreen'),
    path: 'membership',
    presentation: 'modal',
  },
  Notifications: {
    loadScreen: () => import('./InboxScreen'),
    path: 'notifications',
  },
  NotificationSettings: {
    loadScreen: () => import('./NotificationSettingsScreen'),
    path: 'settings/notifications',
  },
  ChangeEmail: {
    loadScreen: () => import('./ChangeEmailScreen'),
    path: 'settings/email',
  },
  DeleteAccount: {
    loadScreen: () => import('./DeleteAccountScreen'),
    path: 'settings/delete',
    stages: SIGNED_IN_STAGES,
  },
};
