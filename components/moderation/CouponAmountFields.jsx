import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { FormTextField } from './FormTextField.jsx';

/** The numeric keyboards of iOS have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** Cost, stock and per-user limit. The stock of an existing `coupon` changes by a delta, which keeps sales made meanwhile. */
export function CouponAmountFields({ control, coupon }) {
  const { t } = useTranslation();
  const stockProps = coupon
    ? {
        label: t('couponEditor.stockDelta'),
        hint: t('couponEditor.stockDeltaHint', { stock: coupon.stock }),
        keyboardType: SIGNED_NUMBER_KEYBOARD,
      }
    : { label: t('couponEditor.stock'), keyboardType: 'number-pad' };

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="cost"
        label={t('couponEditor.cost')}
        icon="star-four-points-circle"
        keyboardType="number-pad"
      />
      <FormTextField control={control} name="stockDelta" icon="package-variant-closed" {...stockProps} />
      <FormTextField
        control={control}
        name="perUserLimit"
        label={t('couponEditor.perUserLimit')}
        placeholder={t('couponEditor.noLimit')}
        icon="account"
        keyboardType="number-pad"
      />
    </View>
  );
}
