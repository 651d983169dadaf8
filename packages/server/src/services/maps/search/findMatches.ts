// Runs one search query against the `places` table.
import { getDistanceM, type Place, type Point } from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import { formatSqlBox, formatSqlPoint } from '../mercator';
import type { Bounds } from '../geometry';
import { findNearestPoint, type Shape } from '../shapes';
import {
  buildExactFilter,
  buildFullFilter,
  buildStreetFilter,
  buildTierQueries,
  Tier,
} from './matchTiers';
import type { ParsedQuery } from './parseQuery';
import { PLACE_COLUMNS } from './placeRows';
import { getCellScopes, GLOBAL_SCOPE } from './tokens';
import type { TypoTolerance } from './tsquery';

/** How many results a walker can be expected to listen to. */
export const LEADING_MATCH_COUNT = 3;
/** More than a page, since ranking can still reorder them. */
const MAX_MATCH_COUNT = 60;
/** A whole-map search ranks at most this many matches, so a common word cannot stall it. */
const MAX_WHOLE_MAP_CANDIDATE_COUNT = 2000;
/** A street's nearest point is sought on this many ways, nearest bounds first. */
const NEAREST_WAY_COUNT = 3;

const IS_STREET_SQL = 'street_id is not null';

export interface MatchRequest extends TypoTolerance {
  query: ParsedQuery;
  isExactOnly?: boolean;
  near: Point | undefined;
  /** Undefined searches the whole map. */
  area?: Bounds;
}

export interface Match {
  place: Place;
  tier: number;
  /** 0 when the searcher's position is unknown. */
  distanceM: number;
}

type MatchRow = Place & { tier: number; streetShapes: Shape[] };

/** A street is placed at its point nearest to the searcher. */
function convertRow(
  { tier, streetShapes, ...place }: MatchRow,
  near: Point | undefined
): Match {
  if (!near) return { place, tier, distanceM: 0 };
  const lines = streetShapes.flatMap(shape => shape.lines);
  const { lat, lon } =
    lines.length > 0 ? findNearestPoint({ lines, isArea: false }, near) : place;
  return {
    place: { ...place, lat, lon },
    tier,
    distanceM: getDistanceM(near, { lat, lon }),
  };
}

/** Returns the SQL that selects the matches, and the SQL of their tier. `bind` adds a query parameter. */
function buildMatchSql(
  request: MatchRequest,
  bind: (tsquery: string) => string
): { filterSql: string; tierSql: string } {
  const { query, isExactOnly, area } = request;
  const scopes = area ? getCellScopes(area) : [GLOBAL_SCOPE];
  const filter = isExactOnly
    ? buildExactFilter(query, scopes)
    : buildFullFilter(query, scopes, request);
  const filterSql = `tokens @@ (select ${bind(filter)})`;
  const tierCases = buildTierQueries(query, request)
    .map(
      ({ tier, tsquery, isStreetOnly }) =>
        `when ${isStreetOnly ? `${IS_STREET_SQL} and` : ''} tokens @@ ${bind(tsquery)} then ${tier}`
    )
    .join(' ');
  const streetFilter = buildStreetFilter(query, scopes, request);
  if (!streetFilter) {
    return {
      filterSql,
      tierSql: `case ${tierCases} else ${Tier.correctedWords} end`,
    };
  }
  return {
    filterSql: `(${filterSql} or ${IS_STREET_SQL} and tokens @@ (select ${bind(streetFilter)}))`,
    tierSql: `case ${tierCases} when ${filterSql} then ${Tier.correctedWords} else ${Tier.correctedStreetWords} end`,
  };
}

/** The first match is in the best tier. */
export async function findMatches(
  { pool, schema }: ActiveMap,
  request: MatchRequest
): Promise<Match[]> {
  const { near, area } = request;
  const parameters = [
    near ? formatSqlPoint(near) : null,
    area ? formatSqlBox(area) : null,
    area ? null : MAX_WHOLE_MAP_CANDIDATE_COUNT,
  ];
  const { filterSql, tierSql } = buildMatchSql(
    request,
    tsquery => `$${parameters.push(tsquery)}::tsquery`
  );
  // Ranking can promote the nearest matches of any tier, so the limit must keep them.
  const leadingOrderSql = area
    ? `row_number() over (partition by tier order by distance, provider_id) > ${LEADING_MATCH_COUNT},`
    : '';
  // The subselects hide the filters and $3 from the planner, which overestimates
  // a tsquery with many alternatives and would scan the whole table.
  const { rows } = await pool.query<MatchRow>(
    `select ${PLACE_COLUMNS}, tier, array(
       select shape from ${schema}.ways
       where street_id = matches.street_id and $1::point is not null
       order by bounds <-> $1::point limit ${NEAREST_WAY_COUNT}
     ) as "streetShapes"
     from (
       select * from (
         select *, ${tierSql} as tier, bounds <-> $1::point as distance
         from ${schema}.places
         where ${filterSql} and ($2::box is null or bounds && $2::box)
         limit (select $3::integer)
       ) candidates
       order by ${leadingOrderSql} tier, distance, provider_id
       limit ${MAX_MATCH_COUNT}
     ) matches`,
    parameters
  );
  return rows.map(row => convertRow(row, near));
}
