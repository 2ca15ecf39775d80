import { useTranslation } from 'react-i18next';
import { LocationSearch } from '../components/search/LocationSearch.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { useShowOnMap } from '../context/MapContext.jsx';

export default function SearchScreen() {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <Screen label={t('search.label')} title={t('search.title')} isScrollable={false}>
      <LocationSearch onSelect={(poi) => showOnMap({ type: 'poi', poi })} />
    </Screen>
  );
}
