const FIX_INTERVAL_MS = 5000;
const DEFAULT_FIX = { accuracyM: 6, speedMps: 0 };

/** Creates a stand-in for `services/location.js` that stays at `startCoordinate` until `setPosition` moves it. */
export function createSimulatedLocation(startCoordinate) {
  const listeners = new Set();
  let currentPosition = startCoordinate;

  function emitFix(listener) {
    listener({ ...DEFAULT_FIX, ...currentPosition, timeMs: Date.now() });
  }

  return {
    subscribeToPosition(onPosition) {
      const intervalId = setInterval(() => emitFix(onPosition), FIX_INTERVAL_MS);
      listeners.add(onPosition);
      emitFix(onPosition);
      return () => {
        clearInterval(intervalId);
        listeners.delete(onPosition);
      };
    },
    setPosition(position) {
      currentPosition = position;
      listeners.forEach(emitFix);
    },
  };
}
