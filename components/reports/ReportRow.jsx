import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useNowMs } from '../../hooks/useNowMs.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { Row } from '../ui/Row.jsx';

/** A report's category, address and age. Other props go to `Row`. */
export function ReportRow({ report, ...rowProps }) {
  const { t } = useTranslation();
  const { formatTimeAgo, joinDetails } = useFormat();
  const nowMs = useNowMs();
  const { icon, color } = HAZARD_STYLES[report.category];
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={t(`hazard.${report.category}`)}
      subtitle={joinDetails([formatTimeAgo(report.createdAtMs, nowMs), getLocationText(report)])}
      {...rowProps}
    />
  );
}
