// Lists the index scopes under which a mapped house number is found.
import { convertDigitsToAscii } from '../search/numerals';
import { getHouseNumberScope, getRelatedNumberScope } from '../search/tokens';
import { joinWords, splitWords } from '../search/words';

const MAX_RANGE_SPAN = 40;
/** Below this length, a number without its hyphen would be another house: "1-3" is not "13". */
const MIN_UNHYPHENATED_LENGTH = 4;

/** "10-14" covers 10, 12 and 14; "10-13" covers every number between. */
function expandRange(first: number, last: number): string[] {
  const span = last - first;
  if (span <= 0 || span > MAX_RANGE_SPAN) return [];
  const step = span % 2 === 0 ? 2 : 1;
  return Array.from({ length: span / step + 1 }, (_, index) =>
    String(first + index * step)
  );
}

function listRelatedNumbers(numberKey: string): string[] {
  const [, first, last] = /(\d+)(?:-(\d+))?/.exec(numberKey) ?? [];
  if (!first) return [];
  if (!last) return [first];
  // Dictation drops the hyphen from a number such as Queens' 37-12.
  const unhyphenated = [first + last].filter(
    number => number.length >= MIN_UNHYPHENATED_LENGTH
  );
  return [
    `${first}-${last}`,
    ...unhyphenated,
    ...expandRange(Number(first), Number(last)),
  ];
}

export function getHouseNumberScopes(houseNumber: string): string[] {
  const numbers = new Set([
    houseNumber,
    ...houseNumber.split(/[,&]/),
    convertDigitsToAscii(houseNumber),
  ]);
  const numberKeys = Array.from(numbers, number =>
    joinWords(splitWords(number))
  );
  const relatedKeys = numberKeys
    .flatMap(listRelatedNumbers)
    .filter(key => !numberKeys.includes(key));
  return [
    ...new Set([
      ...numberKeys.map(getHouseNumberScope),
      ...relatedKeys.map(getRelatedNumberScope),
    ]),
  ];
}
