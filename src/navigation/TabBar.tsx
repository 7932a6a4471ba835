import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {createContext, useContext, useImperativeHandle, type Ref} from 'react';
import {View} from 'react-native';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {createStyles} from '../theme';
import {TabList} from './TabList';
import type {TabParams} from './types';

export interface TabBarHandle {
  selectTab(name: keyof TabParams): void;
}

/** Lets the rail, which is outside the tab navigator, press a tab. */
export const TabBarRefContext = createContext<Ref<TabBarHandle>>(null);

export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const styles = useStyles();
  const isWide = useIsWideLayout();

  const selectTab = (name: keyof TabParams) => {
    const route = state.routes[state.routeNames.indexOf(name)];
    // useScrollToTop listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name, route?.params);
  };

  useImperativeHandle(useContext(TabBarRefContext), () => ({selectTab}));

  // RailLayout shows the tabs of a wide window.
  return isWide ? null : (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <TabList
        variant="bar"
        selectedName={state.routeNames[state.index]}
        onSelect={selectTab}
      />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
