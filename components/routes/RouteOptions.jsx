import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

function getHazardSummary(hazardCount, t) {
  if (hazardCount === null) return { icon: 'help-circle', tone: 'secondary', label: t('routes.hazardsUnknown') };
  const label = t('routes.hazardCount', { count: hazardCount });
  return hazardCount === 0
    ? { icon: 'shield-check', tone: 'success', label }
    : { icon: 'alert', tone: 'warning', label };
}

function RouteOption({ route, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const duration = formatDuration(route.durationS * 1000);
  const distance = formatDistance(route.distanceM);
  const hazardSummary = getHazardSummary(route.hazardCount, t);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('routes.optionLabel', { duration, distance, hazards: hazardSummary.label })}
      onPress={onPress}
      className={`grow rounded-2xl border-2 p-2.5 ${isSelected ? 'border-accent bg-accent/5' : 'border-border bg-card'}`}
    >
      <Text variant="subheading" tone={isSelected ? 'accentText' : 'text'}>
        {duration}
      </Text>
      <Text variant="caption" tone={isSelected ? 'text' : 'secondary'} maxFontSizeMultiplier={1.6}>
        {distance}
      </Text>
      <View className="mt-1.5 flex-row items-center gap-1">
        <Icon name={hazardSummary.icon} size={15} tone={hazardSummary.tone} />
        <Text variant="captionStrong" tone={hazardSummary.tone} maxFontSizeMultiplier={1.6}>
          {hazardSummary.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The routes side by side, best first. The row scrolls when long or large text does not fit. */
export function RouteOptions({ routes, selectedRoute, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-2 px-5"
    >
      {routes.map((route) => (
        <RouteOption
          key={route.polyline}
          route={route}
          isSelected={route === selectedRoute}
          onPress={() => onSelect(route)}
        />
      ))}
    </ScrollView>
  );
}
