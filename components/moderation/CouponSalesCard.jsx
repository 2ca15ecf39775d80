import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useModeratorAction } from '../../hooks/useModeratorAction.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { CouponTotals } from './CouponTotals.jsx';

/** A coupon's live totals, and the button that retires it or offers it again. */
export function CouponSalesCard({ coupon }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runAction, pendingActionName } = useModeratorAction();
  const name = coupon.active ? 'retire' : 'reactivate';
  const retirementConfirmation = {
    icon: 'tag-off',
    tone: 'danger',
    title: t('couponEditor.retire.title'),
    message: t('couponEditor.retire.message'),
  };
  const action = {
    name,
    label: t(`couponEditor.${name}.label`),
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
          label={action.label}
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
