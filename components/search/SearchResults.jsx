import { useTranslation } from 'react-i18next';
import { DistanceLabel } from '../nearby/DistanceLabel.jsx';
import { OsmCredit } from '../nearby/OsmCredit.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { List } from '../ui/List.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';
import { SearchResultRow } from './SearchResultRow.jsx';

function EmptyState({ status, error, retry }) {
  const { t } = useTranslation();
  if (status === 'loading') return <Skeleton />;
  if (status === 'error') return <ErrorState error={error} onRetry={retry} />;
  return (
    <StateView icon="map-marker-question-outline" title={t('search.empty.title')} message={t('search.empty.message')} />
  );
}

/** `search` is the result of `useLocationSearch`. */
export function SearchResults({ search, onSelect }) {
  const { t } = useTranslation();
  const { results, origin } = search;
  const hasResults = results.length > 0;

  function renderResult(result) {
    return (
      <SearchResultRow
        result={result}
        trailing={origin && <DistanceLabel origin={origin.coordinate} target={result} />}
        onPress={() => onSelect(result)}
      />
    );
  }

  return (
    <List
      items={results}
      renderItem={renderResult}
      header={
        hasResults &&
        origin && <SectionLabel>{t(origin.isOwnPosition ? 'nearby.aroundYou' : 'nearby.aroundMapCenter')}</SectionLabel>
      }
      footer={hasResults && <OsmCredit />}
      emptyState={<EmptyState {...search} />}
      keyboardDismissMode="on-drag"
    />
  );
}
