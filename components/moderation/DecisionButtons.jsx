import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { useServerAction } from '../../hooks/useServerAction.js';
import { Button } from '../ui/Button.jsx';

const ACTION_VARIANTS = { remove: 'danger', resolve: 'secondary', keep: 'primary' };

/** Remove and Resolve for a report, and Keep when it is shown in the queue. */
export function DecisionButtons({ reportId, isQueueDecision = true }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runAction, pendingActionName } = useServerAction();
  const actions = isQueueDecision ? ['remove', 'resolve', 'keep'] : ['remove', 'resolve'];
  const removalConfirmation = {
    icon: 'delete',
    tone: 'danger',
    title: t('moderation.removeTitle'),
    message: t('moderation.removeMessage'),
    confirmLabel: t('moderation.action.remove'),
  };

  function submitDecision(action) {
    runAction({
      name: action,
      functionName: 'moderateReport',
      request: { reportId, action, isQueueDecision },
      successTitle: t(`moderation.done.${action}`),
      confirmation: action === 'remove' ? removalConfirmation : null,
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Button
          key={action}
          label={t(`moderation.action.${action}`)}
          variant={ACTION_VARIANTS[action]}
          isCompact
          isLoading={pendingActionName === action}
          isDisabled={!isOnline || pendingActionName !== null}
          onPress={() => submitDecision(action)}
          className="grow"
        />
      ))}
    </View>
  );
}
