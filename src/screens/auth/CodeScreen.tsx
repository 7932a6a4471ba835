import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestCode, useSignIn} from '../../api/auth';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import {useAppSelector} from '../../store/hooks';
import {CodeForm} from './components/CodeForm';
import {useCodeDelivery} from './useCodeDelivery';

const CodeScreen = () => {
  const {t} = useTranslation('auth');
  const goBack = useGoBack();
  const email = useAppSelector(state => state.auth.pendingEmail);
  const isSignedIn = useAppSelector(state => state.auth.isSignedIn);
  const delivery = useCodeDelivery(useRequestCode());
  const signIn = useSignIn();

  useEffect(() => {
    // Signing in also clears `email`; the next stage then replaces this screen.
    if (!email && !isSignedIn) {
      goBack();
    }
  }, [email, isSignedIn, goBack]);

  return (
    <Screen>
      {email && (
        <CodeForm
          email={email}
          submitLabel={t('code.submit')}
          delivery={delivery}
          verification={signIn}
        />
      )}
    </Screen>
  );
};

export default CodeScreen;
