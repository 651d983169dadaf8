// Converts numbers that are spelled in English, or written in another script's digits, to ASCII digits.

/** From 1 to 19. */
export const SMALL_CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' '
  );
export const SMALL_ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'.split(
    ' '
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

interface Numeral {
  value: number;
  isOrdinal: boolean;
}

function listNumeralEntries(
  cardinal: string,
  ordinal: string,
  value: number
): [string, Numeral][] {
  return [
    [cardinal, { value, isOrdinal: false }],
    [ordinal, { value, isOrdinal: true }],
  ];
}

const NUMERALS_BY_WORD: ReadonlyMap<string, Numeral> = new Map([
  ...SMALL_CARDINALS.flatMap((word, index) =>
    listNumeralEntries(word, SMALL_ORDINALS[index], index + 1)
  ),
  ...TENS.flatMap((word, index) =>
    listNumeralEntries(word, word.replace(/y$/, 'ieth'), (index + 2) * 10)
  ),
  ...listNumeralEntries('hundred', 'hundredth', 100),
  ...listNumeralEntries('thousand', 'thousandth', 1000),
]);

export function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(value)] ?? 'th'}`;
}

/** Unicode encodes each script's digits as a run of ten code points from zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (/\p{Nd}/u.test(String.fromCodePoint(runStart - 1))) runStart--;
  return (codePoint - runStart) % 10;
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, digit => String(getDigitValue(digit)));
}

/** Returns `total` followed by a word of `value`, or undefined if that word starts another number. */
function extendNumber(total: number, value: number): number | undefined {
  if (value >= 100) {
    const multiplier = total % 1000;
    return multiplier > 0 && multiplier < 100
      ? total - multiplier + multiplier * value
      : undefined;
  }
  const remainder = total % 100;
  const isUnitAfterTens = value < 10 && remainder >= 20 && remainder % 10 === 0;
  return remainder === 0 || isUnitAfterTens ? total + value : undefined;
}

/** "twenty five" gives 25, "twenty first" gives 21st, and "ninety four eleven" gives 94 and 11. */
export function convertNumerals(words: string[]): string[] {
  const convertedWords: string[] = [];
  // The preceding cardinal, which the next word can extend.
  let total: number | undefined;
  for (const word of words) {
    const numeral = NUMERALS_BY_WORD.get(word);
    if (!numeral) {
      convertedWords.push(convertDigitsToAscii(word));
      total = undefined;
      continue;
    }
    const extendedTotal = total && extendNumber(total, numeral.value);
    if (extendedTotal) convertedWords.pop();
    const value = extendedTotal ?? numeral.value;
    convertedWords.push(
      numeral.isOrdinal ? formatOrdinal(value) : String(value)
    );
    total = numeral.isOrdinal ? undefined : value;
  }
  return convertedWords;
}
