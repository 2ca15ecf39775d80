import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocationSearch } from '../../hooks/useLocationSearch.js';
import { useRecentSearches } from '../../hooks/useRecentSearches.js';
import { RecentResults } from './RecentResults.jsx';
import { SearchField } from './SearchField.jsx';
import { SearchResults } from './SearchResults.jsx';

/** A search field above its results, or above the recent ones while it is empty. It fills an unscrollable `Screen`. */
export function LocationSearch({ onSelect }) {
  const [text, setText] = useState('');
  const search = useLocationSearch(text);
  const { addRecentResult } = useRecentSearches();

  function selectResult(result) {
    Keyboard.dismiss();
    addRecentResult(result);
    onSelect(result);
  }

  return (
    <>
      <SearchField
        text={text}
        onChangeText={setText}
        isPending={search.isPending}
        isTooLong={search.status === 'too_long'}
      />
      {search.status === 'idle' ? (
        <RecentResults onSelect={selectResult} />
      ) : (
        <SearchResults search={search} onSelect={selectResult} />
      )}
    </>
  );
}
