// Arithmetic on bearings: degrees clockwise from true north.

/** Returns the equivalent bearing in [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation in [-180, 180); positive is clockwise. */
export function getTurnAngle(fromDeg: number, toDeg: number): number {
  return normalizeBearing(toDeg - fromDeg + 180) - 180;
}

/** Returns the angle between two bearings, from 0 to 180. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  return Math.abs(getTurnAngle(firstDeg, secondDeg));
}

/** Returns the clock hour (1 to 12) of `targetDeg` relative to `headingDeg`. */
export function getClockHour(targetDeg: number, headingDeg: number): number {
  const hour = Math.round(normalizeBearing(targetDeg - headingDeg) / 30);
  return hour === 0 ? 12 : hour;
}
