import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Goes back, or to the first screen when a deep link left no history. */
export const useGoBack = (): (() => void) => {
  const navigation = useNavigation();
  return useCallback(() => {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (firstRouteName) {
      navigation.dispatch(StackActions.replace(firstRouteName));
    }
  }, [navigation]);
};
