// Runs one search query against the `places` table.
import { getDistanceM, type Place, type Point } from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import { formatSqlBox, formatSqlPoint } from '../mercator';
import type { Bounds } from '../geometry';
import { findNearestPoint, type Shape } from '../shapes';
import {
  buildExactFilter,
  buildFullFilter,
  buildTierQueries,
  Tier,
} from './matchTiers';
import type { ParsedQuery } from './parseQuery';
import { PLACE_COLUMNS } from './placeRows';
import { getCellScopes, GLOBAL_SCOPE } from './tokens';
import type { Corrections } from './tsquery';

/** More than a page, since ranking can still reorder them. */
const MAX_MATCH_COUNT = 60;
/** A whole-map search ranks at most this many matches, so a common word cannot stall it. */
const MAX_WHOLE_MAP_CANDIDATE_COUNT = 2000;
/** A street's nearest point is sought on this many ways, nearest bounds first. */
const NEAREST_WAY_COUNT = 3;

export interface MatchRequest {
  query: ParsedQuery;
  corrections?: Corrections;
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

export async function findMatches(
  { pool, schema }: ActiveMap,
  { query, corrections = new Map(), isExactOnly, near, area }: MatchRequest
): Promise<Match[]> {
  const scopes = area ? getCellScopes(area) : [GLOBAL_SCOPE];
  const parameters = [
    isExactOnly
      ? buildExactFilter(query, scopes)
      : buildFullFilter(query, scopes, corrections),
    near ? formatSqlPoint(near) : null,
    area ? formatSqlBox(area) : null,
    area ? null : MAX_WHOLE_MAP_CANDIDATE_COUNT,
  ];
  const tierQueries = buildTierQueries(query, corrections);
  const tierCases = tierQueries.map(
    (_, tier) =>
      `when tokens @@ $${parameters.length + tier + 1}::tsquery then ${tier}`
  );
  // The subselects hide $1 and $4 from the planner, which overestimates a
  // tsquery with many alternatives and would scan the whole table.
  const { rows } = await pool.query<MatchRow>(
    `select ${PLACE_COLUMNS}, tier, array(
       select shape from ${schema}.ways
       where street_id = matches.street_id and $2::point is not null
       order by bounds <-> $2::point limit ${NEAREST_WAY_COUNT}
     ) as "streetShapes"
     from (
       select *, case ${tierCases.join(' ')} else ${Tier.correctedWords} end as tier
       from (
         select * from ${schema}.places
         where tokens @@ (select $1::tsquery) and ($3::box is null or bounds && $3::box)
         limit (select $4::integer)
       ) candidates
       order by tier, bounds <-> $2::point, provider_id
       limit ${MAX_MATCH_COUNT}
     ) matches`,
    [...parameters, ...tierQueries]
  );
  return rows.map(row => convertRow(row, near));
}
