import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from './context/ServicesContext.jsx';
import { initializeI18n } from './services/i18n.js';

const routeContext = require.context('./app');

initializeI18n(require.context('./locales', false, /\.json$/));

export function AppRoot({ services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
