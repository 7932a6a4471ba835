import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {CameraProblem} from '../../media';

export const requestCameraPermission = async (): Promise<
  CameraProblem | 'granted'
> => {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.GRANTED) {
    return 'granted';
  }
  return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
};
