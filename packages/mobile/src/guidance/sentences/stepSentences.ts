// Words the cues before and at a step. A crossing or stairs is described, never commanded.
import {
  describeCrossing,
  describeDirection,
  describeDistance,
  describeManeuver,
  describeStairsFacts,
  describeStepFacts,
  describeTurn,
  getClockHour,
  getCrossingName,
  getStairsName,
  getTurnAngle,
  joinClauses,
  joinSentences,
  roundToMultiple,
  type RouteStep,
  type WordingOptions,
} from '@noonward/shared';
import {
  FAR_CUE_M,
  getChainedStep,
  getFixDeviationM,
  getGapM,
  isAfterCrossing,
  isHazard,
  PASSED_M,
} from '../engine/cuePoints';
import type { Walk } from '../engine/walk';

const ROUNDING_M = 5;
export const MAX_PRECISE_ERROR_M = 15;
// On a shorter leg, the next approach cue gives the distance within seconds.
const MIN_STATED_LEG_M = 75;

function describeCueDistance(
  distanceM: number,
  { units }: WordingOptions
): string {
  return describeDistance(
    Math.max(ROUNDING_M, roundToMultiple(distanceM, ROUNDING_M)),
    units
  );
}

/** With the wearable, returns the step as a turn from where the body faces. */
function orientStep(
  { conditions: { heading } }: Walk,
  step: RouteStep
): RouteStep {
  if (!step.turn || heading?.source !== 'wearable') return step;
  const { trueDeg } = heading;
  const side = getTurnAngle(trueDeg, step.bearingAfter) < 0 ? 'left' : 'right';
  const isFacing = getClockHour(step.bearingAfter, trueDeg) === 12;
  return { ...step, bearingBefore: trueDeg, turn: isFacing ? null : side };
}

/** Returns "turn right, 3 o'clock, for a crossing", "stairs up", or null for other steps. */
function describeHazardApproach(
  step: RouteStep,
  wording: WordingOptions
): string | null {
  if (!isHazard(step)) return null;
  const hazard = step.stairs ? getStairsName(step.stairs) : 'a crossing';
  const turn = describeTurn(step, wording);
  return turn ? `${turn}, for ${hazard}` : hazard;
}

function describeChainedStep(
  { conditions: { wording }, track }: Walk,
  step: RouteStep
): string | null {
  const next = getChainedStep(track, step);
  if (!next) return null;
  const action = next.arrival
    ? 'your destination'
    : (describeHazardApproach(next, wording) ??
      describeTurn(next, wording) ??
      describeManeuver(next, wording));
  if (isAfterCrossing(track, next)) return `then, once across, ${action}`;
  const gapM = getGapM(track, next);
  if (gapM < ROUNDING_M / 2) return `then at once, ${action}`;
  const gap = describeCueDistance(gapM, wording);
  return step.crossing
    ? `then, ${gap} beyond it, ${action}`
    : `then after ${gap}, ${action}`;
}

function describeApproachAction(
  step: RouteStep,
  wording: WordingOptions
): string {
  const hazard = describeHazardApproach(step, wording);
  if (!hazard)
    return joinClauses(
      describeManeuver(step, wording),
      step.arrival && describeStepFacts(step, wording)
    );
  return step.crossing
    ? `${hazard}: ${getCrossingName(step.crossing)}`
    : hazard;
}

export function describeApproach(walk: Walk, step: RouteStep): string {
  const {
    conditions: { wording },
    track,
  } = walk;
  const distanceM = step.offsetM - track.offsetM;
  const isFar = distanceM > FAR_CUE_M;
  return joinSentences(
    joinClauses(
      isFar && 'next',
      `in ${describeCueDistance(distanceM, wording)}`,
      describeApproachAction(step, wording)
    ),
    !isFar && describeChainedStep(walk, step)
  );
}

/** Returns "crossing ahead, to your right, 3 o'clock: Park Road, signals with sound". */
function describeHazard(
  { conditions: { wording }, track }: Walk,
  step: RouteStep
): string {
  const { bearingAfter, bearingBefore, crossing, stairs, turn } = step;
  const headline = joinClauses(
    `${stairs ? getStairsName(stairs) : 'crossing'} ${track.offsetM > step.offsetM + PASSED_M ? 'here' : 'ahead'}`,
    turn &&
      `to your ${turn}, ${describeDirection(bearingAfter, bearingBefore, wording.directionStyle)}`
  );
  const facts = crossing
    ? describeCrossing(crossing, wording)
    : stairs && describeStairsFacts(stairs, wording);
  return facts ? `${headline}: ${facts}` : headline;
}

function describeTurnHere(
  { conditions: { wording }, track }: Walk,
  step: RouteStep
): string {
  const action = joinClauses(
    describeManeuver(step, wording),
    describeStepFacts(step, wording)
  );
  if (isAfterCrossing(track, step)) return action;
  const errorM = Math.max(
    track.estimate.fix?.accuracyM ?? Infinity,
    getFixDeviationM(track)
  );
  return errorM > MAX_PRECISE_ERROR_M
    ? `about here, ${action}`
    : `now ${action}`;
}

export function describeStepCue(walk: Walk, step: RouteStep): string {
  const {
    conditions: { wording },
    track,
  } = walk;
  const followsCrossing = isAfterCrossing(track, step);
  // Until the crossing is over, the body says nothing about the turn beyond it.
  const oriented =
    followsCrossing && getGapM(track, step) < -PASSED_M
      ? step
      : orientStep(walk, step);
  const isLegStated =
    wording.verbosity === 'full' &&
    !isHazard(step) &&
    step.distanceM >= MIN_STATED_LEG_M;
  return joinSentences(
    joinClauses(
      // The position is never exact enough to say that the walker has left the road.
      followsCrossing && 'once across',
      isHazard(step)
        ? describeHazard(walk, oriented)
        : describeTurnHere(walk, oriented)
    ),
    // A step that is already due follows with its own cue.
    track.reachedStepIndex === step.index && describeChainedStep(walk, step),
    isLegStated &&
      `continue for ${describeDistance(step.distanceM, wording.units)}`
  );
}
