// Formats positions as PostgreSQL point and box values in Mercator metres.
// The projection is conformal, so nearest-first order in SQL is correct.
import type { Point } from '@noonward/shared';
import type { Bounds } from './geometry';
import { getBoundsAround } from './shapes';

const EARTH_RADIUS_M = 6_378_137;
const MAX_LATITUDE = 89;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Covers rounding, so that a box never excludes a point on its circle. */
const BOX_MARGIN_M = 1;

export function formatSqlPoint({ lat, lon }: Point): string {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const x = EARTH_RADIUS_M * lon * RADIANS_PER_DEGREE;
  const y =
    EARTH_RADIUS_M * Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
  return `(${x.toFixed(1)},${y.toFixed(1)})`;
}

export function formatSqlBox([west, south, east, north]: Bounds): string {
  return `${formatSqlPoint({ lat: south, lon: west })},${formatSqlPoint({ lat: north, lon: east })}`;
}

export function formatSqlBoxAround(center: Point, radiusM: number): string {
  return formatSqlBox(getBoundsAround(center, radiusM + BOX_MARGIN_M));
}
