// Words an object alert. Nothing here can say that the way is clear.
import {
  describeDirection,
  describeDistance,
  getCompassPoint,
  type WordingOptions,
} from '@noonward/shared';
import type { ObjectEvent } from '../link/notifications';

const VERY_CLOSE_M = 0.75;

const BODY_DIRECTIONS = [
  'ahead',
  'ahead right',
  'right',
  'behind right',
  'behind',
  'behind left',
  'left',
  'ahead left',
];

/** A compass point takes too long to work out, so the side of the body leads. */
function describeCardinally(
  bearingDeg: number,
  bodyHeadingDeg: number | null
): string {
  const side =
    BODY_DIRECTIONS[Math.round(bearingDeg / 45) % BODY_DIRECTIONS.length];
  if (bodyHeadingDeg === null) return side;
  return `${side}, ${getCompassPoint(bodyHeadingDeg + bearingDeg)}`;
}

export function describeObject(
  { bearingDeg, distanceM }: ObjectEvent,
  bodyHeadingDeg: number | null,
  { directionStyle, units }: WordingOptions
): string {
  const direction =
    directionStyle === 'clock'
      ? `at ${describeDirection(bearingDeg, 0, 'clock')}`
      : describeCardinally(bearingDeg, bodyHeadingDeg);
  const distance =
    distanceM < VERY_CLOSE_M
      ? 'very close'
      : describeDistance(distanceM, units);
  return `Object ${direction}, ${distance}.`;
}
