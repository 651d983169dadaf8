// Grades how well a place matches a query. Distance orders places within a tier.
import type { ParsedQuery } from './parseQuery';
import {
  getHouseNumberScope,
  getRelatedNumberScope,
  GLOBAL_SCOPE,
} from './tokens';
import {
  matchAny,
  matchCorrectedContext,
  matchCorrectedKey,
  matchKey,
  matchKeyPrefix,
  matchNameWords,
  matchPartialWords,
  matchWords,
  type Phrase,
  type TypoTolerance,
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
  streetKey: 4,
  /** "999 mill street": Old Mill Street. */
  streetWords: 5,
  /** "central lib": Central Library. */
  keyPrefix: 6,
  /** "cent lib": Central Library. */
  wordPrefixes: 7,
  /** "999 mill stre": Mill Street. */
  streetPrefixes: 8,
  /** "centrl library": Central Library. */
  correctedKey: 9,
  /** "pharmacy mill stret": a pharmacy on Mill Street. */
  correctedContext: 10,
  /** "12 mill stret": 12A Mill Street. */
  correctedRelatedNumber: 11,
  /** "999 mill stret": Mill Street. */
  correctedStreetKey: 12,
  /** "centrl librery": Newport Central Library. */
  correctedWords: 13,
  /** "999 mlil stret": Mill Street. */
  correctedStreetWords: 14,
} as const;

const WHOLE_NAME_TIERS: number[] = [
  Tier.exact,
  Tier.streetKey,
  Tier.correctedKey,
  Tier.correctedStreetKey,
];

/** These ignore the house number, so only a street can match in them. */
const STREET_ONLY_TIERS: number[] = [
  Tier.streetWords,
  Tier.streetPrefixes,
  Tier.correctedStreetKey,
];

export interface TierQuery {
  tier: number;
  tsquery: string;
  isStreetOnly: boolean;
}

interface Phrases {
  verbatim: Phrase;
  /** The text as a name or kind, and as each possible address. */
  direct: Phrase[];
  relatedNumbers: Phrase[];
  streets: Phrase[];
}

export function isWholeNameTier(tier: number): boolean {
  return WHOLE_NAME_TIERS.includes(tier);
}

function listPhrases(
  { words, numeralWords, verbatimWords, addresses, streets }: ParsedQuery,
  scopes: string[]
): Phrases {
  return {
    verbatim: { words: verbatimWords, scopes },
    direct: [
      { words, scopes },
      ...(numeralWords ? [{ words: numeralWords, scopes }] : []),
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
    streets: streets.map(streetWords => ({ words: streetWords, scopes })),
  };
}

/** One word is too little of a street's name: "Pier 17" is not on Pier Road. */
function hasSeveralWords({ words }: Phrase): boolean {
  return words.length > 1;
}

/** Returns the tsquery that selects the exact matches within `scopes`. */
export function buildExactFilter(query: ParsedQuery, scopes: string[]): string {
  const { verbatim, direct } = listPhrases(query, scopes);
  return matchAny([verbatim, ...direct].map(matchKey));
}

/** Returns the tsquery that selects every match within `scopes`, except those of `buildStreetFilter`. */
export function buildFullFilter(
  query: ParsedQuery,
  scopes: string[],
  tolerance: TypoTolerance
): string {
  const { verbatim, direct, relatedNumbers, streets } = listPhrases(
    query,
    scopes
  );
  return matchAny([
    ...[verbatim, ...direct, ...relatedNumbers, ...streets].map(matchKey),
    ...direct.map(matchKeyPrefix),
    ...[...direct, ...relatedNumbers].map(phrase =>
      matchPartialWords(phrase, tolerance)
    ),
    matchCorrectedKey(verbatim, tolerance),
  ]);
}

/**
 * Returns the tsquery that selects the streets that an address names inexactly.
 * It is undefined without `corrections`, so an exact match never pays for it.
 */
export function buildStreetFilter(
  query: ParsedQuery,
  scopes: string[],
  tolerance: TypoTolerance
): string | undefined {
  if (!tolerance.corrections || query.streets.length === 0) return undefined;
  const { streets } = listPhrases(query, scopes);
  return matchAny([
    ...streets.map(phrase => matchCorrectedKey(phrase, tolerance)),
    ...streets
      .filter(hasSeveralWords)
      .map(phrase => matchPartialWords(phrase, tolerance)),
  ]);
}

/** Returns the tiers' tsqueries, best first. The last two tiers take each filter's other matches. */
export function buildTierQueries(
  query: ParsedQuery,
  tolerance: TypoTolerance
): TierQuery[] {
  const { verbatim, direct, relatedNumbers, streets } = listPhrases(query, [
    GLOBAL_SCOPE,
  ]);
  const { corrections, isContextInexact } = tolerance;
  const inexactStreets = corrections ? streets.filter(hasSeveralWords) : [];
  const inexactNumbers = corrections ? relatedNumbers : [];
  const expressionsByTier = {
    [Tier.exact]: [verbatim, ...direct].map(matchKey),
    [Tier.nameWords]: direct.map(matchNameWords),
    [Tier.contextWords]: direct.map(matchWords),
    [Tier.relatedNumber]: [
      ...relatedNumbers.map(matchKey),
      ...relatedNumbers.map(matchWords),
    ],
    [Tier.streetKey]: streets.map(matchKey),
    [Tier.streetWords]: inexactStreets.map(matchWords),
    [Tier.keyPrefix]: direct.map(matchKeyPrefix),
    [Tier.wordPrefixes]: [
      ...direct.map(phrase => matchPartialWords(phrase)),
      ...inexactNumbers.map(matchKeyPrefix),
    ],
    [Tier.streetPrefixes]: inexactStreets.map(phrase =>
      matchPartialWords(phrase)
    ),
    [Tier.correctedKey]: [verbatim, ...direct].map(phrase =>
      matchCorrectedKey(phrase, tolerance)
    ),
    [Tier.correctedContext]: isContextInexact
      ? direct.map(phrase => matchCorrectedContext(phrase, tolerance))
      : [],
    [Tier.correctedRelatedNumber]: inexactNumbers.map(phrase =>
      matchCorrectedKey(phrase, tolerance)
    ),
    [Tier.correctedStreetKey]: corrections
      ? streets.map(phrase => matchCorrectedKey(phrase, tolerance))
      : [],
  };
  return Object.entries(expressionsByTier)
    .filter(([, expressions]) => expressions.length > 0)
    .map(([tier, expressions]) => ({
      tier: Number(tier),
      tsquery: matchAny(expressions),
      isStreetOnly: STREET_ONLY_TIERS.includes(Number(tier)),
    }));
}
