import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/toast';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import type {AppLock} from '../../../services/appLock';
import {setAppLockEnabled} from '../../../store/authSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';

export const AppLockRow = ({appLock}: {appLock: AppLock}) => {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.auth.isAppLockEnabled);

  const changeLock = async (isOn: boolean) => {
    if (!isOn) {
      dispatch(setAppLockEnabled(false));
      await appLock.disableLock();
    } else if (await appLock.enableLock(t('appLock.prompt'))) {
      dispatch(setAppLockEnabled(true));
    } else {
      showToast(t('appLock.unavailable'), 'error');
    }
  };

  return (
    <SwitchRow
      icon={Lock}
      title={t('appLock.title')}
      subtitle={t('appLock.hint')}
      isOn={isEnabled}
      onChange={changeLock}
    />
  );
};
