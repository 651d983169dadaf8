// Grades how well a place matches a query. Distance orders places within a tier.
import type { ParsedQuery } from './parseQuery';
import {
  getHouseNumberScope,
  getRelatedNumberScope,
  GLOBAL_SCOPE,
} from './tokens';
import {
  matchAny,
  matchCorrectedKey,
  matchKey,
  matchKeyPrefix,
  matchNameWords,
  matchPartialWords,
  matchWords,
  type Corrections,
  type Phrase,
} from './tsquery';

/** Best first. Each comment gives a query and what it matches in that tier. */
export const Tier = {
  /** "tesco": Tesco. "pharmacy": any pharmacy. "12 mill st": 12 Mill Street. */
  exact: 0,
  /** "tesco": Tesco Express. */
  nameWords: 1,
  /** "pharmacy mill street": a pharmacy on Mill Street. */
  contextWords: 2,
  /** "12 mill st": 12A Mill Street, or 10-14 Mill Street. */
  relatedNumber: 3,
  /** "999 mill street": Mill Street. */
  streetOnly: 4,
  /** "central lib": Central Library. */
  keyPrefix: 5,
  /** "cent lib": Central Library. */
  wordPrefixes: 6,
  /** "centrl library": Central Library. */
  correctedKey: 7,
  /** "centrl librery": Newport Central Library. */
  correctedWords: 8,
} as const;

interface Phrases {
  verbatim: Phrase;
  /** The text as a name or kind, and as each possible address. */
  direct: Phrase[];
  relatedNumbers: Phrase[];
  streets: Phrase[];
}

function listPhrases(
  { words, verbatimWords, addresses }: ParsedQuery,
  scopes: string[]
): Phrases {
  return {
    verbatim: { words: verbatimWords, scopes },
    direct: [
      { words, scopes },
      ...addresses.map(({ numberKey, streetWords }) => ({
        words: streetWords,
        scopes: [getHouseNumberScope(numberKey)],
      })),
    ],
    relatedNumbers: addresses.map(({ numberKey, streetWords }) => ({
      words: streetWords,
      scopes: [
        getRelatedNumberScope(numberKey),
        getHouseNumberScope(numberKey.replace(/\p{L}+$/u, '')),
      ],
    })),
    streets: addresses.map(({ streetWords }) => ({
      words: streetWords,
      scopes,
    })),
  };
}

/** Returns the tsquery that selects the exact matches within `scopes`. */
export function buildExactFilter(query: ParsedQuery, scopes: string[]): string {
  const { verbatim, direct } = listPhrases(query, scopes);
  return matchAny([verbatim, ...direct].map(matchKey));
}

/** Returns the tsquery that selects the matches of every tier within `scopes`. */
export function buildFullFilter(
  query: ParsedQuery,
  scopes: string[],
  corrections: Corrections
): string {
  const { verbatim, direct, relatedNumbers, streets } = listPhrases(
    query,
    scopes
  );
  return matchAny([
    ...[verbatim, ...direct, ...relatedNumbers, ...streets].map(matchKey),
    ...direct.map(matchKeyPrefix),
    ...[...direct, ...relatedNumbers].map(phrase =>
      matchPartialWords(phrase, corrections)
    ),
    ...[verbatim, ...streets].map(phrase =>
      matchCorrectedKey(phrase, corrections)
    ),
  ]);
}

/** Returns a tsquery for each tier but the last, which takes every other match. */
export function buildTierQueries(
  query: ParsedQuery,
  corrections: Corrections
): string[] {
  const { verbatim, direct, relatedNumbers, streets } = listPhrases(query, [
    GLOBAL_SCOPE,
  ]);
  const expressionsByTier = {
    [Tier.exact]: [verbatim, ...direct].map(matchKey),
    [Tier.nameWords]: direct.map(matchNameWords),
    [Tier.contextWords]: direct.map(matchWords),
    [Tier.relatedNumber]: [
      ...relatedNumbers.map(matchKey),
      ...relatedNumbers.map(matchWords),
    ],
    [Tier.streetOnly]: streets.map(matchKey),
    [Tier.keyPrefix]: direct.map(matchKeyPrefix),
    [Tier.wordPrefixes]: direct.map(phrase => matchPartialWords(phrase)),
    [Tier.correctedKey]: [verbatim, ...direct].map(phrase =>
      matchCorrectedKey(phrase, corrections)
    ),
  };
  return Object.values(expressionsByTier).map(matchAny);
}
