import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useNowMs } from '../../hooks/useNowMs.js';
import { getWeekHours } from '../../utils/openingState.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { OpeningStatus } from './OpeningStatus.jsx';

function DayHours({ day, timeZone, isToday }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const textProps = isToday ? { variant: 'captionStrong' } : { variant: 'caption', tone: 'secondary' };

  function describeHours() {
    if (day.isOpenAllDay) return t('hours.status.open_all_day');
    if (day.intervals.length === 0) return t('hours.status.closed');
    return day.intervals
      .map(({ startMs, endMs }) => `${formatTime(startMs, { timeZone })} – ${formatTime(endMs, { timeZone })}`)
      .join('\n');
  }

  return (
    <View className="flex-row justify-between gap-3">
      <Text {...textProps}>{formatDate(day.startMs, { weekday: 'long', timeZone })}</Text>
      <Text {...textProps} align="end" className="shrink">
        {describeHours()}
      </Text>
    </View>
  );
}

/** The opening status, which expands to the week's hours when they are known. */
export function OpeningHoursCard({ poi }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const days = getWeekHours(poi, useNowMs());
  const toggleProps = days.length > 0 && { onPress: () => setIsExpanded(!isExpanded), 'aria-expanded': isExpanded };

  return (
    <Card className="gap-2" {...toggleProps}>
      <View className="flex-row items-center gap-2.5">
        <Icon name="clock-outline" size={20} tone="secondary" />
        <View className="flex-1">
          <OpeningStatus poi={poi} />
        </View>
        {days.length > 0 && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} tone="secondary" />}
      </View>
      {isExpanded &&
        days.map((day, dayIndex) => (
          <DayHours key={day.startMs} day={day} timeZone={poi.timeZone} isToday={dayIndex === 0} />
        ))}
    </Card>
  );
}
