import { useTranslation } from 'react-i18next';
import { Share, useWindowDimensions } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useCoarsePosition } from '../../context/PositionContext.jsx';
import { getDistanceM } from '../../functions/src/domain/geometry.js';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { createReportShareMessage } from '../../utils/reportText.js';
import { IconButton } from '../ui/IconButton.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';
import { FlagButton } from './FlagButton.jsx';

/** In a narrower window, the tile would leave too little room for one word of the title. */
const MIN_ICON_TILE_WINDOW_WIDTH = 350;

export function ReportHeader({ report, status, isOwnReport }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const position = useCoarsePosition();
  const showError = useErrorToast();
  const { width, fontScale } = useWindowDimensions();
  const hasIconTile = width / fontScale >= MIN_ICON_TILE_WINDOW_WIDTH;
  const { icon, color } = HAZARD_STYLES[report.category];
  const title = t(`hazard.${report.category}`);
  const statusText = t(`report.status.${status}`);
  const distance = position && formatDistance(getDistanceM(position, report));

  function shareReport() {
    Share.share({ message: createReportShareMessage(report, title) }).catch(showError);
  }

  return (
    <SheetHeader
      icon={hasIconTile ? icon : null}
      iconColor={color}
      label={distance ? t('report.statusAndDistance', { status: statusText, distance }) : statusText}
      title={title}
    >
      {status === 'active' && (
        <IconButton icon="share-variant" label={t('common.share')} tone="text" onPress={shareReport} />
      )}
      {status === 'active' && !isOwnReport && <FlagButton reportId={report.id} />}
    </SheetHeader>
  );
}
