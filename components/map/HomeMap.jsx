import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapState } from '../../context/MapContext.jsx';
import { useHazardLayer } from '../../hooks/useHazardLayer.js';
import { useHomeCamera } from '../../hooks/useHomeCamera.js';
import { useReport } from '../../hooks/useReport.js';
import { useReportLink } from '../../hooks/useReportLink.js';
import { useVisiblePois } from '../../hooks/useVisiblePois.js';
import { TAB_BAR_CLEARANCE } from '../ui/Screen.jsx';
import { BaseMap } from './BaseMap.jsx';
import { MapControls, TOP_CONTROLS_HEIGHT } from './MapControls.jsx';
import { MapLayers } from './MapLayers.jsx';
import { MapScrim } from './MapScrim.jsx';
import { SelectionSheet } from './SelectionSheet.jsx';

/** A pin rises above its coordinate, so this much padding centres it between the status bar and the sheet. */
const SELECTED_PIN_HEIGHT = 56;

/** The content of the Map tab: the map, its floating controls and the sheet of the selection. */
export function HomeMap() {
  const insets = useSafeAreaInsets();
  const viewport = useMapState((state) => state.viewport);
  const selection = useMapState((state) => state.selection);
  const clearSelection = useMapState((state) => state.clearSelection);
  const [sheetHeight, setSheetHeight] = useState(0);
  const hazardLayer = useHazardLayer(viewport);
  const poiLayer = useVisiblePois(viewport);
  const reportState = useReport(selection?.reportId);
  const selectedCoordinate = reportState.report ?? selection?.poi ?? selection?.coordinate;
  const { mapRef, handleViewportChange, moveCamera, centerOnPosition } = useHomeCamera({
    selectedCoordinate,
    sheetHeight,
  });
  const padding = selection
    ? { top: insets.top + SELECTED_PIN_HEIGHT, bottom: sheetHeight }
    : { top: insets.top + TOP_CONTROLS_HEIGHT, bottom: insets.bottom + TAB_BAR_CLEARANCE };

  useReportLink();

  return (
    <View className="flex-1 overflow-hidden">
      <BaseMap
        ref={mapRef}
        initialCenter={viewport.center}
        initialZoom={viewport.zoom}
        padding={padding}
        onPress={clearSelection}
        onViewportChange={handleViewportChange}
      >
        <MapLayers
          hazardLayer={hazardLayer}
          pois={poiLayer.pois}
          selectedReport={reportState.report}
          onZoomTo={moveCamera}
        />
      </BaseMap>
      <MapScrim height={selection ? insets.top : padding.top} />
      <MapControls
        hazardLayer={hazardLayer}
        poiLayer={poiLayer}
        isHidden={selection !== null}
        onRecenter={centerOnPosition}
      />
      {selection && (
        <SelectionSheet
          selection={selection}
          reportState={reportState}
          onClose={clearSelection}
          onHeightChange={setSheetHeight}
        />
      )}
    </View>
  );
}
