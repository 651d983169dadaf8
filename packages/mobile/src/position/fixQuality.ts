// The limits within which a fix and its course are trusted.
import type { Fix } from '../devices/sensors';

export const FIX_TIMEOUT_MS = 10_000;
const POOR_ACCURACY_M = 50;
// A receiver derives the course from its velocity, so it is noise at low speed.
export const MIN_MOVING_SPEED_MPS = 0.5;

/** A fix that reports no accuracy is poor. */
export function isPoorFix({ accuracyM }: Fix): boolean {
  return accuracyM === null || accuracyM > POOR_ACCURACY_M;
}

/** Returns the direction of travel, or null unless the walker is moving. */
export function getMovingCourseDeg({
  speedMps,
  courseDeg,
}: Fix): number | null {
  return speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS
    ? courseDeg
    : null;
}
