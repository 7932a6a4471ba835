import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../services/context';
import {Notice} from '../feedback/Notice';
import type {PositionFailure} from './useDevicePosition';

interface PositionNoticeProps {
  failure: PositionFailure;
  /** The city that is used in place of the position, if any. */
  fallbackCity?: string;
}

export const PositionNotice = ({
  failure,
  fallbackCity,
}: PositionNoticeProps) => {
  const {t} = useTranslation(['location', 'common']);
  const {openSystemSettings} = usePlatform().device;
  const reason = failure === 'unavailable' ? 'unavailable' : 'denied';
  return (
    <Notice
      icon={MapPinOff}
      body={
        fallbackCity
          ? t(`fallback.${reason}`, {city: fallbackCity})
          : t(`failure.${reason}`)
      }
      action={
        openSystemSettings && {
          label: t('common:actions.openSettings'),
          onPress: openSystemSettings,
        }
      }
    />
  );
};
