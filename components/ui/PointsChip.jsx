import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** An amount of points beside the coin. */
export function PointsChip({ points }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View
      accessible
      aria-label={t('common.points', { count: points })}
      className="min-h-9 flex-row items-center gap-1.5 rounded-xl bg-points/15 px-2.5"
    >
      <Icon name="star-four-points-circle" size={19} tone="points" />
      <Text variant="strong" maxFontSizeMultiplier={1.4}>
        {formatNumber(points)}
      </Text>
    </View>
  );
}
