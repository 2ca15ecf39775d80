import CheapRuler from 'cheap-ruler';
import MiniSearch from 'minisearch';
import { getMaxTypoCount } from './textCost.js';
import { isNumber, joinWords, removeArticle } from './tokenize.js';

const MAX_CANDIDATE_COUNT = 150;
const MIN_PREFIX_LENGTH = 2;
/** `b: 0` turns length normalisation off: an entry is no less relevant for having names in more languages. */
const BM25_PARAMETERS = { k: 1.2, b: 0, d: 0.5 };
const INDEX_OPTIONS = { fields: ['terms'], tokenize: (text) => text.split(' '), processTerm: (term) => term };

/** A whole name is a term too. The marker separates the city "Heidelberg" from that word in hundreds of other names. */
function createWholeNameTerm(words) {
  return `^${joinWords(words)}`;
}

function listIndexTerms({ names }) {
  return [...new Set(names.flatMap(({ words }) => [...words.map(removeArticle), createWholeNameTerm(words)]))];
}

/** MiniSearch counts a transposition as two edits, so each one is looked up as a term of its own. */
function listTranspositions(word) {
  if (getMaxTypoCount(word) !== 1) return [];
  return [...word.slice(1)].map((letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2));
}

/** A common word matches more documents than are returned, so nearer documents score up to twice as much. */
function createProximityBoost({ getEntry }, { lat, lng }) {
  const ruler = new CheapRuler(lat, 'kilometers');
  return (id) => 1 + 1 / (1 + ruler.distance([lng, lat], [getEntry(id).lng, getEntry(id).lat]));
}

/** Builds the full-text index that a region stores. A change to its terms needs a new `REGION_FORMAT_VERSION`. */
export function buildTermIndex({ ids, getDocument }) {
  const miniSearch = new MiniSearch(INDEX_OPTIONS);
  miniSearch.addAll(ids.map((id) => ({ id, terms: listIndexTerms(getDocument(id)).join(' ') })));
  return miniSearch.toJSON();
}

/** Loads the index that narrows the documents of `documentStore` down to those worth ranking. */
export function loadCandidateIndex(termIndexJson, documentStore) {
  const miniSearch = MiniSearch.loadJSON(termIndexJson, INDEX_OPTIONS);

  function isStartOfName(words) {
    return miniSearch.search(createWholeNameTerm(words), { prefix: true }).length > 0;
  }

  return {
    findCandidates({ words, addressReadings }, biasCoordinate) {
      const stems = words.map(removeArticle);
      const phrases = [words, ...addressReadings.map(({ streetWords }) => streetWords)].map(createWholeNameTerm);
      const typedTerms = new Set([...stems, ...phrases]);
      const prefixTerms = new Set([stems.at(-1), ...phrases]);
      const terms = new Set([...typedTerms, ...words.flatMap(listTranspositions).map(removeArticle)]);
      // Fuzzy look-ups take most of a search's time, and several words that start a name are spelled correctly.
      const allowTypos = words.length === 1 || !isStartOfName(words);

      const results = miniSearch.search([...terms].join(' '), {
        fuzzy: (term) => allowTypos && typedTerms.has(term) && getMaxTypoCount(term),
        prefix: (term) => prefixTerms.has(term) && term.length >= MIN_PREFIX_LENGTH && !isNumber(term),
        boostDocument: biasCoordinate ? createProximityBoost(documentStore, biasCoordinate) : undefined,
        bm25: BM25_PARAMETERS,
      });
      return results.slice(0, MAX_CANDIDATE_COUNT).map(({ id }) => documentStore.getDocument(id));
    },
  };
}
