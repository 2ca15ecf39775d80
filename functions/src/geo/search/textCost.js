// A cost measures how far a query is from a name: 0 for the same text, 1 for one typo, and Infinity for no match.
import { isNumber, joinWords, removeArticle } from './tokenize.js';

const TYPO_COST = 1;
const ARTICLE_COST = 0.15;
const WORD_ORDER_COST = 0.1;
const LOCALITY_WORD_COST = 0.3;
const UNKNOWN_WORD_COST = 2;
/** A query that covers part of a name costs the base, plus the share of the name that is missing times the range. */
const PARTIAL_NAME_BASE_COST = 0.25;
const PARTIAL_NAME_COST_RANGE = 0.5;

/** Numbers never match approximately: house 12 is no typo for house 13. */
export function getMaxTypoCount(text) {
  if (text.length < 4 || /\d/.test(text)) return 0;
  return text.length < 9 ? 1 : 2;
}

/** Returns the edit distance, with a transposition as one edit, or Infinity as soon as it exceeds `maxCount`. */
export function countTypos(typedText, expectedText, maxCount) {
  if (typedText === expectedText) return 0;
  if (maxCount === 0 || Math.abs(typedText.length - expectedText.length) > maxCount) return Infinity;
  let index = 0;
  while (typedText[index] === expectedText[index]) index += 1;

  const countRemainingTypos = (typedOffset, expectedOffset) =>
    countTypos(typedText.slice(index + typedOffset), expectedText.slice(index + expectedOffset), maxCount - 1);
  const isTransposed = typedText[index] === expectedText[index + 1] && typedText[index + 1] === expectedText[index];
  const remainingCounts = [countRemainingTypos(1, 1), countRemainingTypos(1, 0), countRemainingTypos(0, 1)];
  if (isTransposed) remainingCounts.push(countRemainingTypos(2, 2));
  return 1 + Math.min(...remainingCounts);
}

function getPartialNameCost(matchedLength, totalLength) {
  if (matchedLength === totalLength) return 0;
  return PARTIAL_NAME_BASE_COST + PARTIAL_NAME_COST_RANGE * (1 - matchedLength / totalLength);
}

export function getSpellingCost(typedText, expectedText, { allowPrefix }) {
  if (allowPrefix && expectedText.startsWith(typedText)) {
    return getPartialNameCost(typedText.length, expectedText.length);
  }
  return TYPO_COST * countTypos(typedText, expectedText, getMaxTypoCount(typedText));
}

function getWordCost(queryWord, nameWord, isLastWord) {
  const options = { allowPrefix: isLastWord && !isNumber(queryWord) };
  return Math.min(
    getSpellingCost(queryWord, nameWord, options),
    ARTICLE_COST + getSpellingCost(removeArticle(queryWord), removeArticle(nameWord), options),
  );
}

function isLocalityWord(queryWord, localityWords, isLastWord) {
  const stem = removeArticle(queryWord);
  return isLastWord && !isNumber(stem)
    ? localityWords.some((word) => word.startsWith(stem))
    : localityWords.includes(stem);
}

/** Returns the cost of `queryWords` as a description of where an entry is. `localityWords` have no articles. */
export function getLocalityCost(queryWords, localityWords) {
  const isMatch = queryWords.every((word, index) =>
    isLocalityWord(word, localityWords, index === queryWords.length - 1),
  );
  return isMatch ? queryWords.length * LOCALITY_WORD_COST : Infinity;
}

/** Compares the query's leading words with the whole name, ignoring spaces. The other words must be the locality. */
function getPhraseCost(queryWords, nameWords, localityWords) {
  const name = joinWords(nameWords);
  const costs = queryWords.map((_word, index) => {
    const trailingWords = queryWords.slice(index + 1);
    const localityCost = getLocalityCost(trailingWords, localityWords);
    if (localityCost === Infinity) return Infinity;
    const phrase = joinWords(queryWords.slice(0, index + 1));
    return localityCost + getSpellingCost(phrase, name, { allowPrefix: trailingWords.length === 0 });
  });
  return Math.min(...costs);
}

/** Matches word by word, in any order. Fewer than half of the query's words, and none of its numbers, may be unknown. */
function getWordSetCost(queryWords, nameWords, localityWords) {
  const unmatchedNameWords = [...nameWords];
  let unknownWordCount = 0;
  let cost = WORD_ORDER_COST;

  for (const [index, queryWord] of queryWords.entries()) {
    const isLastWord = index === queryWords.length - 1;
    const wordCosts = unmatchedNameWords.map((nameWord) => getWordCost(queryWord, nameWord, isLastWord));
    const lowestCost = Math.min(...wordCosts);
    if (lowestCost < Infinity) {
      cost += lowestCost;
      unmatchedNameWords.splice(wordCosts.indexOf(lowestCost), 1);
    } else if (isLocalityWord(queryWord, localityWords, isLastWord)) {
      cost += LOCALITY_WORD_COST;
    } else {
      unknownWordCount += 1;
      if (isNumber(queryWord) || unknownWordCount >= queryWords.length / 2) return Infinity;
      cost += UNKNOWN_WORD_COST;
    }
  }

  const matchedWordCount = nameWords.length - unmatchedNameWords.length;
  return matchedWordCount === 0 ? Infinity : cost + getPartialNameCost(matchedWordCount, nameWords.length);
}

/** Returns the cost of `queryWords` as the name `nameWords`, optionally with words of its locality. */
export function getNameCost(queryWords, nameWords, localityWords) {
  return Math.min(
    getPhraseCost(queryWords, nameWords, localityWords),
    getWordSetCost(queryWords, nameWords, localityWords),
  );
}
