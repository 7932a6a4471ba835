import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import type {AccessStage} from './accessStage';
import {FIRST_SCREENS, getStageScreens} from './screens';
import type {RootParams, TabParams} from './types';

const TAB_PATHS: Record<keyof TabParams, string> = {
  Feed: '',
  Events: 'events',
  Discover: 'discover',
  Chats: 'chats',
  Me: 'me',
};

/** Lists only the screens of `stage`, so that no link opens a missing one. */
export const createLinking = (
  webUrl: string,
  stage: AccessStage,
): LinkingOptions<RootParams> => ({
  prefixes: ['clasp://', webUrl],
  config: {
    initialRouteName: FIRST_SCREENS[stage],
    screens: {
      ...(stage === 'member' && {Tabs: {screens: TAB_PATHS}}),
      ...Object.fromEntries(
        getStageScreens(stage).map(({name, path}) => [name, path]),
      ),
    },
  },
});

/** Returns undefined if `linking` has no screen for `url`. */
export const getStateFromUrl = (
  url: string,
  {prefixes, config}: LinkingOptions<RootParams>,
): InitialState | undefined => {
  const prefix = prefixes.find(candidate => url.startsWith(candidate));
  if (prefix === undefined) {
    return undefined;
  }
  const path = url.slice(prefix.length).replace(/#.*/, '');
  try {
    return getStateFromPath(path, config);
  } catch {
    // The path has malformed percent-encoding.
    return undefined;
  }
};
