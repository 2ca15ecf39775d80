import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { Text } from '../ui/Text.jsx';

const TOTAL_FIELDS = ['stock', 'issuedCount', 'usedCount'];

export function CouponTotals({ coupon }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TOTAL_FIELDS.map((field) => (
        <View key={field} accessible className="min-w-[28%] grow">
          <Text variant="subheading" align="center">
            {formatNumber(coupon[field])}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {t(`moderation.total.${field}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
