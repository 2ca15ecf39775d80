import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RoutePlanner } from '../components/routes/RoutePlanner.jsx';
import { SignedInOnly } from '../components/shell/SignedInOnly.jsx';
import { parseDestinationParams } from '../utils/routePlannerParams.js';

/** The optional parameters `lat`, `lng` and `name` set the destination. */
export default function RoutePlannerScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  return (
    <SignedInOnly icon="directions" title={t('routes.title')} message={t('routes.signInMessage')}>
      <RoutePlanner key={`${params.lat},${params.lng}`} initialDestination={parseDestinationParams(params)} />
    </SignedInOnly>
  );
}
