import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {confirmDiscard} from '../components/feedback/confirmDiscard';

/**
 * Asks before the screen closes while `hasChanges` is true. Call the returned
 * function after a save, before navigating away.
 */
export const useDiscardGuard = (hasChanges: boolean): (() => void) => {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    if (isSaved.current || (await confirmDiscard(hasChanges))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
};
