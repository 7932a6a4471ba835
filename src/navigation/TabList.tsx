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
import {Text} from '../components/Text';
import {createStyles, radii, sizes, spacing} from '../theme';
import type {TabParams} from './types';

const TABS = [
  {name: 'Feed', icon: House, labelKey: 'tabs.feed'},
  {name: 'Events', icon: CalendarDays, labelKey: 'tabs.events'},
  {name: 'Discover', icon: Compass, labelKey: 'tabs.discover'},
  {name: 'Chats', icon: MessageCircle, labelKey: 'tabs.chats'},
  {name: 'Me', icon: UserRound, labelKey: 'tabs.me'},
] as const;

interface TabListProps {
  variant: 'bar' | 'rail';
  selectedName: string | undefined;
  onSelect: (name: keyof TabParams) => void;
}

export const TabList = ({variant, selectedName, onSelect}: TabListProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const unreadChatCount = useUnreadChatCount();
  const isRail = variant === 'rail';

  const renderTab = ({name, icon, labelKey}: (typeof TABS)[number]) => {
    const label = t(labelKey);
    const isSelected = name === selectedName;
    const color = isSelected ? 'accent' : 'textMuted';
    const badgeCount = name === 'Chats' ? unreadChatCount : 0;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        aria-label={
          badgeCount
            ? t('tabWithUnread', {name: label, count: badgeCount})
            : label
        }
        haptic="selection"
        onPress={() => onSelect(name)}
        style={
          isRail
            ? [styles.railItem, isSelected && styles.selectedRailItem]
            : styles.barItem
        }>
        <View>
          <Icon icon={icon} size={24} color={color} />
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
        <Text
          variant={isRail ? 'heading' : 'small'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View role="tablist" style={styles[variant]}>
      {TABS.map(renderTab)}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {flexDirection: 'row'},
  barItem: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  rail: {gap: spacing.xs},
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
