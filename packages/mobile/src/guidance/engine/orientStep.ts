// Makes a step relative to the way that the walker faces, for speech and haptics.
import {
  getAngleBetween,
  getClockHour,
  getTurnAngle,
  type RouteStep,
} from '@noonward/shared';
import { isHazard, isStillCrossing } from './cuePoints';
import type { Walk } from './walk';

// A course or a compass this far from the incoming leg shows a real change of direction.
const TURNED_AWAY_DEG = 45;
const ENTERED_M = 1;

/** Returns null when the walker may be facing any way. */
function getFacingDeg(
  { conditions: { heading }, track }: Walk,
  step: RouteStep
): number | null {
  const { bearingBefore, bearingAfter, index, offsetM, turn } = step;
  const wasMissed = index === track.missedStepIndex;
  const isRevisited = wasMissed || index <= track.spokenStepIndex;
  if (!heading) {
    const mayHaveTurned =
      wasMissed || (isRevisited && turn && track.offsetM > offsetM + ENTERED_M);
    return mayHaveTurned ? null : bearingBefore;
  }
  const isWorn = heading.source === 'wearable';
  if (isWorn && turn) return heading.trueDeg;
  const hasTurned =
    getAngleBetween(bearingBefore ?? bearingAfter, heading.trueDeg) >
    TURNED_AWAY_DEG;
  return hasTurned && (isWorn || isRevisited) ? heading.trueDeg : bearingBefore;
}

/** In the result, a null `bearingBefore` means that only a compass point is true. */
export function orientStep(walk: Walk, step: RouteStep): RouteStep {
  // Until a crossing is over, the body says nothing about the turn beyond it.
  if (!(step.turn || isHazard(step)) || isStillCrossing(walk.track, step))
    return step;
  const facingDeg = getFacingDeg(walk, step);
  if (facingDeg === step.bearingBefore) return step;
  if (facingDeg === null || getClockHour(step.bearingAfter, facingDeg) === 12) {
    return { ...step, bearingBefore: facingDeg, turn: null };
  }
  const turn =
    getTurnAngle(facingDeg, step.bearingAfter) < 0 ? 'left' : 'right';
  return { ...step, bearingBefore: facingDeg, turn };
}
