import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** The map's badge for a `status` of `useVisiblePois` that needs an explanation. */
export function PoiLayerStatus({ status, retry }) {
  const { t } = useTranslation();
  if (status === 'outside_coverage') {
    return <Badge icon="map-marker-off-outline" label={t('layers.noData')} isFloating className="max-w-full" />;
  }
  if (status === 'truncated') {
    return <Badge icon="map-marker-multiple" label={t('layers.truncated')} isFloating className="max-w-full" />;
  }
  if (status !== 'error') return null;
  return (
    <Touchable hitSlop={12} onPress={retry} className="max-w-full">
      <Badge icon="refresh" tone="danger" label={t('layers.loadFailed')} isFloating />
    </Touchable>
  );
}
