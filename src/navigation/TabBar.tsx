import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {createStyles} from '../theme';
import {TabList} from './TabList';
import type {TabParams} from './types';

export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const styles = useStyles();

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

  return (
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
