import {useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, Keyboard, Modal, Platform, View} from 'react-native';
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

/** Covers open sheets too, which a Modal cannot do on iOS. */
const TopLayer = ({children}: PropsWithChildren) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );

const LockScreen = ({onUnlock}: {onUnlock: () => void}) => {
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
    <TopLayer>
      <View aria-modal style={styles.cover}>
        <LogoMark width={96} />
        <Column gap="sm" style={styles.actions}>
          <Button label={t('appLock.unlock')} onPress={requestUnlock} />
          <Button
            variant="link"
            label={t('signOut.action')}
            onPress={() => signOut.mutate()}
          />
        </Column>
      </View>
    </TopLayer>
  );
};

/** Locks the app at launch and after it has been in the background. */
export const AppLockGate = () => {
  const isEnabled = useAppSelector(state => state.auth.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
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
      } else if (state === 'active' && backgroundTime !== undefined) {
        if (Date.now() - backgroundTime > GRACE_PERIOD_MS) {
          setIsLocked(true);
        }
        backgroundTime = undefined;
      }
    });
    return () => subscription.remove();
  }, [isEnabled, unlockApp]);

  return isLocked ? <LockScreen onUnlock={unlockApp} /> : null;
};

const useStyles = createStyles(({colors}) => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: colors.surface,
  },
  actions: {minWidth: 220},
}));
