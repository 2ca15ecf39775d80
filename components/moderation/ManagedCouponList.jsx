import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { createAllCouponsQuery } from '../../services/moderationQueries.js';
import { List } from '../ui/List.jsx';
import { Row } from '../ui/Row.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { LiveQueryState } from './LiveQueryState.jsx';
import { ManagedCouponCard } from './ManagedCouponCard.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';

/** The moderator's catalogue: every coupon with its totals, retired ones last. */
export function ManagedCouponList() {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { records, ...queryState } = useLiveQuery('allCoupons', createAllCouponsQuery);
  const coupons = [...(records ?? [])].sort((first, second) => Number(second.active) - Number(first.active));
  const header = (
    <>
      {coupons.length > 0 && <OfflineNotice />}
      <Row
        icon="qrcode-scan"
        title={t('codeCheck.title')}
        subtitle={t('codeCheck.subtitle')}
        onPress={() => router.navigate('/moderation/check-code')}
      />
      <SectionLabel>{t('moderation.catalogue')}</SectionLabel>
    </>
  );

  return (
    <List
      items={coupons}
      renderItem={(coupon) => <ManagedCouponCard coupon={coupon} nowMs={nowMs} />}
      estimatedItemSize={150}
      header={header}
      emptyState={
        <LiveQueryState
          {...queryState}
          isLoaded={Boolean(records)}
          icon="tag-multiple"
          title={t('moderation.noCouponsTitle')}
          message={t('moderation.noCouponsMessage')}
        />
      }
    />
  );
}
