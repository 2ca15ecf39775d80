import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useFormat } from '../../context/LanguageContext.jsx';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useStartDrive } from '../../hooks/useStartDrive.js';
import { classifyRoute } from '../../utils/routeMatching.js';
import { OsmCredit } from '../nearby/OsmCredit.jsx';
import { Banner } from '../ui/Banner.jsx';
import { Button } from '../ui/Button.jsx';
import { IconTile } from '../ui/IconTile.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';
import { Text } from '../ui/Text.jsx';
import { RouteOptions } from './RouteOptions.jsx';
import { RouteWarningRow } from './RouteWarningRow.jsx';

function NoHazardsNotice() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3.5 rounded-2xl bg-success/10 p-3.5">
      <IconTile icon="shield-check" tone="success" />
      <View className="flex-1">
        <Text variant="strong">{t('routes.noHazards.title')}</Text>
        <Text variant="caption">{t('routes.noHazards.message')}</Text>
      </View>
    </View>
  );
}

function UnknownHazardsNotice({ isLoading, onRetry }) {
  const { t } = useTranslation();
  if (isLoading) return <Banner icon="timer-sand" message={t('routes.loadingHazards')} />;
  return (
    <Banner
      icon="cloud-alert"
      tone="warning"
      message={t('routes.hazardsFailed')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

/** The routes of `plan` (see `useRoutePlan`), the warnings of the selected one in driving order, and Start. */
export function RouteResults({ plan, destination, selectedRoute, selectedHazard, onSelectRoute, onSelectHazard }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { startDrive, isStarting } = useStartDrive();
  const nowMs = useNowMs();

  const header = (
    <View className="gap-3 pb-1">
      <View className="px-5">
        <SheetHeader
          label={t('routes.arrival', { time: formatTime(nowMs + selectedRoute.durationS * 1000) })}
          title={t(`routes.kind.${classifyRoute(selectedRoute, plan.routes)}`)}
        />
      </View>
      <RouteOptions routes={plan.routes} selectedRoute={selectedRoute} onSelect={onSelectRoute} />
      <View className="px-5">
        {selectedRoute.hazardCount > 0 && <SectionLabel>{t('routes.warnings')}</SectionLabel>}
        {selectedRoute.hazardCount === 0 && <NoHazardsNotice />}
        {selectedRoute.hazardCount === null && (
          <UnknownHazardsNotice isLoading={plan.isLoadingHazards} onRetry={plan.retryHazards} />
        )}
      </View>
    </View>
  );

  return (
    <>
      <FlatList
        data={selectedRoute.warnings}
        keyExtractor={(warning) => warning.hazard.id}
        renderItem={({ item }) => (
          <RouteWarningRow
            warning={item}
            nowMs={nowMs}
            isSelected={item.hazard === selectedHazard}
            onPress={() => onSelectHazard(item.hazard)}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="px-5 pt-2">
            <OsmCredit />
          </View>
        }
      />
      <View className="border-t border-border px-5 pt-2.5">
        <Button
          icon="navigation-variant"
          label={t('routes.start')}
          isLoading={isStarting}
          onPress={() => startDrive({ route: selectedRoute, destination, hazards: plan.hazards })}
        />
      </View>
    </>
  );
}
