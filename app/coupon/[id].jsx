import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CouponDetail } from '../../components/rewards/CouponDetail.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { RecordsState } from '../../components/ui/RecordsState.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { useCoupons } from '../../hooks/useCoupons.js';

export default function CouponScreen() {
  const { t } = useTranslation();
  const { id: couponId } = useLocalSearchParams();
  const { coupons, status, retry } = useCoupons();
  const coupon = coupons.find(({ id }) => id === couponId);
  const screenProps = { label: t('tabs.rewards'), title: t('coupon.title') };

  return (
    <SignedInOnly {...screenProps} icon="gift" message={t('rewards.guestMessage')}>
      {coupon ? (
        <CouponDetail coupon={coupon} screenProps={screenProps} />
      ) : (
        <Screen {...screenProps}>
          <RecordsState
            status={status}
            onRetry={retry}
            icon="ticket-outline"
            title={t('coupon.notFoundTitle')}
            message={t('coupon.notFoundMessage')}
            actionLabel={t('coupon.browse')}
            onAction={() => router.dismissTo('/rewards')}
          />
        </Screen>
      )}
    </SignedInOnly>
  );
}
