import {useEffect, useMemo, useState} from 'react';
import {Linking} from 'react-native';
import {useServices} from '../services/context';
import type {AccessStage} from './accessStage';
import {createLinking, getStateFromUrl} from './linking';
import {FIRST_SCREENS} from './screens';

/**
 * Returns the NavigationContainer's linking props for `stage`, or undefined
 * until the launch URL is read. A link stays pending until a stage has its
 * screen, so that it survives sign-in and onboarding, and it opens only once.
 */
export const useStageLinking = (stage: AccessStage) => {
  const {webUrl} = useServices().config;
  const linking = useMemo(() => createLinking(webUrl, stage), [webUrl, stage]);
  const [pendingUrl, setPendingUrl] = useState<string | null>();

  useEffect(() => {
    Linking.getInitialURL().then(
      url => setPendingUrl(url ?? null),
      () => setPendingUrl(null),
    );
  }, []);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({url}) => {
      // The container itself opens a link that the current stage has.
      if (!getStateFromUrl(url, linking)) {
        setPendingUrl(url);
      }
    });
    return () => subscription.remove();
  }, [linking]);

  if (pendingUrl === undefined) {
    return undefined;
  }
  const linkedState = pendingUrl && getStateFromUrl(pendingUrl, linking);

  return {
    linking,
    initialState: linkedState || {routes: [{name: FIRST_SCREENS[stage]}]},
    onReady: () => {
      if (linkedState) {
        setPendingUrl(null);
      }
    },
  };
};
