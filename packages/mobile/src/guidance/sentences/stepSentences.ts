// Words the cue at a step. A crossing or stairs is described, never commanded.
import {
  describeCrossing,
  describeDirection,
  describeDistance,
  describeManeuver,
  describeStairsFacts,
  describeStepFacts,
  getAngleBetween,
  getCompassPoint,
  getStairsName,
  joinClauses,
  joinSentences,
  type RouteStep,
  type WordingOptions,
} from '@noonward/shared';
import {
  findManeuver,
  getFixDeviationM,
  isAfterCrossing,
  isHazard,
  PASSED_M,
} from '../engine/cuePoints';
import { orientStep } from '../engine/orientStep';
import type { Walk } from '../engine/walk';
import { describeChainedStep, describeCueDistance } from './approachSentences';

export const MAX_PRECISE_ERROR_M = 15;
const BEHIND_DEG = 150;
// A hazard that is announced earlier than this gets a distance too.
const MAX_UNSTATED_LEAD_M = 12;
// On a shorter leg, the next approach cue gives the distance within seconds.
const MIN_STATED_LEG_M = 75;

function describeHazardDistance(
  distanceM: number,
  wording: WordingOptions
): string {
  if (distanceM < -PASSED_M) return 'here';
  return distanceM > MAX_UNSTATED_LEAD_M
    ? `ahead in about ${describeCueDistance(distanceM, wording)}`
    : 'ahead';
}

function locateHazard(
  { conditions: { wording }, track }: Walk,
  { bearingAfter, bearingBefore, index, offsetM, turn }: RouteStep
): string {
  const direction = describeDirection(
    bearingAfter,
    bearingBefore,
    wording.directionStyle
  );
  if (bearingBefore === null) return `here, going ${direction}`;
  const isBehind = getAngleBetween(bearingBefore, bearingAfter) > BEHIND_DEG;
  // At a hairpin in the route itself, the hazard is still ahead.
  const hasBodyTurned =
    bearingBefore !== track.route.steps[index].bearingBefore;
  if (hasBodyTurned && isBehind) return `behind you, ${direction}`;
  return joinClauses(
    describeHazardDistance(offsetM - track.offsetM, wording),
    turn && `to your ${turn}, ${direction}`
  );
}

/** Returns "crossing ahead, to your right, 3 o'clock: Park Road, signals with sound". */
function describeHazard(walk: Walk, step: RouteStep): string {
  const { wording } = walk.conditions;
  const { crossing, stairs } = step;
  const headline = `${stairs ? getStairsName(stairs) : 'crossing'} ${locateHazard(walk, step)}`;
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
    step.bearingBefore === null && `head ${getCompassPoint(step.bearingAfter)}`,
    describeManeuver(step, wording),
    describeStepFacts(step, wording)
  );
  if (isAfterCrossing(track, step)) return action;
  if (!step.turn && step.offsetM - track.offsetM > PASSED_M)
    return `just ahead, ${action}`;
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
