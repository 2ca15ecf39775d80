import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ManagedCouponList } from '../../components/moderation/ManagedCouponList.jsx';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly.jsx';
import { ReportQueue } from '../../components/moderation/ReportQueue.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { SegmentedControl } from '../../components/ui/SegmentedControl.jsx';

function ModerationSegments() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('reports');
  const segments = ['reports', 'coupons'].map((value) => ({ value, label: t(`moderation.segment.${value}`) }));
  const newCouponButton = (
    <Button icon="plus" label={t('couponEditor.newTitle')} onPress={() => router.navigate('/moderation/coupons/new')} />
  );

  return (
    <Screen
      label={t('moderation.label')}
      title={t('moderation.title')}
      isScrollable={false}
      footer={segment === 'coupons' && newCouponButton}
    >
      <View className="px-5 pb-3">
        <SegmentedControl segments={segments} value={segment} onChange={setSegment} />
      </View>
      {segment === 'reports' ? <ReportQueue /> : <ManagedCouponList />}
    </Screen>
  );
}

export default function ModerationScreen() {
  return (
    <ModeratorOnly>
      <ModerationSegments />
    </ModeratorOnly>
  );
}
