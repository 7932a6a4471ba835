import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRequestCode} from '../../api/auth';
import {Intro} from '../../components/layout/Intro';
import {Screen} from '../../components/layout/Screen';
import {Column} from '../../components/layout/Stack';
import {Logo} from '../../components/Logo';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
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
  const isWide = useIsWideLayout();
  const dispatch = useAppDispatch();
  const delivery = useCodeDelivery(useRequestCode());

  const openCodeEntry = (email: string) => {
    dispatch(setPendingEmail(email));
    navigation.navigate('Code');
  };

  return (
    <View style={styles.panes}>
      {isWide && <WelcomeMosaic variant="sidePanel" />}
      <View style={isWide ? styles.sidePane : styles.fullPane}>
        <Screen variant="none" layout="scroll">
          {!isWide && <WelcomeMosaic variant="header" />}
          <Column
            gap="md"
            style={[styles.content, isWide && styles.centeredContent]}>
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
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  panes: {flex: 1, flexDirection: 'row'},
  fullPane: {flex: 1},
  sidePane: {width: 480},
  content: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    backgroundColor: colors.surface,
  },
  centeredContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: 56,
    paddingTop: spacing.xl,
  },
}));

export default WelcomeScreen;
