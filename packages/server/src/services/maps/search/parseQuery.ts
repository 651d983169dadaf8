// Lists the ways to interpret search text: with and without dictated padding,
// and with each number as a house number.
import { convertNumerals } from './numerals';
import { removePadding } from './padding';
import { convertCardinalToDigits } from './synonyms';
import { joinWords, startsWithDigit } from './words';

const MAX_ADDRESS_COUNT = 6;
/** As in "37-12 A". */
const MAX_HOUSE_NUMBER_WORD_COUNT = 3;

const NUMBER_MARKER_PATTERN = /^(number|no|nr)$/;
/** Such as "flat 2" or "3rd floor". */
const UNIT_PATTERN =
  /(?<=^| )((flat|apartment|apt|suite|unit|room) (\d+\p{L}?|\p{L})|\d+(st|nd|rd|th) floor|floor \d+)(?= |$)/gu;

export interface AddressQuery {
  numberKey: string;
  streetWords: string[];
}

export interface ParsedQuery {
  /** The words without padding. */
  words: string[];
  /** `words` with their numbers in ASCII digits. Set by `addNumeralInterpretation`. */
  numeralWords?: string[];
  /** Every word, since a name can look like padding: "Go To Travel". */
  verbatimWords: string[];
  addresses: AddressQuery[];
  /** The words of each street to offer when nothing on it matches. */
  streets: string[][];
}

export function removeUnits(words: string[]): string[] {
  return words.join(' ').replace(UNIT_PATTERN, '').match(/\S+/g) ?? [];
}

function canContinueHouseNumber(word: string): boolean {
  return /^(\d+\p{L}?|\p{L}|bis|ter)$/u.test(word);
}

/** "37-12 31 Street" gives 37, 37-12 and 37-12-31 from index 0. The map decides which exists. */
function listAddressesAt(words: string[], startIndex: number): AddressQuery[] {
  const firstWord = convertCardinalToDigits(words[startIndex]);
  if (!startsWithDigit(firstWord) || /\d(st|nd|rd|th)$/.test(firstWord))
    return [];
  const precedingWords = words.slice(0, startIndex);
  if (NUMBER_MARKER_PATTERN.test(precedingWords.at(-1) ?? ''))
    precedingWords.pop();
  const addresses: AddressQuery[] = [];
  const numberWords: string[] = [];
  for (const word of [
    firstWord,
    ...words.slice(startIndex + 1, startIndex + MAX_HOUSE_NUMBER_WORD_COUNT),
  ]) {
    if (numberWords.length > 0 && !canContinueHouseNumber(word)) break;
    numberWords.push(word);
    addresses.push({
      numberKey: joinWords(numberWords),
      streetWords: [
        ...precedingWords,
        ...words.slice(startIndex + numberWords.length),
      ],
    });
  }
  return addresses;
}

function listAddresses(words: string[]): AddressQuery[] {
  return words
    .flatMap((_, index) => listAddressesAt(words, index))
    .filter(({ streetWords }) => streetWords.length > 0);
}

/** A unit is the house number only when there is no other: "Unit 7 Mill Street". */
function parseAddresses(words: string[]): AddressQuery[] {
  const addresses = listAddresses(removeUnits(words));
  return addresses.length > 0 ? addresses : listAddresses(words);
}

function createAddressFields(
  candidates: AddressQuery[]
): Pick<ParsedQuery, 'addresses' | 'streets'> {
  const addresses = candidates.slice(0, MAX_ADDRESS_COUNT);
  return { addresses, streets: addresses.map(address => address.streetWords) };
}

/** `verbatimWords` come from `splitWords`. */
export function parseQuery(verbatimWords: string[]): ParsedQuery {
  const words = removePadding(verbatimWords);
  return {
    words,
    verbatimWords,
    ...createAddressFields(parseAddresses(words)),
  };
}

/** Also reads "twenty five" as 25. The spelled words stay, since a name can hold them. */
export function addNumeralInterpretation(query: ParsedQuery): ParsedQuery {
  const numeralWords = convertNumerals(query.words);
  if (joinWords(numeralWords) === joinWords(query.words)) return query;
  return {
    ...query,
    numeralWords,
    ...createAddressFields([
      ...parseAddresses(numeralWords),
      ...query.addresses,
    ]),
  };
}
