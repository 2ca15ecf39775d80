import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useServerAction } from '../../hooks/useServerAction.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { CouponTotals } from './CouponTotals.jsx';

/** A coupon's live totals, and the button that retires it or offers it again. */
export function CouponSalesCard({ coupon }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runAction, pendingActionName } = useServerAction();
  const name = coupon.active ? 'retire' : 'reactivate';
  const retirementConfirmation = {
    icon: 'tag-off',
    tone: 'danger',
    title: t('couponEditor.retire.title'),
    message: t('couponEditor.retire.message'),
    confirmLabel: t('couponEditor.retire.label'),
  };
  const action = {
    name,
    functionName: 'setCouponActive',
    request: { couponId: coupon.id, active: !coupon.active },
    successTitle: t(`couponEditor.${name}.done`),
    confirmation: coupon.active ? retirementConfirmation : null,
  };

  return (
    <>
      <SectionLabel>{t('couponEditor.sales')}</SectionLabel>
      <Card className="gap-3">
        <CouponTotals coupon={coupon} />
        <Button
          label={t(`couponEditor.${name}.label`)}
          variant={coupon.active ? 'danger' : 'secondary'}
          isCompact
          isLoading={pendingActionName !== null}
          isDisabled={!isOnline}
          onPress={() => runAction(action)}
        />
      </Card>
    </>
  );
}
