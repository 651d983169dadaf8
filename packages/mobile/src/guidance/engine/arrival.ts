// Arrival: the best estimate of the position is within 15 m of the destination.
import { getDistanceM } from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import { isPoorFix } from '../../position/fixQuality';
import { matchFix } from '../progress/matchFix';
import { getStepEndM } from './cuePoints';
import type { Walk } from './walk';

const ARRIVAL_M = 15;

export function checkArrival(walk: Walk, fix: Fix): Walk {
  const { estimate, route } = walk.track;
  const hasArrived =
    !isPoorFix(fix) &&
    !walk.deviation.isOffRoute &&
    estimate.outlierDurationS === 0 &&
    getDistanceM(estimate.position, route.destination) <= ARRIVAL_M;
  return hasArrived ? { ...walk, hasArrived, notices: ['arrived'] } : walk;
}

/** True while an arrived walker, now at `fix`, has yet to finish the last crossing. */
export function isCrossingLeft(
  { track: { estimate, line, route } }: Walk,
  fix: Fix
): boolean {
  const match = matchFix(line, estimate, fix);
  return (
    match !== null &&
    match.offsetM >= estimate.offsetM - ARRIVAL_M &&
    route.steps.some(step => step.crossing && getStepEndM(step) > match.offsetM)
  );
}
