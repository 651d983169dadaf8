// Spatial lookups over the lines of a whole extract.
import { createRuler, type LonLat, type Side } from '@noonward/shared';
import {
  findIntersection,
  getAxisAngle,
  getBounds,
  getRelativeSide,
} from '../../geometry';
import { createSpatialIndex, type SpatialIndex } from '../../spatialIndex';
import type { Line } from './lines';

const MAX_PARALLEL_ANGLE_DEG = 30;
/**
 * A line that is nearer to straight ahead than this continues ours instead of
 * running beside it.
 */
const MIN_ABEAM_ANGLE_DEG = 60;
const MIN_LATERAL_DISTANCE_M = 1;

export interface Segment {
  line: Line;
  /** The index of `start` in the line's points. */
  vertexIndex: number;
  start: LonLat;
  end: LonLat;
}

export type SegmentIndex = SpatialIndex<Segment>;

export interface Neighbour {
  line: Line;
  bearingDeg: number;
  distanceM: number;
  side: Side;
}

export function listSegments(line: Line): Segment[] {
  return line.points.slice(1).map((end, vertexIndex) => ({
    line,
    vertexIndex,
    start: line.points[vertexIndex],
    end,
  }));
}

export function indexSegments(lines: Line[]): SegmentIndex {
  const segments: Segment[] = [];
  for (const line of lines) {
    for (const segment of listSegments(line)) segments.push(segment);
  }
  return createSpatialIndex(segments, ({ start, end }) =>
    getBounds([start, end])
  );
}

export function findIntersectedSegments(
  search: SegmentIndex,
  from: LonLat,
  to: LonLat
): Segment[] {
  return search(getBounds([from, to])).filter(
    ({ start, end }) => findIntersection(from, to, start, end) !== null
  );
}

/**
 * Returns the `candidates` that run beside `point`, parallel to `headingDeg`,
 * nearest first.
 */
export function findParallelNeighbours(
  candidates: Segment[],
  point: LonLat,
  headingDeg: number,
  radiusM: number
): Neighbour[] {
  if (candidates.length === 0) return [];
  const ruler = createRuler(point[1]);
  const neighbours: Neighbour[] = [];
  for (const { line, start, end } of candidates) {
    const distanceM = ruler.pointToSegmentDistance(point, start, end);
    if (distanceM > radiusM || distanceM < MIN_LATERAL_DISTANCE_M) continue;
    const bearingDeg = ruler.bearing(start, end);
    if (getAxisAngle(bearingDeg, headingDeg) > MAX_PARALLEL_ANGLE_DEG) continue;
    const foot = ruler.pointOnLine([start, end], point).point;
    const towardsDeg = ruler.bearing(point, foot);
    if (getAxisAngle(towardsDeg, headingDeg) < MIN_ABEAM_ANGLE_DEG) continue;
    neighbours.push({
      line,
      bearingDeg,
      distanceM,
      side: getRelativeSide(headingDeg, towardsDeg),
    });
  }
  return neighbours.sort((first, second) => first.distanceM - second.distanceM);
}
