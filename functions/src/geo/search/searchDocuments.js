import { groupByKey } from '../../core/collections.js';
import { isArabicScript } from '../names.js';
import { removeArticle, tokenizeText } from './tokenize.js';

/** An entry that has a text as its name ranks above one that has it as an old or alternative name. */
const ALIAS_COST = 0.2;
/** "Quarter" and "district": people and mappers use an Arabic area name with either word before it, or with none. */
const AREA_TYPE_WORDS = tokenizeText('حي منطقة');

function listStems(texts) {
  return [...new Set(texts.flatMap(tokenizeText).map(removeArticle))];
}

function listNames({ names = {}, aliases = [] }) {
  const tokenizedNames = [
    ...Object.values(names).map((name) => ({ words: tokenizeText(name), cost: 0 })),
    ...aliases.map((alias) => ({ words: tokenizeText(alias), cost: ALIAS_COST })),
  ];
  return tokenizedNames.filter(({ words }) => words.length > 0);
}

function listAreaNames(area) {
  const bareWords = tokenizeText(area.names.local).filter((word) => !AREA_TYPE_WORDS.includes(word));
  const variants = [bareWords, ...AREA_TYPE_WORDS.map((typeWord) => [typeWord, ...bareWords])];
  return [
    ...listNames(area),
    ...(isArabicScript(bareWords.join('')) ? variants.map((words) => ({ words, cost: 0 })) : []),
  ];
}

/**
 * Provides one document `{ kind, entry, names, localityWords }` for each gazetteer entry. `localityWords` are the words
 * that a query may add to say where the entry is: its areas, postcode and city. Tokenising a whole city takes over a
 * second, so each document is created on first use.
 */
export function createDocumentStore({ areas, streets, pois, landmarks }) {
  const areaNamesById = new Map(areas.map((area) => [area.id, Object.values(area.names)]));
  const records = Object.entries({ area: areas, street: streets, poi: pois, landmark: landmarks }).flatMap(
    ([kind, entries]) => entries.map((entry) => ({ kind, entry })),
  );
  const documentsById = new Map();
  // Neighbouring entries have the same locality, and share one array.
  const localityWordsByKey = new Map();

  function getLocalityWords({ areaIds, postalNames = [] }) {
    const key = [...areaIds, ...postalNames].join();
    if (!localityWordsByKey.has(key)) {
      localityWordsByKey.set(key, listStems([...areaIds.flatMap((id) => areaNamesById.get(id)), ...postalNames]));
    }
    return localityWordsByKey.get(key);
  }

  function createDocument({ kind, entry }) {
    const names = kind === 'area' ? listAreaNames(entry) : listNames(entry);
    return { kind, entry, names, localityWords: getLocalityWords(entry) };
  }

  function getDocument(id) {
    if (!documentsById.has(id)) documentsById.set(id, createDocument(records[id]));
    return documentsById.get(id);
  }

  const ids = [...records.keys()];
  const poiIds = ids.filter((id) => records[id].kind === 'poi');
  const poiIdsByCategory = groupByKey(poiIds, (id) => records[id].entry.category);
  return {
    ids,
    getDocument,
    getEntry: (id) => records[id].entry,
    listPoiDocuments: (category) => (poiIdsByCategory.get(category) ?? []).map(getDocument),
  };
}
