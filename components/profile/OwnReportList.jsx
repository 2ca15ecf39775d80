import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOutboxItems } from '../../context/OutboxContext.jsx';
import { REPORT_POINTS } from '../../functions/src/domain/points.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useOwnReports } from '../../hooks/useOwnReports.js';
import { OutboxItemRow } from '../outbox/OutboxItemRow.jsx';
import { Banner } from '../ui/Banner.jsx';
import { Button } from '../ui/Button.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { List } from '../ui/List.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { OwnReportRow } from './OwnReportRow.jsx';

/** The user's unsent reports, and below them the sent ones, a page at a time. */
export function OwnReportList() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const nowMs = useNowMs();
  const outboxItems = useOutboxItems();
  const { reports, error, isLoading, hasNextPage, loadNextPage, refresh } = useOwnReports();

  function renderEmptyState() {
    if (!reports) return error && !isLoading ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton />;
    if (outboxItems.length > 0) return null;
    return (
      <StateView
        icon="map-marker-plus"
        title={t('myReports.emptyTitle')}
        message={t('myReports.emptyMessage', { points: REPORT_POINTS })}
        actionLabel={t('tabs.newReport')}
        onAction={() => router.navigate('/report/new')}
      />
    );
  }

  function renderFooter() {
    if (reports && error)
      return (
        <Banner
          icon="cloud-off-outline"
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={t('common.retry')}
          onAction={refresh}
        />
      );
    return (
      hasNextPage && (
        <Button label={t('myReports.loadMore')} variant="secondary" isLoading={isLoading} onPress={loadNextPage} />
      )
    );
  }

  const header = outboxItems.length > 0 && (
    <>
      <SectionLabel>{t('outbox.title')}</SectionLabel>
      {outboxItems.map((item) => (
        <OutboxItemRow key={item.id} item={item} />
      ))}
      {reports?.length > 0 && <SectionLabel>{t('myReports.sent')}</SectionLabel>}
    </>
  );

  return (
    <List
      items={reports ?? []}
      renderItem={(report) => <OwnReportRow report={report} nowMs={nowMs} />}
      header={header}
      footer={renderFooter()}
      emptyState={renderEmptyState()}
    />
  );
}
