import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Text } from '../ui/Text.jsx';
import { LeaderboardRow } from './LeaderboardRow.jsx';

const TOP_ROW_COUNT = 3;

/** The heading of a leaderboard and the time until it resets, below the user's own row unless that is at the top. */
export function LeaderboardSummary({ leaderboard: { rows, ownRow, resetsAtMs }, nowMs }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const isOwnRowAtTop = rows.slice(0, TOP_ROW_COUNT).some((row) => row.isOwn);

  return (
    <>
      {rows.length > 0 && !isOwnRowAtTop && <LeaderboardRow row={ownRow} />}
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <SectionLabel>{t('leaderboard.topDrivers')}</SectionLabel>
        {resetsAtMs && (
          <Text variant="caption" tone="secondary">
            {t('leaderboard.resetsIn', { duration: formatDuration(resetsAtMs - nowMs) })}
          </Text>
        )}
      </View>
    </>
  );
}
