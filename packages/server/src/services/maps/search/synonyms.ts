// Abbreviations and other spellings that count as the same word.
import { appendToMultimap } from '../multimap';
import { formatOrdinal, SMALL_CARDINALS, SMALL_ORDINALS } from './numerals';
import { joinWords, splitWords } from './words';

const STREET_TYPE_GROUPS = [
  ['st', 'street'],
  ['road', 'rd'],
  ['avenue', 'ave', 'av'],
  ['boulevard', 'blvd'],
  ['close', 'cl'],
  ['crescent', 'cres'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['gardens', 'gdns'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['parkway', 'pkwy'],
  ['place', 'pl'],
  ['square', 'sq'],
  ['terrace', 'ter'],
];

/** The first word of each group is its canonical form. A word in two groups takes that of the first. */
const SYNONYM_GROUPS = [
  ...STREET_TYPE_GROUPS,
  ['st', 'saint'],
  ['doctor', 'dr'],
  ['mount', 'mt'],
  ['station', 'stn'],
  ['north', 'n'],
  ['east', 'e'],
  ['south', 's'],
  ['west', 'w'],
  ['centre', 'center'],
  ['shop', 'store'],
  ['theatre', 'theater'],
];

/** Imported keys hold these numbers as digits, so a change needs a new import. */
const MAX_SYNONYM_NUMBER = 12;
const CARDINALS = SMALL_CARDINALS.slice(0, MAX_SYNONYM_NUMBER);
const ORDINALS = SMALL_ORDINALS.slice(0, MAX_SYNONYM_NUMBER);

function indexSynonyms(): Map<string, string[]> {
  const synonymsByWord = new Map<string, string[]>();
  for (const group of SYNONYM_GROUPS) {
    for (const word of group) {
      for (const synonym of group)
        appendToMultimap(synonymsByWord, word, synonym);
    }
  }
  return synonymsByWord;
}

const SYNONYMS_BY_WORD: ReadonlyMap<string, string[]> = indexSynonyms();

export function isStreetType(word: string): boolean {
  return STREET_TYPE_GROUPS.some(group => group.includes(word));
}

/** Dictation writes small numbers as words. Any other word is returned unchanged. */
export function convertCardinalToDigits(word: string): string {
  return CARDINALS.includes(word) ? String(CARDINALS.indexOf(word) + 1) : word;
}

/** Returns "5", "5th", "five" and "fifth" for any one of them. */
function getNumberSynonyms(word: string): string[] | undefined {
  const digits = /^([1-9]\d{0,3})(st|nd|rd|th)?$/.exec(
    convertCardinalToDigits(word)
  )?.[1];
  const value = digits ? Number(digits) : ORDINALS.indexOf(word) + 1;
  if (value === 0) return undefined;
  const spelledForms =
    value <= CARDINALS.length
      ? [CARDINALS[value - 1], ORDINALS[value - 1]]
      : [];
  return [String(value), formatOrdinal(value), ...spelledForms];
}

/** German abbreviates inside a compound: "Friedrichstr." for "Friedrichstraße". */
function getCompoundSynonyms(word: string): string[] | undefined {
  const stem = /^(.*)str(asse)?$/.exec(word)?.[1];
  return stem === undefined ? undefined : [`${stem}strasse`, `${stem}str`];
}

/** Returns `word` and its synonyms, the canonical form first. */
export function getSynonyms(word: string): string[] {
  return (
    SYNONYMS_BY_WORD.get(word) ??
    getNumberSynonyms(word) ??
    getCompoundSynonyms(word) ?? [word]
  );
}

/** Returns the key of `words` as they are spelled, then with each in its canonical form. */
export function listKeys(
  words: string[]
): [literal: string, canonical: string] {
  return [joinWords(words), joinWords(words.map(word => getSynonyms(word)[0]))];
}

/** Returns a key that is equal for "St. Mary's Rd" and "Saint Marys Road". */
export function getCanonicalKey(name: string): string {
  const [, canonicalKey] = listKeys(splitWords(name));
  return canonicalKey || name;
}
