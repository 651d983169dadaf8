// Where along the route each step's cues begin and stop applying.
import {
  describeMissingSidewalk,
  getBearingAtOffset,
  getDistanceM,
  getPointAtOffset,
  type RouteStep,
} from '@noonward/shared';
import type { Track } from './track';
import type { Walk } from './walk';

// The longest distances that still round to the spoken 50 m and 15 m.
export const FAR_CUE_M = 52;
export const NEAR_CUE_M = 17;
// The distance walked while "Now turn right" is spoken.
const TURN_LEAD_M = 1.5;
export const PASSED_M = 3;
const MAX_UNCERTAINTY_M = 20;
const LATE_CUE_M = 8;
const RENAME_CLEARANCE_M = 5;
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

/** Returns the far kerb of a crossing that directly precedes `step`. */
function getPreviousKerbM({ route }: Track, step: RouteStep): number {
  const previous = route.steps
    .slice(Math.max(0, step.index - 2), step.index)
    .filter(isManeuver)
    .at(-1);
  return previous?.crossing ? getStepEndM(previous) : -Infinity;
}

/** True until the walker is over the crossing before `step`. */
export function isStillCrossing(track: Track, step: RouteStep): boolean {
  return track.offsetM < getPreviousKerbM(track, step) - PASSED_M;
}

export function isAfterCrossing(track: Track, step: RouteStep): boolean {
  return (
    isStillCrossing(track, step) ||
    step.offsetM - getPreviousKerbM(track, step) < AFTER_CROSSING_M
  );
}

/** False for a step that only renames the way, which needs no advance warning. */
export function isManeuver(step: RouteStep): boolean {
  return (
    step.maneuverType !== 'continue' ||
    step.turn !== null ||
    describeMissingSidewalk(step) !== null
  );
}

export function findManeuver(
  { route }: Track,
  fromIndex: number
): RouteStep | null {
  let index = fromIndex;
  while (index < route.steps.length && !isManeuver(route.steps[index])) index++;
  return route.steps.at(index) ?? null;
}

/** Returns the maneuver after `step` if it is close enough to be named with it. */
export function getChainedStep(
  track: Track,
  step: RouteStep
): RouteStep | null {
  const next = isManeuver(step) ? findManeuver(track, step.index + 1) : null;
  return next && next.offsetM - getStepEndM(step) <= CHAIN_GAP_M ? next : null;
}

export function getUncertaintyM({
  estimate: { filter, fix, sigmaM },
}: Track): number {
  const accuracyM = fix?.accuracyM ?? 0;
  // The filter averages many fixes, so it is more accurate than any one of them.
  const uncertaintyM = filter ? Math.max(2 * sigmaM, accuracyM / 2) : accuracyM;
  return Math.min(MAX_UNCERTAINTY_M, uncertaintyM);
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
  if (!isHazard(step)) {
    // A gate at the top of stairs must not delay the cue for the stairs.
    const next = track.route.steps.at(step.index + 1);
    const leadsToHazard =
      !step.turn && next && isHazard(next) && step.distanceM <= PASSED_M;
    return leadsToHazard
      ? getCuePointM(track, next) - PASSED_M
      : step.offsetM - TURN_LEAD_M;
  }
  // A walker who is heading straight for the edge has to hear the whole sentence first.
  const speechLeadM = step.turn ? 0 : track.speechLeadM;
  return (
    step.offsetM - TURN_LEAD_M - Math.hypot(getUncertaintyM(track), speechLeadM)
  );
}

export function hasCueExpired(track: Track, step: RouteStep): boolean {
  // A change of name must not delay the maneuver after it.
  const maneuver = findManeuver(track, step.index) ?? step;
  if (
    maneuver !== step &&
    getCuePointM(track, maneuver) - track.offsetM < RENAME_CLEARANCE_M
  )
    return true;
  // Beside the route, a corner is rounded in fewer metres than the offset gains.
  const lateM =
    LATE_CUE_M +
    (step.turn && !track.estimate.filter ? getFixDeviationM(track) : 0);
  const startM = Math.max(step.offsetM, getPreviousKerbM(track, step));
  return track.offsetM > Math.max(getStepEndM(step), startM + lateM);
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
export function isAtCrossing(track: Track, extraLeadM: number = 0): boolean {
  const marginM = TURN_LEAD_M + getUncertaintyM(track);
  const { index } = getUpcomingStep(track);
  return track.route.steps
    .slice(Math.max(0, index - 2), index + 2)
    .some(
      step =>
        step.crossing &&
        track.offsetM >= step.offsetM - marginM - extraLeadM &&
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
    track.isPastMissedStep ||
    track.wrongWayAtM !== null
  );
}
