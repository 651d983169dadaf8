// My Location: the street that the walker is on, an address on it and the nearest cross street.
import {
  getBearingDeg,
  getDistanceM,
  type Point,
  type ReverseResult,
} from '@noonward/shared';
import { HttpError } from '../../httpError';
import type { ActiveMap } from '../activeMap';
import { formatSqlBoxAround, formatSqlPoint } from '../mercator';
import { getDistanceToShapeM, type Shape } from '../shapes';

/** Covers half of a wide road, its sidewalk, a forecourt and GPS error. */
const ON_STREET_RADIUS_M = 50;
/** Beyond this distance from a street, a walker who is on an unnamed path is not on that street. */
const STREET_CORRIDOR_M = 30;
/** The same for an unnamed road. It is narrower, since a road cannot be the street's sidewalk. */
const SIDE_ROAD_CORRIDOR_M = 20;
const ON_UNNAMED_WAY_RADIUS_M = 10;
/** A road is wider than a path, so it wins when their centrelines are about equally near. */
const PATH_PENALTY_M = 5;
const ADDRESS_RADIUS_M = 60;
const CROSS_STREET_RADIUS_M = 500;
/** A position with no street or path in this radius is outside the map. */
const MAP_EDGE_RADIUS_M = 500;
const MAX_WAY_COUNT = 100;

interface WayRow {
  streetId: number | null;
  name: string | null;
  isPath: boolean;
  shape: Shape;
}

type NearbyWay = WayRow & { distanceM: number };
type NamedPoint = Point & { name: string };

function getRankingDistanceM({ distanceM, isPath }: NearbyWay): number {
  return distanceM + (isPath ? PATH_PENALTY_M : 0);
}

/** Returns the ways within `radiusM`, the most likely one for a walker first. */
async function findWays(
  { pool, schema }: ActiveMap,
  point: Point,
  radiusM: number
): Promise<NearbyWay[]> {
  const { rows } = await pool.query<WayRow>(
    `select street_id as "streetId", name, is_path as "isPath", shape
     from ${schema}.ways where bounds && $1::box
     order by name is null, bounds <-> $2::point limit ${MAX_WAY_COUNT}`,
    [formatSqlBoxAround(point, radiusM), formatSqlPoint(point)]
  );
  return rows
    .map(row => ({ ...row, distanceM: getDistanceToShapeM(row.shape, point) }))
    .filter(way => way.distanceM <= radiusM)
    .sort(
      (first, second) =>
        getRankingDistanceM(first) - getRankingDistanceM(second)
    );
}

/** Returns the street's nearest row of `table`, if it is within `radiusM`. */
async function findNearestOnStreet(
  { pool, schema }: ActiveMap,
  table: 'street_addresses' | 'junctions',
  streetId: number,
  point: Point,
  radiusM: number
): Promise<NamedPoint | undefined> {
  const { rows } = await pool.query<NamedPoint>(
    `select name, lat, lon from ${schema}.${table}
     where street_id = $1 order by position <-> $2::point, name limit 1`,
    [streetId, formatSqlPoint(point)]
  );
  return rows.find(row => getDistanceM(point, row) <= radiusM);
}

function chooseStreet(ways: NearbyWay[]): NearbyWay | undefined {
  const unnamedWays = ways.filter(
    way => !way.name && way.distanceM <= ON_UNNAMED_WAY_RADIUS_M
  );
  const corridorM = unnamedWays.some(way => way.isPath)
    ? STREET_CORRIDOR_M
    : SIDE_ROAD_CORRIDOR_M;
  return ways.find(
    way => way.name && (unnamedWays.length === 0 || way.distanceM <= corridorM)
  );
}

async function describeOffStreetPosition(
  map: ActiveMap,
  point: Point
): Promise<ReverseResult> {
  const ways = await findWays(map, point, MAP_EDGE_RADIUS_M);
  if (ways.length === 0) {
    throw new HttpError(
      422,
      'outside_map',
      'You are outside the area that the map covers.'
    );
  }
  const nearestName = ways.find(way => way.name)?.name;
  return {
    address: nearestName ? `Near ${nearestName}` : 'No named street is nearby',
    street: null,
    crossStreet: null,
  };
}

export async function reverseGeocode(
  map: ActiveMap,
  point: Point
): Promise<ReverseResult> {
  const { streetId, name } =
    chooseStreet(await findWays(map, point, ON_STREET_RADIUS_M)) ?? {};
  if (!streetId || !name) return describeOffStreetPosition(map, point);
  const address = await findNearestOnStreet(
    map,
    'street_addresses',
    streetId,
    point,
    ADDRESS_RADIUS_M
  );
  const junction = await findNearestOnStreet(
    map,
    'junctions',
    streetId,
    point,
    CROSS_STREET_RADIUS_M
  );
  return {
    address: address?.name ?? name,
    street: name,
    crossStreet: junction
      ? {
          name: junction.name,
          distanceM: getDistanceM(point, junction),
          bearingDeg: getBearingDeg(point, junction),
        }
      : null,
  };
}
