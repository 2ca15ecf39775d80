import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext.jsx';

/** Selects from the state of `services/driveSession.js`, whose `drive` changes on every fix. */
export function useDriveState(selector) {
  return useStore(useServices().driveSession, selector);
}
