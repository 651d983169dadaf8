// Properties of word splitting and typo matching.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getDeletionVariants,
  isOneTypoApart,
} from '../../src/services/maps/search/spelling';
import { splitWords } from '../../src/services/maps/search/words';

const OPTIONS = { seed: 1 };
const letter = fc.constantFrom(...'abcя図𠮷');

const wordAndTypo = fc
  .tuple(fc.array(letter, { minLength: 2 }), fc.nat(), letter, fc.nat(3))
  .map(([letters, position, newLetter, editIndex]) => {
    const index = position % (letters.length - 1);
    const edits = [
      letters.toSpliced(index, 1),
      letters.toSpliced(index, 0, newLetter),
      letters.toSpliced(index, 1, newLetter),
      letters.toSpliced(index, 2, letters[index + 1], letters[index]),
    ];
    return [letters.join(''), edits[editIndex].join('')];
  })
  .filter(([word, typo]) => word !== typo);

test('no word holds a character that has a meaning in a tsquery', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.string(),
      (unicodeText, asciiText) => {
        expect(splitWords(unicodeText + asciiText).join('')).not.toMatch(
          /[\s'"\\&|!:*()]/
        );
      }
    ),
    OPTIONS
  );
});

test('composed and decomposed text give the same words', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(splitWords(text.normalize('NFD'))).toEqual(
        splitWords(text.normalize('NFC'))
      );
    }),
    OPTIONS
  );
});

test('any single edit is one typo', () => {
  fc.assert(
    fc.property(wordAndTypo, ([word, typo]) => {
      expect(isOneTypoApart(word, typo)).toBe(true);
    }),
    OPTIONS
  );
});

test('a word and its typo share a deletion variant', () => {
  fc.assert(
    fc.property(wordAndTypo, ([word, typo]) => {
      const typoVariants = getDeletionVariants(typo);
      expect(
        getDeletionVariants(word).some(variant =>
          typoVariants.includes(variant)
        )
      ).toBe(true);
    }),
    OPTIONS
  );
});

test.each([
  ['mill', 'mill'],
  ['mill', 'hall'],
  ['spar', 'park'],
  ['street', 'tree'],
])('%s and %s are not one typo apart', (first, second) => {
  expect(isOneTypoApart(first, second)).toBe(false);
});
