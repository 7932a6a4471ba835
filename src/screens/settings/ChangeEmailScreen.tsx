import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useChangeEmail, useRequestEmailChange} from '../../api/account';
import {useMe} from '../../api/me';
import {showToast} from '../../components/feedback/toast';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import {useGoBack} from '../../hooks/useGoBack';
import {CodeForm} from '../auth/components/CodeForm';
import {EmailForm} from '../auth/components/EmailForm';
import {useCodeDelivery} from '../auth/useCodeDelivery';

const ChangeEmailScreen = () => {
  const {t} = useTranslation('settings');
  const me = useMe();
  const goBack = useGoBack();
  const delivery = useCodeDelivery(useRequestEmailChange());
  const changeEmail = useChangeEmail();
  const [newEmail, setNewEmail] = useState<string>();

  const finishChange = () => {
    showToast(t('email.changed'));
    goBack();
  };

  return (
    <Screen title={t('email.title')}>
      {newEmail ? (
        <CodeForm
          email={newEmail}
          submitLabel={t('email.confirm')}
          delivery={delivery}
          verification={changeEmail}
          onVerified={finishChange}
        />
      ) : (
        <>
          <Text color="textMuted">{t('email.current', {email: me.email})}</Text>
          <EmailForm
            label={t('email.new')}
            delivery={delivery}
            onContinue={setNewEmail}
          />
        </>
      )}
    </Screen>
  );
};

export default ChangeEmailScreen;
