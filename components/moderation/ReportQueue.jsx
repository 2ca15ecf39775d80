import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { createQueueQuery, QUEUE_PAGE_SIZE } from '../../services/moderationQueries.js';
import { Banner } from '../ui/Banner.jsx';
import { List } from '../ui/List.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { LiveQueryState } from './LiveQueryState.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';
import { QueuedReportCard } from './QueuedReportCard.jsx';

/** The flagged reports, in the order in which they entered the queue. */
export function ReportQueue() {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { records, ...queryState } = useLiveQuery('moderationQueue', createQueueQuery);
  const reports = records ?? [];
  const header = (
    <>
      <OfflineNotice />
      <SectionLabel>{t('moderation.oldestFirst')}</SectionLabel>
    </>
  );

  return (
    <List
      items={reports}
      renderItem={(report) => <QueuedReportCard report={report} nowMs={nowMs} />}
      estimatedItemSize={420}
      header={reports.length > 0 && header}
      footer={reports.length === QUEUE_PAGE_SIZE && <Banner message={t('moderation.moreInQueue')} />}
      emptyState={
        <LiveQueryState
          {...queryState}
          isLoaded={Boolean(records)}
          icon="shield-check"
          tone="success"
          title={t('moderation.emptyTitle')}
          message={t('moderation.emptyMessage')}
        />
      }
    />
  );
}
