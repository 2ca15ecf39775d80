import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { useBlockingReason } from '../../hooks/useBlockingReason.js';
import { useCoupons } from '../../hooks/useCoupons.js';
import { sortCoupons } from '../../utils/rewardLists.js';
import { Button } from '../ui/Button.jsx';
import { List } from '../ui/List.jsx';
import { RecordsState } from '../ui/RecordsState.jsx';
import { BlockingReasonText } from './BlockingReasonText.jsx';
import { CouponCard } from './CouponCard.jsx';
import { EarningRules } from './EarningRules.jsx';

export function CouponList({ header, onRedeem }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { coupons, status, retry } = useCoupons();
  const getBlockingReason = useBlockingReason();

  function renderCoupon(coupon) {
    const reason = getBlockingReason(coupon);
    return (
      <CouponCard
        coupon={coupon}
        note={reason && <BlockingReasonText coupon={coupon} reason={reason} />}
        action={
          <Button
            isCompact
            className="grow"
            label={t('coupon.redeem')}
            accessibilityHint={getLocalizedText(coupon.title, language)}
            isDisabled={Boolean(reason)}
            onPress={() => onRedeem(coupon)}
          />
        }
        onPress={() => router.navigate(`/coupon/${coupon.id}`)}
      />
    );
  }

  return (
    <List
      isTab
      header={header}
      items={sortCoupons(coupons, getBlockingReason)}
      renderItem={renderCoupon}
      emptyState={
        <RecordsState
          status={status}
          onRetry={retry}
          icon="ticket-percent"
          title={t('coupon.emptyTitle')}
          message={t('coupon.emptyMessage')}
        />
      }
      footer={<EarningRules />}
    />
  );
}
