import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNowMs(intervalMs = 30_000) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNowMs(Date.now());
    const intervalId = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
