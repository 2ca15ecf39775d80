import { useTranslation } from 'react-i18next';
import { PointsHistory } from '../components/rewards/PointsHistory.jsx';
import { SignedInOnly } from '../components/shell/SignedInOnly.jsx';
import { PointsChip } from '../components/ui/PointsChip.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { useAuth } from '../context/AuthContext.jsx';

export default function PointsScreen() {
  const { t } = useTranslation();
  const { profile } = useAuth();
  const screenProps = { label: t('rewards.yourPoints'), title: t('points.title') };

  return (
    <SignedInOnly {...screenProps} icon="history" message={t('rewards.guestMessage')}>
      <Screen {...screenProps} isScrollable={false} headerAction={<PointsChip points={profile?.points} />}>
        <PointsHistory />
      </Screen>
    </SignedInOnly>
  );
}
