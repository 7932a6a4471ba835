// Replaces the libraries of src/services/native that need native code to load.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
  readDir: async () => [],
}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-capture-protection', () => ({}));
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.clasp',
  getVersion: () => '1.2.3',
}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESS_CONTROL: {},
    ACCESSIBLE: {},
    setGenericPassword: jest.fn(async (_username, password, {service}) =>
      items.set(service, {password}),
    ),
    getGenericPassword: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({service}) => items.delete(service)),
    isPasscodeAuthAvailable: jest.fn(async () => true),
    getSupportedBiometryType: jest.fn(async () => null),
  };
});
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-sound', () => ({
  AudioEncoderAndroidType: {},
  OutputFormatAndroidType: {},
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn(async () => {})}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
