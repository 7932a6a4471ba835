import * as Keychain from 'react-native-keychain';
import type {AppLock} from '../appLock';

// Reading this keychain item makes the system ask for biometrics or a passcode.
const service = 'app.clasp.lock';
const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;

const requestUnlock = (title: string): Promise<boolean> =>
  Keychain.getGenericPassword({
    service,
    accessControl,
    authenticationPrompt: {title},
  }).then(Boolean, () => false);

export const nativeAppLock: AppLock = {
  enableLock: title =>
    Keychain.setGenericPassword('lock', 'enabled', {
      service,
      accessControl,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      authenticationPrompt: {title},
    }).then(
      () => requestUnlock(title),
      () => false,
    ),
  disableLock: async () => {
    await Keychain.resetGenericPassword({service});
  },
  requestUnlock,
};
