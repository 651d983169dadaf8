// Words the cues before and at a step. A crossing or stairs is described, never commanded.
import {
  describeCrossing,
  describeDirection,
  describeDistance,
  describeManeuver,
  describeStairsFacts,
  describeStepFacts,
  describeTurn,
  getCrossingName,
  getStairsName,
  joinClauses,
  joinSentences,
  roundToMultiple,
  type RouteStep,
  type WordingOptions,
} from '@noonward/shared';
import {
  FAR_CUE_M,
  findManeuver,
  getChainedStep,
  getFixDeviationM,
  getStepEndM,
  isAfterCrossing,
  isHazard,
  PASSED_M,
} from '../engine/cuePoints';
import { orientStep } from '../engine/orientStep';
import type { Walk } from '../engine/walk';

const ROUNDING_M = 5;
export const MAX_PRECISE_ERROR_M = 15;
// From further away, a second maneuver is only more to remember.
const MAX_CHAIN_DISTANCE_M = 30;
// A hazard that is announced earlier than this gets a distance too.
const MAX_UNSTATED_LEAD_M = 12;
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

/** Returns "turn right, 3 o'clock, for a crossing", "stairs up", or null for other steps. */
function describeHazardApproach(
  step: RouteStep,
  wording: WordingOptions,
  crossingNoun: string = 'a crossing'
): string | null {
  if (!isHazard(step)) return null;
  const hazard = step.stairs ? getStairsName(step.stairs) : crossingNoun;
  const turn = describeTurn(step, wording);
  return turn ? `${turn}, for ${hazard}` : hazard;
}

function describeGap(
  step: RouteStep,
  next: RouteStep,
  wording: WordingOptions
): string {
  const gapM = next.offsetM - getStepEndM(step);
  if (gapM < ROUNDING_M / 2) return 'then, just after it';
  const gap = describeCueDistance(gapM, wording);
  return step.crossing ? `then, ${gap} after it` : `then after ${gap}`;
}

function describeChainedStep(
  { conditions: { wording }, track }: Walk,
  step: RouteStep
): string | null {
  const next = getChainedStep(track, step);
  if (!next) return null;
  const action =
    describeHazardApproach(
      next,
      wording,
      step.crossing ? 'another crossing' : undefined
    ) ??
    describeTurn(next, wording) ??
    (next.arrival ? 'your destination' : describeManeuver(next, wording));
  return joinClauses(describeGap(step, next, wording), action);
}

function describeApproachAction(
  step: RouteStep,
  wording: WordingOptions
): string {
  const hazard = describeHazardApproach(step, wording);
  if (!hazard) return describeManeuver(step, wording);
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

  return joinSentences(
    joinClauses(
      distanceM > FAR_CUE_M && 'next',
      `in ${describeCueDistance(distanceM, wording)}`,
      describeApproachAction(step, wording)
    ),
    distanceM <= MAX_CHAIN_DISTANCE_M && describeChainedStep(walk, step)
  );
}

function describeHazardDistance(
  distanceM: number,
  wording: WordingOptions
): string {
  if (distanceM < -PASSED_M) return 'here';
  return distanceM > MAX_UNSTATED_LEAD_M
    ? `ahead in about ${describeCueDistance(distanceM, wording)}`
    : 'ahead';
}

/** Returns "crossing ahead, to your right, 3 o'clock: Park Road, signals with sound". */
function describeHazard(
  { conditions: { wording }, track }: Walk,
  step: RouteStep
): string {
  const { bearingAfter, bearingBefore, crossing, stairs, turn } = step;
  const headline = joinClauses(
    `${stairs ? getStairsName(stairs) : 'crossing'} ${describeHazardDistance(step.offsetM - track.offsetM, wording)}`,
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

function describeLegLength(
  { conditions: { wording }, track }: Walk,
  step: RouteStep
): string | null {
  const lengthM =
    (findManeuver(track, step.index + 1) ?? step).offsetM - step.offsetM;
  const isStated =
    wording.verbosity === 'full' &&
    !isHazard(step) &&
    lengthM >= MIN_STATED_LEG_M;
  return isStated
    ? `continue for ${describeDistance(lengthM, wording.units)}`
    : null;
}

export function describeStepCue(walk: Walk, step: RouteStep): string {
  const { track } = walk;
  const oriented = orientStep(walk, step);
  return joinSentences(
    joinClauses(
      // The position is never exact enough to say that the walker has left the road.
      isAfterCrossing(track, step) &&
        (step.crossing ? 'after that' : 'after the crossing'),
      isHazard(step)
        ? describeHazard(walk, oriented)
        : describeTurnHere(walk, oriented)
    ),
    // A step that is already due follows with its own cue.
    track.reachedStepIndex === step.index && describeChainedStep(walk, step),
    describeLegLength(walk, step)
  );
}
