import {useScrollToTop} from '@react-navigation/native';
import {useImperativeHandle, useRef, type RefObject} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

type Scrollable =
  | {scrollTo(options: {y: number; animated: boolean}): void}
  | {scrollToOffset(options: {offset: number; animated: boolean}): void};

/** Wraps useScrollToTop, which animates even when motion is reduced. */
export const useScrollToTopOnTabPress = (
  scrollRef: RefObject<Scrollable | null>,
): void => {
  const animated = !useReducedMotion();
  const handleRef = useRef<{scrollToTop(): void}>(null);
  useImperativeHandle(handleRef, () => ({
    scrollToTop: () => {
      const view = scrollRef.current;
      if (view && 'scrollToOffset' in view) {
        view.scrollToOffset({offset: 0, animated});
      } else {
        view?.scrollTo({y: 0, animated});
      }
    },
  }));
  useScrollToTop(handleRef);
};
