// Keeps a rerouted walker on the side of the street that they were on, unless
// the fix is farther beyond the centreline than its accuracy.
import {
  createRuler,
  getAngleBetween,
  measureBearingDeg,
  toLonLat,
  type LonLat,
  type RouteRequest,
} from '@noonward/shared';
import {
  getAxisAngle,
  getRelativeSide,
  getSideBearing,
  reverseBearing,
} from '../../geometry';
import { isCarriageway, isObstacle } from '../facts';
import type { TileLoader } from '../tiles/cache';
import {
  getEdgeBearingDeg,
  ON_WAY_M,
  projectOntoEdges,
  type EdgeProjection,
} from './projections';
import { TYPICAL_ACCURACY_M } from './snapRanks';

const MAX_ACCURACY_M = 50;
const MAX_ROAD_DISTANCE_M = 25;
const MAX_ROAD_ANGLE_DEG = 45;
const MIN_SIDE_OFFSET_M = 2 * ON_WAY_M;

async function findParallelRoads(
  loadTiles: TileLoader,
  point: LonLat,
  radiusM: number,
  bearingDeg: number
): Promise<EdgeProjection[]> {
  return (await projectOntoEdges(loadTiles, point, radiusM)).filter(
    road =>
      isCarriageway(road.edge.way) &&
      isObstacle(road.edge.way) &&
      getAxisAngle(getEdgeBearingDeg(road), bearingDeg) <= MAX_ROAD_ANGLE_DEG
  );
}

/** Returns the fix, or the point level with it on the previous side of the street. */
export async function keepPreviousSide(
  loadTiles: TileLoader,
  { from, previous }: RouteRequest
): Promise<LonLat> {
  const fix = toLonLat(from);
  if (!previous?.roadSide) return fix;
  const { bearingDeg, roadSide } = previous;
  const previousRoad = (
    await findParallelRoads(
      loadTiles,
      toLonLat(previous),
      MAX_ROAD_DISTANCE_M,
      bearingDeg
    )
  ).at(0);
  if (!previousRoad) return fix;

  const outwardDeg = reverseBearing(getSideBearing(bearingDeg, roadSide));
  const accuracyM = Math.min(
    from.accuracyM ?? TYPICAL_ACCURACY_M,
    MAX_ACCURACY_M
  );
  // The farthest, because a dual carriageway has two centrelines to get back over.
  const road = (
    await findParallelRoads(
      loadTiles,
      fix,
      Math.max(accuracyM, ON_WAY_M),
      bearingDeg
    )
  ).findLast(
    ({ edge, point, distanceM }) =>
      edge.way.name === previousRoad.edge.way.name &&
      (distanceM < ON_WAY_M ||
        getAngleBetween(measureBearingDeg(fix, point), outwardDeg) <
          MAX_ROAD_ANGLE_DEG)
  );
  if (!road) return fix;
  const roadBearingDeg = getEdgeBearingDeg(road);
  return createRuler(fix[1]).destination(
    road.point,
    Math.max(previousRoad.distanceM, MIN_SIDE_OFFSET_M),
    getSideBearing(roadBearingDeg, getRelativeSide(roadBearingDeg, outwardDeg))
  );
}
