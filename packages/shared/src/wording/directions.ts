// Words a bearing as a clock hour or a compass point.
import { getClockHour, normalizeBearing } from '../geometry';
import type { DirectionStyle } from '../model';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function getCompassPoint(bearingDeg: number): string {
  const index = Math.round(normalizeBearing(bearingDeg) / 45);
  return COMPASS_POINTS[index % COMPASS_POINTS.length];
}

/** A null `headingDeg` gives a compass point in either style. */
export function describeDirection(
  bearingDeg: number,
  headingDeg: number | null,
  style: DirectionStyle
): string {
  if (style === 'cardinal' || headingDeg === null) {
    return getCompassPoint(bearingDeg);
  }
  return `${getClockHour(bearingDeg, headingDeg)} o'clock`;
}
