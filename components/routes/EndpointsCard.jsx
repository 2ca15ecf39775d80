import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CURRENT_LOCATION } from '../../hooks/useRouteEndpoints.js';
import { FLOATING_SHADOW } from '../../utils/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

const ENDPOINT_ICONS = { origin: 'record-circle-outline', destination: 'map-marker' };

function EndpointField({ endpointName, endpoint, onEdit }) {
  const { t } = useTranslation();
  const name = endpoint === CURRENT_LOCATION ? t('routes.currentLocation') : endpoint?.name;
  const placeholder = t(`routes.${endpointName}.placeholder`);
  return (
    <Touchable
      aria-label={endpoint ? t(`routes.${endpointName}.label`, { name }) : placeholder}
      onPress={() => onEdit(endpointName)}
      className="min-h-12 flex-1 flex-row items-center gap-2.5 ps-3"
    >
      <Icon name={ENDPOINT_ICONS[endpointName]} size={20} tone="accentText" />
      <Text
        variant={endpoint ? 'strong' : 'body'}
        tone={endpoint ? 'text' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {name ?? placeholder}
      </Text>
    </Touchable>
  );
}

function FieldButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} className="h-12 w-12 items-center justify-center">
      <Icon name={icon} tone="accentText" />
    </Touchable>
  );
}

/** The origin and destination fields above the map. `onEdit` receives `'origin'` or `'destination'`. */
export function EndpointsCard({ endpoints, onEdit, onSwap, onResetOrigin }) {
  const { t } = useTranslation();
  const usesCurrentLocation = Object.values(endpoints).includes(CURRENT_LOCATION);
  return (
    <View
      className="flex-1 flex-row items-center rounded-[20px] border-2 border-border bg-background"
      style={FLOATING_SHADOW}
    >
      <View className="flex-1">
        <View className="flex-row items-center">
          <EndpointField endpointName="origin" endpoint={endpoints.origin} onEdit={onEdit} />
          {!usesCurrentLocation && (
            <FieldButton icon="crosshairs-gps" label={t('routes.useCurrentLocation')} onPress={onResetOrigin} />
          )}
        </View>
        <View className="ms-[42px] h-px bg-border" />
        <View className="flex-row">
          <EndpointField endpointName="destination" endpoint={endpoints.destination} onEdit={onEdit} />
        </View>
      </View>
      <FieldButton icon="swap-vertical" label={t('routes.swap')} onPress={onSwap} />
    </View>
  );
}
