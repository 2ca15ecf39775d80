import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext.jsx';
import { useFormat, useLanguage } from '../../context/LanguageContext.jsx';
import { useOutboxItems } from '../../context/OutboxContext.jsx';
import { getLanguage } from '../../functions/src/domain/languages.js';
import { useUpdateSettings } from '../../hooks/useUpdateSettings.js';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { LinkRow } from './LinkRow.jsx';
import { SignOutButton } from './SignOutButton.jsx';

export function ActivitySection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isModerator } = useAuth();
  const unsentCount = useOutboxItems().length;

  return (
    <>
      <SectionLabel>{t('profile.sections.activity')}</SectionLabel>
      <LinkRow href="/settings/reports" icon="map-marker-multiple" title={t('myReports.title')} />
      {unsentCount > 0 && (
        <LinkRow
          href="/settings/outbox"
          icon="cloud-upload"
          iconTone="warning"
          title={t('outbox.title')}
          value={formatNumber(unsentCount)}
        />
      )}
      {isModerator && (
        <LinkRow
          href="/moderation"
          icon="shield-account"
          iconTone="danger"
          title={t('profile.moderation')}
          subtitle={t('profile.moderationHint')}
        />
      )}
    </>
  );
}

export function SettingsSection() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatDistance } = useFormat();
  const { profile } = useAuth();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionLabel>{t('profile.sections.settings')}</SectionLabel>
      <LinkRow
        href="/settings/language"
        icon="translate"
        title={t('language.title')}
        subtitle={getLanguage(language).nativeName}
      />
      {profile && (
        <>
          <LinkRow
            href="/settings/alerts"
            icon="radar"
            iconTone="success"
            title={t('profile.alerts')}
            subtitle={t(profile.audioAlerts ? 'profile.alertsAudioOn' : 'profile.alertsAudioOff', {
              distance: formatDistance(profile.alertRadiusM),
            })}
          />
          <SwitchRow
            icon="trophy"
            iconTone="points"
            title={t('profile.leaderboardName')}
            subtitle={t(
              profile.isLeaderboardAnonymous ? 'profile.leaderboardNameHidden' : 'profile.leaderboardNameShown',
            )}
            isOn={!profile.isLeaderboardAnonymous}
            onChange={(isOn) => updateSettings({ isLeaderboardAnonymous: !isOn })}
          />
        </>
      )}
    </>
  );
}

export function DataSection() {
  const { t } = useTranslation();
  const isSignedIn = Boolean(useAuth().uid);

  return (
    <>
      <SectionLabel>{t('profile.sections.data')}</SectionLabel>
      <LinkRow href="/settings/privacy" icon="shield-lock" iconTone="success" title={t('privacy.title')} />
      {isSignedIn && (
        <>
          <LinkRow href="/settings/export" icon="tray-arrow-down" title={t('dataExport.title')} />
          <LinkRow
            href="/settings/delete-account"
            icon="account-remove"
            iconTone="danger"
            title={t('deleteAccount.title')}
          />
        </>
      )}
      <LinkRow href="/settings/about" icon="information" iconTone="secondary" title={t('about.title')} />
      {isSignedIn && <SignOutButton />}
    </>
  );
}
