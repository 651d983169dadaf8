// Chooses where the preview's walker starts on an imported map.
import {
  createPolyline,
  getBearingAtOffset,
  projectOntoPolyline,
  type Point,
} from '@noonward/shared';
import type { Database } from '../src/services/db/connection';
import {
  createMapReader,
  type ActiveMap,
} from '../src/services/maps/activeMap';
import { formatSqlPoint } from '../src/services/maps/mercator';
import { reverseGeocode } from '../src/services/maps/search/reverse';
import type { Shape } from '../src/services/maps/shapes';

const CANDIDATE_PLACE_COUNT = 300;
const CANDIDATE_WAY_COUNT = 10;

export interface StartPosition extends Point {
  /** Along the street. */
  headingDeg: number;
}

/** The middle is the median position, which a few far-flung objects cannot shift. */
async function listCentralPlaces({
  pool,
  schema,
}: ActiveMap): Promise<Point[]> {
  const {
    rows: [middle],
  } = await pool.query<Point>(
    `select percentile_disc(0.5) within group (order by lat) as lat,
            percentile_disc(0.5) within group (order by lon) as lon
     from ${schema}.places`
  );
  const { rows } = await pool.query<Point>(
    `select lat, lon from ${schema}.places
     order by (category is null or name = kind), bounds <-> $1::point limit ${CANDIDATE_PLACE_COUNT}`,
    [formatSqlPoint(middle)]
  );
  return rows;
}

/** Prefers a named road or its sidewalk to any other way. */
async function moveOntoStreet(
  { pool, schema }: ActiveMap,
  point: Point
): Promise<StartPosition> {
  const { rows } = await pool.query<{ shape: Shape }>(
    `with named as (
       select shape from ${schema}.ways where name is not null and not is_path
       order by bounds <-> $1::point limit ${CANDIDATE_WAY_COUNT}
     )
     select shape from named
     union all
     (select shape from ${schema}.ways where not exists (table named) order by bounds <-> $1::point limit 1)`,
    [formatSqlPoint(point)]
  );
  const [nearest] = rows
    .flatMap(({ shape }) => shape.lines.map(createPolyline))
    .map(line => ({ line, ...projectOntoPolyline(line, point) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  return {
    ...nearest.point,
    headingDeg: getBearingAtOffset(nearest.line, nearest.offsetM),
  };
}

/** Returns a point on a street by a central named place, where My Location gives a house number if any does. */
export function findStartPosition(database: Database): Promise<StartPosition> {
  return createMapReader(database)(async map => {
    const places = await listCentralPlaces(map);
    for (const place of places) {
      const position = await moveOntoStreet(map, place);
      const { address, street } = await reverseGeocode(map, position);
      if (street && address !== street) return position;
    }
    return moveOntoStreet(map, places.at(0) ?? { lat: 0, lon: 0 });
  });
}
