// Finds a house through its street, when the text has a town or postcode that
// the index holds for the street but not for the house.
import type { Point } from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import { findMatches, type Match, type MatchRequest } from './findMatches';
import { Tier } from './matchTiers';
import { getSynonyms } from './synonyms';
import { splitWords } from './words';

export function isPartialStreetMatch({ tier }: Match): boolean {
  return tier === Tier.streetWords || tier === Tier.streetPrefixes;
}

/** Ignores postcodes. Rejects "11 217th Street" as the street of "94-11 217th Street". */
function hasSameNumbers(firstWords: string[], secondWords: string[]): boolean {
  const [firstNumbers, secondNumbers] = [firstWords, secondWords].map(words =>
    words
      .map(word => getSynonyms(word)[0])
      .filter(word => /^\d{1,3}$/.test(word))
      .join()
  );
  return firstNumbers === secondNumbers;
}

async function filterHousesOnStreets(
  { pool, schema }: ActiveMap,
  houses: Match[],
  streets: Match[]
): Promise<Match[]> {
  const { rows } = await pool.query<Point>(
    `select lat, lon from ${schema}.street_addresses
     where street_id = any(array(select street_id from ${schema}.places where provider_id = any($1::text[])))
       and name = any($2::text[])`,
    [
      streets.map(street => street.place.id),
      houses.map(house => house.place.name),
    ]
  );
  return houses.filter(({ place }) =>
    rows.some(({ lat, lon }) => lat === place.lat && lon === place.lon)
  );
}

/** Adds the houses with the query's number on the partial street matches that have the first one's name. */
export async function addStreetHouses(
  map: ActiveMap,
  { query, near, area }: MatchRequest,
  matches: Match[]
): Promise<Match[]> {
  const streets = matches.filter(isPartialStreetMatch);
  if (streets.length === 0) return matches;
  const streetWords = splitWords(streets[0].place.name);
  const addresses = query.addresses
    .filter(address => hasSameNumbers(address.streetWords, streetWords))
    .map(({ numberKey }) => ({ numberKey, streetWords }));
  const candidates = await findMatches(map, {
    query: { ...query, addresses, streets: [] },
    near,
    area,
  });
  const houses = await filterHousesOnStreets(map, candidates, streets);
  const houseIds = new Set(houses.map(house => house.place.id));
  return [...houses, ...matches.filter(match => !houseIds.has(match.place.id))];
}
