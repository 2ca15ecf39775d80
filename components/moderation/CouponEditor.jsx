import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { useCouponForm } from '../../hooks/useCouponForm.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { navigateBack } from '../../services/navigation.js';
import { Button } from '../ui/Button.jsx';
import { Screen } from '../ui/Screen.jsx';
import { CouponAmountFields } from './CouponAmountFields.jsx';
import { CouponBranchFields } from './CouponBranchFields.jsx';
import { CouponPartnerFields } from './CouponPartnerFields.jsx';
import { CouponPreview } from './CouponPreview.jsx';
import { CouponSalesCard } from './CouponSalesCard.jsx';
import { CouponTextFields } from './CouponTextFields.jsx';
import { CouponValidityFields } from './CouponValidityFields.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';

/** The screen that edits `coupon`, or creates a coupon without one. */
export function CouponEditor({ coupon }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [textLanguage, setTextLanguage] = useState(useLanguage().language);
  const { control, isSaved, submitForm } = useCouponForm(coupon);
  const { isDirty, isSubmitting } = useFormState({ control });

  useDiscardPrompt(isDirty && !isSaved);

  // The screen closes from an effect, after the render that turns the discard prompt off.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  const footer = (
    <>
      <OfflineNotice />
      <Button label={t('common.save')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={() => submitForm()} />
    </>
  );

  return (
    <Screen
      label={t('moderation.title')}
      title={t(coupon ? 'couponEditor.editTitle' : 'couponEditor.newTitle')}
      footer={footer}
    >
      <CouponPreview control={control} language={textLanguage} currentStock={coupon?.stock} />
      <CouponTextFields control={control} language={textLanguage} onLanguageChange={setTextLanguage} />
      <CouponPartnerFields control={control} />
      <CouponAmountFields control={control} coupon={coupon} />
      <CouponValidityFields control={control} />
      <CouponBranchFields control={control} />
      {coupon && <CouponSalesCard coupon={coupon} />}
    </Screen>
  );
}
