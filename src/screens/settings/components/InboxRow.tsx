import {useNavigation} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {InboxItem} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {IconTile} from '../../../components/layout/IconTile';
import {Column} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {formatElapsedTime} from '../../../utils/format';
import {CATEGORY_ICONS} from '../categoryIcons';
import {getTargetAction} from '../notificationTargets';

export const InboxRow = ({item}: {item: InboxItem}) => {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useNavigation();
  const {actor, category, kind, subject, isRead} = item;
  return (
    <Touchable
      onPress={() => navigation.dispatch(getTargetAction(item))}
      style={styles.row}>
      {actor ? (
        <Avatar user={actor} size={48} />
      ) : (
        <IconTile
          icon={category ? CATEGORY_ICONS[category] : ShieldCheck}
          size={48}
        />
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
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
