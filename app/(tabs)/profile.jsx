import { useTranslation } from 'react-i18next';
import { GuestCard } from '../../components/profile/GuestCard.jsx';
import { PermissionsSection } from '../../components/profile/PermissionsSection.jsx';
import { ProfileCard } from '../../components/profile/ProfileCard.jsx';
import { ActivitySection, DataSection, SettingsSection } from '../../components/profile/ProfileSections.jsx';
import { Badge } from '../../components/ui/Badge.jsx';
import { Screen } from '../../components/ui/Screen.jsx';
import { Skeleton } from '../../components/ui/Skeleton.jsx';
import { useAuth } from '../../context/AuthContext.jsx';
import { useIsOnline } from '../../context/ConnectivityContext.jsx';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { uid, profile } = useAuth();
  const isOnline = useIsOnline();
  const offlineBadge = !isOnline && <Badge icon="cloud-off-outline" tone="warning" label={t('common.offline')} />;

  return (
    <Screen isTab label={t('profile.label')} title={t('tabs.profile')} headerAction={offlineBadge}>
      {uid ? (
        <>
          {profile ? <ProfileCard profile={profile} /> : <Skeleton rowCount={2} />}
          <ActivitySection />
        </>
      ) : (
        <GuestCard />
      )}
      <SettingsSection />
      {Boolean(uid) && <PermissionsSection />}
      <DataSection />
    </Screen>
  );
}
