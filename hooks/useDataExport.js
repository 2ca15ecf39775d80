import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { createDataExport } from '../services/dataExport.js';
import { useErrorToast } from './useErrorMessage.js';

/**
 * Returns the export's `progress` while it runs, and then its `result` (see `createDataExport`) or `error`.
 * A finished export opens the share sheet with its first ZIP. Unmounting aborts the export.
 */
export function useDataExport() {
  const { backend, exportFiles } = useServices();
  const showError = useErrorToast();
  const abortControllerRef = useRef(null);
  const [state, setState] = useState({});
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareArchive(archive) {
    setIsSharing(true);
    await exportFiles.shareArchive(archive).catch(showError);
    setIsSharing(false);
  }

  async function startExport() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (progress) => setState({ progress });
    onProgress({ completedPhotoCount: 0, photoCount: 0 });
    try {
      const result = await createDataExport({ callFunction: backend.callFunction, exportFiles, signal, onProgress });
      setState({ result });
      await shareArchive(result.archives[0]);
    } catch (error) {
      setState({ error });
    }
  }

  return { ...state, isSharing, startExport, shareArchive };
}
