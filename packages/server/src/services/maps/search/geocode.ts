// Finds places by text: within walking range, then with typos corrected, then
// on the whole map, then with fallbacks for text that still matches nothing.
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
import {
  addLeadingStreet,
  removeCommaSuffix,
  searchWithoutSuffix,
} from './localitySuffix';
import { isWholeNameTier, Tier } from './matchTiers';
import { extractDestination } from './padding';
import {
  addNumeralInterpretation,
  parseQuery,
  type ParsedQuery,
} from './parseQuery';
import { MAX_RESULT_COUNT, rankMatches } from './rankMatches';
import { findCorrections, removeMisspelledStopWords } from './spelling';
import { addStreetHouses, isPartialStreetMatch } from './streetHouses';
import { splitWords } from './words';

/** Nearer the poles, the walking range spans too many grid cells. */
const MAX_LOCAL_SEARCH_LATITUDE = 80;

/** Fits a full postal address, and bounds the cost of longer text. */
const MAX_FALLBACK_WORD_COUNT = 16;

function getWalkingArea(near: Point | undefined): Bounds | undefined {
  if (!near || Math.abs(near.lat) > MAX_LOCAL_SEARCH_LATITUDE) return undefined;
  return getBoundsAround(near, MAX_ROUTE_LENGTH_M);
}

async function findInexactMatches(
  map: ActiveMap,
  request: MatchRequest
): Promise<Match[]> {
  const matches = await findMatches(map, request);
  return matches.length > 0 && isPartialStreetMatch(matches[0])
    ? addStreetHouses(map, request, matches)
    : matches;
}

/** Corrects typos and adds interpretations only when nothing matches exactly. */
async function searchWithCorrections(
  map: ActiveMap,
  request: MatchRequest
): Promise<Match[]> {
  const matches = await findMatches(map, request);
  if (matches.some(match => match.tier === Tier.exact)) return matches;
  const corrections = await findCorrections(map, request.query.words);
  const query = addLeadingStreet(
    addNumeralInterpretation(request.query),
    matches
  );
  return findInexactMatches(map, { ...request, query, corrections });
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

async function searchQuery(
  map: ActiveMap,
  query: ParsedQuery,
  near: Point | undefined
): Promise<Match[]> {
  if (query.words.length === 0) return [];
  const area = getWalkingArea(near);
  const localMatches = area
    ? await searchWithCorrections(map, { query, near, area })
    : [];
  return localMatches.length > 0
    ? localMatches
    : searchWholeMap(map, { query, near });
}

/** Drops "teh" or an unusual request. Either can be part of a name, so the rest must match as words of a name. */
async function searchWithoutUnknownPadding(
  map: ActiveMap,
  request: MatchRequest
): Promise<Match[]> {
  const { words } = request.query;
  const remainingWords = removeMisspelledStopWords(extractDestination(words));
  if (remainingWords.length === words.length) return [];
  const query = addNumeralInterpretation(parseQuery(remainingWords));
  const matches = await findMatches(map, { ...request, query });
  return matches.filter(
    ({ tier }) => isWholeNameTier(tier) || tier === Tier.nameWords
  );
}

/** Yields the matches of each interpretation of `text`, the most literal first. */
async function* searchInterpretations(
  map: ActiveMap,
  { text, near }: GeocodeRequest,
  query: ParsedQuery
): AsyncGenerator<Match[]> {
  yield searchQuery(map, query, near);
  // The map often lacks the town, postcode or country that follows a comma.
  const leadingText = removeCommaSuffix(text);
  if (leadingText !== text)
    yield searchQuery(map, parseQuery(splitWords(leadingText)), near);
  const wordCount = query.words.length;
  if (wordCount < 2 || wordCount > MAX_FALLBACK_WORD_COUNT) return;
  const corrections = await findCorrections(map, query.words);
  // The fallbacks stay within walking range, which bounds the cost of a miss.
  const request = { query, corrections, near, area: getWalkingArea(near) };
  yield findInexactMatches(map, {
    ...request,
    query: addNumeralInterpretation(query),
    isContextInexact: true,
  });
  yield searchWithoutUnknownPadding(map, request);
  yield searchWithoutSuffix(map, request);
}

export async function geocodeText(
  map: ActiveMap,
  request: GeocodeRequest
): Promise<Place[]> {
  const query = parseQuery(splitWords(request.text));
  // A misspelled street without its house is less likely than any later interpretation.
  let weakMatches: Match[] = [];
  for await (const matches of searchInterpretations(map, request, query)) {
    if (matches.some(({ tier }) => tier < Tier.correctedStreetWords))
      return rankMatches(matches, query.words);
    if (weakMatches.length === 0) weakMatches = matches;
  }
  return rankMatches(weakMatches, query.words);
}
