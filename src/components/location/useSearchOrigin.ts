import {useTranslation} from 'react-i18next';
import {useMe} from '../../api/me';
import {useAppSelector} from '../../store/hooks';
import {getHome, type Place} from './place';
import {
  isCoordinates,
  useDevicePosition,
  type PositionFailure,
} from './useDevicePosition';

export interface SearchOrigin extends Place {
  /** True until the device's position is known; the home city stands in. */
  isPending: boolean;
  /** Why the home city is used although the device's position is preferred. */
  failure?: PositionFailure;
}

/** The point that Discover searches from. */
export const useSearchOrigin = (): SearchOrigin => {
  const {t} = useTranslation('location');
  const home = getHome(useMe());
  const choice = useAppSelector(state => state.discover.origin);
  const prefersDevice = choice === 'automatic' || choice === 'device';
  const {data: position, isPending} = useDevicePosition(prefersDevice);

  if (!home) {
    throw new Error('useSearchOrigin requires a completed profile');
  }
  if (!prefersDevice) {
    return {...(choice === 'home' ? home : choice), isPending: false};
  }
  if (isCoordinates(position)) {
    return {...position, city: t('nearMe'), isPending: false};
  }
  const isUnasked = choice === 'automatic' && position === 'undetermined';
  return {...home, isPending, failure: isUnasked ? undefined : position};
};
