import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CONFIRM_POINTS,
  MAX_CONFIRM_POINTS_PER_REPORT,
  REMOVAL_PENALTY_POINTS,
  REPORT_POINTS,
} from '../../functions/src/domain/points.js';
import { Card } from '../ui/Card.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Text } from '../ui/Text.jsx';
import { POINTS_REASON_STYLES, PointsDelta } from './PointsDelta.jsx';

const DELTA_BY_REASON = {
  report: REPORT_POINTS,
  confirm_received: CONFIRM_POINTS,
  removal_penalty: -REMOVAL_PENALTY_POINTS,
};

export function EarningRules() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('points.rulesTitle')}</SectionLabel>
      <Card className="gap-3">
        {Object.entries(DELTA_BY_REASON).map(([reason, delta]) => (
          <View key={reason} accessible className="flex-row items-center gap-3">
            <IconTile {...POINTS_REASON_STYLES[reason]} size={36} />
            <Text variant="caption" className="flex-1">
              {t(`points.rule.${reason}`, { maxPoints: MAX_CONFIRM_POINTS_PER_REPORT })}
            </Text>
            <PointsDelta delta={delta} />
          </View>
        ))}
      </Card>
    </>
  );
}
