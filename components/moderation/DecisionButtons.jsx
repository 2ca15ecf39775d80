import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useModerateReport } from '../../hooks/useModerateReport.js';
import { Button } from '../ui/Button.jsx';

const ACTION_VARIANTS = { remove: 'danger', resolve: 'secondary', keep: 'primary' };

/** Remove, Resolve and Keep for a report in the queue. */
export function DecisionButtons({ reportId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { moderateReport, pendingAction } = useModerateReport();

  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(ACTION_VARIANTS).map(([action, variant]) => (
        <Button
          key={action}
          label={t(`moderation.action.${action}`)}
          variant={variant}
          isCompact
          isLoading={pendingAction === action}
          isDisabled={!isOnline || pendingAction !== null}
          onPress={() => moderateReport({ reportId, action, isQueueDecision: true })}
          className="grow"
        />
      ))}
    </View>
  );
}
