// Finds places by text: within walking range, then with typos corrected, then
// on the whole map.
import {
  MAX_ROUTE_LENGTH_M,
  type GeocodeRequest,
  type Place,
  type Point,
} from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import type { Bounds } from '../geometry';
import { getBoundsAround } from '../shapes';
import { findMatches, type Match, type MatchRequest } from './findMatches';
import { Tier } from './matchTiers';
import { parseQuery } from './parseQuery';
import { MAX_RESULT_COUNT, rankMatches } from './rankMatches';
import { findCorrections } from './spelling';

/** Nearer the poles, the walking range spans too many grid cells. */
const MAX_LOCAL_SEARCH_LATITUDE = 80;

function getWalkingArea(near: Point | undefined): Bounds | undefined {
  if (!near || Math.abs(near.lat) > MAX_LOCAL_SEARCH_LATITUDE) return undefined;
  return getBoundsAround(near, MAX_ROUTE_LENGTH_M);
}

/** Corrects typos only when nothing matches exactly. */
async function searchWithCorrections(
  map: ActiveMap,
  request: MatchRequest
): Promise<Match[]> {
  const matches = await findMatches(map, request);
  if (matches.some(match => match.tier === Tier.exact)) return matches;
  const corrections = await findCorrections(map, request.query.words);
  return findMatches(map, { ...request, corrections });
}

/** Exact matches get a query of their own, since the full one can be cut short. */
async function searchWholeMap(
  map: ActiveMap,
  request: MatchRequest
): Promise<Match[]> {
  const exactMatches = await findMatches(map, {
    ...request,
    isExactOnly: true,
  });
  if (exactMatches.length === 0) return searchWithCorrections(map, request);
  if (exactMatches.length >= MAX_RESULT_COUNT) return exactMatches;
  const matches = await findMatches(map, request);
  return [
    ...exactMatches,
    ...matches.filter(match => match.tier !== Tier.exact),
  ];
}

async function searchText(
  map: ActiveMap,
  text: string,
  near: Point | undefined
): Promise<Match[]> {
  const query = parseQuery(text);
  if (query.words.length === 0) return [];
  const area = getWalkingArea(near);
  const localMatches = area
    ? await searchWithCorrections(map, { query, near, area })
    : [];
  return localMatches.length > 0
    ? localMatches
    : searchWholeMap(map, { query, near });
}

/** Cuts "Via Roma, 12, Milano, Italia" to "Via Roma, 12": the first part with a word, and a number beside it. */
function removeLocality(text: string): string {
  return /^(\d[^,\s]*,)?[^,]*(,\s*\d[^,\s]*(?=,|$))?/.exec(text)?.[0] ?? text;
}

export async function geocodeText(
  map: ActiveMap,
  { text, near }: GeocodeRequest
): Promise<Place[]> {
  // The map often lacks the town, postcode or country that follows a comma.
  for (const candidateText of new Set([text, removeLocality(text)])) {
    const matches = await searchText(map, candidateText, near);
    if (matches.length > 0) return rankMatches(matches);
  }
  return [];
}
