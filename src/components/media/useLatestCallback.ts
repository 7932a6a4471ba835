import {useEffect, useRef} from 'react';

/** For a callback that runs after an await, when its render's closure is stale. */
export const useLatestCallback = <Value>(callback: (value: Value) => void) => {
  const latestCallback = useRef(callback);
  useEffect(() => {
    latestCallback.current = callback;
  });
  return (value: Value) => latestCallback.current(value);
};
