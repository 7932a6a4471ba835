import * as Keychain from 'react-native-keychain';
import {nativeAppLock} from './appLock';
import {nativeTokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ...jest.requireActual('react-native-keychain'),
    setGenericPassword: jest.fn(async (_, password, {service}) =>
      items.set(service, {password}),
    ),
    getGenericPassword: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({service}) => items.delete(service)),
  };
});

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

test('the lock cannot be enabled on a device without a passcode', async () => {
  Keychain.setGenericPassword.mockRejectedValueOnce(new Error('no passcode'));

  expect(await nativeAppLock.enableLock('Unlock')).toBe(false);
});

test('a cancelled prompt does not unlock', async () => {
  await nativeAppLock.enableLock('Unlock');
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('cancelled'));

  expect(await nativeAppLock.requestUnlock('Unlock')).toBe(false);
});
