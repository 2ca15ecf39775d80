import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { Basemap } from './Basemap.jsx';
import { ProjectionContext } from './Canvas.jsx';
import { createProjection, projectLatLng, unprojectPoint } from './mercator.js';
import { trackPointer } from './trackPointer.js';

const CAMERA_IDLE_DELAY_MS = 120;
const MIN_ZOOM = 2;
const SURFACE_STYLE = { position: 'absolute', inset: 0, zIndex: 0, touchAction: 'none', userSelect: 'none' };

/** The camera jumps instead of animating. */
export function MapView({ ref, initialCamera, mapPadding, customMapStyle, style, children, ...props }) {
  const surfaceRef = useRef(null);
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState({ ...initialCamera, center: projectLatLng(initialCamera.center) });
  const projection = size && createProjection(camera, size, mapPadding);

  function moveCamera({ center, zoom = camera.zoom, heading = camera.heading }) {
    setCamera({ center: projectLatLng(center), zoom, heading });
  }

  useImperativeHandle(ref, () => ({
    setCamera: moveCamera,
    animateCamera: moveCamera,
    fitToCoordinates: (coordinates, { edgePadding }) =>
      setCamera(projection.getFittingCamera(coordinates.map(projectLatLng), edgePadding)),
  }));

  const emitRegion = useEffectEvent(() => {
    if (projection) props.onRegionChangeComplete(projection.getRegion(), { isGesture: camera.isGesture ?? false });
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => emitRegion(), CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [camera, size, mapPadding.top, mapPadding.bottom]);

  function handleLayout(event) {
    if (event.nativeEvent.layout.width === 0) return;
    props.onLayout(event);
    props.onMapReady();
    setSize(event.nativeEvent.layout);
  }

  function getWorldPoint({ clientX, clientY }) {
    const { left, top } = surfaceRef.current.getBoundingClientRect();
    return projection.toWorld([clientX - left, clientY - top]);
  }

  function handlePointerDown(downEvent) {
    const start = getWorldPoint(downEvent);
    trackPointer(downEvent, {
      onPress: () => props.onPress({ nativeEvent: { coordinate: unprojectPoint(start) } }),
      onDrag(_offset, moveEvent) {
        if (!props.scrollEnabled) return;
        const center = getWorldPoint(moveEvent).map((value, axis) => camera.center[axis] + start[axis] - value);
        setCamera({ ...camera, center, isGesture: true });
      },
    });
  }

  function zoomAround(event, zoomDelta) {
    if (!props.zoomEnabled) return;
    const zoom = Math.min(Math.max(camera.zoom + zoomDelta, MIN_ZOOM), props.maxZoomLevel);
    const ratio = 2 ** (camera.zoom - zoom);
    const center = getWorldPoint(event).map((value, axis) => value + (camera.center[axis] - value) * ratio);
    setCamera({ ...camera, center, zoom, isGesture: true });
  }

  return (
    <View testID="map-view" aria-label={props.accessibilityLabel} style={style} onLayout={handleLayout}>
      <div
        ref={surfaceRef}
        style={SURFACE_STYLE}
        onPointerDown={handlePointerDown}
        onDoubleClick={(event) => zoomAround(event, 1)}
        onWheel={(event) => zoomAround(event, -event.deltaY / 200)}
      >
        {projection && (
          <ProjectionContext value={projection}>
            <Basemap customMapStyle={customMapStyle} />
            {children}
          </ProjectionContext>
        )}
      </div>
    </View>
  );
}
