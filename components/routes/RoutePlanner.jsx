import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CURRENT_LOCATION, useRouteEndpoints } from '../../hooks/useRouteEndpoints.js';
import { useRoutePlan } from '../../hooks/useRoutePlan.js';
import { useRouteSelection } from '../../hooks/useRouteSelection.js';
import { navigateBack } from '../../services/navigation.js';
import { LocationPicker } from '../search/LocationPicker.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { EndpointsCard } from './EndpointsCard.jsx';
import { PlannerStatus } from './PlannerStatus.jsx';
import { RouteMap } from './RouteMap.jsx';
import { RouteResults } from './RouteResults.jsx';

/** A full-screen map between the origin and destination fields and a panel with the routes. */
export function RoutePlanner({ initialDestination }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { endpoints, coordinates, setEndpoint, swapEndpoints } = useRouteEndpoints(initialDestination);
  const plan = useRoutePlan(coordinates);
  const { selectedRoute, selectedHazard, selectRoute, toggleHazard } = useRouteSelection(plan.routes);
  const [editedEndpointName, setEditedEndpointName] = useState(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  // With routes the height is fixed, so that choosing one moves neither the options nor the map.
  const panelHeightClass = selectedRoute ? 'h-1/2' : 'max-h-[60%]';
  const selectionProps = { selectedRoute, selectedHazard, onSelectRoute: selectRoute, onSelectHazard: toggleHazard };

  function handleLocationSelect(location) {
    setEndpoint(editedEndpointName, location);
    setEditedEndpointName(null);
  }

  return (
    <View className="flex-1 justify-between bg-background">
      <RouteMap
        coordinates={coordinates}
        routes={plan.routes}
        padding={{ top: headerHeight, bottom: panelHeight }}
        {...selectionProps}
      />
      <View
        className="flex-row gap-2 px-4"
        style={{ paddingTop: insets.top + 8 }}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <IconButton icon="chevron-left" label={t('common.back')} isFloating onPress={navigateBack} />
        <EndpointsCard
          endpoints={endpoints}
          onEdit={setEditedEndpointName}
          onSwap={swapEndpoints}
          onResetOrigin={() => setEndpoint('origin', CURRENT_LOCATION)}
        />
      </View>
      <View
        className={`rounded-t-[32px] border-t-[3px] border-accent bg-background pt-4 ${panelHeightClass}`}
        style={{ paddingBottom: insets.bottom + 12 }}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        {selectedRoute ? (
          <RouteResults plan={plan} destination={coordinates.destination} {...selectionProps} />
        ) : (
          <PlannerStatus
            endpoints={endpoints}
            coordinates={coordinates}
            error={plan.error}
            onEdit={setEditedEndpointName}
            onRetry={plan.retryRoutes}
          />
        )}
      </View>
      {editedEndpointName && (
        <LocationPicker
          title={t(`routes.${editedEndpointName}.title`)}
          onSelect={handleLocationSelect}
          onClose={() => setEditedEndpointName(null)}
        />
      )}
    </View>
  );
}
