import {useTranslation} from 'react-i18next';
import {useRequestCode} from '../../api/auth';
import {Intro} from '../../components/layout/Intro';
import {Screen} from '../../components/layout/Screen';
import {Column} from '../../components/layout/Stack';
import {Logo} from '../../components/Logo';
import type {ScreenProps} from '../../navigation/types';
import {setPendingEmail} from '../../store/authSlice';
import {useAppDispatch} from '../../store/hooks';
import {createStyles, spacing} from '../../theme';
import {EmailForm} from './components/EmailForm';
import {WelcomeLinks} from './components/WelcomeLinks';
import {WelcomeMosaic} from './components/WelcomeMosaic';
import {useCodeDelivery} from './useCodeDelivery';

const WelcomeScreen = ({navigation}: ScreenProps<'Welcome'>) => {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const delivery = useCodeDelivery(useRequestCode());

  const openCodeEntry = (email: string) => {
    dispatch(setPendingEmail(email));
    navigation.navigate('Code');
  };

  return (
    <Screen variant="none" layout="scroll">
      <WelcomeMosaic />
      <Column gap="md" style={styles.content}>
        <Logo />
        <Intro title={t('welcome.title')} body={t('welcome.body')} />
        <EmailForm
          label={t('welcome.email')}
          delivery={delivery}
          onContinue={openCodeEntry}
        />
        <WelcomeLinks />
      </Column>
    </Screen>
  );
};

const useStyles = createStyles(({colors}) => ({
  content: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    backgroundColor: colors.surface,
  },
}));

export default WelcomeScreen;
