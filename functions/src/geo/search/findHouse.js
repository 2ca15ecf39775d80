import { joinWords, tokenizeText } from './tokenize.js';

/** "4-8" includes 4, 6 and 8, because one side of a street has the even numbers; "4-7" includes all four. */
function isInRange(number, text) {
  const [, first, last] = /^\s*(\d+)\s*-\s*(\d+)\s*$/.exec(text)?.map(Number) ?? [];
  const step = (last - first) % 2 === 0 ? 2 : 1;
  return number >= first && number <= last && (number - first) % step === 0;
}

/** Returns the house with the number `numberWords`, or else the house whose list ("1, 3") or range includes it. */
export function findHouse(houses, numberWords) {
  const typedNumber = joinWords(numberWords);
  const isTypedNumber = (text) => text.includes(numberWords[0]) && joinWords(tokenizeText(text)) === typedNumber;
  const includesTypedNumber = (text) =>
    isTypedNumber(text) || (numberWords.length === 1 && isInRange(Number(numberWords[0]), text));
  return (
    houses.find(({ number }) => isTypedNumber(number)) ??
    houses.find(({ number }) => number.split(/[,;]/).some(includesTypedNumber))
  );
}
