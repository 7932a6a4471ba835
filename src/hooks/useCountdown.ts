import {useCallback, useEffect, useState} from 'react';

const TICK_MS = 1000;

/** Returns the remaining seconds, and a function that restarts the countdown. */
export const useCountdown = (initialSeconds = 0) => {
  const [now, setNow] = useState(Date.now);
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(Math.ceil((deadline - now) / 1000), 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), TICK_MS);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  const startCountdown = useCallback((seconds: number) => {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }, []);

  return [remainingSeconds, startCountdown] as const;
};
