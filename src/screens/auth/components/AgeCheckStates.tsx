import {useNavigation} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSignOut} from '../../../api/auth';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/layout/IconTile';
import {Intro} from '../../../components/layout/Intro';
import {ListRow} from '../../../components/layout/ListRow';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {spacing, useTheme} from '../../../theme';

const ASSURANCES = [
  {key: 'independent', icon: Building},
  {key: 'resultOnly', icon: EyeOff},
  {key: 'once', icon: BadgeCheck},
] as const;

export const AgeCheckIntro = () => {
  const {t} = useTranslation('auth');
  return (
    <Column gap="xl" style={styles.intro}>
      <IconTile icon={ShieldCheck} size={72} />
      <Intro title={t('ageCheck.introTitle')} body={t('ageCheck.introBody')} />
      <Column gap="xs">
        {ASSURANCES.map(({key, icon}) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`ageCheck.${key}`)}
            subtitle={t(`ageCheck.${key}Hint`)}
          />
        ))}
      </Column>
    </Column>
  );
};

export const WaitingIndicator = ({hasStarted}: {hasStarted: boolean}) => {
  const {t} = useTranslation('auth');
  const {colors} = useTheme();
  return (
    <Row gap="sm" style={styles.waiting}>
      {hasStarted ? (
        <ActivityIndicator aria-hidden color={colors.brand} />
      ) : (
        <Icon icon={Hourglass} size={16} color="textMuted" />
      )}
      <Text
        variant="caption"
        weight="semibold"
        color="textMuted"
        style={styles.waitingLabel}>
        {t('ageCheck.waiting')}
      </Text>
    </Row>
  );
};

export const AgeCheckFailure = () => {
  const {t} = useTranslation(['auth', 'settings']);
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <>
      <EmptyState
        icon={ShieldX}
        title={t('ageCheck.failedTitle')}
        body={t('ageCheck.failedBody')}
        action={{
          label: t('settings:signOut.action'),
          onPress: () => signOut.mutate(),
        }}
        secondaryAction={{
          label: t('ageCheck.contact'),
          onPress: () => navigation.navigate('Legal', {page: 'contact'}),
        }}
      />
      <Button
        variant="link"
        label={t('settings:deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  intro: {paddingTop: spacing.xl},
  waiting: {justifyContent: 'center', paddingVertical: spacing.xs},
  waitingLabel: {flexShrink: 1},
});
