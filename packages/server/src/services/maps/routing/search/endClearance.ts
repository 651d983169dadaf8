// Keeps the end of a walk off a level crossing and out of a main road's junction.
import { createRuler, type LonLat } from '@noonward/shared';
import { isTrack, type WayFacts } from '../facts';
import { roundPoint } from '../tiles/format';
import type { EdgeProjection } from './projections';
import type { RouteEnd } from './snapRanks';

const MIN_CLEARANCE_M = 3;
const RETREAT_M = 7;

/** A bare point on a main road is taken at its word; a place's position is not. */
function isHazardAtEnd(way: WayFacts, { isPlace }: RouteEnd): boolean {
  if (way.level !== 'ground') return false;
  return isTrack(way)
    ? !way.runsInStreet
    : isPlace === true && way.road?.roadClass === 'main';
}

export function listEndHazards(
  projections: EdgeProjection[],
  end: RouteEnd
): EdgeProjection[] {
  if (end.kind !== 'nearestPoint') return [];
  return projections.filter(({ edge }) => isHazardAtEnd(edge.way, end));
}

function isOnHazard(
  point: LonLat,
  way: WayFacts,
  hazards: EdgeProjection[]
): boolean {
  return hazards.some(({ edge }) => {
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
  hazards: EdgeProjection[]
): EdgeProjection | null {
  const { points, way } = projection.edge;
  if (way.level !== 'ground' || !isOnHazard(projection.point, way, hazards)) {
    return projection;
  }
  const ruler = createRuler(projection.point[1]);
  const [fromStartM, fromEndM] = [points[0], points[points.length - 1]].map(
    vertex => ruler.distance(projection.point, vertex)
  );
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
