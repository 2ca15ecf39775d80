import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { HAZARD_CATEGORIES } from '../../functions/src/domain/categories.js';
import { PERMISSION_ICONS, usePermission } from '../../hooks/usePermission.js';
import { useUpdateSettings } from '../../hooks/useUpdateSettings.js';
import { HAZARD_STYLES } from '../../utils/categoryStyles.js';
import { toggleCategory } from '../../utils/toggleCategory.js';
import { Banner } from '../ui/Banner.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { AlertRadiusCard } from './AlertRadiusCard.jsx';
import { VoiceTestRow } from './VoiceTestRow.jsx';

function MissingPermissionBanner({ name }) {
  const { t } = useTranslation();
  const { status, enablePermission } = usePermission(name);
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      icon={PERMISSION_ICONS[name]}
      tone="warning"
      message={t(`alerts.permission.${name}.message`)}
      actionLabel={t(`alerts.permission.${name}.action`)}
      onAction={enablePermission}
    />
  );
}

export function AlertSettings() {
  const { t } = useTranslation();
  const { alertRadiusM, audioAlerts, alertCategories } = useAuth().profile;
  const updateSettings = useUpdateSettings();

  function handleCategoryChange(category) {
    const selection = { categories: HAZARD_CATEGORIES, selectedCategories: alertCategories };
    updateSettings({ alertCategories: toggleCategory({ ...selection, category }) });
  }

  return (
    <>
      <MissingPermissionBanner name="location" />
      <MissingPermissionBanner name="notifications" />
      <AlertRadiusCard radiusM={alertRadiusM} onChange={(radiusM) => updateSettings({ alertRadiusM: radiusM })} />

      <SectionLabel>{t('alerts.sound')}</SectionLabel>
      <SwitchRow
        icon="volume-high"
        title={t('alerts.audio')}
        subtitle={t('alerts.audioHint')}
        isOn={audioAlerts}
        onChange={(isOn) => updateSettings({ audioAlerts: isOn })}
      />
      {audioAlerts && <VoiceTestRow />}

      <SectionLabel>{t('alerts.categories')}</SectionLabel>
      {HAZARD_CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          icon={HAZARD_STYLES[category].icon}
          iconColor={HAZARD_STYLES[category].color}
          title={t(`hazardFilter.${category}`)}
          isOn={alertCategories.includes(category)}
          onChange={() => handleCategoryChange(category)}
        />
      ))}
      {alertCategories.length === 0 && <Banner icon="bell-off" tone="warning" message={t('alerts.noCategories')} />}
    </>
  );
}
