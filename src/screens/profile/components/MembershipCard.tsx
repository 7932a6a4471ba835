import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {Column} from '../../../components/layout/Stack';
import {LogoMark} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {formatDate} from '../../../utils/format';

export const MembershipCard = () => {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  const {isMember, memberUntil} = useMe();

  return (
    <Touchable
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}>
      <LogoMark width={38} color="onMedia" />
      <Column isFlexible>
        <Text weight="bold" color="onMedia">
          {t(isMember ? 'me.membership' : 'me.becomeMember')}
        </Text>
        <Text variant="caption" color="onNavyMuted">
          {isMember && memberUntil
            ? t('me.memberUntil', {
                date: formatDate(memberUntil, 'dayMonthYear'),
              })
            : t('me.memberBenefits')}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="onMedia" />
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
}));
