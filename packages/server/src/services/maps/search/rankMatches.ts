// Orders matches for a walker who hears them one at a time.
import type { Place } from '@noonward/shared';
import { isAncillaryKind } from '../spokenKinds';
import { LEADING_MATCH_COUNT, type Match } from './findMatches';
import { findNamedKind } from './kindNames';
import { isWholeNameTier, Tier } from './matchTiers';

export const MAX_RESULT_COUNT = 20;

/** Puts a place before the bus stop or car park that is named after it. */
const ANCILLARY_PENALTY_M = 200;

const SHORT_WALK_M = 1000;

/** The tier in which a match beyond SHORT_WALK_M competes by distance. */
const DEMOTED_TIERS: Partial<Record<number, number>> = {
  [Tier.exact]: Tier.nameWords,
  [Tier.streetKey]: Tier.streetWords,
  [Tier.keyPrefix]: Tier.correctedWords,
  [Tier.wordPrefixes]: Tier.correctedWords,
  [Tier.correctedKey]: Tier.correctedWords,
  [Tier.correctedStreetKey]: Tier.correctedStreetWords,
};

function isAncillary({ place }: Match): boolean {
  return isAncillaryKind(place.kind ?? '');
}

/** A search for a stop or a cash machine itself penalizes none. */
function penalizeAncillaryMatches(matches: Match[], words: string[]): Match[] {
  if (isAncillaryKind(findNamedKind(words) ?? '')) return matches;
  return matches.map(match =>
    isAncillary(match)
      ? { ...match, distanceM: match.distanceM + ANCILLARY_PENALTY_M }
      : match
  );
}

function compareMatches(first: Match, second: Match): number {
  return first.tier - second.tier || first.distanceM - second.distanceM;
}

/** Text that matches as whole words probably has no typo, so its weakest interpretations are noise. */
function removeUnlikelyMatches(matches: Match[]): Match[] {
  if (matches.every(({ tier }) => tier >= Tier.keyPrefix)) return matches;
  return matches.filter(
    ({ tier }) => tier <= Tier.correctedKey && tier !== Tier.streetPrefixes
  );
}

/** Keeps distant "Tesco" branches, except the first, from preceding a nearer "Tesco Express". */
function demoteDistantMatches(sortedMatches: Match[]): Match[] {
  const bestMatch = sortedMatches.find(match => !isAncillary(match));
  return sortedMatches.map(match =>
    match !== bestMatch && match.distanceM > SHORT_WALK_M
      ? { ...match, tier: DEMOTED_TIERS[match.tier] ?? match.tier }
      : match
  );
}

/** Moves `place` up, if necessary, into the first LEADING_MATCH_COUNT. */
function promotePlace(places: Place[], place: Place): Place[] {
  const index = places.indexOf(place);
  return places
    .toSpliced(index, 1)
    .toSpliced(Math.min(index, LEADING_MATCH_COUNT - 1), 0, place);
}

export function rankMatches(matches: Match[], queryWords: string[]): Place[] {
  const sortedMatches = penalizeAncillaryMatches(
    removeUnlikelyMatches(matches),
    queryWords
  ).toSorted(compareMatches);
  const wholeNameMatch = sortedMatches.find(({ tier }) =>
    isWholeNameTier(tier)
  );
  const places = demoteDistantMatches(sortedMatches)
    .sort(compareMatches)
    .map(match => match.place);
  return (
    wholeNameMatch ? promotePlace(places, wholeNameMatch.place) : places
  ).slice(0, MAX_RESULT_COUNT);
}
