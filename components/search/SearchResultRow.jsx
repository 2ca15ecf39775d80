import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { getPoiName, getPoiStyle, getPoiTypeLabel } from '../../utils/poiText.js';
import { Row } from '../ui/Row.jsx';

/** A search result's name, type and address. Other props go to `Row`. */
export function SearchResultRow({ result, ...rowProps }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const { icon, color } = getPoiStyle(result);
  return (
    <Row
      icon={isNarrowWindow ? null : icon}
      iconColor={color}
      title={getPoiName(result, t)}
      subtitle={joinDetails([result.name && getPoiTypeLabel(result, t), result.address])}
      {...rowProps}
    />
  );
}
