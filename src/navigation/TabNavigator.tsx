import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import FeedScreen from '../screens/feed/FeedScreen';
import {createLazyScreen, schedulePreload} from './lazyScreen';
import {TabBar} from './TabBar';
import type {TabParams} from './types';

const Tab = createBottomTabNavigator<TabParams>();

const events = createLazyScreen(() => import('../screens/events/EventsScreen'));
const discover = createLazyScreen(
  () => import('../screens/discover/DiscoverScreen'),
);
const chats = createLazyScreen(() => import('../screens/chats/ChatsScreen'));
const me = createLazyScreen(() => import('../screens/profile/MeScreen'));

const PRELOAD_DELAY_MS = 1000;

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => {
  useEffect(
    () => schedulePreload([events, discover, chats, me], PRELOAD_DELAY_MS),
    [],
  );

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Events" component={events.LazyScreen} />
      <Tab.Screen name="Discover" component={discover.LazyScreen} />
      <Tab.Screen name="Chats" component={chats.LazyScreen} />
      <Tab.Screen name="Me" component={me.LazyScreen} />
    </Tab.Navigator>
  );
};
