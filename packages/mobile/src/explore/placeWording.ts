// Words where a place is from the walker, for the screen and for speech.
import {
  abbreviateDistance,
  describeDirection,
  describeDistance,
  getBearingDeg,
  getDistanceM,
  joinClauses,
  type Place,
  type Point,
  type WordingOptions,
} from '@noonward/shared';

export interface Viewpoint extends Point {
  /** Null when the way that the walker faces is unknown. */
  headingDeg: number | null;
}

export interface RelativePosition {
  /** "450 m · 2 o'clock" */
  shown: string;
  /** "450 metres, 2 o'clock" */
  spoken: string;
}

export function describeRelativePosition(
  target: Point,
  viewpoint: Viewpoint,
  { units, directionStyle }: WordingOptions
): RelativePosition {
  const distanceM = getDistanceM(viewpoint, target);
  const direction = describeDirection(
    getBearingDeg(viewpoint, target),
    viewpoint.headingDeg,
    directionStyle
  );
  return {
    shown: `${abbreviateDistance(distanceM, units)} · ${direction}`,
    spoken: joinClauses(describeDistance(distanceM, units), direction),
  };
}

/** Returns null when the name already has the kind, as in "Riverside Pharmacy". */
export function getDistinctKind({ name, kind }: Place): string | null {
  if (!kind) return null;
  return ` ${name} `.toLowerCase().includes(` ${kind} `.toLowerCase())
    ? null
    : kind;
}

/** Returns "Corner Beans, Cafe, 20 metres, 3 o'clock". */
export function describeNearbyPlace(
  place: Place,
  viewpoint: Viewpoint,
  options: WordingOptions
): string {
  return joinClauses(
    place.name,
    getDistinctKind(place),
    describeRelativePosition(place, viewpoint, options).spoken
  );
}
