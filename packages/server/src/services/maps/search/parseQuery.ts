// Lists the ways to interpret search text: with and without dictated padding,
// and with each number as a house number.
import { convertCardinalToDigits } from './synonyms';
import { joinWords, splitWords, startsWithDigit } from './words';

const MAX_ADDRESS_COUNT = 6;
/** As in "37-12 A". */
const MAX_HOUSE_NUMBER_WORD_COUNT = 3;

/** Applied in order. */
const PADDING_PATTERNS = [
  /^((please|ok|okay|hey|can you|could you|i want to|i need to|i would like to|i['’]?d like to|how do i|how can i|let['’]?s),? )+/i,
  /^((take|bring|get|guide|walk|lead|direct|navigate)( me| us)?|go|(get |give me )?directions|route) to /i,
  /^(where is|where are|where['’]?s|is there|find( me)?|search( for)?|look for|(i['’]?m |i am )?looking for|show me|i need|i want) /i,
  /^((the|a|an|my) )?(nearest|closest|nearby) /i,
  /^(an?|number|no\.?(?= \d)) /i,
  /(,? (please|near me|near here|nearby|around here|thanks|thank you))+[.?!]*$/i,
  / (in|on|at|near)(?= )/gi,
];

export interface AddressQuery {
  numberKey: string;
  streetWords: string[];
}

export interface ParsedQuery {
  /** The words without padding. */
  words: string[];
  /** Every word, since a name can look like padding: "Go To Travel". */
  verbatimWords: string[];
  addresses: AddressQuery[];
}

function removePadding(text: string): string {
  return PADDING_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, ''),
    text.replace(/\s+/g, ' ')
  );
}

function canContinueHouseNumber(word: string): boolean {
  return /^(\d+\p{L}?|\p{L}|bis|ter)$/u.test(word);
}

/** "37-12 31 Street" gives 37, 37-12 and 37-12-31 from index 0. The map decides which exists. */
function listAddressesAt(words: string[], startIndex: number): AddressQuery[] {
  const firstWord = convertCardinalToDigits(words[startIndex]);
  if (!startsWithDigit(firstWord) || /\d(st|nd|rd|th)$/.test(firstWord))
    return [];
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
      streetWords: words.toSpliced(startIndex, numberWords.length),
    });
  }
  return addresses;
}

export function parseQuery(text: string): ParsedQuery {
  const verbatimWords = splitWords(text);
  const unpaddedWords = splitWords(removePadding(text));
  const words = unpaddedWords.length > 0 ? unpaddedWords : verbatimWords;
  const addresses = words
    .flatMap((_, index) => listAddressesAt(words, index))
    .filter(({ streetWords }) => streetWords.length > 0)
    .slice(0, MAX_ADDRESS_COUNT);
  return { words, verbatimWords, addresses };
}
