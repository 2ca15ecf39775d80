import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePermission } from '../../hooks/usePermission.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { CURRENT_LOCATION } from '../../hooks/useRouteEndpoints.js';
import { useStartDrive } from '../../hooks/useStartDrive.js';
import { getErrorReason } from '../../utils/errors.js';
import { Button } from '../ui/Button.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';

/** The refusals that another origin or destination resolves, and a retry does not. */
const ENDPOINT_REFUSAL_REASONS = ['outside_coverage', 'route_not_found', 'same_location'];

function StatusLayout({ icon, title, message, children }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="gap-3 px-5">
      <SheetHeader icon={icon} label={t('routes.title')} title={title} />
      <Text tone="secondary" aria-live="polite" maxFontSizeMultiplier={1.5}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

function DriveWithoutDestinationButton() {
  const { t } = useTranslation();
  const { startDrive, isStarting } = useStartDrive();
  return (
    <Button
      variant="secondary"
      icon="steering"
      label={t('routes.driveWithoutDestination')}
      isLoading={isStarting}
      onPress={() => startDrive()}
    />
  );
}

function MissingEndpointStatus({ endpointName, onEdit }) {
  const { t } = useTranslation();
  return (
    <StatusLayout icon="directions" title={t(`routes.${endpointName}.question`)} message={t('routes.introduction')}>
      <Button icon="magnify" label={t('routes.searchLocation')} onPress={() => onEdit(endpointName)} />
      <DriveWithoutDestinationButton />
    </StatusLayout>
  );
}

function MissingPositionStatus({ endpointName, onEdit }) {
  const { t } = useTranslation();
  const { status, enablePermission } = usePermission('location');
  const isGranted = status === 'granted';
  return (
    <StatusLayout
      icon="crosshairs-question"
      title={t('routes.noPosition.title')}
      message={t(isGranted ? 'routes.noPosition.waiting' : 'routes.noPosition.denied')}
    >
      {!isGranted && (
        <Button icon="crosshairs-gps" label={t('routes.useCurrentLocation')} onPress={() => enablePermission()} />
      )}
      <Button
        variant="secondary"
        icon="magnify"
        label={t('routes.searchLocation')}
        onPress={() => onEdit(endpointName)}
      />
    </StatusLayout>
  );
}

function ErrorStatus({ error, onEdit, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isEndpointRefusal = ENDPOINT_REFUSAL_REASONS.includes(getErrorReason(error));
  return (
    <StatusLayout
      icon={isEndpointRefusal ? 'map-marker-off' : 'cloud-off-outline'}
      title={t(isEndpointRefusal ? 'routes.noRoute' : 'common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {isEndpointRefusal ? (
        <Button icon="magnify" label={t('routes.changeDestination')} onPress={() => onEdit('destination')} />
      ) : (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      <DriveWithoutDestinationButton />
    </StatusLayout>
  );
}

/** The planner's panel while there are no routes: what is missing, loading or wrong, and what to do next. */
export function PlannerStatus({ endpoints, coordinates, error, onEdit, onRetry }) {
  const { t } = useTranslation();
  const missingEndpointName = ['destination', 'origin'].find((endpointName) => !coordinates[endpointName]);

  if (missingEndpointName) {
    const Status = endpoints[missingEndpointName] === CURRENT_LOCATION ? MissingPositionStatus : MissingEndpointStatus;
    return <Status endpointName={missingEndpointName} onEdit={onEdit} />;
  }
  if (error) return <ErrorStatus error={error} onEdit={onEdit} onRetry={onRetry} />;
  return (
    <StatusLayout icon="directions" title={t('routes.loading.title')} message={t('routes.loading.message')}>
      <Skeleton rowCount={2} />
    </StatusLayout>
  );
}
