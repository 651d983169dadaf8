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
import { findMatches, type Match } from './findMatches';
import { Tier } from './matchTiers';
import { parseQuery } from './parseQuery';
import { rankMatches } from './rankMatches';
import { findCorrections } from './spelling';

/** Nearer the poles, the walking range spans too many grid cells. */
const MAX_LOCAL_SEARCH_LATITUDE = 80;

function getWalkingArea(near: Point | undefined): Bounds | undefined {
  if (!near || Math.abs(near.lat) > MAX_LOCAL_SEARCH_LATITUDE) return undefined;
  return getBoundsAround(near, MAX_ROUTE_LENGTH_M);
}

async function searchText(
  map: ActiveMap,
  text: string,
  near: Point | undefined
): Promise<Match[]> {
  const query = parseQuery(text);
  if (query.words.length === 0) return [];
  const request = { query, near, area: getWalkingArea(near) };

  const literalMatches = await findMatches(map, {
    ...request,
    corrections: new Map(),
  });
  if (literalMatches.some(match => match.tier === Tier.exact))
    return literalMatches;

  const corrections = await findCorrections(map, query.words);
  const matches = await findMatches(map, { ...request, corrections });
  if (matches.length > 0 || !request.area) return matches;

  return findMatches(map, { ...request, corrections, area: undefined });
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
