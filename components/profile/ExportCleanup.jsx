import { useEffect } from 'react';
import { useAuth } from '../../context/AuthContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';

/**
 * Deletes the exported ZIPs at start-up and when the user changes. They cannot be deleted when the share sheet closes,
 * because the receiving app reads them afterwards.
 */
export function ExportCleanup() {
  const { exportFiles } = useServices();
  const { uid } = useAuth();

  useEffect(() => {
    exportFiles.deleteArchives();
  }, [exportFiles, uid]);

  return null;
}
