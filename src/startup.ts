import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {clearLocalSession} from './api/auth';
import {configureApiClient} from './api/client';
import {changeLanguage, getDeviceLanguage} from './i18n';
import type {Services} from './services/types';
import {store} from './store';

const trackConnectivity = (apiUrl: string): void => {
  // NetInfo's default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
  NetInfo.addEventListener(state =>
    onlineManager.setOnline(state.isConnected !== false),
  );
};

export const connectServices = ({config, platform}: Services): void => {
  configureApiClient({
    apiUrl: config.apiUrl,
    tokenStore: platform.tokenStore,
    onSessionEnd: () => clearLocalSession(platform),
  });
  trackConnectivity(config.apiUrl);
  AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
};

export const loadPreferredLanguage = (): Promise<void> =>
  changeLanguage(store.getState().preferences.language ?? getDeviceLanguage());
