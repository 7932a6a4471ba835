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

/** Without one, Android stores the item unprotected instead of failing. */
const hasDeviceLock = async (): Promise<boolean> =>
  (await Keychain.isPasscodeAuthAvailable()) ||
  (await Keychain.getSupportedBiometryType()) !== null;

const storeLockItem = (title: string): Promise<boolean> =>
  Keychain.setGenericPassword('lock', 'enabled', {
    service,
    accessControl,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    authenticationPrompt: {title},
  }).then(Boolean, () => false);

export const nativeAppLock: AppLock = {
  enableLock: async title =>
    (await hasDeviceLock()) &&
    (await storeLockItem(title)) &&
    requestUnlock(title),
  disableLock: async () => {
    await Keychain.resetGenericPassword({service});
  },
  requestUnlock,
};
