// Tells fixes that reflections have displaced from a walker who is really elsewhere.
import { getDistanceM } from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import type { Estimate } from './estimate';
import { OFF_ROUTE_M } from './matchFix';
import { getErrorChangeRatio, type NoiseLevel } from './noiseLevel';

export const MAX_WALKING_SPEED_MPS = 3;
const OUTLIER_SIGMAS = 3.5;
// A fix this much nearer to another part of the route suggests a short cut.
const SHORT_CUT_MARGIN_M = 15;
// Reflections start with a jump and last tens of seconds. A walker leaves gradually.
const JUMP_TIMEOUT_S = 40;
const GRADUAL_TIMEOUT_S = 10;
// Reflections displace a fix by up to this multiple of its ordinary noise.
const REFLECTION_SIGMAS = 7;
const MAX_LEAVING_PROBABILITY = 0.3;

/** `deviationM` is the fix's distance from the estimate. */
export function isOutlying(
  deviationM: number,
  routeDistanceM: number,
  noise: NoiseLevel
): boolean {
  return (
    deviationM > OUTLIER_SIGMAS * noise.sigmaM &&
    deviationM > Math.min(OFF_ROUTE_M, routeDistanceM + SHORT_CUT_MARGIN_M)
  );
}

export function isJump(
  from: Fix,
  to: Fix,
  noise: NoiseLevel,
  elapsedS: number
): boolean {
  const noiseM = OUTLIER_SIGMAS * noise.sigmaM * getErrorChangeRatio(elapsedS);
  return getDistanceM(from, to) > MAX_WALKING_SPEED_MPS * elapsedS + noiseM;
}

export function shouldTrustOutliers(
  durationS: number,
  sinceJumpS: number
): boolean {
  return (
    durationS >
    (sinceJumpS <= JUMP_TIMEOUT_S ? JUMP_TIMEOUT_S : GRADUAL_TIMEOUT_S)
  );
}

/** True when the fixes are noisy and the speed and course still follow the route. */
export function isLikelyOnRoute({
  filter,
  fix,
  leavingProbability,
  noise,
  routeDistanceM,
}: Estimate): boolean {
  return (
    filter !== null &&
    fix?.speedMps !== null &&
    leavingProbability <= MAX_LEAVING_PROBABILITY &&
    routeDistanceM <= REFLECTION_SIGMAS * noise.sigmaM
  );
}
