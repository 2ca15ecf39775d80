import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useCoarsePosition } from '../../context/PositionContext.jsx';
import { getDistanceM } from '../../functions/src/domain/geometry.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { createReportShareMessage } from '../../utils/reportText.js';
import { SelectionHeader } from '../map/SelectionHeader.jsx';
import { FlagButton } from './FlagButton.jsx';

export function ReportHeader({ report, status, isOwnReport }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const position = useCoarsePosition();
  const { icon, color } = HAZARD_STYLES[report.category];
  const isActive = status === 'active';
  const title = t(`hazard.${report.category}`);
  const statusText = t(`report.status.${status}`);
  const distance = position && formatDistance(getDistanceM(position, report));

  return (
    <SelectionHeader
      icon={icon}
      iconColor={color}
      label={distance ? t('report.statusAndDistance', { status: statusText, distance }) : statusText}
      title={title}
      shareMessage={isActive ? createReportShareMessage(report, title) : null}
    >
      {isActive && !isOwnReport && <FlagButton reportId={report.id} />}
    </SelectionHeader>
  );
}
