import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat, useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { CodeText } from '../rewards/CodeText.jsx';
import { RedemptionStatusBadge } from '../rewards/RedemptionStatusBadge.jsx';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';

/** What a code was bought for, its status and its history. It never names the code's owner. */
export function CodeDetails({ redemption }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatCalendarDate, formatDateTime, formatNumber } = useFormat();
  const { createdAtMs, usedAtMs, cancelledAtMs } = redemption;
  const terms = getLocalizedText(redemption.terms, language);
  const details = [
    { label: t('codeCheck.usedAt'), value: usedAtMs && formatDateTime(usedAtMs) },
    { label: t('codeCheck.cancelledAt'), value: cancelledAtMs && formatDateTime(cancelledAtMs) },
    { label: t('codeCheck.issuedAt'), value: formatDateTime(createdAtMs) },
    { label: t('couponEditor.validUntil'), value: formatCalendarDate(redemption.validUntil) },
    { label: t('couponEditor.cost'), value: formatNumber(redemption.cost) },
  ].filter((detail) => detail.value);

  return (
    <>
      <View className="items-center gap-3 rounded-[32px] border-2 border-border bg-card p-5">
        <IconTile {...POI_STYLES[redemption.category]} size={56} />
        <View className="gap-1">
          <Text variant="label" tone="accentText" align="center">
            {redemption.partner}
          </Text>
          <Text role="heading" variant="heading" align="center">
            {getLocalizedText(redemption.title, language)}
          </Text>
        </View>
        <CodeText code={redemption.code} />
        <RedemptionStatusBadge status={redemption.status} />
      </View>
      <Card className="gap-2">
        {details.map(({ label, value }) => (
          <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
            <Text tone="secondary">{label}</Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </Card>
      {Boolean(terms) && (
        <Row icon="text-box-outline" iconTone="secondary" title={t('couponEditor.terms')} subtitle={terms} />
      )}
    </>
  );
}
