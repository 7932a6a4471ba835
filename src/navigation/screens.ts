import {authScreens} from '../screens/auth/routes';
import {chatScreens} from '../screens/chats/routes';
import {clubScreens} from '../screens/clubs/routes';
import {discoverScreens} from '../screens/discover/routes';
import {eventScreens} from '../screens/events/routes';
import {feedScreens} from '../screens/feed/routes';
import {moderationScreens} from '../screens/moderation/routes';
import {profileScreens} from '../screens/profile/routes';
import {settingsScreens} from '../screens/settings/routes';
import {tripScreens} from '../screens/trips/routes';
import type {AccessStage} from './accessStage';
import {createLazyScreen} from './lazyScreen';
import type {RootParams, ScreenDefinition, TabParams} from './types';

const definitions: Record<string, ScreenDefinition> = {
  ...authScreens,
  ...chatScreens,
  ...clubScreens,
  ...discoverScreens,
  ...eventScreens,
  ...feedScreens,
  ...moderationScreens,
  ...profileScreens,
  ...settingsScreens,
  ...tripScreens,
};

const stackScreens = Object.entries(definitions).map(([name, definition]) => ({
  name: name as keyof RootParams,
  stages: ['member'],
  ...definition,
  ...createLazyScreen(definition.loadScreen),
}));

export const FIRST_SCREENS: Record<AccessStage, keyof RootParams> = {
  signedOut: 'Welcome',
  suspended: 'Suspended',
  ageCheck: 'AgeCheck',
  setup: 'Onboarding',
  member: 'Tabs',
};

/** Returns the stage's screens, its first screen first. */
export const getStageScreens = (stage: AccessStage) => {
  const screens = stackScreens.filter(({stages}) => stages.includes(stage));
  return [
    ...screens.filter(({name}) => name === FIRST_SCREENS[stage]),
    ...screens.filter(({name}) => name !== FIRST_SCREENS[stage]),
  ];
};

const SCREEN_NAMES_BY_TAB: [keyof TabParams, string[]][] = [
  ['Feed', [...Object.keys(feedScreens), 'Notifications']],
  ['Events', Object.keys({...eventScreens, ...tripScreens})],
  [
    'Discover',
    [
      ...Object.keys({...discoverScreens, ...clubScreens}),
      'Profile',
      'MemberFriends',
    ],
  ],
  ['Chats', Object.keys(chatScreens)],
];

/** Returns the tab that a stack screen belongs to. */
export const getHomeTab = (screenName: string): keyof TabParams =>
  SCREEN_NAMES_BY_TAB.find(([, names]) => names.includes(screenName))?.[0] ??
  'Me';
