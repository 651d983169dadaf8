// Keeps the end of a walk off a level crossing.
import { createRuler, type LonLat } from '@noonward/shared';
import { roundPoint } from '../tiles/format';
import type { EdgeProjection } from './projections';

const MIN_TRACK_DISTANCE_M = 3;
const RETREAT_M = 7;

function isOnTracks(point: LonLat, tracks: EdgeProjection[]): boolean {
  return tracks.some(
    ({ edge }) =>
      createRuler(point[1]).pointOnLine(edge.points, point).dist <
      MIN_TRACK_DISTANCE_M
  );
}

/**
 * Moves a projection that lies on `tracks` towards the middle of its edge.
 * Returns null if the edge has no room, as between two tracks.
 */
export function moveOffTracks(
  projection: EdgeProjection,
  tracks: EdgeProjection[]
): EdgeProjection | null {
  if (!isOnTracks(projection.point, tracks)) return projection;
  const { points } = projection.edge;
  const ruler = createRuler(projection.point[1]);
  const isNearStart =
    ruler.distance(projection.point, points[0]) <
    ruler.distance(projection.point, points[points.length - 1]);
  const point = roundPoint(
    ruler.along(isNearStart ? points : points.toReversed(), RETREAT_M)
  );
  if (isOnTracks(point, tracks)) return null;
  return {
    ...projection,
    point,
    segmentIndex: ruler.pointOnLine(points, point).index,
  };
}
