import { View } from 'react-native';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { Text } from '../ui/Text.jsx';
import { DashedDivider } from './DashedDivider.jsx';

/** The large card of `offer`, a coupon or a redemption: its title and `picture` above a dashed line, `children` below. */
export function OfferPanel({ offer, picture, children }) {
  const { language } = useLanguage();
  return (
    <View className="gap-4 rounded-[32px] border-2 border-border bg-card px-4 py-5">
      <View className="gap-0.5">
        <Text variant="label" tone="accentText" align="center">
          {offer.partner}
        </Text>
        <Text role="heading" variant="heading" align="center">
          {getLocalizedText(offer.title, language)}
        </Text>
      </View>
      <View className="items-center gap-2">{picture}</View>
      <DashedDivider />
      {children}
    </View>
  );
}
