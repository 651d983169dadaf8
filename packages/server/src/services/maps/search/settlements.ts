// Finds the cities, towns, villages and neighbourhoods that search words name.
import { getDistanceM, type Point } from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import { isStreetType } from './synonyms';
import { GLOBAL_SCOPE } from './tokens';
import { matchAny, matchKey } from './tsquery';
import { splitWords } from './words';

const MAX_SETTLEMENT_WORD_COUNT = 4;

/** How far from its mapped centre a place can be, and still be said to be in the settlement. */
const SETTLEMENT_RADII_M: Record<string, number> = {
  City: 25_000,
  Town: 5000,
  Village: 3000,
  Neighbourhood: 3000,
};
const SETTLEMENT_KINDS = Object.keys(SETTLEMENT_RADII_M);

interface WordRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

type Settlement = Point & { kind: string };

export interface SettlementMention extends WordRange {
  /** Every settlement of that name. */
  settlements: Settlement[];
}

/** Omits the first word, which belongs to the destination, and the "Newport" of "Newport Road". */
function listWordRanges(words: string[]): WordRange[] {
  const ranges: WordRange[] = [];
  for (let startIndex = 1; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(
      words.length,
      startIndex + MAX_SETTLEMENT_WORD_COUNT
    );
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
      if (!isStreetType(words.at(endIndex) ?? ''))
        ranges.push({ startIndex, endIndex });
    }
  }
  return ranges;
}

function matchGlobalKey(words: string[]): string {
  return matchKey({ words, scopes: [GLOBAL_SCOPE] });
}

/** Returns the mentions in the order of `words`, the longer of two at one index first. */
export async function findSettlementMentions(
  { pool, schema }: ActiveMap,
  words: string[]
): Promise<SettlementMention[]> {
  const ranges = listWordRanges(words);
  const kindFilter = matchAny(
    SETTLEMENT_KINDS.map(splitWords).map(matchGlobalKey)
  );
  const filters = ranges.map(
    ({ startIndex, endIndex }) =>
      `${matchGlobalKey(words.slice(startIndex, endIndex))}&${kindFilter}`
  );
  // `offset 0` stops the planner from flattening the join into a scan of the whole table.
  const { rows } = await pool.query<Settlement & { rangeIndex: number }>(
    `select (ordinal - 1)::integer as "rangeIndex", kind, lat, lon
     from unnest($1::tsquery[]) with ordinality as filters (tsquery, ordinal)
     cross join lateral (
       select kind, lat, lon from ${schema}.places where tokens @@ filters.tsquery offset 0
     ) matches
     where kind = any($2::text[])`,
    [filters, SETTLEMENT_KINDS]
  );
  return ranges
    .map((range, index) => ({
      ...range,
      settlements: rows.filter(row => row.rangeIndex === index),
    }))
    .filter(mention => mention.settlements.length > 0);
}

export function isInSettlement(
  point: Point,
  { settlements }: SettlementMention
): boolean {
  return settlements.some(
    settlement =>
      getDistanceM(point, settlement) <= SETTLEMENT_RADII_M[settlement.kind]
  );
}
