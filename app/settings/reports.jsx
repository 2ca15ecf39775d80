import { useTranslation } from 'react-i18next';
import { OwnReportList } from '../../components/profile/OwnReportList.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';
import { Screen } from '../../components/ui/Screen.jsx';

export default function OwnReportsScreen() {
  const { t } = useTranslation();
  const header = { label: t('profile.sections.activity'), title: t('myReports.title') };
  return (
    <SignedInOnly {...header}>
      <Screen {...header} isScrollable={false}>
        <OwnReportList />
      </Screen>
    </SignedInOnly>
  );
}
