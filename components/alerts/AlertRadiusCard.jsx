import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useFormat } from '../../context/LanguageContext.jsx';
import { MAX_ALERT_RADIUS_M, MIN_ALERT_RADIUS_M } from '../../functions/src/domain/users.js';
import { useTheme } from '../../hooks/useTheme.js';
import { WARNING_DISTANCE_M } from '../../utils/alertSelection.js';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';

const RADIUS_STEP_M = 100;
/** A screen reader changes the value without a sliding gesture, so saving follows the last change instead. */
const SAVE_DELAY_MS = 400;

export function AlertRadiusCard({ radiusM, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormat();
  const [unsavedRadiusM, setUnsavedRadiusM] = useState(null);
  const shownRadiusM = unsavedRadiusM ?? radiusM;
  const rangeText = `${formatDistance(MIN_ALERT_RADIUS_M)} – ${formatDistance(MAX_ALERT_RADIUS_M)}`;

  async function saveRadius(nextRadiusM) {
    await onChange(nextRadiusM);
    setUnsavedRadiusM((currentRadiusM) => (currentRadiusM === nextRadiusM ? null : currentRadiusM));
  }

  const scheduleSave = useDebouncedCallback(saveRadius, SAVE_DELAY_MS, { flushOnExit: true });

  function handleValueChange(value) {
    setUnsavedRadiusM(Math.round(value));
    scheduleSave(Math.round(value));
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <IconTile icon="radar" />
        <Text variant="strong" className="flex-1">
          {t('alerts.radius')}
        </Text>
        <Text variant="subheading" tone="accentText">
          {formatDistance(shownRadiusM)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('alerts.radius')}
        accessibilityValue={{ text: formatDistance(shownRadiusM) }}
        minimumValue={MIN_ALERT_RADIUS_M}
        maximumValue={MAX_ALERT_RADIUS_M}
        step={RADIUS_STEP_M}
        value={shownRadiusM}
        onValueChange={handleValueChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.secondary}
        thumbTintColor={colors.accent}
        style={{ height: 48 }}
      />
      {/* On iOS the slider runs in the direction of the phone's language, not the app's, so its ends have no labels. */}
      <Text variant="captionStrong" tone="secondary" align="center">
        {rangeText}
      </Text>
      <Text variant="caption" tone="secondary" className="mt-3">
        {t('alerts.radiusHint', { distance: formatDistance(WARNING_DISTANCE_M) })}
      </Text>
    </Card>
  );
}
