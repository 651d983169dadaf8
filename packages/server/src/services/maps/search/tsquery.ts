// Builds tsquery expressions that match a phrase against the index's tokens.
import { getSynonyms, isStreetType, listKeys } from './synonyms';
import { formatContextToken, formatKeyToken, formatWordToken } from './tokens';
import { isUnspacedWord } from './words';

/** A longer phrase matches only as a whole name, which bounds a query's size. */
const MAX_MATCHED_WORD_COUNT = 10;

const MIN_PREFIX_LENGTH = 2;

/** No token has this form. */
const MATCH_NOTHING = "'!'";

export type Corrections = ReadonlyMap<string, string[]>;

export interface TypoTolerance {
  corrections?: Corrections;
  /** Allows a prefix or a correction in the context too. This is slow, since context tokens have no scope. */
  isContextInexact?: boolean;
}

export interface Phrase {
  words: string[];
  scopes: string[];
}

export function matchAny(expressions: string[]): string {
  return expressions.length > 0
    ? `(${[...new Set(expressions)].join('|')})`
    : MATCH_NOTHING;
}

function matchEachWord(
  words: string[],
  listAlternatives: (word: string) => string[]
): string {
  if (words.length > MAX_MATCHED_WORD_COUNT) return MATCH_NOTHING;
  return `(${words.map(word => matchAny(listAlternatives(word))).join('&')})`;
}

/** "1" is not the start of "12", and one letter would match too much. */
function canBePrefix(text: string): boolean {
  return (
    isUnspacedWord(text) ||
    (text.length >= MIN_PREFIX_LENGTH && !/\d$/.test(text))
  );
}

function listKeyTokens(scopes: string[], keys: string[]): string[] {
  return scopes.flatMap(scope => keys.map(key => formatKeyToken(scope, key)));
}

function listWordTokens(scopes: string[], words: string[]): string[] {
  return scopes.flatMap(scope =>
    words.map(word => formatWordToken(scope, word))
  );
}

/** The phrase is a whole name or kind. */
export function matchKey({ words, scopes }: Phrase): string {
  return matchAny(listKeyTokens(scopes, listKeys(words)));
}

/** The phrase is the start of a name or kind. */
export function matchKeyPrefix({ words, scopes }: Phrase): string {
  const keys = listKeys(words).filter(canBePrefix);
  return matchAny(listKeyTokens(scopes, keys).map(token => `${token}:*`));
}

/** The phrase is a whole name or kind once one word is corrected. */
export function matchCorrectedKey(
  { words, scopes }: Phrase,
  { corrections }: TypoTolerance
): string {
  const correctedPhrases = words.flatMap((word, index) =>
    (corrections?.get(word) ?? []).map(correction =>
      words.with(index, correction)
    )
  );
  return matchAny(listKeyTokens(scopes, correctedPhrases.flatMap(listKeys)));
}

/** Every word is a whole word of a name. */
export function matchNameWords({ words, scopes }: Phrase): string {
  return matchEachWord(words, word =>
    listWordTokens(scopes, getSynonyms(word)).map(token => `${token}:A`)
  );
}

function listContextTokens(word: string): string[] {
  return getSynonyms(word).map(formatContextToken);
}

function listSpellings(
  word: string,
  corrections: Corrections | undefined
): string[] {
  return [...getSynonyms(word), ...(corrections?.get(word) ?? [])];
}

/** A context prefix reads the whole map's entries, so only an incomplete last word is one. */
function listInexactContextTokens(
  word: string,
  { words }: Phrase,
  corrections: Corrections | undefined
): string[] {
  const tokens = listSpellings(word, corrections).map(formatContextToken);
  const isPrefix =
    word === words.at(-1) && canBePrefix(word) && !isStreetType(word);
  return isPrefix ? [...tokens, `${formatContextToken(word)}:*`] : tokens;
}

/** Every word matches by `listTokens` or by `listContext`, and not all by `listContext`. */
function matchWithContext(
  words: string[],
  listTokens: (word: string) => string[],
  listContext: (word: string) => string[]
): string {
  const allWords = matchEachWord(words, word => [
    ...listTokens(word),
    ...listContext(word),
  ]);
  return allWords === MATCH_NOTHING
    ? MATCH_NOTHING
    : `(${allWords}&${matchAny(words.flatMap(listTokens))})`;
}

function matchWholeWords(
  { words, scopes }: Phrase,
  listContext: (word: string) => string[]
): string {
  return matchWithContext(
    words,
    word => listWordTokens(scopes, getSynonyms(word)),
    listContext
  );
}

/** Every word is a whole word of the name, the kind or the context. */
export function matchWords(phrase: Phrase): string {
  return matchWholeWords(phrase, listContextTokens);
}

/** As `matchWords`, but one word of the context is a prefix or has one of `corrections`. */
export function matchCorrectedContext(
  phrase: Phrase,
  { corrections }: TypoTolerance
): string {
  return matchAny(
    phrase.words.map(inexactWord =>
      matchWholeWords(phrase, word =>
        word === inexactWord
          ? listInexactContextTokens(word, phrase, corrections)
          : listContextTokens(word)
      )
    )
  );
}

/** As `matchWords`, but a word can also be a prefix or have one of `corrections`. */
export function matchPartialWords(
  phrase: Phrase,
  { corrections, isContextInexact }: TypoTolerance = {}
): string {
  const { words, scopes } = phrase;
  return matchWithContext(
    words,
    word => [
      ...listWordTokens(scopes, listSpellings(word, corrections)),
      ...listWordTokens(scopes, canBePrefix(word) ? [word] : []).map(
        token => `${token}:*`
      ),
    ],
    word =>
      isContextInexact
        ? listInexactContextTokens(word, phrase, corrections)
        : listContextTokens(word)
  );
}
