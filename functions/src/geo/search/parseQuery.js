import { isNumber, tokenizeText } from './tokenize.js';

/** Bounds the work for one request. No name or address needs more words to be identified. */
const MAX_WORD_COUNT = 12;
const MAX_HOUSE_NUMBER_DIGIT_COUNT = 4;
const MAHALLA_LABELS = tokenizeText('محلة المحلة م گەڕەک گەڕەکی mahalla mahala mahalle m');
const ZUQAQ_LABELS = tokenizeText('زقاق الزقاق ز کۆڵان کۆڵانی zuqaq zukak sokak z');
const HOUSE_LABELS = tokenizeText('دار الدار رقم خانوو خانووی ژمارە dar house haus no nr');
const ABBREVIATED_HOUSE_LABELS = tokenizeText('د d');

function findLabelIndex(words, labels) {
  return words.findIndex((word, index) => labels.includes(word) && isNumber(words[index + 1] ?? ''));
}

/** Rewrites "mahalla 617 zuqaq 36 dar 9", in any order, to the street's name and the house number: 617 36 9. */
function rewriteIraqiAddress(words) {
  const streetLabelIndexes = [MAHALLA_LABELS, ZUQAQ_LABELS].map((labels) => findLabelIndex(words, labels));
  if (streetLabelIndexes.includes(-1)) return words;
  const houseLabelIndex = findLabelIndex(words, [...HOUSE_LABELS, ...ABBREVIATED_HOUSE_LABELS]);
  const labelIndexes = [...streetLabelIndexes, houseLabelIndex].filter((index) => index !== -1);
  const otherWords = words.filter((_word, index) => !labelIndexes.includes(index) && !labelIndexes.includes(index - 1));
  return [...labelIndexes.map((index) => words[index + 1]), ...otherWords];
}

export function isHouseNumber(word) {
  return isNumber(word) && word.length <= MAX_HOUSE_NUMBER_DIGIT_COUNT;
}

/** The second word of "9 a", "20/1" or "4-6". */
function isHouseNumberSuffix(word) {
  return word !== undefined && (word.length === 1 || isHouseNumber(word));
}

function splitAddress(words, numberIndex, numberWordCount) {
  const hasLabel = HOUSE_LABELS.includes(words[numberIndex - 1]);
  const wordsBefore = words.slice(0, hasLabel ? numberIndex - 1 : numberIndex);
  const numberWords = words.slice(numberIndex, numberIndex + numberWordCount);
  const wordsAfter = words.slice(numberIndex + numberWordCount);
  if (wordsBefore.length === 0) return { streetWords: wordsAfter, numberWords, localityWords: [] };
  return { streetWords: wordsBefore, numberWords, localityWords: wordsAfter };
}

function listAddressReadings(words) {
  const readings = words.flatMap((word, index) => {
    if (!isHouseNumber(word)) return [];
    const numberWordCounts = isHouseNumberSuffix(words[index + 1]) ? [1, 2] : [1];
    return numberWordCounts.map((wordCount) => splitAddress(words, index, wordCount));
  });
  return readings.filter(({ streetWords }) => streetWords.length > 0);
}

/** Returns the query's `words`, and every way to read them as `{ streetWords, numberWords, localityWords }`. */
export function parseQuery(query) {
  const words = rewriteIraqiAddress(tokenizeText(query)).slice(0, MAX_WORD_COUNT);
  return { words, addressReadings: listAddressReadings(words) };
}
