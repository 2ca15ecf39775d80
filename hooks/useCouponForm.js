import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext.jsx';
import { couponInputSchema } from '../functions/src/domain/couponSchemas.js';
import { playSuccessHaptic } from '../services/haptics.js';
import { showToast } from '../services/toast.js';
import { createBlankCoupon, createCouponFormValues } from '../utils/couponForm.js';
import { getErrorReason } from '../utils/errors.js';
import { useErrorMessage } from './useErrorMessage.js';

const FIELD_NAMES_BY_REASON = { negative_stock: 'stockDelta', valid_until_past: 'validUntil' };

/** A new coupon starts from a stock of 0, so a blank stock field would publish it sold out. */
const newCouponSchema = couponInputSchema.extend({
  stockDelta: couponInputSchema.shape.stockDelta.refine((stock) => stock > 0, 'couponEditor.stockRequired'),
});

/** Every save attempt sends the same ids, so a retry creates no second coupon and changes the stock once. */
function createEdit(coupon) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const defaultValues = createCouponFormValues(coupon ?? createBlankCoupon({ nowMs: Date.now(), timeZone }));
  return { couponId: coupon?.id ?? randomUUID(), editId: randomUUID(), defaultValues };
}

/** Returns the react-hook-form `control` that edits `coupon`, or a new coupon without one, and `submitForm`. */
export function useCouponForm(coupon) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const getErrorMessage = useErrorMessage();
  const [{ couponId, editId, defaultValues }] = useState(() => createEdit(coupon));
  const [isSaved, setIsSaved] = useState(false);
  const resolver = zodResolver(coupon ? couponInputSchema : newCouponSchema);
  const { control, handleSubmit, setError } = useForm({ defaultValues, resolver });

  async function saveCoupon(fields) {
    try {
      await backend.callFunction('saveCoupon', { ...fields, couponId, editId });
      playSuccessHaptic();
      showToast({ tone: 'success', title: t('couponEditor.saved') });
      setIsSaved(true);
    } catch (error) {
      const message = getErrorMessage(error);
      const fieldName = FIELD_NAMES_BY_REASON[getErrorReason(error)];
      if (fieldName) setError(fieldName, { type: 'refusal', message });
      showToast({ tone: 'danger', title: t('couponEditor.notSaved'), message });
    }
  }

  function showValidationFailure() {
    showToast({ tone: 'danger', title: t('couponEditor.notSaved'), message: t('couponEditor.checkFields') });
  }

  return { control, isSaved, submitForm: handleSubmit(saveCoupon, showValidationFailure) };
}
