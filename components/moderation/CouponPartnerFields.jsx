import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COUPON_CATEGORIES } from '../../functions/src/domain/couponSchemas.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { Chip } from '../ui/Chip.jsx';
import { FormTextField } from './FormTextField.jsx';

/** The partner's name, and the category that selects the coupon's icon. */
export function CouponPartnerFields({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <View className="my-1 gap-3">
      <FormTextField
        control={control}
        name="partner"
        label={t('couponEditor.partner')}
        icon="storefront"
        autoCapitalize="words"
      />
      <View className="flex-row flex-wrap gap-2">
        {COUPON_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`poi.${category}`)}
            icon={POI_STYLES[category].icon}
            iconColor={POI_STYLES[category].color}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </View>
    </View>
  );
}
