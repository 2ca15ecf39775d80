import { useTranslation } from 'react-i18next';
import { useRecentSearches } from '../../hooks/useRecentSearches.js';
import { Button } from '../ui/Button.jsx';
import { List } from '../ui/List.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { StateView } from '../ui/StateView.jsx';
import { SearchResultRow } from './SearchResultRow.jsx';

export function RecentResults({ onSelect }) {
  const { t } = useTranslation();
  const { recentResults, clearRecentResults } = useRecentSearches();
  const hasResults = recentResults.length > 0;
  return (
    <List
      items={recentResults}
      renderItem={(result) => <SearchResultRow result={result} onPress={() => onSelect(result)} />}
      header={hasResults && <SectionLabel>{t('search.recent')}</SectionLabel>}
      footer={
        hasResults && <Button label={t('search.clearRecent')} variant="plain" isCompact onPress={clearRecentResults} />
      }
      emptyState={<StateView icon="map-search" title={t('search.intro.title')} message={t('search.intro.message')} />}
    />
  );
}
