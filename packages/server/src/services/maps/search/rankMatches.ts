// Orders matches for a walker who hears them one at a time.
import type { Place } from '@noonward/shared';
import { isAncillaryKind } from '../spokenKinds';
import type { Match } from './findMatches';
import { Tier } from './matchTiers';

export const MAX_RESULT_COUNT = 20;

/** Puts a place before the bus stop or car park that is named after it. */
const ANCILLARY_PENALTY_M = 200;

const LEADING_EXACT_MATCH_COUNT = 3;
const SHORT_WALK_M = 2000;

function getRankingDistanceM({ place, distanceM }: Match): number {
  return (
    distanceM + (isAncillaryKind(place.kind ?? '') ? ANCILLARY_PENALTY_M : 0)
  );
}

function compareMatches(first: Match, second: Match): number {
  return (
    first.tier - second.tier ||
    getRankingDistanceM(first) - getRankingDistanceM(second)
  );
}

/** Keeps a long run of distant "Tesco" from burying the "Tesco Express" next door. */
function demoteDistantMatch(match: Match, index: number): Match {
  const isDemoted =
    match.tier === Tier.exact &&
    index >= LEADING_EXACT_MATCH_COUNT &&
    match.distanceM > SHORT_WALK_M;
  return isDemoted ? { ...match, tier: Tier.nameWords } : match;
}

export function rankMatches(matches: Match[]): Place[] {
  const strongMatches = matches.filter(
    match => match.tier < Tier.correctedWords
  );
  return (strongMatches.length > 0 ? strongMatches : matches)
    .toSorted(compareMatches)
    .map(demoteDistantMatch)
    .sort(compareMatches)
    .slice(0, MAX_RESULT_COUNT)
    .map(match => match.place);
}
