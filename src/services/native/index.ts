import type {Platform} from '../types';
import {nativeAppLock} from './appLock';
import {nativeDevice} from './device';
import {nativeLocation} from './location';
import {nativeMedia} from './media';
import {nativeNotifications} from './notifications';
import {nativeTokenStore} from './tokenStore';
import {nativeViewOnce} from './viewOnce';
import {nativeVoice} from './voice';

export const nativePlatform: Platform = {
  tokenStore: nativeTokenStore,
  device: nativeDevice,
  media: nativeMedia,
  location: nativeLocation,
  voice: nativeVoice,
  viewOnce: nativeViewOnce,
  notifications: nativeNotifications,
  appLock: nativeAppLock,
};
