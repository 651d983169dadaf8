// The angle between magnetic north and true north, from the World Magnetic Model.
import type { Point } from '@noonward/shared';
import { magvar } from 'magvar';

/** East is positive: true bearing = magnetic bearing + declination. */
export function getDeclinationDeg({ lat, lon }: Point, timeMs: number): number {
  return magvar(lat, lon, 0, new Date(timeMs));
}
