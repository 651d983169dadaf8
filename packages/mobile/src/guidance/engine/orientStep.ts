// Makes a turn relative to the body, for both speech and haptics.
import { getClockHour, getTurnAngle, type RouteStep } from '@noonward/shared';
import { isStillCrossing } from './cuePoints';
import type { Walk } from './walk';

/** With the wearable, returns the step as a turn from where the body faces. */
export function orientStep(
  { conditions: { heading }, track }: Walk,
  step: RouteStep
): RouteStep {
  if (!step.turn || heading?.source !== 'wearable') return step;
  // Until a crossing is over, the body says nothing about the turn beyond it.
  if (isStillCrossing(track, step)) return step;
  const { trueDeg } = heading;
  const side = getTurnAngle(trueDeg, step.bearingAfter) < 0 ? 'left' : 'right';
  const isFacing = getClockHour(step.bearingAfter, trueDeg) === 12;
  return { ...step, bearingBefore: trueDeg, turn: isFacing ? null : side };
}
