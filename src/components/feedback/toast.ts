import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorMessage} from '../../api/errors';

export const showToast = (
  text: string,
  type: 'success' | 'error' = 'success',
): void => {
  Toast.show({type, text1: text});
  AccessibilityInfo.announceForAccessibility(text);
};

export const showErrorToast = (error: unknown): void =>
  showToast(getErrorMessage(error), 'error');
