import {useEffect, useState, type ComponentType} from 'react';
import type {ScreenLoader} from './types';

/**
 * Loads a screen's code on first use. Unlike React.lazy, a preloaded screen
 * renders without a blank frame, and a failed download can be retried.
 */
export const createLazyScreen = (loadScreen: ScreenLoader) => {
  let LoadedScreen: ComponentType<object> | undefined;

  const preloadScreen = async (): Promise<void> => {
    LoadedScreen = (await loadScreen()).default as ComponentType<object>;
  };

  const LazyScreen = (props: object) => {
    const [, setIsLoaded] = useState(false);
    useEffect(() => {
      preloadScreen().then(
        () => setIsLoaded(true),
        // Throwing from an updater hands the error to the CrashBoundary.
        error =>
          setIsLoaded(() => {
            throw error;
          }),
      );
    }, []);
    return LoadedScreen ? <LoadedScreen {...props} /> : null;
  };

  return {LazyScreen, preloadScreen};
};

/**
 * Loads `screens` after `delayMs`, so that they open at once and also after the
 * connection drops. Returns a function that cancels the timer.
 */
export const schedulePreload = (
  screens: {preloadScreen: () => Promise<void>}[],
  delayMs: number,
): (() => void) => {
  const timer = setTimeout(
    () => Promise.allSettled(screens.map(screen => screen.preloadScreen())),
    delayMs,
  );
  return () => clearTimeout(timer);
};
