import { View } from 'react-native';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { DashedDivider } from './DashedDivider.jsx';

/** A list card for `offer`, a coupon or a redemption: its title and `subtitle` above a dashed line, `children` below. */
export function TicketCard({ offer, subtitle, onPress, onPressHeader, children }) {
  const { language } = useLanguage();
  const Header = onPressHeader ? Touchable : View;

  return (
    <Card onPress={onPress} className="gap-3">
      <Header onPress={onPressHeader} className="min-h-12 flex-row items-center gap-3.5">
        <IconTile {...POI_STYLES[offer.category]} />
        <View className="flex-1">
          <Text variant="strong">{getLocalizedText(offer.title, language)}</Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </View>
      </Header>
      <DashedDivider />
      {children}
    </Card>
  );
}
