// Properties of the padding and numeral parsers.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertNumerals,
  SMALL_CARDINALS,
} from '../../src/services/maps/search/numerals';
import {
  extractDestination,
  removePadding,
} from '../../src/services/maps/search/padding';
import { splitWords } from '../../src/services/maps/search/words';

const OPTIONS = { seed: 1 };
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const nameWords = fc.array(
  fc.constantFrom('mill', 'head', 'way', 'close', '12', '図書館'),
  { minLength: 1 }
);

function spellNumber(value) {
  if (value === 0) return '';
  if (value < 20) return SMALL_CARDINALS[value - 1];
  if (value < 100)
    return `${TENS[Math.floor(value / 10) - 2]}-${spellNumber(value % 10)}`;
  const [scale, word] =
    value < 1000 ? [100, 'hundred and'] : [1000, 'thousand'];
  return `${spellNumber(Math.floor(value / scale))} ${word} ${spellNumber(value % scale)}`;
}

test('a spelled cardinal converts to its digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999 }), value => {
      expect(convertNumerals(splitWords(spellNumber(value)))).toEqual([
        String(value),
      ]);
    }),
    OPTIONS
  );
});

test('digits of any script convert to ASCII digits', () => {
  const system = fc.constantFrom('arab', 'arabext', 'deva', 'beng', 'thai');
  fc.assert(
    fc.property(fc.nat(), system, (value, numberingSystem) => {
      const text = value.toLocaleString('en', {
        numberingSystem,
        useGrouping: false,
      });
      expect(convertNumerals(splitWords(text))).toEqual([String(value)]);
    }),
    OPTIONS
  );
});

test.each([
  ['twenty second', '22nd'],
  ['one hundred thirteenth', '113th'],
  ['fortieth', '40th'],
  ['twelve hundred', '1200'],
  ['ten first', '10 1st'],
  ['one hundred ten fifth', '110 5th'],
  ['twenty twelve', '20 12'],
  ['twentieth five', '20th 5'],
])('%j converts to %j', (text, expectedText) => {
  expect(convertNumerals(text.split(' ')).join(' ')).toBe(expectedText);
});

test('a request is removed whatever its punctuation', () => {
  const request = fc.constantFrom(
    'please take me to',
    'i would like to go to the',
    'can you tell me how to get to'
  );
  const separator = fc.constantFrom(' ', ', ', '... ', ': ', '. ');
  fc.assert(
    fc.property(request, separator, nameWords, (prefix, punctuation, words) => {
      const text = [...prefix.split(' '), ...words, 'please'].join(punctuation);
      expect(removePadding(splitWords(text))).toEqual(words);
    }),
    OPTIONS
  );
});

test.each([removePadding, extractDestination])(
  '%o leaves at least one word',
  parseWords => {
    const word = fc.constantFrom(
      ...'take me to a near nearest please in'.split(' ')
    );
    fc.assert(
      fc.property(fc.array(word, { minLength: 1 }), words => {
        expect(parseWords(words).join(' ')).toMatch(/^\w+( \w+)*$/);
      }),
      OPTIONS
    );
  }
);
