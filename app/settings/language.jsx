import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '../../components/language/LanguagePicker.jsx';
import { Screen } from '../../components/ui/Screen.jsx';

export default function LanguageScreen() {
  const { t } = useTranslation();
  return (
    <Screen label={t('language.label')} title={t('language.title')}>
      <LanguagePicker />
    </Screen>
  );
}
