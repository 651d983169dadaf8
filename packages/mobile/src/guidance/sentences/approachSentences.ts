// Words the cues before a step, and the step that is chained to one.
import {
  describeCrossing,
  describeDistance,
  describeManeuver,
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
  getChainedStep,
  getStepEndM,
  isHazard,
} from '../engine/cuePoints';
import type { Walk } from '../engine/walk';

const ROUNDING_M = 5;
// From further away, a second maneuver is only more to remember.
const MAX_CHAIN_DISTANCE_M = 30;

export function describeCueDistance(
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

export function describeChainedStep(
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
  distanceM: number,
  wording: WordingOptions
): string {
  const hazard = describeHazardApproach(step, wording);
  if (!hazard) return describeManeuver(step, wording);
  if (!step.crossing) return hazard;
  // The last cue for a crossing to the side cannot come early, or the walker would
  // turn into the road. Its details therefore also come while there is time for them.
  const hasDetails =
    step.turn !== null &&
    distanceM > MAX_CHAIN_DISTANCE_M &&
    distanceM <= FAR_CUE_M;
  const description = hasDetails
    ? describeCrossing(step.crossing, wording)
    : getCrossingName(step.crossing);
  return `${hazard}: ${description}`;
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
      describeApproachAction(step, distanceM, wording)
    ),
    distanceM <= MAX_CHAIN_DISTANCE_M && describeChainedStep(walk, step)
  );
}
