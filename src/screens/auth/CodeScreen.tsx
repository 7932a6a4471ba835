import {useEffect, useState} from 'react';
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
  const pendingEmail = useAppSelector(state => state.auth.pendingEmail);
  // Signing in clears `pendingEmail` before the next stage replaces this screen.
  const [email] = useState(pendingEmail);
  const delivery = useCodeDelivery(useRequestCode());
  const signIn = useSignIn();

  useEffect(() => {
    if (!email) {
      goBack();
    }
  }, [email, goBack]);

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
