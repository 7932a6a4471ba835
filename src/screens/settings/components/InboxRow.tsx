import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {InboxItem} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/layout/IconTile';
import {Column} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {formatElapsedTime} from '../../../utils/format';
import {KIND_ICONS} from '../kindIcons';
import {getTargetAction} from '../notificationTargets';

export const InboxRow = ({item}: {item: InboxItem}) => {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useNavigation();
  const {actor, kind, subject, isRead} = item;
  return (
    <Touchable
      onPress={() => navigation.dispatch(getTargetAction(item))}
      style={styles.row}>
      {actor ? (
        <View>
          <Avatar user={actor} size={48} />
          <View style={styles.kindBadge}>
            <Icon icon={KIND_ICONS[kind]} size={12} color="onAccent" />
          </View>
        </View>
      ) : (
        <IconTile icon={KIND_ICONS[kind]} size={48} />
      )}
      <Column isFlexible>
        <Text weight={isRead ? 'regular' : 'semibold'}>
          {t(`kinds.${kind}`, {name: actor?.displayName, subject})}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatElapsedTime(item.createdAt)}
        </Text>
      </Column>
      {!isRead && (
        <View role="img" aria-label={t('unread')} style={styles.unreadDot} />
      )}
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  kindBadge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
