import { useTranslation } from 'react-i18next';
import { OutboxItemRow } from '../../components/outbox/OutboxItemRow.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { Skeleton } from '../../components/ui/Skeleton.jsx';
import { StateView } from '../../components/ui/StateView.jsx';
import { useOutboxItems, useOutboxState } from '../../context/OutboxContext.jsx';

export default function OutboxScreen() {
  const { t } = useTranslation();
  const items = useOutboxItems();
  const isLoaded = useOutboxState((state) => state.isLoaded);
  const header = { label: t('outbox.label'), title: t('outbox.title') };

  return (
    <SignedInOnly {...header} icon="tray-arrow-up" message={t('newReport.signInMessage')}>
      <Screen {...header}>
        {!isLoaded && <Skeleton rowCount={2} />}
        {isLoaded && items.length === 0 && (
          <StateView
            icon="cloud-check"
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        )}
        {items.map((item) => (
          <OutboxItemRow key={item.id} item={item} />
        ))}
      </Screen>
    </SignedInOnly>
  );
}
