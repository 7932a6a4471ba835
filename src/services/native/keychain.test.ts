import '../../../test/nativeLibraries';
import * as Keychain from 'react-native-keychain';
import {nativeAppLock} from './appLock';
import {nativeTokenStore} from './tokenStore';

const TOKENS = {accessToken: 'a', refreshToken: 'r'};

test('saved tokens are loaded again', async () => {
  await nativeTokenStore.saveTokens(TOKENS);

  expect(await nativeTokenStore.loadTokens()).toEqual(TOKENS);
});

test('cleared tokens load as null', async () => {
  await nativeTokenStore.saveTokens(TOKENS);

  await nativeTokenStore.clearTokens();

  expect(await nativeTokenStore.loadTokens()).toBeNull();
});

test('the lock can be enabled on a device with a passcode', async () => {
  expect(await nativeAppLock.enableLock('Unlock')).toBe(true);
});

test('the lock cannot be enabled on a device without a passcode', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValueOnce(false);

  expect(await nativeAppLock.enableLock('Unlock')).toBe(false);
});

test('the lock cannot be enabled when the keychain refuses its item', async () => {
  Keychain.setGenericPassword.mockRejectedValueOnce(new Error('refused'));

  expect(await nativeAppLock.enableLock('Unlock')).toBe(false);
});

test('a cancelled prompt does not unlock', async () => {
  await nativeAppLock.enableLock('Unlock');
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('cancelled'));

  expect(await nativeAppLock.requestUnlock('Unlock')).toBe(false);
});
