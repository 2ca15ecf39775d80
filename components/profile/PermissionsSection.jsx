import { useTranslation } from 'react-i18next';
import { PERMISSION_ICONS, usePermission } from '../../hooks/usePermission.js';
import { Row } from '../ui/Row.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Text } from '../ui/Text.jsx';

const STATUS_TONES = { granted: 'success', denied: 'danger', undetermined: 'secondary' };

function PermissionRow({ name }) {
  const { t } = useTranslation();
  const { status, enablePermission, openSystemSettings } = usePermission(name);
  const tone = STATUS_TONES[status ?? 'undetermined'];

  return (
    <Row
      icon={PERMISSION_ICONS[name]}
      iconTone={tone}
      title={t(`profile.permissions.${name}`)}
      subtitle={
        status && (
          <Text variant="caption" tone={tone}>
            {t(`profile.permissionStatus.${status}`)}
          </Text>
        )
      }
      onPress={() => (status === 'granted' ? openSystemSettings() : enablePermission())}
    />
  );
}

export function PermissionsSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('profile.sections.permissions')}</SectionLabel>
      {Object.keys(PERMISSION_ICONS).map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </>
  );
}
