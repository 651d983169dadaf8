// Where along the route each step's cues begin and stop applying.
import {
  getBearingAtOffset,
  getDistanceM,
  getPointAtOffset,
  type RouteStep,
} from '@noonward/shared';
import type { Track, Walk } from './walk';

// The longest distances that still round to the spoken 50 m and 15 m.
export const FAR_CUE_M = 52;
export const NEAR_CUE_M = 17;
// About two seconds of walking: the time it takes to hear which way to turn.
export const TURN_LEAD_M = 2.5;
export const PASSED_M = 3;
const MAX_UNCERTAINTY_M = 20;
const LATE_CUE_M = 8;
const AFTER_CROSSING_M = 5;
const CHAIN_GAP_M = 25;
// Near its start, a step's own bearing is truer than the geometry's kinks.
const STEP_BEARING_RANGE_M = 10;

export function isHazard({ crossing, stairs }: RouteStep): boolean {
  return crossing !== null || stairs !== null;
}

/** The far kerb of a crossing, or the location of any other step. */
export function getStepEndM({ offsetM, crossing }: RouteStep): number {
  return offsetM + (crossing?.lengthM ?? 0);
}

/** The distance to `step` from the end of the step before it. */
export function getGapM({ route }: Track, step: RouteStep): number {
  return step.offsetM - getStepEndM(route.steps[step.index - 1]);
}

export function isAfterCrossing(track: Track, step: RouteStep): boolean {
  return (
    track.route.steps[step.index - 1].crossing !== null &&
    getGapM(track, step) < AFTER_CROSSING_M
  );
}

/** Returns the step after `step` if it is close enough to be named with it. */
export function getChainedStep(
  track: Track,
  step: RouteStep
): RouteStep | null {
  const next = track.route.steps.at(step.index + 1);
  return next && getGapM(track, next) <= CHAIN_GAP_M ? next : null;
}

export function getUncertaintyM({ estimate }: Track): number {
  const accuracyM = estimate.fix?.accuracyM ?? 0;
  return Math.min(MAX_UNCERTAINTY_M, Math.max(2 * estimate.sigmaM, accuracyM));
}

/** The distance from the last fix to the estimated point on the route. */
export function getFixDeviationM({ estimate, line }: Track): number {
  if (!estimate.fix) return 0;
  return getDistanceM(
    estimate.fix,
    getPointAtOffset(line.polyline, estimate.offsetM)
  );
}

/** The offset from which the cue at `step` is due. */
export function getCuePointM(track: Track, step: RouteStep): number {
  if (step.arrival) return Infinity;
  if (isHazard(step))
    return step.offsetM - TURN_LEAD_M - getUncertaintyM(track);
  // A lead would put this cue in the road.
  return isAfterCrossing(track, step)
    ? step.offsetM
    : step.offsetM - TURN_LEAD_M;
}

export function hasCueExpired(track: Track, step: RouteStep): boolean {
  // Beside the route, a corner is rounded in fewer metres than the offset gains.
  const lateM =
    LATE_CUE_M + (track.estimate.filter ? 0 : getFixDeviationM(track));
  return track.offsetM > Math.max(getStepEndM(step), step.offsetM + lateM);
}

/** Returns the step that the walker is at or approaching. */
export function getUpcomingStep({
  route: { steps },
  offsetM,
  reachedStepIndex,
}: Track): RouteStep {
  const isAhead = (step: RouteStep): boolean =>
    offsetM <= Math.max(getStepEndM(step), step.offsetM + PASSED_M);
  let index = Math.min(reachedStepIndex + 1, steps.length - 1);
  while (index > 1 && isAhead(steps[index - 1])) index--;
  while (index < steps.length - 1 && !isAhead(steps[index])) index++;
  return steps[index];
}

/** Returns the step whose way the walker is on. */
export function getCurrentStep(track: Track): RouteStep {
  return track.route.steps[Math.max(0, getUpcomingStep(track).index - 1)];
}

export function getRouteBearingDeg(track: Track): number {
  const step = getCurrentStep(track);
  return !step.crossing && track.offsetM - step.offsetM <= STEP_BEARING_RANGE_M
    ? step.bearingAfter
    : getBearingAtOffset(track.line.polyline, track.offsetM);
}

/** True at either kerb and in the road, allowing for the position's uncertainty. */
export function isAtCrossing(track: Track): boolean {
  const marginM = TURN_LEAD_M + getUncertaintyM(track);
  const { index } = getUpcomingStep(track);
  return track.route.steps
    .slice(Math.max(0, index - 2), index + 2)
    .some(
      step =>
        step.crossing &&
        track.offsetM >= step.offsetM - marginM &&
        track.offsetM <= getStepEndM(step) + marginM
    );
}

export function areCuesHeld({
  deviation,
  hasArrived,
  signal,
  track,
}: Walk): boolean {
  return (
    hasArrived ||
    deviation.isOffRoute ||
    signal.fault !== null ||
    track.estimate.fix === null ||
    track.wrongWayAtM !== null
  );
}
