import { createSimulatedDriveLocation } from './driveSimulation.js';
import { connectToEmulators, createEmulatorConfig } from './emulators/clientConfig.js';
import { createSimulatedLocation } from './simulatedLocation.js';

/** Connects the result of `createServices(config)` to the emulators, with the position that `npm run dev` sets. */
export function createDevServices(createServices) {
  const services = createServices(createEmulatorConfig());
  connectToEmulators(services.backend, { host: process.env.EXPO_PUBLIC_DEV_HOST });
  if (process.env.EXPO_PUBLIC_DEV_USE_GPS === 'true' && services.location) return services;

  const location = createSimulatedLocation(JSON.parse(process.env.EXPO_PUBLIC_DEV_POSITION));
  const driveLocation = createSimulatedDriveLocation({ driveSession: services.driveSession, location });
  return { ...services, location, driveLocation };
}
