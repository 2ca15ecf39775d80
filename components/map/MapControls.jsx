import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LayersSheet } from '../nearby/LayersSheet.jsx';
import { TAB_BAR_CLEARANCE } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';
import { CategoryFilter } from './CategoryFilter.jsx';
import { HeatmapLegend } from './HeatmapLegend.jsx';
import { MapButtons } from './MapButtons.jsx';
import { MapNotices } from './MapNotices.jsx';
import { MapSearchBar } from './MapSearchBar.jsx';

/** The height that the search bar and the chips cover below the top safe area. */
export const TOP_CONTROLS_HEIGHT = 120;
/** The strip above the tab bar that holds Google's logo and the OpenStreetMap credit. */
const ATTRIBUTION_HEIGHT = 32;

/** Everything that floats above the map. While `isHidden` it stays mounted, so the chips keep their scroll offset. */
export function MapControls({ hazardLayer, poiLayer, isHidden, onRecenter }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const { isHeatmapVisible, setIsHeatmapVisible } = hazardLayer;
  const display = isHidden ? 'none' : 'flex';

  return (
    <>
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ display, top: insets.top + 8 }}>
        <MapSearchBar isLoading={hazardLayer.status === 'loading'} />
        <CategoryFilter
          selectedCategories={hazardLayer.selectedCategories}
          onChange={hazardLayer.setSelectedCategories}
        />
        <MapNotices hazardLayer={hazardLayer} poiLayer={poiLayer} onRecenter={onRecenter} />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-[22px]"
        style={{ display, bottom: insets.bottom + TAB_BAR_CLEARANCE }}
      >
        <View pointerEvents="box-none" className="flex-row items-end gap-3">
          <View className="flex-1">{isHeatmapVisible && <HeatmapLegend />}</View>
          <MapButtons
            isHeatmapVisible={isHeatmapVisible}
            onToggleHeatmap={() => setIsHeatmapVisible(!isHeatmapVisible)}
            onOpenLayers={() => setIsLayersSheetOpen(true)}
            onRecenter={onRecenter}
          />
        </View>
        <View pointerEvents="none" className="items-center justify-center" style={{ height: ATTRIBUTION_HEIGHT }}>
          {poiLayer.pois.length > 0 && !isHeatmapVisible && (
            <Text
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={1}
              className="rounded-lg bg-background px-2"
            >
              {t('map.poiCredit')}
            </Text>
          )}
        </View>
      </View>
      {isLayersSheetOpen && !isHidden && <LayersSheet onClose={() => setIsLayersSheetOpen(false)} />}
    </>
  );
}
