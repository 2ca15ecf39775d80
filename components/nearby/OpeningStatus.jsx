import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useNowMs } from '../../hooks/useNowMs.js';
import { getOpeningState } from '../../utils/openingState.js';
import { Text } from '../ui/Text.jsx';

const STATUS_TONES = {
  open: 'success',
  open_all_day: 'success',
  closes_soon: 'warning',
  closed: 'danger',
  unknown: 'secondary',
};

/** "Open · until 22:00" in the POI's own time zone, followed by the truthy `details`. */
export function OpeningStatus({ poi, details = [] }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const nowMs = useNowMs();
  const { status, changeTimeMs } = getOpeningState(poi, nowMs);

  function describeChange() {
    const { timeZone } = poi;
    if (status !== 'closed') return t('hours.until', { time: formatTime(changeTimeMs, { timeZone }) });
    const dayOptions = { day: 'numeric', timeZone };
    const isToday = formatDate(changeTimeMs, dayOptions) === formatDate(nowMs, dayOptions);
    return t('hours.opens', {
      time: formatTime(changeTimeMs, isToday ? { timeZone } : { timeZone, weekday: 'short' }),
    });
  }

  const followingTexts = [changeTimeMs && describeChange(), ...details].filter(Boolean);
  return (
    <Text variant="caption" tone="secondary">
      <Text variant={status === 'unknown' ? 'caption' : 'captionStrong'} tone={STATUS_TONES[status]}>
        {t(`hours.status.${status}`)}
      </Text>
      {followingTexts.map((text) => t('format.separator') + text).join('')}
    </Text>
  );
}
