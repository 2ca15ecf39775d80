import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { DecisionButtons } from '../moderation/DecisionButtons.jsx';
import { Banner } from '../ui/Banner.jsx';
import { Button } from '../ui/Button.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { AuthorActions } from './AuthorActions.jsx';
import { ReportDetails } from './ReportDetails.jsx';
import { ReportHeader } from './ReportHeader.jsx';
import { VoteButtons } from './VoteButtons.jsx';

/** Leaves the report's pin visible above the sheet. */
const MAX_HEIGHT_RATIO = 0.75;

function MissingReport({ status, onRetry }) {
  const { t } = useTranslation();
  if (status === 'loading') return <Skeleton rowCount={3} />;
  if (status === 'unavailable') return <ErrorState onRetry={onRetry} />;
  return (
    <StateView
      icon="map-marker-check"
      tone="success"
      title={t('report.missingTitle')}
      message={t('report.endedMessage.ended')}
    />
  );
}

function ReportFooter({ reportState: { report, status, isOwnReport }, onClose }) {
  const { t } = useTranslation();
  if (isOwnReport) return <AuthorActions report={report} canEditNote={status === 'active'} onDeleted={onClose} />;
  if (status === 'active') return <VoteButtons report={report} />;
  return <Button label={t('report.backToMap')} variant="secondary" onPress={onClose} />;
}

/** The Report Detail sheet. `reportState` is the result of `useReport`. */
export function ReportSheet({ reportState, onClose, onHeightChange }) {
  const { t } = useTranslation();
  const { isModerator } = useAuth();
  const { report, status, isOwnReport, isContentVisible, retry } = reportState;
  const isActive = status === 'active';

  return (
    <Sheet
      edgeColor={HAZARD_STYLES[report?.category]?.color}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      footer={<ReportFooter reportState={reportState} onClose={onClose} />}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      {report ? (
        <>
          <ReportHeader report={report} status={status} isOwnReport={isOwnReport} />
          {!isActive && (
            <Banner tone={status === 'removed' ? 'danger' : 'success'} message={t(`report.endedMessage.${status}`)} />
          )}
          {isContentVisible && <ReportDetails report={report} isOwnReport={isOwnReport} />}
          {isModerator && isActive && (
            <>
              <SectionLabel>{t('report.moderatorSection')}</SectionLabel>
              <DecisionButtons reportId={report.id} isQueueDecision={false} />
            </>
          )}
        </>
      ) : (
        <MissingReport status={status} onRetry={retry} />
      )}
    </Sheet>
  );
}
