// Each function reads a query in one way and returns `{ document, house?, cost }`; see textCost.js for the scale.
import { sumValues } from '../../core/collections.js';
import { findHouse } from './findHouse.js';
import { isHouseNumber } from './parseQuery.js';
import { getLocalityCost, getNameCost } from './textCost.js';
import { isNumber } from './tokenize.js';

const MISSING_HOUSE_COST = 0.8;
/** Exceeds `MISSING_HOUSE_COST`: the street in the typed town ranks above the same address in another town. */
const UNKNOWN_LOCALITY_WORD_COST = 1.5;
/** "Mansour Pharmacy" ranks above the other pharmacies in Mansour. */
const QUALIFIED_CATEGORY_COST = 0.3;

function getLowestNameCost(words, { names, localityWords }) {
  return Math.min(...names.map((name) => name.cost + getNameCost(words, name.words, localityWords)));
}

export function matchName(document, words) {
  return { document, cost: getLowestNameCost(words, document) };
}

/** A pasted address can end in a country or a postcode that the map lacks. A short number is never such a word. */
function getAddressSuffixCost(words, { localityWords }) {
  const getWordCost = (word) =>
    Math.min(getLocalityCost([word], localityWords), isHouseNumber(word) ? Infinity : UNKNOWN_LOCALITY_WORD_COST);
  return sumValues(words.map(getWordCost));
}

/** Matches a street and a house number. When the number is not mapped, the match is the street itself. */
export function matchAddress(document, { streetWords, numberWords, localityWords }) {
  // Without this filter, the street name "617-36" would also read as house 36 in every street of mahalla 617.
  const names = document.names.filter(({ words }) =>
    words.filter(isNumber).every((word) => streetWords.includes(word)),
  );
  const cost = getLowestNameCost(streetWords, { ...document, names }) + getAddressSuffixCost(localityWords, document);
  if (cost === Infinity) return { document, cost };
  const house = findHouse(document.entry.houses, numberWords);
  return { document, house, cost: house ? cost : cost + MISSING_HOUSE_COST };
}

/** Matches a POI of the reading's category. `otherWords` are its name ("Tankstelle Aral") or its locality. */
export function matchCategory(document, { otherWords, cost }) {
  if (otherWords.length === 0) return { document, cost };
  const qualifierCost = Math.min(
    getLowestNameCost(otherWords, document),
    getLocalityCost(otherWords, document.localityWords),
  );
  return { document, cost: cost + QUALIFIED_CATEGORY_COST + qualifierCost };
}
