import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext.jsx';
import { usePermissionState } from '../context/PositionContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';

export const PERMISSION_ICONS = { location: 'crosshairs-gps', camera: 'camera', notifications: 'bell-ring' };

/**
 * Returns the state of the `location`, `camera` or `notifications` permission. `status` is undefined while it loads.
 * `requestPermission()` explains the permission, lets the system ask, and resolves with whether it is granted.
 * `enablePermission()` does the same, or opens the system settings when the system no longer asks.
 */
export function usePermission(name) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showDialog = useDialog();
  const { data: permission, mutate } = usePermissionState(name);

  async function requestPermission() {
    const { status, canAskAgain } = await permissions.getPermission(name);
    if (status === 'granted' || !canAskAgain) return status === 'granted';
    const isAccepted = await showDialog({
      icon: PERMISSION_ICONS[name],
      title: t(`permissions.${name}.title`),
      message: t(`permissions.${name}.purpose`),
      actions: [
        { label: t('common.continue'), value: true },
        { label: t('common.notNow'), value: false, variant: 'secondary' },
      ],
    });
    if (!isAccepted) return false;
    const response = await mutate(permissions.requestPermission(name));
    return response.status === 'granted';
  }

  return {
    status: permission?.status,
    requestPermission,
    enablePermission: permission?.canAskAgain ? requestPermission : permissions.openSystemSettings,
    openSystemSettings: permissions.openSystemSettings,
  };
}
