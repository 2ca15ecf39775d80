import CheapRuler from 'cheap-ruler';
import MiniSearch from 'minisearch';
import { getMaxTypoCount } from './textCost.js';
import { isNumber, joinWords, removeArticle } from './tokenize.js';

const MAX_CANDIDATE_COUNT = 150;
const MIN_PREFIX_LENGTH = 2;
/** `b: 0` turns length normalisation off: an entry is no less relevant for having names in more languages. */
const BM25_PARAMETERS = { k: 1.2, b: 0, d: 0.5 };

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
function createProximityBoost(documents, { lat, lng }) {
  const ruler = new CheapRuler(lat, 'kilometers');
  return (id) => 1 + 1 / (1 + ruler.distance([lng, lat], [documents[id].entry.lng, documents[id].entry.lat]));
}

/** Creates the full-text index that narrows `documents` down to those worth ranking. */
export function createCandidateIndex(documents) {
  const miniSearch = new MiniSearch({
    fields: ['terms'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  documents.forEach((document, id) => miniSearch.add({ id, terms: listIndexTerms(document).join(' ') }));

  return {
    findCandidates({ words, addressReadings }, biasCoordinate) {
      const stems = words.map(removeArticle);
      const phrases = [words, ...addressReadings.map(({ streetWords }) => streetWords)].map(createWholeNameTerm);
      const typedTerms = new Set([...stems, ...phrases]);
      const prefixTerms = new Set([stems.at(-1), ...phrases]);
      const terms = new Set([...typedTerms, ...words.flatMap(listTranspositions).map(removeArticle)]);

      const results = miniSearch.search([...terms].join(' '), {
        fuzzy: (term) => typedTerms.has(term) && getMaxTypoCount(term),
        prefix: (term) => prefixTerms.has(term) && term.length >= MIN_PREFIX_LENGTH && !isNumber(term),
        boostDocument: biasCoordinate ? createProximityBoost(documents, biasCoordinate) : undefined,
        bm25: BM25_PARAMETERS,
      });
      return results.slice(0, MAX_CANDIDATE_COUNT).map(({ id }) => documents[id]);
    },
  };
}
