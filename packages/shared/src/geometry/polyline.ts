// Linear referencing: converts between points and offsets along a line.
import { toLonLat, toPoint, type LonLat, type Point } from '../model/point';
import {
  createRuler,
  getDistanceM,
  interpolatePoint,
  measureBearingDeg,
  measureDistanceM,
} from './distances';

export interface Polyline {
  /** At least two vertices. */
  vertices: LonLat[];
  /** Distance along the line to each vertex. */
  offsetsM: number[];
  lengthM: number;
}

export interface Projection {
  point: Point;
  offsetM: number;
  /** Distance from the projected position to the line. */
  distanceM: number;
}

export function createPolyline(vertices: LonLat[]): Polyline {
  const offsetsM = [0];
  let lengthM = 0;
  for (let index = 1; index < vertices.length; index++) {
    lengthM += measureDistanceM(vertices[index - 1], vertices[index]);
    offsetsM.push(lengthM);
  }
  return { vertices, offsetsM, lengthM };
}

/** Returns the index of the segment containing `offsetM`, clamped to the line. */
export function findSegmentIndex(
  { offsetsM }: Polyline,
  offsetM: number
): number {
  let low = 0;
  let high = offsetsM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsetsM[middle] <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getLonLatAtOffset(line: Polyline, offsetM: number): LonLat {
  const index = findSegmentIndex(line, offsetM);
  const start = line.vertices[index];
  const end = line.vertices[index + 1];
  const startM = line.offsetsM[index];
  const endM = line.offsetsM[index + 1];
  if (offsetM <= startM) return start;
  if (offsetM >= endM) return end;
  return interpolatePoint(start, end, (offsetM - startM) / (endM - startM));
}

export function getPointAtOffset(line: Polyline, offsetM: number): Point {
  return toPoint(getLonLatAtOffset(line, offsetM));
}

export function getBearingAtOffset(line: Polyline, offsetM: number): number {
  const index = findSegmentIndex(line, offsetM);
  return measureBearingDeg(line.vertices[index], line.vertices[index + 1]);
}

/** Projects `position` onto the segments that overlap `fromM` to `toM`. */
export function projectOntoPolyline(
  line: Polyline,
  position: Point,
  fromM: number = 0,
  toM: number = line.lengthM
): Projection {
  const firstIndex = findSegmentIndex(line, fromM);
  const vertices = line.vertices.slice(
    firstIndex,
    findSegmentIndex(line, toM) + 2
  );
  const nearest = createRuler(position.lat).pointOnLine(
    vertices,
    toLonLat(position)
  );
  const startM = line.offsetsM[firstIndex + nearest.index];
  const endM = line.offsetsM[firstIndex + nearest.index + 1];
  const point = toPoint(nearest.point);
  return {
    point,
    offsetM: startM + (endM - startM) * nearest.t,
    distanceM: getDistanceM(position, point),
  };
}
