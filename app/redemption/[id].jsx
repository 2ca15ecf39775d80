import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RedemptionDetail } from '../../components/rewards/RedemptionDetail.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { RecordsState } from '../../components/ui/RecordsState.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { useRedemptions } from '../../hooks/useRedemptions.js';

export default function RedemptionScreen() {
  const { t } = useTranslation();
  const { id: redemptionId } = useLocalSearchParams();
  const { redemptions, status, retry } = useRedemptions();
  const redemption = redemptions.find(({ id }) => id === redemptionId);
  const screenProps = { label: t('tabs.rewards'), title: t('redemption.title') };
  if (redemption) return <RedemptionDetail redemption={redemption} />;

  return (
    <SignedInOnly {...screenProps} icon="qrcode">
      <Screen {...screenProps}>
        <RecordsState
          status={status}
          onRetry={retry}
          icon="qrcode-remove"
          title={t('redemption.notFoundTitle')}
          message={t('redemption.notFoundMessage')}
        />
      </Screen>
    </SignedInOnly>
  );
}
