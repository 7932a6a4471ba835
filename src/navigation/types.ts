import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ComponentType} from 'react';
import type {AuthRoutes} from '../screens/auth/routes';
import type {ChatRoutes} from '../screens/chats/routes';
import type {ClubRoutes} from '../screens/clubs/routes';
import type {DiscoverRoutes} from '../screens/discover/routes';
import type {EventRoutes} from '../screens/events/routes';
import type {FeedRoutes} from '../screens/feed/routes';
import type {ModerationRoutes} from '../screens/moderation/routes';
import type {ProfileRoutes} from '../screens/profile/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {TripRoutes} from '../screens/trips/routes';
import type {AccessStage} from './accessStage';

export type TabParams = {
  Feed: undefined;
  Events: {pane?: 'upcoming' | 'calendar' | 'myCalendar' | 'trips'} | undefined;
  Discover: {pane?: 'people' | 'map' | 'clubs' | 'venues'} | undefined;
  Chats: undefined;
  Me: undefined;
};

/** Parameters appear in browser URLs, so they hold ids and never content. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthRoutes &
  ChatRoutes &
  ClubRoutes &
  DiscoverRoutes &
  EventRoutes &
  FeedRoutes &
  ModerationRoutes &
  ProfileRoutes &
  SettingsRoutes &
  TripRoutes;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<
  TabParams,
  Name
>;

export type ScreenLoader = () => Promise<{default: ComponentType<never>}>;

export interface ScreenDefinition {
  loadScreen: ScreenLoader;
  /** The deep link and browser path. */
  path: string;
  /** The stages in which the screen exists. Defaults to `member` alone. */
  stages?: AccessStage[];
  /** `modal` slides up. `transparent` keeps the screen below visible. */
  presentation?: 'modal' | 'transparent';
}

export type ScreenRegistry<Routes> = Record<keyof Routes, ScreenDefinition>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
