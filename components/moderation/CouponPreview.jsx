import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { couponInputSchema } from '../../functions/src/domain/couponSchemas.js';
import { CouponCard } from '../rewards/CouponCard.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';

/** The catalogue card of the form's current values, with the title that a user of `language` gets. */
export function CouponPreview({ control, language, currentStock = 0 }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const parseAmount = (name) => couponInputSchema.shape[name].safeParse(values[name]).data ?? 0;
  const coupon = {
    ...values,
    title: { [language]: getLocalizedText(values.title, language) || t('couponEditor.titleExample') },
    partner: values.partner || t('couponEditor.partner'),
    cost: parseAmount('cost'),
    stock: Math.max(currentStock + parseAmount('stockDelta'), 0),
  };

  return (
    <>
      <SectionLabel>{t('couponEditor.preview')}</SectionLabel>
      <CouponCard coupon={coupon} />
    </>
  );
}
