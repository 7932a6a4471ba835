import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnreadChatCount} from '../api/chats';
import {Touchable} from '../components/buttons/Touchable';
import {CountBadge} from '../components/feedback/CountBadge';
import {Icon} from '../components/Icon';
import {Logo} from '../components/Logo';
import {Text} from '../components/Text';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {createStyles, radii, sizes, spacing} from '../theme';
import type {TabParams} from './types';

const TABS = {
  Feed: {icon: House, labelKey: 'tabs.feed'},
  Events: {icon: CalendarDays, labelKey: 'tabs.events'},
  Discover: {icon: Compass, labelKey: 'tabs.discover'},
  Chats: {icon: MessageCircle, labelKey: 'tabs.chats'},
  Me: {icon: UserRound, labelKey: 'tabs.me'},
} as const;

interface TabItemProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

const TabItem = ({name, isSelected, badgeCount, onPress}: TabItemProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const label = t(TABS[name].labelKey);
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount
          ? t('tabWithUnread', {name: label, count: badgeCount})
          : label
      }
      haptic="selection"
      onPress={onPress}
      style={
        isWide
          ? [styles.railItem, isSelected && styles.selectedRailItem]
          : styles.barItem
      }>
      <View>
        <Icon icon={TABS[name].icon} size={24} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant={isWide ? 'heading' : 'small'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
};

/** A bar at the bottom of a phone, and a rail at the side of a wide window. */
export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const unreadChatCount = useUnreadChatCount();

  return (
    <View
      style={
        isWide ? styles.rail : [styles.bar, {paddingBottom: insets.bottom}]
      }>
      {isWide && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <View role="tablist" style={isWide ? styles.railItems : styles.barItems}>
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={state.index === index}
            badgeCount={route.name === 'Chats' ? unreadChatCount : 0}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  barItems: {flexDirection: 'row'},
  barItem: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  rail: {
    width: 240,
    padding: spacing.lg,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  logo: {padding: spacing.md, marginBottom: spacing.lg},
  railItems: {gap: spacing.xs},
  railItem: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selectedRailItem: {backgroundColor: colors.accentTint},
  badge: {position: 'absolute', top: -5, left: 15},
}));
