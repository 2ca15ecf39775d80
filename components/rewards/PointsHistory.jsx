import { useTranslation } from 'react-i18next';
import { usePointsHistory } from '../../hooks/usePointsHistory.js';
import { List } from '../ui/List.jsx';
import { RecordsState } from '../ui/RecordsState.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { EarningRules } from './EarningRules.jsx';
import { PointsEntryRow } from './PointsEntryRow.jsx';

export function PointsHistory() {
  const { t } = useTranslation();
  const { entries, status, error, loadNextPage, retry } = usePointsHistory();
  const showsAllEntries = status === 'ready' && entries.length > 0;

  return (
    <List
      items={entries}
      renderItem={(entry) => <PointsEntryRow entry={entry} />}
      onEndReached={loadNextPage}
      header={
        <>
          <EarningRules />
          <SectionLabel>{t('points.activity')}</SectionLabel>
        </>
      }
      footer={
        !showsAllEntries && (
          <RecordsState
            status={status}
            error={error}
            onRetry={retry}
            icon="history"
            title={t('points.emptyTitle')}
            message={t('points.emptyMessage')}
          />
        )
      }
    />
  );
}
