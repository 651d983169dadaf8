// A route's geometry on a local plane, indexed so that no lookup scans the route.
import {
  createPolyline,
  getBearingDeg,
  getDistanceM,
  projectOntoPolyline,
  toPoint,
  type LonLat,
  type Point,
  type Polyline,
  type Projection,
} from '@noonward/shared';
import Flatbush from 'flatbush';

/** Metres from the route's start, or a unit direction. */
export interface Vector {
  east: number;
  north: number;
}

export interface Segment {
  start: Vector;
  direction: Vector;
  startM: number;
  endM: number;
}

export interface RouteLine {
  polyline: Polyline;
  segments: Segment[];
  segmentIndexByMetre: Uint32Array;
  spatialIndex: Flatbush;
}

// Covers the scale error of the plane at the far end of the longest route.
const SEARCH_MARGIN = 1.05;

export function createVector(length: number, bearingDeg: number): Vector {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  return {
    east: length * Math.sin(bearingRad),
    north: length * Math.cos(bearingRad),
  };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.east * second.east + first.north * second.north;
}

export function projectOntoPlane({ vertices }: Polyline, point: Point): Vector {
  const origin = toPoint(vertices[0]);
  return createVector(
    getDistanceM(origin, point),
    getBearingDeg(origin, point)
  );
}

export function createRouteLine(geometry: LonLat[]): RouteLine {
  const polyline = createPolyline(geometry);
  const points = geometry.map(toPoint);
  const vertices = points.map(point => projectOntoPlane(polyline, point));
  const segments = vertices.slice(0, -1).map((start, index) => ({
    start,
    direction: createVector(1, getBearingDeg(points[index], points[index + 1])),
    startM: polyline.offsetsM[index],
    endM: polyline.offsetsM[index + 1],
  }));

  const segmentIndexByMetre = new Uint32Array(Math.floor(polyline.lengthM) + 1);
  const spatialIndex = new Flatbush(segments.length);
  segments.forEach(({ start, startM, endM }, index) => {
    const end = vertices[index + 1];
    segmentIndexByMetre.fill(index, Math.ceil(startM), Math.floor(endM) + 1);
    spatialIndex.add(
      Math.min(start.east, end.east),
      Math.min(start.north, end.north),
      Math.max(start.east, end.east),
      Math.max(start.north, end.north)
    );
  });
  spatialIndex.finish();
  return { polyline, segments, segmentIndexByMetre, spatialIndex };
}

/** Constant time. An offset beyond either end gives the segment at that end. */
export function getSegmentAt(
  { segments, segmentIndexByMetre }: RouteLine,
  offsetM: number
): Segment {
  if (offsetM < 0) return segments[segmentIndexByMetre[0]];
  const lastIndex = segments.length - 1;
  let index = segmentIndexByMetre[Math.floor(offsetM)] ?? lastIndex;
  while (index < lastIndex && segments[index].endM <= offsetM) index++;
  return segments[index];
}

function projectOntoSegment(
  line: RouteLine,
  point: Point,
  index: number
): Projection {
  const { startM } = line.segments[index];
  return projectOntoPolyline(line.polyline, point, startM, startM);
}

/** Returns the projection of `point` onto each segment within `radiusM`. */
export function findProjections(
  line: RouteLine,
  point: Point,
  radiusM: number
): Projection[] {
  const { east, north } = projectOntoPlane(line.polyline, point);
  return line.spatialIndex
    .neighbors(east, north, Infinity, radiusM * SEARCH_MARGIN)
    .map(index => projectOntoSegment(line, point, index))
    .filter(({ distanceM }) => distanceM <= radiusM);
}

export function findNearestProjection(
  line: RouteLine,
  point: Point
): Projection {
  const { east, north } = projectOntoPlane(line.polyline, point);
  // The nearest bounding box need not hold the nearest segment, but bounds the search.
  const [index] = line.spatialIndex.neighbors(east, north, 1);
  const candidate = projectOntoSegment(line, point, index);
  return findProjections(line, point, candidate.distanceM).reduce(
    (nearest, other) => (other.distanceM < nearest.distanceM ? other : nearest),
    candidate
  );
}
