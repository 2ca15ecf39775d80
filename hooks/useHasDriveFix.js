import { useEffect, useState } from 'react';
import { useDriveState } from './useDriveState.js';

const FIX_TIMEOUT_MS = 15_000;

/** Returns whether the drive has had a usable GPS fix recently. It is false in a tunnel, and before the first fix. */
export function useHasDriveFix() {
  const position = useDriveState(({ drive }) => drive.position);
  const [expiredPosition, setExpiredPosition] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setExpiredPosition(position), FIX_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [position]);

  return position !== expiredPosition;
}
