import { useEffect, useEffectEvent } from 'react';

/** Calls `onDismiss` once the component has been mounted for `timeoutMs`. */
export function useAutoDismiss(onDismiss, timeoutMs) {
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [timeoutMs]);
}
