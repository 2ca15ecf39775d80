import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuth } from '../../context/AuthContext.jsx';
import { LEADERBOARD_PERIODS } from '../../functions/src/domain/leaderboards.js';
import { useLeaderboard } from '../../hooks/useLeaderboard.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { useUpdateSettings } from '../../hooks/useUpdateSettings.js';
import { Banner } from '../ui/Banner.jsx';
import { Chip } from '../ui/Chip.jsx';
import { List } from '../ui/List.jsx';
import { RecordsState } from '../ui/RecordsState.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { LeaderboardRow } from './LeaderboardRow.jsx';
import { LeaderboardSummary } from './LeaderboardSummary.jsx';

function AnonymitySwitch() {
  const { t } = useTranslation();
  const { profile } = useAuth();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="incognito"
      title={t('leaderboard.hideName')}
      isOn={profile.isLeaderboardAnonymous}
      onChange={(isLeaderboardAnonymous) => updateSettings({ isLeaderboardAnonymous })}
    />
  );
}

export function LeaderboardList({ header }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const [period, setPeriod] = useState('weekly');
  const { leaderboard, status, error, refresh } = useLeaderboard(period, nowMs);
  const refreshProps = usePullToRefresh(refresh);

  return (
    <List
      isTab
      items={leaderboard?.rows.map((row, index) => ({ ...row, id: String(index) })) ?? []}
      renderItem={(row) => <LeaderboardRow row={row} />}
      {...refreshProps}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap gap-2">
            {LEADERBOARD_PERIODS.map((value) => (
              <Chip
                key={value}
                label={t(`leaderboard.period.${value}`)}
                isSelected={value === period}
                onPress={() => setPeriod(value)}
              />
            ))}
          </View>
          {leaderboard && error && (
            <Banner
              icon="cloud-off-outline"
              tone="warning"
              message={t('leaderboard.outdated')}
              actionLabel={t('common.retry')}
              onAction={refresh}
            />
          )}
          {leaderboard && <LeaderboardSummary leaderboard={leaderboard} nowMs={nowMs} />}
        </>
      }
      emptyState={
        <RecordsState
          status={status}
          error={error}
          onRetry={refresh}
          icon="trophy"
          title={t('leaderboard.emptyTitle')}
          message={t('leaderboard.emptyMessage')}
        />
      }
      footer={<AnonymitySwitch />}
    />
  );
}
