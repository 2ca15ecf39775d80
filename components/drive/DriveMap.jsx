import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useMapStore } from '../../context/MapContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useDriveState } from '../../hooks/useDriveState.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useTheme } from '../../hooks/useTheme.js';
import { findHazardsInRadius } from '../../utils/alertSelection.js';
import { compareIds } from '../../utils/compareIds.js';
import { getVehiclePose } from '../../utils/driveState.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { BaseMap } from '../map/BaseMap.jsx';
import { HazardMarker } from '../map/HazardMarker.jsx';
import { MapPolyline } from '../map/MapPolyline.jsx';
import { PinMarker } from '../map/PinMarker.jsx';
import { Icon } from '../ui/Icon.jsx';

const DRIVE_ZOOM = 16;
/** Keeps a hazard at warning distance visible below the card on a small map. */
const COMPACT_DRIVE_ZOOM = 15;
/** The interval between fixes, so that the camera moves without a pause. */
const CAMERA_DURATION_MS = 1000;
/** Puts the vehicle in the lower part of the map, which leaves the rest for the road ahead. */
const TOP_PADDING_RATIO = 0.6;
const MARKER_RADIUS_M = 1800;
const MAX_MARKER_COUNT = 100;

/** On a route, only the hazards on it are shown, so that one glance is enough. */
function HazardMarkers() {
  const routePasses = useDriveState(({ drive }) =>
    drive.route && drive.phase !== 'off_route' ? drive.hazardPasses : null,
  );
  const knownHazards = useDriveState(({ drive }) => drive.hazards);
  const center = useDriveState(({ drive }) => drive.areaCenter ?? drive.route?.coordinates[0]);
  if (!center) return null;

  const hazards = routePasses ? [...new Set(routePasses.map(({ hazard }) => hazard))] : knownHazards;
  const nearestHazards = findHazardsInRadius(hazards, center, MARKER_RADIUS_M).slice(0, MAX_MARKER_COUNT);
  return nearestHazards
    .map(({ hazard }) => hazard)
    .sort(compareIds)
    .map((hazard) => <HazardMarker key={hazard.id} category={hazard.category} coordinate={hazard} />);
}

/** The map that turns with the heading. The vehicle is a view over the camera's centre, so that it never jumps. */
export function DriveMap({ bottomInset }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { driveSession } = useServices();
  const mapStore = useMapStore();
  const route = useDriveState(({ drive }) => drive.route);
  const hasPose = useDriveState(({ drive }) => getVehiclePose(drive) !== null);
  const [initialCenter] = useState(() => route?.coordinates[0] ?? mapStore.getState().viewport.center);
  const zoom = useIsCompactLayout() ? COMPACT_DRIVE_ZOOM : DRIVE_ZOOM;
  const mapRef = useRef(null);
  const visibleHeight = useWindowDimensions().height - bottomInset;
  const padding = { top: Math.round(visibleHeight * TOP_PADDING_RATIO), bottom: bottomInset };

  useEffect(() => {
    function followVehicle({ drive }) {
      const pose = drive && getVehiclePose(drive);
      if (pose) mapRef.current?.moveTo(pose, { heading: pose.headingDegrees, durationMs: CAMERA_DURATION_MS });
    }
    followVehicle(driveSession.getState());
    return driveSession.subscribe(followVehicle);
  }, [driveSession]);

  return (
    <>
      <BaseMap ref={mapRef} initialCenter={initialCenter} initialZoom={zoom} padding={padding} isInteractive={false}>
        {route && <MapPolyline coordinates={route.coordinates} strokeColor={colors.accent} strokeWidth={9} />}
        {route && <PinMarker coordinate={route.coordinates.at(-1)} label={t('drive.destination')} />}
        <HazardMarkers />
      </BaseMap>
      {hasPose && (
        <View className="absolute w-full items-center justify-center" style={padding}>
          <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-white" style={FLOATING_SHADOW}>
            <Icon name="navigation" size={32} tone="accent" />
          </View>
        </View>
      )}
    </>
  );
}
