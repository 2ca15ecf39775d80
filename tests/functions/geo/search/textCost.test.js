import fc from 'fast-check';
import { countTypos, getNameCost } from '../../../../functions/src/geo/search/textCost.js';

const wordArbitrary = fc.stringMatching(/^[a-d]{1,8}$/);

describe('countTypos', () => {
  it('is symmetric', () => {
    fc.assert(
      fc.property(
        wordArbitrary,
        wordArbitrary,
        (first, second) => countTypos(first, second, 2) === countTypos(second, first, 2),
      ),
    );
  });

  it.each([
    ['an insertion', 'x', ''],
    ['a substitution', 'x', 'y'],
    ['a transposition', 'xy', 'yx'],
  ])('counts %s at any position as one typo', (_description, typedPart, expectedPart) => {
    fc.assert(
      fc.property(
        wordArbitrary,
        wordArbitrary,
        (start, end) => countTypos(start + typedPart + end, start + expectedPart + end, 2) === 1,
      ),
    );
  });

  it('returns Infinity above maxCount', () => {
    expect(countTypos('hafen', 'hagel', 1)).toBe(Infinity);
  });
});

describe('getNameCost', () => {
  it('is 0 for the name itself', () => {
    fc.assert(fc.property(fc.array(wordArbitrary, { minLength: 1 }), (words) => getNameCost(words, words, []) === 0));
  });

  it('never matches a different number', () => {
    const numbersArbitrary = fc.uniqueArray(fc.nat(99_999), { minLength: 2, maxLength: 2 });

    fc.assert(
      fc.property(
        numbersArbitrary,
        ([typed, mapped]) => getNameCost(['terminal', `${typed}`], ['terminal', `${mapped}`], []) === Infinity,
      ),
    );
  });
});
