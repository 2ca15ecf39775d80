import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** A hazard on the selected route, and how far along the route it lies. */
export function RouteWarningRow({ warning: { hazard, distanceAlongM }, nowMs, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDistance, formatTimeAgo } = useFormat();
  const { icon, color } = HAZARD_STYLES[hazard.category];

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 px-5 py-1.5 ${isSelected ? 'bg-card' : 'bg-background'}`}
    >
      <IconTile icon={icon} color={color} size={40} isSolid={isSelected} />
      <View className="flex-1">
        <Text variant="strong">{t(`hazard.${hazard.category}`)}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {hazard.address ?? formatTimeAgo(hazard.createdAtMs, nowMs)}
        </Text>
      </View>
      <Text variant="captionStrong" align="end" className="max-w-[35%]">
        {t('routes.afterDistance', { distance: formatDistance(distanceAlongM) })}
      </Text>
    </Touchable>
  );
}
