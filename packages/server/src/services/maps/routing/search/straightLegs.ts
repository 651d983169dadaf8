// Tests the straight leg between a route's end and the way that it joins.
import { createRuler, interpolatePoint, type LonLat } from '@noonward/shared';
import { getSideBearing, intersectsLine } from '../../geometry';
import { isCarriageway } from '../facts';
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
  const [start, end] = edge.points.slice(segmentIndex);
  const fartherEnd =
    ruler.distance(point, start) > ruler.distance(point, end) ? start : end;
  const inside = ruler.destination(
    point,
    2 * INSET_M,
    ruler.bearing(point, fartherEnd)
  );
  const outwardDeg = getSideBearing(
    getEdgeBearingDeg(projection),
    getSideOfEdge(projection, target)
  );
  return ruler.destination(inside, INSET_M, outwardDeg);
}

/** Returns the nearest of `obstacles` that the leg would cross; a tramway only if there is no other. */
export function findLegObstacle(
  target: LonLat,
  projection: EdgeProjection,
  obstacles: EdgeProjection[]
): EdgeProjection | undefined {
  if (projection.distanceM < ON_WAY_M || obstacles.length === 0) {
    return undefined;
  }
  const legEnd = getLegEnd(target, projection);
  // A door lies in its own wall, and a position can lie on a centreline.
  const legStart = interpolatePoint(
    target,
    legEnd,
    INSET_M / projection.distanceM
  );
  // A leg to a centreline ends at the sidewalk, short of the tracks in that road.
  const ignoresStreetTracks = isCarriageway(projection.edge.way);
  const crossed = obstacles.filter(
    ({ edge }) =>
      !(ignoresStreetTracks && edge.way.runsInStreet) &&
      intersectsLine(legStart, legEnd, edge.points)
  );
  return (
    crossed.find(({ edge }) => edge.way.kind !== 'tramway') ?? crossed.at(0)
  );
}

export function crossesStreetTracks(
  target: LonLat,
  { point }: EdgeProjection,
  obstacles: EdgeProjection[]
): boolean {
  return obstacles.some(
    ({ edge }) =>
      edge.way.runsInStreet && intersectsLine(target, point, edge.points)
  );
}
