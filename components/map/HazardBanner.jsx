import { useTranslation } from 'react-i18next';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Banner } from '../ui/Banner.jsx';
import { Row } from '../ui/Row.jsx';

/** Explains a failed, truncated or empty `hazardLayer`, which is the result of `useHazardLayer`. */
export function HazardBanner({ hazardLayer, hasPendingReports }) {
  const { t } = useTranslation();
  const { status, retry, isTruncated, isEmpty, selectedCategories, setSelectedCategories } = hazardLayer;

  if (status === 'error') {
    return (
      <Banner
        icon="cloud-alert"
        tone="danger"
        message={t('map.loadFailed')}
        actionLabel={t('common.retry')}
        onAction={retry}
        isFloating
      />
    );
  }
  if (isTruncated) return <Banner icon="magnify-plus-outline" tone="warning" message={t('map.truncated')} isFloating />;
  if (status !== 'ready' || !isEmpty || hasPendingReports) return null;
  if (selectedCategories.length > 0) {
    return (
      <Banner
        icon="filter-outline"
        message={t('map.noMatches')}
        actionLabel={t('map.showAll')}
        onAction={() => setSelectedCategories([])}
        isFloating
      />
    );
  }
  return (
    <Row
      icon="map-marker-plus"
      title={t('map.empty.title')}
      subtitle={t('map.empty.message')}
      aria-live="polite"
      style={FLOATING_SHADOW}
    />
  );
}
