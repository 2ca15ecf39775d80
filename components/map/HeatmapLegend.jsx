import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCIDENT_HEAT_WEIGHT, HEAT_RETENTION_DAYS } from '../../functions/src/domain/heatmap.js';
import { HEATMAP_GRADIENT } from '../../utils/mapStyles.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Card } from '../ui/Card.jsx';
import { Text } from '../ui/Text.jsx';

const MAX_FONT_SCALE = 1.3;

export function HeatmapLegend() {
  const { t } = useTranslation();
  return (
    <Card className="max-w-80 gap-2" style={FLOATING_SHADOW}>
      <Text variant="label" tone="accentText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('map.legend.title')}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('map.legend.low')}
        </Text>
        <View className="h-2.5 flex-1 flex-row gap-0.5 overflow-hidden rounded-full">
          {HEATMAP_GRADIENT.colors.map((color) => (
            <View key={color} className="flex-1" style={{ backgroundColor: color }} />
          ))}
        </View>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('map.legend.high')}
        </Text>
      </View>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('map.legend.explanation', { dayCount: HEAT_RETENTION_DAYS, accidentWeight: ACCIDENT_HEAT_WEIGHT })}
      </Text>
    </Card>
  );
}
