import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/rewards/BalanceCard.jsx';
import { CouponList } from '../../components/rewards/CouponList.jsx';
import { LeaderboardList } from '../../components/rewards/LeaderboardList.jsx';
import { RedeemSheet } from '../../components/rewards/RedeemSheet.jsx';
import { RedemptionList } from '../../components/rewards/RedemptionList.jsx';
import { UnopenedCodeBanner } from '../../components/rewards/UnopenedCodeBanner.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { SegmentedControl } from '../../components/ui/SegmentedControl.jsx';
import { useAuth } from '../../context/AuthContext.jsx';

const SECTIONS = ['coupons', 'codes', 'ranking'];

function Rewards({ screenProps }) {
  const { t } = useTranslation();
  const { profile } = useAuth();
  const [section, setSection] = useState('coupons');
  const [selectedCoupon, setSelectedCoupon] = useState(null);
  const segments = SECTIONS.map((value) => ({ value, label: t(`rewards.section.${value}`) }));

  const header = (
    <>
      <BalanceCard points={profile.points} />
      <UnopenedCodeBanner />
      <SegmentedControl segments={segments} value={section} onChange={setSection} />
    </>
  );

  return (
    <>
      <Screen
        {...screenProps}
        isScrollable={false}
        headerAction={
          <IconButton icon="history" label={t('rewards.openHistory')} onPress={() => router.navigate('/points')} />
        }
      >
        {section === 'coupons' && <CouponList header={header} onRedeem={setSelectedCoupon} />}
        {section === 'codes' && <RedemptionList header={header} onBrowseCoupons={() => setSection('coupons')} />}
        {section === 'ranking' && <LeaderboardList header={header} />}
      </Screen>
      {selectedCoupon && (
        <RedeemSheet key={selectedCoupon.id} coupon={selectedCoupon} onClose={() => setSelectedCoupon(null)} />
      )}
    </>
  );
}

export default function RewardsScreen() {
  const { t } = useTranslation();
  const screenProps = { isTab: true, label: t('rewards.label'), title: t('tabs.rewards') };
  return (
    <SignedInOnly {...screenProps} icon="gift" message={t('rewards.guestMessage')}>
      <Rewards screenProps={screenProps} />
    </SignedInOnly>
  );
}
