import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapStore } from '../../context/MapContext.jsx';
import { STREET_ZOOM } from '../../utils/viewport.js';
import { BaseMap } from '../map/BaseMap.jsx';
import { HazardMarker } from '../map/HazardMarker.jsx';
import { PinMarker } from '../map/PinMarker.jsx';

/** Below this zoom a fingertip covers several streets, so a tap zooms in instead of placing the pin. */
const MIN_PLACEMENT_ZOOM = 13;
const ZOOM_STEP = 3;
/** Centres the teardrop, whose coordinate is at its tip. */
const MAP_PADDING = { top: 40 };

/** A small map on which a tap or a drag moves the pin. Without a pin it shows the area of the main map. */
export function PinMap({ pin, category, onMove }) {
  const { t } = useTranslation();
  const mapStore = useMapStore();
  const [initialCamera] = useState(() => (pin ? { center: pin, zoom: STREET_ZOOM } : mapStore.getState().viewport));
  const mapRef = useRef(null);
  const zoomRef = useRef(initialCamera.zoom);

  useEffect(() => {
    if (pin) mapRef.current.moveTo(pin, { zoom: Math.max(zoomRef.current, STREET_ZOOM) });
  }, [pin]);

  function handlePress(coordinate) {
    if (zoomRef.current >= MIN_PLACEMENT_ZOOM) onMove(coordinate);
    else mapRef.current.moveTo(coordinate, { zoom: zoomRef.current + ZOOM_STEP });
  }

  function handleViewportChange({ zoom }) {
    zoomRef.current = zoom;
  }

  const markerProps = { coordinate: pin, label: t('newReport.pin'), onDragEnd: onMove };
  return (
    <View className="h-[132px]">
      <BaseMap
        ref={mapRef}
        initialCenter={initialCamera.center}
        initialZoom={initialCamera.zoom}
        padding={MAP_PADDING}
        onPress={handlePress}
        onViewportChange={handleViewportChange}
      >
        {pin && (category ? <HazardMarker category={category} {...markerProps} /> : <PinMarker {...markerProps} />)}
      </BaseMap>
    </View>
  );
}
