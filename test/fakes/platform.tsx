import {TextInput, View} from 'react-native';
import {createFakeLocation} from './location';
import {createFakeMedia} from './media';
import {createFakeViewOnce} from './viewOnce';
import {createFakeVoice} from './voice';

const createFakeTokenStore = () => {
  let tokens = {accessToken: 'access', refreshToken: 'refresh'};
  return {
    loadTokens: async () => tokens,
    saveTokens: async newTokens => {
      tokens = newTokens;
    },
    clearTokens: async () => {
      tokens = null;
    },
  };
};

const DateTimePicker = ({label, value, onChange}) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

const WebPage = ({url, title}) => <View aria-label={title} testID={url} />;

export const createFakePlatform = () => ({
  tokenStore: createFakeTokenStore(),
  device: {
    appVersion: '1.2.3',
    DateTimePicker,
    WebPage,
    copyText: jest.fn(async () => {}),
    shareLink: jest.fn(async () => 'shared'),
    saveRemoteFile: jest.fn(async () => 200),
    triggerHaptic: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
  },
  notifications: {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    displayNotification: jest.fn(async () => {}),
    onPress: jest.fn(() => () => {}),
    clearNotifications: jest.fn(async () => {}),
  },
  media: createFakeMedia(),
  location: createFakeLocation(),
  voice: createFakeVoice(),
  viewOnce: createFakeViewOnce(),
});
