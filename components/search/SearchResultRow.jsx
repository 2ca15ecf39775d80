import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useCoarsePosition } from '../../context/PositionContext.jsx';
import { getPoiName, getPoiStyle, getPoiTypeLabel } from '../../utils/poiText.js';
import { DistanceLabel } from '../nearby/DistanceLabel.jsx';
import { Row } from '../ui/Row.jsx';

export function SearchResultRow({ result, onPress }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const position = useCoarsePosition();
  const { icon, color } = getPoiStyle(result);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={getPoiName(result, t)}
      subtitle={joinDetails([result.name && getPoiTypeLabel(result, t), result.address])}
      trailing={position && <DistanceLabel origin={position} target={result} />}
      onPress={onPress}
    />
  );
}
