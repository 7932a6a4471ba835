import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribe = (listener: () => void) => focusManager.subscribe(listener);

/** Whether the screen is the top one and the app is in the foreground. */
export const useIsOnScreen = (): boolean => {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribe, () =>
    focusManager.isFocused(),
  );
  return isScreenFocused && isAppFocused;
};
