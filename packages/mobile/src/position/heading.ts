// Chooses the heading: the wearable, else a held compass, else the course.
import { getAngleBetween, normalizeBearing } from '@noonward/shared';
import type { CompassReading, Fix } from '../devices/sensors';
import type { Heading } from '../stores/position';
import { getMovingCourseDeg, isPoorFix } from './fixQuality';

const WEARABLE_MAX_AGE_MS = 2000;
const COURSE_MAX_AGE_MS = 5000;
const HELD_TOLERANCE_DEG = 60;
// Beyond this the compass needs calibrating and is over a clock hour out.
const COMPASS_MAX_ERROR_DEG = 45;

export interface Received<Value> {
  value: Value;
  receivedMs: number;
}

export interface HeadingInputs {
  wearableMagneticDeg: Received<number> | null;
  /** Null while the app is inactive, because the phone is then not held. */
  compass: CompassReading | null;
  fix: Received<Fix> | null;
  declinationDeg: number;
}

export function getFreshValue<Value>(
  received: Received<Value> | null,
  timeMs: number,
  maxAgeMs: number
): Value | null {
  return received && timeMs - received.receivedMs <= maxAgeMs
    ? received.value
    : null;
}

function getCompassDeg({
  compass,
  declinationDeg,
}: HeadingInputs): number | null {
  if (!compass || (compass.accuracyDeg ?? 0) > COMPASS_MAX_ERROR_DEG)
    return null;
  return normalizeBearing(compass.magneticDeg + declinationDeg);
}

export function chooseHeading(inputs: HeadingInputs, timeMs: number): Heading {
  const wearableDeg = getFreshValue(
    inputs.wearableMagneticDeg,
    timeMs,
    WEARABLE_MAX_AGE_MS
  );
  if (wearableDeg !== null) {
    const trueDeg = normalizeBearing(wearableDeg + inputs.declinationDeg);
    return { source: 'wearable', trueDeg };
  }

  const fix = getFreshValue(inputs.fix, timeMs, COURSE_MAX_AGE_MS);
  const courseDeg = fix && !isPoorFix(fix) ? getMovingCourseDeg(fix) : null;
  const compassDeg = getCompassDeg(inputs);
  const isHeld =
    compassDeg !== null &&
    (courseDeg === null ||
      getAngleBetween(courseDeg, compassDeg) <= HELD_TOLERANCE_DEG);
  if (isHeld) return { source: 'compass', trueDeg: compassDeg };
  return courseDeg === null ? null : { source: 'course', trueDeg: courseDeg };
}
