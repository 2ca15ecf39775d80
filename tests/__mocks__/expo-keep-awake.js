import { useEffect } from 'react';

const activeLocks = new Set();

export function isScreenKeptAwake() {
  return activeLocks.size > 0;
}

export function useKeepAwake() {
  useEffect(() => {
    const lock = Symbol('keep-awake lock');
    activeLocks.add(lock);
    return () => activeLocks.delete(lock);
  }, []);
}
