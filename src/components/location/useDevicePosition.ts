import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../services/context';
import type {Coordinates, LocationServices} from '../../services/location';
import {snapToGrid} from '../../utils/geo';
import {confirmAction} from '../feedback/confirm';

export type PositionFailure = 'undetermined' | 'denied' | 'unavailable';
export type DevicePosition = Coordinates | PositionFailure;

// The query is not persisted: the position is never stored.
const positionKey = ['devicePosition'];
const POSITION_LIFETIME_MS = 60_000;

export const isCoordinates = (
  position: DevicePosition | undefined,
): position is Coordinates => typeof position === 'object';

const requestSnappedPosition = async (
  location: LocationServices,
): Promise<DevicePosition> => {
  const position = await location.requestPosition();
  return isCoordinates(position) ? snapToGrid(position) : position;
};

/** Reads the position if permission was granted earlier. It never asks. */
export const useDevicePosition = (isEnabled: boolean) => {
  const {location} = usePlatform();
  return useQuery({
    queryKey: positionKey,
    queryFn: async () => {
      const permission = await location.getPermission();
      return permission === 'granted'
        ? requestSnappedPosition(location)
        : permission;
    },
    enabled: isEnabled,
    networkMode: 'always',
    // Without a position, a return from the system settings checks again.
    staleTime: ({state}) =>
      isCoordinates(state.data) ? POSITION_LIFETIME_MS : 0,
  });
};

/** Explains, then asks. Declining the explanation results in `undetermined`. */
export const usePositionRequest = () => {
  const {t} = useTranslation(['location', 'common']);
  const {location} = usePlatform();
  const queryClient = useQueryClient();

  const confirmExplanation = () =>
    confirmAction({
      title: t('explanation.title'),
      body: t('explanation.body'),
      confirmLabel: t('common:actions.continue'),
      isDestructive: false,
    });

  return useMutation({
    mutationFn: async (): Promise<DevicePosition> => {
      const isFirstRequest =
        (await location.getPermission()) === 'undetermined';
      return isFirstRequest && !(await confirmExplanation())
        ? 'undetermined'
        : requestSnappedPosition(location);
    },
    onSuccess: position => queryClient.setQueryData(positionKey, position),
  });
};
