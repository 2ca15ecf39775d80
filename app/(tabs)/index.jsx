import { HomeMap } from '../../components/map/HomeMap.jsx';
import { useMapState } from '../../context/MapContext.jsx';

export default function MapScreen() {
  // The native map holds its own camera, which only a remount resets.
  const resetCount = useMapState((state) => state.resetCount);
  return <HomeMap key={resetCount} />;
}
