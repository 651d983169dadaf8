// Distances and bearings between points, accurate to 0.1% within 500 km.
import CheapRuler from 'cheap-ruler';
import { toLonLat, toPoint, type LonLat, type Point } from '../model/point';
import { normalizeBearing } from './bearings';

export type Ruler = CheapRuler;

/** Within a band, the scale of longitude varies by about one part in 100,000. */
const LATITUDE_BANDS_PER_DEGREE = 1000;
let latestRuler = { band: 0, ruler: new CheapRuler(0, 'meters') };

/** Returns a planar approximation, in metres, that is valid near `lat`. */
export function createRuler(lat: number): Ruler {
  const band = Math.round(lat * LATITUDE_BANDS_PER_DEGREE);
  if (band !== latestRuler.band) {
    latestRuler = {
      band,
      ruler: new CheapRuler(band / LATITUDE_BANDS_PER_DEGREE, 'meters'),
    };
  }
  return latestRuler.ruler;
}

export function measureDistanceM(from: LonLat, to: LonLat): number {
  return createRuler((from[1] + to[1]) / 2).distance(from, to);
}

export function measureBearingDeg(from: LonLat, to: LonLat): number {
  return normalizeBearing(createRuler((from[1] + to[1]) / 2).bearing(from, to));
}

export function getDistanceM(from: Point, to: Point): number {
  return measureDistanceM(toLonLat(from), toLonLat(to));
}

export function getBearingDeg(from: Point, to: Point): number {
  return measureBearingDeg(toLonLat(from), toLonLat(to));
}

export function interpolatePoint(
  from: Readonly<LonLat>,
  to: Readonly<LonLat>,
  fraction: number
): LonLat {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

export function movePoint(
  from: Point,
  distanceM: number,
  bearingDeg: number
): Point {
  const ruler = createRuler(from.lat);
  return toPoint(ruler.destination(toLonLat(from), distanceM, bearingDeg));
}
