import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLocationSearch } from '../../hooks/useLocationSearch.js';
import { useRecentSearches } from '../../hooks/useRecentSearches.js';
import { OsmCredit } from '../nearby/OsmCredit.jsx';
import { Button } from '../ui/Button.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { List } from '../ui/List.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { SearchField } from './SearchField.jsx';
import { SearchResultRow } from './SearchResultRow.jsx';

function RecentResults({ renderResult }) {
  const { t } = useTranslation();
  const { recentResults, clearRecentResults } = useRecentSearches();
  const hasResults = recentResults.length > 0;
  return (
    <List
      items={recentResults}
      renderItem={renderResult}
      header={hasResults && <SectionLabel>{t('search.recent')}</SectionLabel>}
      footer={
        hasResults && <Button label={t('search.clearRecent')} variant="plain" isCompact onPress={clearRecentResults} />
      }
      emptyState={<StateView icon="map-search" title={t('search.intro.title')} message={t('search.intro.message')} />}
    />
  );
}

function EmptyState({ status, error, retry }) {
  const { t } = useTranslation();
  if (status === 'loading') return <Skeleton />;
  if (status === 'error') return <ErrorState error={error} onRetry={retry} />;
  return (
    <StateView icon="map-marker-question-outline" title={t('search.empty.title')} message={t('search.empty.message')} />
  );
}

/** A search field above its results, or above the recent ones while it is empty. It fills an unscrollable `Screen`. */
export function LocationSearch({ onSelect }) {
  const [text, setText] = useState('');
  const search = useLocationSearch(text);
  const { addRecentResult } = useRecentSearches();
  const results = search.status === 'ready' ? search.results : [];

  function selectResult(result) {
    Keyboard.dismiss();
    addRecentResult(result);
    onSelect(result);
  }

  const renderResult = (result) => <SearchResultRow result={result} onPress={() => selectResult(result)} />;

  return (
    <>
      <SearchField
        text={text}
        onChangeText={setText}
        isPending={search.isPending}
        isTooLong={search.status === 'too_long'}
      />
      {search.status === 'idle' ? (
        <RecentResults renderResult={renderResult} />
      ) : (
        <List
          items={results}
          renderItem={renderResult}
          footer={results.length > 0 && <OsmCredit />}
          emptyState={<EmptyState {...search} />}
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}
