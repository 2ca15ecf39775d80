import { useMapState } from '../../context/MapContext.jsx';
import { getTapSelection } from '../../utils/clustering.js';
import { HazardMarker } from './HazardMarker.jsx';
import { HeatmapLayer } from './HeatmapLayer.jsx';
import { PoiLayer, PoiMarker } from './PoiLayer.jsx';
import { PositionMarker } from './PositionMarker.jsx';
import { AreaCountLayer, PendingReportLayer, ReportLayer } from './ReportLayers.jsx';

/** Everything that the Map tab draws on the map. `hazardLayer` is the result of `useHazardLayer`. */
export function MapLayers({ hazardLayer, pois, selectedReport, onZoomTo }) {
  const { reports, areaCells, heatCells, categories, isHeatmapVisible } = hazardLayer;
  const selectedPoi = useMapState((state) => state.selection?.poi);
  const setSelection = useMapState((state) => state.setSelection);

  function selectItems(tappedItems) {
    setSelection(getTapSelection(tappedItems, { reports, pois }));
  }

  return (
    <>
      <HeatmapLayer cells={heatCells} />
      <PositionMarker />
      {!isHeatmapVisible && (
        <PoiLayer pois={pois} selectedId={selectedPoi?.id} onZoomTo={onZoomTo} onSelect={selectItems} />
      )}
      <AreaCountLayer cells={areaCells} onZoomTo={onZoomTo} />
      <ReportLayer reports={reports} selectedId={selectedReport?.id} onZoomTo={onZoomTo} onSelect={selectItems} />
      <PendingReportLayer categories={categories} />
      {selectedReport && <HazardMarker category={selectedReport.category} coordinate={selectedReport} isSelected />}
      {selectedPoi && <PoiMarker poi={selectedPoi} isSelected />}
    </>
  );
}
