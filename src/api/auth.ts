import {useMutation} from '@tanstack/react-query';
import {getCurrentLanguage} from '../i18n';
import {usePlatform} from '../services/context';
import type {Platform} from '../services/types';
import {persistor, store} from '../store';
import {endSession, startSession} from '../store/authSlice';
import {publicClient} from './client';
import {persistOptions, queryClient} from './queryClient';
import type {CodeRequest, TokenPair, VerifyRequest} from './schema';

const requestCode = async (body: CodeRequest): Promise<void> => {
  await publicClient.post('/auth/code', body);
};

const verifyCode = async (body: VerifyRequest): Promise<TokenPair> =>
  (await publicClient.post<TokenPair>('/auth/verify', body)).data;

/** Removes everything that the signed-in member left on this device. */
export const clearLocalSession = async (platform: Platform): Promise<void> => {
  store.dispatch(endSession());
  queryClient.clear();
  await Promise.allSettled([
    platform.tokenStore.clearTokens(),
    persistor.flush(),
    persistOptions.persister.removeClient(),
    platform.media.clearLocalMedia(),
    platform.notifications.clearNotifications(),
    platform.appLock?.disableLock(),
  ]);
};

export const useRequestCode = () =>
  useMutation({
    mutationFn: (email: string) =>
      requestCode({email, language: getCurrentLanguage()}),
    meta: {isErrorShownInline: true},
  });

export const useSignIn = () => {
  const {tokenStore} = usePlatform();
  return useMutation({
    mutationFn: async (body: VerifyRequest) => {
      await tokenStore.saveTokens(
        await verifyCode({...body, language: getCurrentLanguage()}),
      );
      store.dispatch(startSession());
    },
    meta: {isErrorShownInline: true},
  });
};

export const useSignOut = () => {
  const platform = usePlatform();
  return useMutation({
    mutationFn: async () => {
      const tokens = await platform.tokenStore.loadTokens();
      // The device is cleared first, so that signing out also works offline.
      await clearLocalSession(platform);
      await publicClient.post(
        '/auth/sign-out',
        {refreshToken: tokens?.refreshToken},
        {isIdempotent: true},
      );
    },
    meta: {isErrorShownInline: true},
  });
};
