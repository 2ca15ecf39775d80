import { useTranslation } from 'react-i18next';
import { DisplayNameEditor } from '../../components/profile/DisplayNameEditor.jsx';
import { SignedInOnly } from '../../components/shell/SignedInOnly.jsx';

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const header = { label: t('tabs.profile'), title: t('displayName.label') };
  return (
    <SignedInOnly {...header}>
      <DisplayNameEditor {...header} />
    </SignedInOnly>
  );
}
