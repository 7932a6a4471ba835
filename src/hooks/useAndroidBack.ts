import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `onBack` is defined, it replaces Android's back action on this screen. */
export const useAndroidBack = (onBack: (() => void) | undefined): void =>
  useFocusEffect(
    useCallback(() => {
      if (onBack && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onBack();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [onBack]),
  );
