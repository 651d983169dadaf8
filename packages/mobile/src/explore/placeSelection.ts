// Picks places by where they lie from the walker: ahead, or being passed.
import {
  getAngleBetween,
  getBearingDeg,
  getDistanceM,
  type Place,
  type Point,
} from '@noonward/shared';
import type { Viewpoint } from './viewpoint';

export const PASSING_RADIUS_M = 30;
const AHEAD_HALF_ANGLE_DEG = 30;
const UNPASSED_HALF_ANGLE_DEG = 105;

function isWithinSector(
  place: Place,
  origin: Point,
  headingDeg: number,
  halfAngleDeg: number
): boolean {
  return (
    getAngleBetween(headingDeg, getBearingDeg(origin, place)) <= halfAngleDeg
  );
}

export function filterPlacesAhead(
  places: Place[],
  origin: Point,
  headingDeg: number
): Place[] {
  return places.filter(place =>
    isWithinSector(place, origin, headingDeg, AHEAD_HALF_ANGLE_DEG)
  );
}

/** Returns the nearest place within 30 m, preferring one that is not yet behind. */
export function choosePassingPlace(
  places: Place[],
  viewpoint: Viewpoint
): Place | undefined {
  const { headingDeg } = viewpoint;
  const candidates = places
    .filter(place => getDistanceM(viewpoint, place) <= PASSING_RADIUS_M)
    .sort(
      (first, second) =>
        getDistanceM(viewpoint, first) - getDistanceM(viewpoint, second)
    );
  return (
    candidates.find(
      place =>
        headingDeg === null ||
        isWithinSector(place, viewpoint, headingDeg, UNPASSED_HALF_ANGLE_DEG)
    ) ?? candidates[0]
  );
}
