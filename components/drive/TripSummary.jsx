import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useDriveState } from '../../hooks/useDriveState.js';
import { getRemainingTrip } from '../../utils/driveState.js';
import { Text } from '../ui/Text.jsx';

function formatSummary({ drive, destination, hasAllRouteHazards }, { t, formatDistance, formatDuration, joinDetails }) {
  if (drive.phase === 'arrived') return { title: t('drive.destination'), details: destination.name };
  if (drive.phase !== 'on_route') {
    const details = t('drive.warningsWithin', { distance: formatDistance(drive.alertRadiusM) });
    return { title: t('drive.title'), details };
  }
  const { distanceM, durationS } = getRemainingTrip(drive);
  const hazardCount = hasAllRouteHazards && t('drive.hazardsLeft', { count: drive.remainingHazardCount });
  return {
    title: formatDuration(Math.max(durationS * 1000, millisecondsInMinute)),
    details: joinDetails([formatDistance(distanceM), hazardCount]),
  };
}

export function TripSummary() {
  const { t } = useTranslation();
  const formatters = useFormat();
  const sessionState = useDriveState((state) => state);
  const { title, details } = formatSummary(sessionState, { t, ...formatters });

  return (
    <View accessible className="flex-1">
      <Text
        variant={sessionState.drive.phase === 'on_route' ? 'title' : 'heading'}
        numberOfLines={2}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={3} maxFontSizeMultiplier={1.5}>
        {details}
      </Text>
    </View>
  );
}
