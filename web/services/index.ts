import type {Platform} from '../../src/services/types';
import {ModerationConsole} from '../moderation';
import {browserDevice} from './device';
import {browserLocation} from './location';
import {browserMedia} from './media';
import {browserNotifications} from './notifications';
import {browserTokenStore} from './tokenStore';
import {browserViewOnce} from './viewOnce';
import {browserVoice} from './voice';

export const browserPlatform: Platform = {
  tokenStore: browserTokenStore,
  device: browserDevice,
  media: browserMedia,
  location: browserLocation,
  voice: browserVoice,
  viewOnce: browserViewOnce,
  notifications: browserNotifications,
  ModerationConsole,
};
