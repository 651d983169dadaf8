// Searches text that ends in a town, postcode or country which the index lacks for the place.
import type { ActiveMap } from '../activeMap';
import { findMatches, type Match, type MatchRequest } from './findMatches';
import { findNamedKind } from './kindNames';
import { isWholeNameTier, Tier } from './matchTiers';
import { isRequestWord } from './padding';
import {
  addNumeralInterpretation,
  parseQuery,
  removeUnits,
  type ParsedQuery,
} from './parseQuery';
import {
  findSettlementMentions,
  isInSettlement,
  type SettlementMention,
} from './settlements';
import { addStreetHouses } from './streetHouses';
import { getCanonicalKey, isStreetType } from './synonyms';
import { splitWords, startsWithDigit } from './words';

/** As in "Queens Village New York 11428 United States". Each word costs a query. */
const MAX_SUFFIX_WORD_COUNT = 7;

/** A numeric postcode, or the first half of one such as "NP20 1JB". */
const POSTCODE_PATTERN = /^(\d{4,}|[a-z]{1,2}\d[a-z\d]?)$/;

function hasNameWord(text: string): boolean {
  return removeUnits(splitWords(text)).some(
    word => !startsWithDigit(word) && !isRequestWord(word)
  );
}

/** Cuts "Via Roma, 12, Milano, Italia" to "Via Roma, 12": up to the first part with a name, and a number after it. */
export function removeCommaSuffix(text: string): string {
  const parts = text.split(',');
  const nameIndex = Math.max(parts.findIndex(hasNameWord), 0);
  const hasNumber = /^\s*\d\S*$/.test(parts.at(nameIndex + 1) ?? '');
  return parts.slice(0, nameIndex + (hasNumber ? 2 : 1)).join(',');
}

/** "Jamaica Avenue Queens" matches Queens Plaza on Jamaica Avenue, but can also mean that street. */
export function addLeadingStreet(
  query: ParsedQuery,
  matches: Match[]
): ParsedQuery {
  const addressKeys = matches
    .filter(match => match.tier === Tier.contextWords)
    .map(match => getCanonicalKey(match.place.address));
  if (addressKeys.length === 0) return query;
  const streetWords = query.words
    .map((_, index) => query.words.slice(0, index))
    .slice(1)
    .findLast(words => {
      const streetKey = getCanonicalKey(words.join(' '));
      return addressKeys.some(key => key.endsWith(streetKey));
    });
  return streetWords
    ? { ...query, streets: [...query.streets, streetWords] }
    : query;
}

function isStreetOrAddress({ place }: Match): boolean {
  return /^(street|address)\//.test(place.id);
}

/** A locality has no street type, and does not end in a kind as "Mill Street dentist" does. */
function canBeLocality(words: string[]): boolean {
  return (
    !words.some(isStreetType) &&
    !words.some((_, index) => findNamedKind(words.slice(index)))
  );
}

/** Returns the test for a match of the words before `suffixIndex`, or undefined if none can pass. */
function createMatchFilter(
  words: string[],
  suffixIndex: number,
  mentions: SettlementMention[]
): ((match: Match) => boolean) | undefined {
  const isKnownLocality =
    POSTCODE_PATTERN.test(words[suffixIndex]) ||
    mentions.some(({ startIndex }) => startIndex === suffixIndex);
  if (!isKnownLocality && !canBeLocality(words.slice(suffixIndex)))
    return undefined;
  const precedingMention = mentions.find(
    ({ endIndex }) => endIndex === suffixIndex
  );
  const mention =
    mentions.find(({ startIndex }) => startIndex >= suffixIndex) ??
    precedingMention;
  return match => {
    if (mention && !isInSettlement(match.place, mention)) return false;
    const isWholeName = isWholeNameTier(match.tier);
    const hasWholeWords = suffixIndex > 1 && match.tier < Tier.keyPrefix;
    if (isKnownLocality || precedingMention)
      return isWholeName || hasWholeWords;
    // Unknown words can be the rest of a name: "Red Dragon" is not the café Red.
    return (
      isStreetOrAddress(match) &&
      (isWholeName || (hasWholeWords && isStreetType(words[suffixIndex - 1])))
    );
  };
}

/** Drops the fewest trailing words that leave a reliable match. */
export async function searchWithoutSuffix(
  map: ActiveMap,
  request: MatchRequest
): Promise<Match[]> {
  const { words } = request.query;
  const mentions = await findSettlementMentions(map, words);
  const minSuffixIndex = Math.max(words.length - MAX_SUFFIX_WORD_COUNT, 1);
  for (let index = words.length - 1; index >= minSuffixIndex; index--) {
    const isReliable = createMatchFilter(words, index, mentions);
    if (!isReliable) continue;
    const query = addNumeralInterpretation(parseQuery(words.slice(0, index)));
    const matches = await findMatches(map, { ...request, query });
    if (matches.some(isReliable))
      return addStreetHouses(
        map,
        { ...request, query },
        matches.filter(isReliable)
      );
  }
  return [];
}
