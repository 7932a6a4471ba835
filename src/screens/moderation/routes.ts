import type {TargetType} from '../../api/schema';
import {ALL_STAGES} from '../../navigation/accessStage';
import type {ScreenRegistry} from '../../navigation/types';

export type ModerationRoutes = {
  Report: {targetType: TargetType; targetId: string; userId?: string};
  Legal: {page: 'rules' | 'terms' | 'privacy' | 'contact' | 'deletion'};
  Standing: {pane?: 'notices' | 'reports'} | undefined;
  Suspended: undefined;
  ModerationConsole: undefined;
};

export const moderationScreens: ScreenRegistry<ModerationRoutes> = {
  Report: {
    loadScreen: () => import('./ReportScreen'),
    path: 'report/:targetType/:targetId',
    presentation: 'transparent',
  },
  Legal: {
    loadScreen: () => import('./LegalScreen'),
    path: 'legal/:page',
    stages: ALL_STAGES,
  },
  Standing: {loadScreen: () => import('./StandingScreen'), path: 'standing'},
  Suspended: {
    loadScreen: () => import('./SuspendedScreen'),
    path: 'suspended',
    stages: ['suspended'],
  },
  ModerationConsole: {
    loadScreen: () => import('./ConsoleScreen'),
    path: 'moderation',
  },
};
