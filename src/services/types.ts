import type {ComponentType} from 'react';
import type {TokenPair} from '../api/schema';
import type {AppLock} from './appLock';
import type {DeviceServices} from './device';
import type {LocationServices} from './location';
import type {MediaServices} from './media';
import type {LocalNotifications} from './notifications';
import type {Providers} from './providers';
import type {ViewOnceServices} from './viewOnce';
import type {VoiceServices} from './voice';

export interface TokenStore {
  loadTokens(): Promise<TokenPair | null>;
  saveTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
}

/** What differs between the phone and the browser. */
export interface Platform {
  tokenStore: TokenStore;
  device: DeviceServices;
  media: MediaServices;
  location: LocationServices;
  voice: VoiceServices;
  viewOnce: ViewOnceServices;
  notifications: LocalNotifications;
  /** Phone only. */
  appLock?: AppLock;
  /** Browser only. */
  ModerationConsole?: ComponentType;
}

export interface Services {
  config: {apiUrl: string; webUrl: string};
  platform: Platform;
  providers: Providers;
}
