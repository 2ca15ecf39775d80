import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { toLatLng } from '../utils/viewport.js';

const DEFAULT_DURATION_MS = 400;
const DEFAULT_EDGE_PADDING = { top: 56, right: 40, bottom: 40, left: 40 };
/** On Android a change of `mapPadding` cancels a camera animation, so a command waits for the props of its render. */
const COMMAND_DELAY_MS = 50;

/**
 * Exposes the camera commands of `BaseMap` on `ref`, and returns the ref for the `MapView`. The native map ignores or
 * rejects commands until `isReady`, so the latest command waits for that.
 */
export function useMapCamera(ref, isReady) {
  const mapViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [command, setCommand] = useState(null);

  useImperativeHandle(ref, () => ({
    moveTo(center, { durationMs = DEFAULT_DURATION_MS, ...cameraFields } = {}) {
      const camera = { center: toLatLng(center), ...cameraFields };
      const isAnimated = durationMs > 0 && !isMotionReduced;
      setCommand({
        run: (mapView) =>
          isAnimated ? mapView.animateCamera(camera, { duration: durationMs }) : mapView.setCamera(camera),
      });
    },
    fitToCoordinates(coordinates, { edgePadding = DEFAULT_EDGE_PADDING } = {}) {
      if (coordinates.length === 0) return;
      setCommand({
        run: (mapView) =>
          mapView.fitToCoordinates(coordinates.map(toLatLng), { edgePadding, animated: !isMotionReduced }),
      });
    },
  }));

  useEffect(() => {
    if (!isReady || !command) return undefined;
    const timeoutId = setTimeout(() => command.run(mapViewRef.current), COMMAND_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady, command]);

  return mapViewRef;
}
