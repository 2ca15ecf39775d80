import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { CodeText } from '../rewards/CodeText.jsx';
import { OfferPanel } from '../rewards/OfferPanel.jsx';
import { REDEMPTION_STATUS_STYLES } from '../rewards/RedemptionStatusBadge.jsx';
import { TermsRow } from '../rewards/TermsRow.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { Text } from '../ui/Text.jsx';

/** At a till, the check mark of a used code would read as approval. */
const ALREADY_USED_STYLE = { icon: 'alert-octagon', tone: 'danger' };

/** What a code was bought for, its status and its history. It never names the code's owner. */
export function CodeDetails({ redemption, isAlreadyUsed }) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDateTime, formatNumber } = useFormat();
  const { createdAtMs, usedAtMs, cancelledAtMs } = redemption;
  const details = [
    { label: t('codeCheck.usedAt'), value: usedAtMs && formatDateTime(usedAtMs) },
    { label: t('codeCheck.cancelledAt'), value: cancelledAtMs && formatDateTime(cancelledAtMs) },
    { label: t('codeCheck.issuedAt'), value: formatDateTime(createdAtMs) },
    { label: t('couponEditor.validUntil'), value: formatCalendarDate(redemption.validUntil) },
    { label: t('couponEditor.cost'), value: formatNumber(redemption.cost) },
  ].filter((detail) => detail.value);

  const statusStyle = isAlreadyUsed ? ALREADY_USED_STYLE : REDEMPTION_STATUS_STYLES[redemption.status];
  const codeWithStatus = (
    <>
      <IconTile {...statusStyle} size={76} />
      <Text role="heading" aria-live="polite" variant="subheading" tone={statusStyle.tone} align="center">
        {isAlreadyUsed ? t('errors.code_already_used') : t(`redemption.status.${redemption.status}`)}
      </Text>
      <CodeText code={redemption.code} isValid={redemption.status === 'ready'} />
    </>
  );

  return (
    <>
      <OfferPanel offer={redemption} picture={codeWithStatus}>
        <View className="gap-2 px-1">
          {details.map(({ label, value }) => (
            <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
              <Text tone="secondary">{label}</Text>
              <Text variant="strong">{value}</Text>
            </View>
          ))}
        </View>
      </OfferPanel>
      <TermsRow offer={redemption} />
    </>
  );
}
