// Distances and bearings between points, accurate to 0.1% within 500 km.
import CheapRuler from 'cheap-ruler';
import { toLonLat, toPoint, type Point } from '../model/point';
import { normalizeBearing } from './bearings';

export type Ruler = CheapRuler;

/** Creates a planar approximation, in metres, that is valid near `lat`. */
export function createRuler(lat: number): Ruler {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceM(from: Point, to: Point): number {
  const ruler = createRuler((from.lat + to.lat) / 2);
  return ruler.distance(toLonLat(from), toLonLat(to));
}

export function getBearingDeg(from: Point, to: Point): number {
  const ruler = createRuler((from.lat + to.lat) / 2);
  return normalizeBearing(ruler.bearing(toLonLat(from), toLonLat(to)));
}

export function movePoint(
  from: Point,
  distanceM: number,
  bearingDeg: number
): Point {
  const ruler = createRuler(from.lat);
  return toPoint(ruler.destination(toLonLat(from), distanceM, bearingDeg));
}
