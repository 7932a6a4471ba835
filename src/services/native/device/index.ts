import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getVersion} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type {DeviceServices} from '../../device';
import {DateTimePicker} from './DateTimePicker';
import {saveRemoteFile} from './saveRemoteFile';
import {WebPage} from './WebPage';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const nativeDevice: DeviceServices = {
  appVersion: getVersion(),
  DateTimePicker,
  WebPage,
  copyText: async text => Clipboard.setString(text),
  shareLink: async url => {
    await Share.open({message: url, failOnCancel: false});
    return 'shared';
  },
  saveRemoteFile,
  triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  openSystemSettings: () => Linking.openSettings(),
  hideSplash: () => BootSplash.hide({fade: true}),
};
