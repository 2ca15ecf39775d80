import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { calculateLevel } from '../../functions/src/domain/points.js';
import { Banner } from '../ui/Banner.jsx';
import { Card } from '../ui/Card.jsx';
import { PointsChip } from '../ui/PointsChip.jsx';
import { Text } from '../ui/Text.jsx';
import { DashedDivider } from './DashedDivider.jsx';
import { PointsDelta } from './PointsDelta.jsx';

function SummaryLine({ label, children }) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text tone="secondary" className="flex-1">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** The balance before and after paying `cost`, and the level when it drops. */
export function RedeemSummary({ points, cost }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const remainingPoints = Math.max(points - cost, 0);
  const levels = { level: calculateLevel(points), newLevel: calculateLevel(remainingPoints) };

  return (
    <>
      <Card className="gap-2.5">
        <SummaryLine label={t('rewards.yourPoints')}>
          <Text variant="strong">{formatNumber(points)}</Text>
        </SummaryLine>
        <SummaryLine label={t('redeem.cost')}>
          <PointsDelta delta={-cost} />
        </SummaryLine>
        <DashedDivider />
        <SummaryLine label={t('redeem.remainingPoints')}>
          <PointsChip points={remainingPoints} />
        </SummaryLine>
      </Card>
      {levels.newLevel < levels.level && (
        <Banner icon="shield-alert" tone="warning" message={t('redeem.levelDrop', levels)} />
      )}
    </>
  );
}
