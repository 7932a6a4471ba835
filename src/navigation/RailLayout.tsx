import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from '../components/Logo';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {createStyles, spacing} from '../theme';
import {getHomeTab} from './screens';
import {TabBarRefContext, type TabBarHandle} from './TabBar';
import {TabList} from './TabList';
import type {RootParams, TabParams} from './types';

const FULL_WIDTH_SCREENS: (keyof RootParams)[] = [
  'ModerationConsole',
  'Moments',
  'ViewOnce',
];

/** Returns the tab below the open screens, or the home tab of a linked screen. */
const useSelectedTab = ({
  routes: [tabsRoute, detailRoute],
}: NavigationState): string => {
  const [linkedTab, setLinkedTab] = useState(
    detailRoute && getHomeTab(detailRoute.name),
  );
  if (linkedTab && !detailRoute) {
    setLinkedTab(undefined);
  }
  return (
    linkedTab ??
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ??
    'Feed'
  );
};

interface RailLayoutProps {
  /** The state of the member stack. */
  state: NavigationState;
  children: ReactNode;
}

/** In a wide window, keeps the tabs at the side of every screen of the stack. */
export const RailLayout = ({state, children}: RailLayoutProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const route = state.routes[state.index];
  const isFullWidth = FULL_WIDTH_SCREENS.some(name => name === route?.name);
  const selectedName = useSelectedTab(state);
  const tabBarRef = useRef<TabBarHandle>(null);

  const selectTab = (screen: keyof TabParams) => {
    if (route?.name === 'Tabs') {
      tabBarRef.current?.selectTab(screen);
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', {screen, merge: true}));
    }
  };

  return (
    <View style={styles.root}>
      {isWide && !isFullWidth && (
        <View style={[styles.rail, {paddingTop: insets.top}]}>
          <View style={styles.logo}>
            <Logo />
          </View>
          <TabList
            variant="rail"
            selectedName={selectedName}
            onSelect={selectTab}
          />
        </View>
      )}
      <View style={styles.content}>
        <TabBarRefContext value={tabBarRef}>{children}</TabBarRefContext>
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  root: {flex: 1, flexDirection: 'row'},
  rail: {
    width: 240,
    paddingHorizontal: spacing.lg,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  logo: {padding: spacing.md, marginBottom: spacing.md},
  content: {flex: 1},
}));
