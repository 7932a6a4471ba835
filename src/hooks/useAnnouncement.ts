import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has a phone's screen reader speak `text` whenever it appears or changes.
 * `role="alert"` does that only in a browser, where this does nothing.
 */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
