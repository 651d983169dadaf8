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
import type { Viewpoint } from './viewpoint';

interface RelativePosition {
  /** "450 m · 2 o'clock" */
  shown: string;
  /** "450 metres, 2 o'clock" */
  spoken: string;
  /** Clockwise from straight ahead for a clock hour, or from north for a compass point. */
  angleDeg: number;
}

export function describeRelativePosition(
  target: Point,
  viewpoint: Viewpoint,
  { units, directionStyle }: WordingOptions
): RelativePosition {
  const distanceM = getDistanceM(viewpoint, target);
  const bearingDeg = getBearingDeg(viewpoint, target);
  const headingDeg = directionStyle === 'clock' ? viewpoint.headingDeg : null;
  const direction = describeDirection(bearingDeg, headingDeg, directionStyle);
  return {
    shown: `${abbreviateDistance(distanceM, units)} · ${direction}`,
    spoken: joinClauses(describeDistance(distanceM, units), direction),
    angleDeg: Math.round(bearingDeg - (headingDeg ?? 0)),
  };
}

function normalizeWords(text: string): string {
  return ` ${text} `
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('-', ' ')
    .toLowerCase();
}

/** Returns null when the name already has the kind, as in "Riverside Pharmacy". */
export function getDistinctKind({ name, kind }: Place): string | null {
  return kind && !normalizeWords(name).includes(normalizeWords(kind))
    ? kind
    : null;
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
