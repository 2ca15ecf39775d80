import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from './AppRoot.jsx';
import { createPhoneServices } from './services/createPhoneServices.js';

const services = createPhoneServices(Constants.expoConfig.extra.config);

registerRootComponent(() => <AppRoot services={services} />);
