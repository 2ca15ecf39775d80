import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModerateReport } from '../../hooks/useModerateReport.js';
import { Button } from '../ui/Button.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';

const ACTION_BUTTONS = [
  { action: 'resolve', icon: 'check-circle-outline', variant: 'secondary' },
  { action: 'remove', icon: 'cancel', variant: 'danger' },
];

export function ModeratorActions({ reportId }) {
  const { t } = useTranslation();
  const { moderateReport, pendingAction } = useModerateReport();
  return (
    <>
      <SectionLabel>{t('report.moderatorSection')}</SectionLabel>
      <View className="flex-row flex-wrap gap-2.5">
        {ACTION_BUTTONS.map(({ action, icon, variant }) => (
          <Button
            key={action}
            label={t(`moderation.action.${action}`)}
            icon={icon}
            variant={variant}
            isCompact
            isLoading={pendingAction === action}
            disabled={Boolean(pendingAction)}
            onPress={() => moderateReport({ reportId, action })}
            className="grow"
          />
        ))}
      </View>
    </>
  );
}
