// Tests the straight leg between a route's end and the way that it joins.
import { createRuler, type LonLat } from '@noonward/shared';
import {
  getSideBearing,
  interpolatePoint,
  intersectsLine,
} from '../../geometry';
import {
  getEdgeBearingDeg,
  getSideOfEdge,
  ON_WAY_M,
  type EdgeProjection,
} from './projections';

/** The leg is tested between points this far clear of what each end touches. */
const INSET_M = 0.2;

/**
 * Returns a point just inside the edge and beside it, so that a snap to a
 * junction has a side.
 */
function getLegEnd(target: LonLat, projection: EdgeProjection): LonLat {
  const { edge, segmentIndex, point } = projection;
  const ruler = createRuler(point[1]);
  const middle = interpolatePoint(
    edge.points[segmentIndex],
    edge.points[segmentIndex + 1],
    0.5
  );
  const inside = ruler.destination(
    point,
    2 * INSET_M,
    ruler.bearing(point, middle)
  );
  const outwardDeg = getSideBearing(
    getEdgeBearingDeg(projection),
    getSideOfEdge(projection, target)
  );
  return ruler.destination(inside, INSET_M, outwardDeg);
}

export function isLegClear(
  target: LonLat,
  projection: EdgeProjection,
  obstacles: EdgeProjection[]
): boolean {
  if (projection.distanceM < ON_WAY_M) return true;
  const legEnd = getLegEnd(target, projection);
  // A door lies in its own wall, and a position can lie on a centreline.
  const legStart = interpolatePoint(
    target,
    legEnd,
    INSET_M / projection.distanceM
  );
  return !obstacles.some(({ edge }) =>
    intersectsLine(legStart, legEnd, edge.points)
  );
}
