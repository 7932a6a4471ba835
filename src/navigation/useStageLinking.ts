import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {Linking} from 'react-native';
import {useServices} from '../services/context';
import {setPendingUrl} from '../store/authSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import type {AccessStage} from './accessStage';
import {createLinking, getStateFromUrl} from './linking';
import {FIRST_SCREENS} from './screens';

/**
 * Returns the NavigationContainer's linking props for `stage`, or undefined
 * until the launch URL is read. A link stays in the store until a stage has its
 * screen, so that it survives sign-in, onboarding and a reload. It opens once.
 */
export const useStageLinking = (stage: AccessStage) => {
  const {webUrl} = useServices().config;
  const dispatch = useAppDispatch();
  const linking = useMemo(() => createLinking(webUrl, stage), [webUrl, stage]);
  const pendingUrl = useAppSelector(state => state.auth.pendingUrl);
  const [launchUrl, setLaunchUrl] = useState<string | null>();

  // The container itself opens a link that the current stage has.
  const deferIfUnavailable = (url: string) => {
    const isMemberLink = getStateFromUrl(url, createLinking(webUrl, 'member'));
    if (isMemberLink && !getStateFromUrl(url, linking)) {
      dispatch(setPendingUrl(url));
    }
  };
  const handleUrl = useEffectEvent(deferIfUnavailable);

  useEffect(() => {
    Linking.getInitialURL().then(
      url => setLaunchUrl(url ?? null),
      () => setLaunchUrl(null),
    );
    const subscription = Linking.addEventListener('url', ({url}) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);

  if (launchUrl === undefined) {
    return undefined;
  }
  const launchState = launchUrl && getStateFromUrl(launchUrl, linking);
  const pendingState = pendingUrl && getStateFromUrl(pendingUrl, linking);

  return {
    linking,
    initialState: launchState ||
      pendingState || {routes: [{name: FIRST_SCREENS[stage]}]},
    onReady: () => {
      if (pendingState) {
        dispatch(setPendingUrl(null));
      }
      if (launchUrl) {
        deferIfUnavailable(launchUrl);
        setLaunchUrl(null);
      }
    },
  };
};
