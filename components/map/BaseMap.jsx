import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.jsx';
import { useMapCamera } from '../../hooks/useMapCamera.js';
import { useTheme } from '../../hooks/useTheme.js';
import { MAP_COLORS, MAP_STYLES } from '../../utils/mapStyles.js';
import { createViewport, fromLatLng, MAX_ZOOM, NO_PADDING, STREET_ZOOM, toLatLng } from '../../utils/viewport.js';

/**
 * The themed Google map, which fills its parent. Coordinates are `{ lat, lng }`, and other props go to `MapView`.
 *
 * - `ref`: `moveTo(coordinate, { zoom, heading, pitch, durationMs })`, `fitToCoordinates(coordinates, { edgePadding })`
 * - `padding`: the edges that controls cover. The camera centres inside them, and Google's logo stays clear of them.
 * - `onPress(coordinate)`, and `onViewportChange(viewport, { isGesture })` when the camera stops
 */
export function BaseMap({
  ref,
  initialCenter,
  initialZoom = STREET_ZOOM,
  padding,
  isInteractive = true,
  onPress,
  onViewportChange,
  ...mapViewProps
}) {
  const { MapView } = useServices().maps;
  const { t } = useTranslation();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const [initialCamera] = useState({ center: toLatLng(initialCenter), zoom: initialZoom, heading: 0, pitch: 0 });
  const sizeRef = useRef(null);
  const [hasSize, setHasSize] = useState(false);
  const [isMapReady, setIsMapReady] = useState(false);
  // On Android, a map whose screen is covered before it is ready never draws its markers.
  const isMapMounted = useIsFocused() || isMapReady;
  const mapViewRef = useMapCamera(ref, isMapReady && hasSize);
  const mapPadding = { ...NO_PADDING, ...padding };
  // A right-to-left layout can displace the native map's markers.
  const surfaceStyle = { direction: 'ltr', backgroundColor: MAP_COLORS[colorScheme].land };

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width === 0 || layout.height === 0) return;
    sizeRef.current = layout;
    setHasSize(true);
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A press on a marker or a polyline also reaches the map.
    if (action !== 'marker-press' && action !== 'polyline-press') onPress?.(fromLatLng(coordinate));
  }

  function handleRegionChangeComplete(region, details) {
    if (sizeRef.current) onViewportChange?.(createViewport(region, sizeRef.current, mapPadding), details);
  }

  return (
    <View style={[styles.container, !isInteractive && styles.inert, surfaceStyle]}>
      {isMapMounted && (
        <MapView
          provider="google"
          accessibilityLabel={t('map.label')}
          style={StyleSheet.absoluteFill}
          customMapStyle={MAP_STYLES[colorScheme]}
          initialCamera={initialCamera}
          mapPadding={mapPadding}
          paddingAdjustmentBehavior="never"
          maxZoomLevel={MAX_ZOOM}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          toolbarEnabled={false}
          showsBuildings={false}
          showsCompass={false}
          showsIndoors={false}
          showsMyLocationButton={false}
          {...mapViewProps}
          ref={mapViewRef}
          onLayout={handleLayout}
          onMapReady={() => setIsMapReady(true)}
          onPress={handlePress}
          onRegionChangeComplete={handleRegionChangeComplete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
