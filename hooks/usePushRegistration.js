import { useEffect, useEffectEvent } from 'react';
import { useAuth } from '../context/AuthContext.jsx';
import { useIsOnline } from '../context/ConnectivityContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { registerForPush } from '../services/pushRegistration.js';
import { usePermission } from './usePermission.js';

/** Registers this device's push token once a user is signed in, is online and has allowed notifications. */
export function usePushRegistration() {
  const services = useServices();
  const { uid, profile } = useAuth();
  const isOnline = useIsOnline();
  const { status } = usePermission('notifications');
  const canRegister = Boolean(profile) && isOnline && status === 'granted';
  // The effect must not depend on `pushToken`: two phones of one user would replace each other's token in a loop.
  const registerDevice = useEffectEvent(() => registerForPush(services, profile?.pushToken));

  useEffect(() => {
    if (canRegister) registerDevice();
  }, [canRegister, uid]);
}
