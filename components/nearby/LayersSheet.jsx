import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuth } from '../../context/AuthContext.jsx';
import { useMapState } from '../../context/MapContext.jsx';
import { POI_CATEGORIES } from '../../functions/src/domain/categories.js';
import { usePoiLayerSettings } from '../../hooks/usePoiLayerSettings.js';
import { MIN_POI_ZOOM } from '../../hooks/useVisiblePois.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { Chip } from '../ui/Chip.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { OsmCredit } from './OsmCredit.jsx';

export function LayersSheet({ onClose }) {
  const { t } = useTranslation();
  const { uid } = useAuth();
  const { isEnabled, hiddenCategories, setEnabled, setCategoryVisible } = usePoiLayerSettings();
  const isZoomedOut = useMapState((state) => state.viewport.zoom < MIN_POI_ZOOM);
  const categories = uid ? [...POI_CATEGORIES, 'partner'] : POI_CATEGORIES;

  function renderCategoryChip(category) {
    const isVisible = !hiddenCategories.includes(category);
    const { icon, color } = POI_STYLES[category];
    return (
      <Chip
        key={category}
        icon={icon}
        iconColor={color}
        label={t(`poi.${category}`)}
        isSelected={isVisible}
        onPress={() => setCategoryVisible(category, !isVisible)}
      />
    );
  }

  return (
    <Sheet isModal onClose={onClose}>
      <SheetHeader icon="layers" label={t('layers.label')} title={t('map.layers')} />
      <SwitchRow
        icon="store-marker"
        title={t('nearby.places')}
        subtitle={t(isZoomedOut ? 'layers.zoomIn' : 'layers.description')}
        isOn={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && <View className="flex-row flex-wrap gap-2">{categories.map(renderCategoryChip)}</View>}
      <OsmCredit />
    </Sheet>
  );
}
