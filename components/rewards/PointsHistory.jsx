import { useTranslation } from 'react-i18next';
import { usePointsHistory } from '../../hooks/usePointsHistory.js';
import { ErrorState } from '../ui/ErrorState.jsx';
import { List } from '../ui/List.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { EarningRules } from './EarningRules.jsx';
import { PointsEntryRow } from './PointsEntryRow.jsx';

export function PointsHistory() {
  const { t } = useTranslation();
  const { entries, isComplete, error, loadNextPage, retry } = usePointsHistory();
  const nextPageState = error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton rowCount={3} />;

  return (
    <List
      testID="points-history"
      items={entries}
      renderItem={(entry) => <PointsEntryRow entry={entry} />}
      onEndReached={loadNextPage}
      header={
        <>
          <EarningRules />
          <SectionLabel>{t('points.activity')}</SectionLabel>
        </>
      }
      emptyState={
        isComplete && <StateView icon="history" title={t('points.emptyTitle')} message={t('points.emptyMessage')} />
      }
      footer={!isComplete && nextPageState}
    />
  );
}
