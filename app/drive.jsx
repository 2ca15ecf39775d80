import { router, useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { DriveView } from '../components/drive/DriveView.jsx';
import { useAuth } from '../context/AuthContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useDriveState } from '../hooks/useDriveState.js';

export default function DriveScreen() {
  const { driveSession } = useServices();
  const { profile } = useAuth();
  const isDriving = useDriveState(({ drive }) => drive !== null) && Boolean(profile);

  // However the screen closes, the location service must not outlive it.
  useEffect(() => () => void driveSession.endDrive(), [driveSession]);

  useFocusEffect(() => {
    if (!isDriving) router.dismissTo('/');
  });

  return isDriving && <DriveView />;
}
