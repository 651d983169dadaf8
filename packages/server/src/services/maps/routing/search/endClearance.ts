// Keeps the end of a walk off a level crossing and out of a main road's junction.
import { createRuler, type LonLat } from '@noonward/shared';
import { getBounds, isInsideBounds, type Bounds } from '../../geometry';
import { isTrack, type WayFacts } from '../facts';
import type { Edge } from '../tiles/edges';
import { roundPoint } from '../tiles/format';
import type { EdgeProjection } from './projections';
import type { RouteEnd } from './snapRanks';

const MIN_CLEARANCE_M = 3;
/** A little more, since the scale of longitude varies along an edge. */
const BOUNDS_MARGIN_M = MIN_CLEARANCE_M + 0.1;
const RETREAT_M = 7;

interface Hazard {
  edge: Edge;
  /** Contains every point within MIN_CLEARANCE_M of the edge. */
  bounds: Bounds;
}

/** A bare point on a main road is taken at its word; a place's position is not. */
function isHazardAtEnd(way: WayFacts, { kind, isPlace }: RouteEnd): boolean {
  if (kind !== 'nearestPoint' || way.level !== 'ground') return false;
  return isTrack(way)
    ? !way.runsInStreet
    : isPlace === true && way.road?.roadClass === 'main';
}

/** Returns how far from a projection a hazard can be and still affect it. */
export function getHazardReachM(
  projections: EdgeProjection[],
  end: RouteEnd
): number {
  return projections.some(({ edge }) => isHazardAtEnd(edge.way, end))
    ? RETREAT_M + MIN_CLEARANCE_M
    : MIN_CLEARANCE_M;
}

export function listEndHazards(
  projections: EdgeProjection[],
  end: RouteEnd
): Hazard[] {
  return projections
    .filter(({ edge }) => isHazardAtEnd(edge.way, end))
    .map(({ edge }) => ({
      edge,
      bounds: getBounds(edge.points, BOUNDS_MARGIN_M),
    }));
}

function isOnHazard(point: LonLat, way: WayFacts, hazards: Hazard[]): boolean {
  return hazards.some(({ edge, bounds }) => {
    if (!isInsideBounds(point, bounds)) return false;
    const isSameRoad = edge.way.kind === way.kind && edge.way.name === way.name;
    return (
      !isSameRoad &&
      createRuler(point[1]).pointOnLine(edge.points, point).dist <
        MIN_CLEARANCE_M
    );
  });
}

/**
 * Moves a projection that lies on one of `hazards` towards the middle of its
 * edge. Returns null if the edge has no room, as between two tracks.
 */
export function moveOffHazards(
  projection: EdgeProjection,
  hazards: Hazard[]
): EdgeProjection | null {
  const { points, way } = projection.edge;
  if (way.level !== 'ground' || !isOnHazard(projection.point, way, hazards)) {
    return projection;
  }
  const ruler = createRuler(projection.point[1]);
  const fromStartM = ruler.distance(projection.point, points[0]);
  const fromEndM = ruler.distance(projection.point, points[points.length - 1]);
  // Away from its ends an edge meets nothing: it only runs close beside the hazard.
  if (Math.min(fromStartM, fromEndM) > RETREAT_M) return projection;
  const point = roundPoint(
    ruler.along(fromStartM < fromEndM ? points : points.toReversed(), RETREAT_M)
  );
  if (isOnHazard(point, way, hazards)) return null;
  return {
    ...projection,
    point,
    segmentIndex: ruler.pointOnLine(points, point).index,
  };
}
