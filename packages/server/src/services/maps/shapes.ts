// Points, lines and areas in WGS 84, and distances to them.
import {
  createRuler,
  getDistanceM,
  toLonLat,
  toPoint,
  type LonLat,
  type Point,
} from '@noonward/shared';
import {
  getBounds,
  intersectsLine,
  isInsideRings,
  type Bounds,
} from './geometry';

export interface Shape {
  /** A point is one line with one vertex. An area's lines are its outer and inner rings. */
  lines: LonLat[][];
  isArea: boolean;
}

export function createPointShape(point: Point): Shape {
  return { lines: [[toLonLat(point)]], isArea: false };
}

export function getShapeBounds({ lines }: Shape, marginM: number = 0): Bounds {
  return getBounds(lines.length === 1 ? lines[0] : lines.flat(), marginM);
}

export function getBoundsAround(center: Point, radiusM: number): Bounds {
  return getBounds([toLonLat(center)], radiusM);
}

/** Returns the nearest point of `shape`: `point` itself when it is inside an area. */
export function findNearestPoint(shape: Shape, point: Point): Point {
  const lonLat = toLonLat(point);
  if (shape.isArea && isInsideRings(lonLat, shape.lines))
    return toPoint(lonLat);
  const ruler = createRuler(point.lat);
  let nearest = shape.lines[0][0];
  for (const line of shape.lines) {
    const candidate =
      line.length === 1 ? line[0] : ruler.pointOnLine(line, lonLat).point;
    if (ruler.distance(lonLat, candidate) < ruler.distance(lonLat, nearest))
      nearest = candidate;
  }
  return toPoint(nearest);
}

export function getDistanceToShapeM(shape: Shape, point: Point): number {
  return getDistanceM(point, findNearestPoint(shape, point));
}

/** Returns the point of `shape` that is nearest to the centre of its bounds. */
export function getShapeCenter(shape: Shape): Point {
  const [west, south, east, north] = getShapeBounds(shape);
  return findNearestPoint(shape, {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
  });
}

/** Returns whether a line of `shape` passes between the two points. */
export function separatesPoints(
  { lines }: Shape,
  first: Point,
  second: Point
): boolean {
  return lines.some(line =>
    intersectsLine(toLonLat(first), toLonLat(second), line)
  );
}
