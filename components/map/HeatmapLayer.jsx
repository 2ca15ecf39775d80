import { useServices } from '../../context/ServicesContext.jsx';
import { HEATMAP_GRADIENT } from '../../utils/mapStyles.js';
import { toLatLng } from '../../utils/viewport.js';

/** The largest radius that Android accepts. */
const RADIUS_PX = 50;

export function HeatmapLayer({ cells }) {
  const { Heatmap } = useServices().maps;
  // Android throws on a heat map without points.
  if (cells.length === 0) return null;
  const points = cells.map((cell) => ({ ...toLatLng(cell), weight: cell.weight }));
  return <Heatmap points={points} radius={RADIUS_PX} gradient={HEATMAP_GRADIENT} opacity={0.8} />;
}
