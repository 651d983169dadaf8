// Locates a step on a nameless way by the named streets before and after it.
import type { Landmark } from '@noonward/shared';
import type { Maneuver } from './maneuvers';

/** A street this near says more about a path than the park around it does. */
const NEARBY_M = 90;
const MAX_TOWARDS_M = 500;

function getName({ crossing, arrival, way }: Maneuver): string | null {
  return crossing?.name ?? arrival?.placeName ?? way.street;
}

function findStreetAhead(
  maneuvers: Maneuver[],
  index: number,
  maxDistanceM: number
): Landmark | undefined {
  for (const next of maneuvers.slice(index + 1)) {
    if (next.offsetM - maneuvers[index].offsetM > maxDistanceM) break;
    const name = getName(next);
    if (name) return { relation: 'towards', name };
  }
  return undefined;
}

function findStreetBehind(
  maneuvers: Maneuver[],
  index: number
): Landmark | undefined {
  for (let previous = index - 1; previous >= 0; previous--) {
    if (maneuvers[index].offsetM - maneuvers[previous + 1].offsetM > NEARBY_M) {
      break;
    }
    const name = getName(maneuvers[previous]);
    if (name) return { relation: 'from', name };
  }
  return undefined;
}

function chooseLandmark(
  maneuvers: Maneuver[],
  index: number
): Landmark | undefined {
  const { landmark } = maneuvers[index].way;
  if (landmark?.relation === 'above' || landmark?.relation === 'under') {
    return landmark;
  }
  return (
    findStreetAhead(maneuvers, index, NEARBY_M) ??
    landmark ??
    findStreetBehind(maneuvers, index) ??
    findStreetAhead(maneuvers, index, MAX_TOWARDS_M)
  );
}

export function locateNamelessWays(maneuvers: Maneuver[]): Maneuver[] {
  return maneuvers.map((maneuver, index) =>
    maneuver.way.street || maneuver.arrival
      ? maneuver
      : {
          ...maneuver,
          way: { ...maneuver.way, landmark: chooseLandmark(maneuvers, index) },
        }
  );
}
