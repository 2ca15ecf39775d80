import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { getRedemptionStatus } from '../../functions/src/domain/coupons.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useRedemptions } from '../../hooks/useRedemptions.js';
import { sortRedemptions } from '../../utils/rewardLists.js';
import { List } from '../ui/List.jsx';
import { RecordsState } from '../ui/RecordsState.jsx';
import { RedemptionStatusBadge } from './RedemptionStatusBadge.jsx';
import { RedemptionStatusText } from './RedemptionStatusText.jsx';
import { TicketCard } from './TicketCard.jsx';

export function RedemptionList({ header, onBrowseCoupons }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const { redemptions, status, retry } = useRedemptions();
  const nowMs = useNowMs();

  function renderRedemption(redemption) {
    const redemptionStatus = getRedemptionStatus(redemption, nowMs);
    return (
      <TicketCard
        offer={redemption}
        subtitle={joinDetails([redemption.partner, t('common.points', { count: redemption.cost })])}
        onPress={() => router.navigate(`/redemption/${redemption.id}`)}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2.5">
          <RedemptionStatusBadge status={redemptionStatus} />
          <RedemptionStatusText redemption={redemption} status={redemptionStatus} />
        </View>
      </TicketCard>
    );
  }

  return (
    <List
      isTab
      header={header}
      items={sortRedemptions(redemptions, nowMs)}
      renderItem={renderRedemption}
      emptyState={
        <RecordsState
          status={status}
          onRetry={retry}
          icon="qrcode"
          title={t('redemption.emptyTitle')}
          message={t('redemption.emptyMessage')}
          actionLabel={t('coupon.browse')}
          onAction={onBrowseCoupons}
        />
      }
    />
  );
}
