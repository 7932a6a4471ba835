import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useChangeEmail, useRequestEmailChange} from '../../api/account';
import {useMe} from '../../api/me';
import {showToast} from '../../components/feedback/toast';
import {Card} from '../../components/layout/Card';
import {IconTile} from '../../components/layout/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import {useAndroidBack} from '../../hooks/useAndroidBack';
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
  const [newEmail, setNewEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const returnToAddress = isCodeSent
    ? () => {
        changeEmail.reset();
        setIsCodeSent(false);
      }
    : undefined;
  useAndroidBack(returnToAddress);

  const openCodeEntry = (email: string) => {
    setNewEmail(email);
    setIsCodeSent(true);
  };

  const finishChange = () => {
    showToast(t('email.changed'));
    goBack();
  };

  return (
    <Screen title={t('email.title')} onBack={returnToAddress}>
      {isCodeSent ? (
        <CodeForm
          email={newEmail}
          submitLabel={t('email.confirm')}
          delivery={delivery}
          verification={changeEmail}
          onVerified={finishChange}
        />
      ) : (
        <>
          <Card>
            <ListRow
              leading={<IconTile icon={Mail} />}
              title={t('email.current')}
              subtitle={me.email}
            />
          </Card>
          <Text color="textMuted">{t('email.hint')}</Text>
          <EmailForm
            label={t('email.new')}
            delivery={delivery}
            initialEmail={newEmail}
            onContinue={openCodeEntry}
          />
        </>
      )}
    </Screen>
  );
};

export default ChangeEmailScreen;
