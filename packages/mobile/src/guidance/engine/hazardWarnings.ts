// Warns of a crossing or stairs that the ordinary cues would not cover.
import { getDistanceM, toPoint, type RouteStep } from '@noonward/shared';
import { getStepEndM, isHazard } from './cuePoints';
import { addNotice } from './notices';
import type { Track } from './track';
import { patchTrack, type Notice, type Walk } from './walk';

const BEHIND_RANGE_M = 15;
const UNCERTAIN_RANGE_M = 40;
const SEARCHED_STEP_COUNT = 4;

/** Returns the hazard that a walker who is going backwards is on, or will reach soon. */
export function findHazardBehind({
  estimate: { offsetM },
  reachedStepIndex,
  route,
}: Track): RouteStep | null {
  for (let index = reachedStepIndex; index > 0; index--) {
    const step = route.steps[index];
    if (offsetM - getStepEndM(step) > BEHIND_RANGE_M) break;
    if (isHazard(step) && step.offsetM < offsetM) return step;
  }
  return null;
}

function warnOnce(
  walk: Walk,
  step: RouteStep | null | undefined,
  notice: Notice
): Walk {
  if (!step || step.index === walk.track.warnedStepIndex) return walk;
  return addNotice(patchTrack(walk, { warnedStepIndex: step.index }), notice);
}

export function warnOfHazardBehind(walk: Walk): Walk {
  return warnOnce(walk, findHazardBehind(walk.track), 'hazardBehind');
}

/** For when cues are held and the walker has not been told so. */
export function warnOfHazardNearby(walk: Walk): Walk {
  const { cuedStepIndex, estimate, route } = walk.track;
  const position = estimate.fix ?? estimate.position;
  const hazard = route.steps
    .slice(cuedStepIndex + 1, cuedStepIndex + 1 + SEARCHED_STEP_COUNT)
    .find(isHazard);
  const isNear =
    hazard &&
    getDistanceM(position, toPoint(hazard.location)) <= UNCERTAIN_RANGE_M;
  return isNear ? warnOnce(walk, hazard, 'hazardNearby') : walk;
}
