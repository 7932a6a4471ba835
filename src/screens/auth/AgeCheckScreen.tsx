import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAgeStatusPolling, useStartAgeCheck} from '../../api/ageCheck';
import {useMe} from '../../api/me';
import {Button} from '../../components/buttons/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {Logo} from '../../components/Logo';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {usePlatform} from '../../services/context';
import {AccountMenu} from './components/AccountMenu';
import {
  AgeCheckFailure,
  AgeCheckIntro,
  WaitingIndicator,
} from './components/AgeCheckStates';

const AgeCheckScreen = () => {
  const {t} = useTranslation('auth');
  const {WebPage} = usePlatform().device;
  const hasFailed = useMe().ageStatus === 'failed';
  const polling = useAgeStatusPolling(!hasFailed);
  const handOff = useStartAgeCheck();
  const [hasLeftProvider, setHasLeftProvider] = useState(false);
  const header = {
    variant: 'tab',
    title: <Logo />,
    actions: <AccountMenu />,
  } as const;

  const closeProvider = () => {
    handOff.reset();
    setHasLeftProvider(true);
  };
  useAndroidBack(handOff.data && closeProvider);

  if (hasFailed) {
    return (
      <Screen {...header}>
        <AgeCheckFailure />
      </Screen>
    );
  }
  if (handOff.data) {
    return (
      <Screen
        variant="modal"
        layout="fixed"
        title={t('ageCheck.title')}
        onBack={closeProvider}
        footer={<WaitingIndicator hasStarted />}>
        <WebPage url={handOff.data.url} title={t('ageCheck.title')} />
      </Screen>
    );
  }
  const startProps = {
    isLoading: handOff.isPending,
    onPress: () => handOff.mutate(),
  };

  return hasLeftProvider ? (
    <Screen {...header}>
      <EmptyState
        icon={Hourglass}
        title={t('ageCheck.waiting')}
        body={t('ageCheck.pendingBody')}
        action={{
          label: t('ageCheck.checkAgain'),
          isLoading: polling.isFetching,
          onPress: polling.refetch,
        }}
        secondaryAction={{label: t('ageCheck.reopen'), ...startProps}}>
        {polling.isError && <Notice body={t('ageCheck.pollFailed')} />}
      </EmptyState>
    </Screen>
  ) : (
    <Screen
      {...header}
      footer={
        <>
          <WaitingIndicator hasStarted={false} />
          <Button label={t('ageCheck.start')} {...startProps} />
        </>
      }>
      <AgeCheckIntro />
    </Screen>
  );
};

export default AgeCheckScreen;
