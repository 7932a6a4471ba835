import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Handlers by `KeyboardEvent.key` in lower case. */
export type Shortcuts = Record<string, (() => void) | undefined>;

const TEXT_FIELDS = 'input, textarea';
const CONTROLS =
  'button, a, [role=button], [role=checkbox], [role=radio], [role=tab]';

/** Whether the key press belongs to the browser, a dialog or the focused element. */
const isReserved = (event: KeyboardEvent): boolean => {
  const target = event.target as Element;
  return (
    event.ctrlKey ||
    event.metaKey ||
    event.altKey ||
    document.querySelector('[aria-modal=true]') !== null ||
    (target.matches(TEXT_FIELDS) && event.key !== 'Escape') ||
    (target.matches(CONTROLS) && event.key === 'Enter')
  );
};

export const useShortcuts = (shortcuts: Shortcuts): void => {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = shortcuts[event.key.toLowerCase()];
    // A held key must not decide a series of cases.
    if (handler && isFocused && !event.repeat && !isReserved(event)) {
      event.preventDefault();
      handler();
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    // Text inputs stop key events from bubbling, so listen while capturing.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
};
