import { sortByValue } from '../../core/collections.js';
import { MAX_SEARCH_RESULT_COUNT } from '../../domain/geoSchemas.js';
import { formatAddress } from '../addresses/formatAddress.js';
import { selectName } from '../names.js';
import { loadCandidateIndex } from './candidateIndex.js';
import { listCategoryReadings } from './categoryPhrases.js';
import { matchAddress, matchCategory, matchName } from './matchDocuments.js';
import { parseQuery } from './parseQuery.js';
import { getRankingCost } from './rankMatches.js';
import { createDocumentStore } from './searchDocuments.js';

/** More than one page, because `selectResults` removes duplicates afterwards. */
const MAX_MATCH_COUNT = 4 * MAX_SEARCH_RESULT_COUNT;

/** Creates one region's search: it parses the query, retrieves candidates, and ranks them by cost. */
export function createSearchIndex({ areas, streets, landmarks, poiIndex, termIndexJson }) {
  const documentStore = createDocumentStore({ areas, streets, landmarks, pois: poiIndex.pois });
  const candidateIndex = loadCandidateIndex(termIndexJson, documentStore);

  function findMatches({ words, addressReadings }, biasCoordinate) {
    if (words.length === 0) return [];
    const candidates = candidateIndex.findCandidates({ words, addressReadings }, biasCoordinate);
    const streetCandidates = candidates.filter(({ kind }) => kind === 'street');
    const matches = [
      ...candidates.map((document) => matchName(document, words)),
      ...addressReadings.flatMap((reading) => streetCandidates.map((document) => matchAddress(document, reading))),
      ...listCategoryReadings(words).flatMap((reading) =>
        documentStore.listPoiDocuments(reading.category).map((document) => matchCategory(document, reading)),
      ),
    ];
    return matches.filter(({ cost }) => cost < Infinity);
  }

  function formatResult({ document: { kind, entry }, house }, { language, nowMs }) {
    if (kind === 'poi') return { kind, ...poiIndex.formatPoi(entry, { language, nowMs }) };
    const { lat, lng } = house ?? entry;
    const address = formatAddress(entry.address, language);
    if (kind !== 'street') return { id: entry.id, kind, name: selectName(entry.names, language), address, lat, lng };
    const name = formatAddress({ street: entry.names, houseNumber: house?.number }, language);
    if (house) return { id: `${entry.id}-${house.number}`, kind: 'address', name, address, lat, lng };
    return { id: entry.id, kind, name, address, lat, lng };
  }

  return {
    /** Returns the best matches as `{ result, cost }`. Costs are comparable between regions. */
    search({ query, biasCoordinate, language, nowMs }) {
      const matches = findMatches(parseQuery(query), biasCoordinate);
      const rankedMatches = matches.map((match) => ({ match, cost: getRankingCost(match, biasCoordinate) }));
      return sortByValue(rankedMatches, ({ cost }) => cost)
        .slice(0, MAX_MATCH_COUNT)
        .map(({ match, cost }) => ({ result: formatResult(match, { language, nowMs }), cost }));
    },
  };
}
