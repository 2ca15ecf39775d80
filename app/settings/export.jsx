import { useTranslation } from 'react-i18next';
import { DataExport } from '../../components/profile/DataExport.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';

export default function ExportScreen() {
  const { t } = useTranslation();
  const header = { label: t('profile.sections.data'), title: t('dataExport.title') };
  return (
    <SignedInOnly {...header}>
      <DataExport {...header} />
    </SignedInOnly>
  );
}
