// Plane geometry on [lon, lat] tuples, for distances of up to a few kilometres.
import {
  createRuler,
  getAngleBetween,
  getTurnAngle,
  interpolatePoint,
  measureBearingDeg,
  measureDistanceM,
  type LonLat,
  type Side,
} from '@noonward/shared';

export type Bounds = [west: number, south: number, east: number, north: number];

export function measureLengthM(points: LonLat[]): number {
  return createRuler(points[0][1]).lineDistance(points);
}

/** Returns the angle between two undirected lines, from 0 to 90. */
export function getAxisAngle(firstDeg: number, secondDeg: number): number {
  const angleDeg = getAngleBetween(firstDeg, secondDeg);
  return Math.min(angleDeg, 180 - angleDeg);
}

/** Returns the side that `targetDeg` is on for someone facing `headingDeg`. */
export function getRelativeSide(headingDeg: number, targetDeg: number): Side {
  return getTurnAngle(headingDeg, targetDeg) < 0 ? 'left' : 'right';
}

/** Returns the bearing at right angles to `headingDeg`, towards `side`. */
export function getSideBearing(headingDeg: number, side: Side): number {
  return (headingDeg + (side === 'right' ? 90 : 270)) % 360;
}

export function reverseBearing(bearingDeg: number): number {
  return (bearingDeg + 180) % 360;
}

/** Returns the midpoints of equal parts of a segment, each at most `spacingM` long. */
export function sampleSegment(
  from: LonLat,
  to: LonLat,
  spacingM: number
): LonLat[] {
  const count = Math.max(1, Math.ceil(measureDistanceM(from, to) / spacingM));
  const samples: LonLat[] = [];
  for (let index = 0; index < count; index++) {
    samples.push(interpolatePoint(from, to, (index + 0.5) / count));
  }
  return samples;
}

export function isSamePoint(first: LonLat, second: LonLat): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function getBounds(points: LonLat[], marginM: number = 0): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    bounds[0] = Math.min(bounds[0], point[0]);
    bounds[1] = Math.min(bounds[1], point[1]);
    bounds[2] = Math.max(bounds[2], point[0]);
    bounds[3] = Math.max(bounds[3], point[1]);
  }
  return marginM > 0
    ? createRuler(bounds[1]).bufferBBox(bounds, marginM)
    : bounds;
}

export function isInsideBounds(point: LonLat, bounds: Bounds): boolean {
  return (
    point[0] >= bounds[0] &&
    point[1] >= bounds[1] &&
    point[0] <= bounds[2] &&
    point[1] <= bounds[3]
  );
}

/** Returns the fraction of `from`-`to` at which it meets `start`-`end`, or null. */
export function findIntersection(
  from: LonLat,
  to: LonLat,
  start: LonLat,
  end: LonLat
): number | null {
  const firstX = to[0] - from[0];
  const firstY = to[1] - from[1];
  const secondX = end[0] - start[0];
  const secondY = end[1] - start[1];
  const gapX = start[0] - from[0];
  const gapY = start[1] - from[1];
  const determinant = firstX * secondY - firstY * secondX;
  const firstFraction = (gapX * secondY - gapY * secondX) / determinant;
  const secondFraction = (gapX * firstY - gapY * firstX) / determinant;
  const intersects =
    firstFraction >= 0 &&
    firstFraction <= 1 &&
    secondFraction >= 0 &&
    secondFraction <= 1;
  return intersects ? firstFraction : null;
}

export function intersectsLine(
  from: LonLat,
  to: LonLat,
  line: LonLat[]
): boolean {
  return line.some(
    (point, index) =>
      index > 0 && findIntersection(from, to, line[index - 1], point) !== null
  );
}

/** Even-odd rule, so inner rings are holes. */
export function isInsideRings([lon, lat]: LonLat, rings: LonLat[][]): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      if (start[1] > lat === end[1] > lat) continue;
      const fraction = (lat - start[1]) / (end[1] - start[1]);
      if (lon < interpolatePoint(start, end, fraction)[0]) isInside = !isInside;
    }
  }
  return isInside;
}

/**
 * Returns the bearing on which a line leaves its first point, skipping repeated
 * points.
 */
export function measureStartBearingDeg(points: LonLat[]): number {
  const start = points[0];
  return measureBearingDeg(
    start,
    points.find(point => !isSamePoint(point, start)) ?? start
  );
}

/** Returns a whole number of degrees from 0 to 359, as the tiles store bearings. */
export function roundBearing(bearingDeg: number): number {
  return Math.round(bearingDeg) % 360;
}
