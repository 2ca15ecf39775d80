import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { useMapState } from '../../context/MapContext.jsx';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useTheme } from '../../hooks/useTheme.js';
import { compareIds } from '../../utils/compareIds.js';
import { STREET_ZOOM } from '../../utils/viewport.js';
import { BaseMap } from '../map/BaseMap.jsx';
import { HazardMarker } from '../map/HazardMarker.jsx';
import { ImageMarker } from '../map/ImageMarker.jsx';
import { MapPolyline } from '../map/MapPolyline.jsx';
import { PinMarker } from '../map/PinMarker.jsx';

const MAX_MARKER_COUNT = 80;
const HAZARD_ZOOM = 17;
const AVOIDED_HAZARD_OPACITY = 0.45;

/** Returns the hazards to draw, in a stable order. Past the limit, those of the selected route take precedence. */
function selectMarkerHazards({ routes, selectedRoute, selectedHazard }) {
  if (!selectedRoute) return [];
  const routeHazards = [selectedRoute, ...routes].flatMap((route) => route.warnings.map(({ hazard }) => hazard));
  return [...new Set([selectedHazard, ...routeHazards].filter(Boolean))].slice(0, MAX_MARKER_COUNT).sort(compareIds);
}

/** Draws the routes and their hazards, and keeps them, or `selectedHazard`, in view inside `padding`. */
export function RouteMap({
  coordinates: { origin, destination },
  routes,
  selectedRoute,
  selectedHazard,
  padding,
  onSelectRoute,
  onSelectHazard,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewport = useMapState((state) => state.viewport);
  const mapRef = useRef(null);
  // On a small map, the markers of the other routes would cover the selected one.
  const markedRoutes = useIsCompactLayout() ? [selectedRoute] : routes;
  const selectedRouteHazards = new Set(selectedRoute?.warnings.map(({ hazard }) => hazard));

  const moveCamera = useEffectEvent(() => {
    const coordinates = [origin, destination, ...routes.flatMap((route) => route.coordinates)].filter(Boolean);
    if (selectedHazard) mapRef.current.moveTo(selectedHazard, { zoom: HAZARD_ZOOM });
    else if (coordinates.length === 1) mapRef.current.moveTo(coordinates[0], { zoom: STREET_ZOOM });
    else mapRef.current.fitToCoordinates(coordinates);
  });

  // A reload of the hazards creates new route objects, which must not undo the user's panning.
  useEffect(() => {
    moveCamera();
  }, [origin, destination, routes.length, selectedHazard?.id, padding.top, padding.bottom]);

  return (
    <BaseMap ref={mapRef} initialCenter={viewport.center} initialZoom={viewport.zoom} padding={padding}>
      {routes.map((route) => (
        <MapPolyline
          key={route.polyline}
          coordinates={route.coordinates}
          strokeColor={route === selectedRoute ? colors.accentText : `${colors.secondary}99`}
          strokeWidth={route === selectedRoute ? 7 : 5}
          zIndex={route === selectedRoute ? 2 : 1}
          onPress={() => onSelectRoute(route)}
        />
      ))}
      {origin && (
        <ImageMarker image={MARKER_IMAGES.location.origin} coordinate={origin} label={t('routes.origin.title')} />
      )}
      {destination && <PinMarker coordinate={destination} label={t('routes.destination.title')} />}
      {selectMarkerHazards({ routes: markedRoutes, selectedRoute, selectedHazard }).map((hazard) => (
        <HazardMarker
          key={hazard.id}
          category={hazard.category}
          coordinate={hazard}
          isSelected={hazard === selectedHazard}
          opacity={selectedRouteHazards.has(hazard) ? 1 : AVOIDED_HAZARD_OPACITY}
          onPress={() => onSelectHazard(hazard)}
        />
      ))}
    </BaseMap>
  );
}
