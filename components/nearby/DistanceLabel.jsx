import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { getBearingDegrees, getDistanceM } from '../../functions/src/domain/geometry.js';
import { getCompassPoint } from '../../utils/proximity.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** The distance from `origin` to `target`, above an arrow that points there as on the north-up map. */
export function DistanceLabel({ origin, target }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const rotation = { transform: [{ rotate: `${Math.round(getBearingDegrees(origin, target))}deg` }] };
  return (
    <View className="items-end">
      <Text variant="strong" maxFontSizeMultiplier={1.3}>
        {formatDistance(getDistanceM(origin, target))}
      </Text>
      <View className="flex-row items-center gap-1">
        <Icon name="navigation" size={13} tone="accentText" style={rotation} />
        {/* Arabic and Kurdish spell a compass point out in two words, which wrap. */}
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3} className="max-w-[72px]">
          {t(`compass.${getCompassPoint(origin, target)}`)}
        </Text>
      </View>
    </View>
  );
}
