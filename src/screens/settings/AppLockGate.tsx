import {useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppState,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {useSignOut} from '../../api/auth';
import {Button} from '../../components/buttons/Button';
import {Column} from '../../components/layout/Stack';
import {LogoMark} from '../../components/Logo';
import {usePlatform} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {createStyles, spacing} from '../../theme';

// Long enough to pick a photo or copy a code in another app.
const GRACE_PERIOD_MS = 30_000;

const Cover = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  return (
    <View
      testID="app-lock-cover"
      aria-modal
      style={[StyleSheet.absoluteFill, styles.cover]}>
      <LogoMark width={96} />
      {children}
    </View>
  );
};

const UnlockActions = ({onUnlock}: {onUnlock: () => void}) => {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  const {appLock} = usePlatform();
  const signOut = useSignOut();

  const requestUnlock = useCallback(async () => {
    if (await appLock?.requestUnlock(t('appLock.prompt'))) {
      onUnlock();
    }
  }, [appLock, onUnlock, t]);

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  return (
    <Column gap="sm" style={styles.actions}>
      <Button label={t('appLock.unlock')} onPress={requestUnlock} />
      <Button
        variant="link"
        label={t('signOut.action')}
        onPress={() => signOut.mutate()}
      />
    </Column>
  );
};

/**
 * Locks the app at launch and after it has been in the background. It is
 * covered meanwhile, because a return is drawn before JavaScript can lock.
 */
export const AppLockGate = () => {
  const isEnabled = useAppSelector(state => state.auth.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const unlockApp = useCallback(() => setIsLocked(false), []);

  useEffect(() => {
    if (!isEnabled) {
      unlockApp();
      return;
    }
    let backgroundTime: number | undefined;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        backgroundTime = Date.now();
        setIsInBackground(true);
      } else if (state === 'active' && backgroundTime !== undefined) {
        if (Date.now() - backgroundTime > GRACE_PERIOD_MS) {
          setIsLocked(true);
        }
        backgroundTime = undefined;
        setIsInBackground(false);
      }
    });
    return () => {
      subscription.remove();
      setIsInBackground(false);
    };
  }, [isEnabled, unlockApp]);

  if (!isLocked && !isInBackground) {
    return null;
  }
  const lockScreen = (
    <Cover>{isLocked && <UnlockActions onUnlock={unlockApp} />}</Cover>
  );
  // Both cover open sheets too. An Android Modal takes several frames to open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{lockScreen}</FullWindowOverlay>
  ) : (
    <>
      <Cover />
      <Modal visible={isLocked} statusBarTranslucent navigationBarTranslucent>
        {lockScreen}
      </Modal>
    </>
  );
};

const useStyles = createStyles(({colors}) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: colors.surface,
  },
  actions: {minWidth: 220},
}));
