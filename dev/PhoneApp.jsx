import { AppRoot } from '../AppRoot.jsx';
import { createPhoneServices } from '../services/createPhoneServices.js';
import { createDevServices } from './createDevServices.js';

const services = createDevServices(createPhoneServices);

export function DevApp() {
  return <AppRoot services={services} />;
}
