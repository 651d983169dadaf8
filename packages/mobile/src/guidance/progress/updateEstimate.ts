// Estimates progress along a route. Steady fixes are matched to the route
// directly; noisy ones go through the particle filter.
import type { Fix } from '../../devices/sensors';
import { isPoorFix } from '../../position/fixQuality';
import type { Estimate } from './estimate';
import { filterFix } from './filterFix';
import { matchFix, type Match } from './matchFix';
import { updateNoiseLevel } from './noiseLevel';
import { isJump, MAX_WALKING_SPEED_MPS, shouldTrustOutliers } from './outliers';
import {
  findNearestProjection,
  getDotProduct,
  getSegmentAt,
  projectOntoPlane,
  type RouteLine,
} from './routeLine';

// A receiver this quiet has already smoothed its fixes.
const STEADY_SIGMA_M = 2;
// Lower, so that a quiet spell does not discard what the filter has learned.
const FILTER_EXIT_SIGMA_M = 1.2;
const MAX_FILTER_GAP_S = 40;
const MAX_VELOCITY_GAP_S = 3;

/** Behind the start the offset is negative, so that setting off backwards loses progress. */
function extendBehindStart(
  line: RouteLine,
  { position, offsetM }: Match
): number {
  if (offsetM > 0) return offsetM;
  return getDotProduct(
    projectOntoPlane(line.polyline, position),
    getSegmentAt(line, 0).direction
  );
}

/** Keeps the offset, and follows the next fix that can be matched. */
function holdEstimate(estimate: Estimate): Estimate {
  return {
    ...estimate,
    velocityMps: 0,
    filter: null,
    outlierDurationS: Infinity,
  };
}

/** Returns null when the fix is poor or away from the route. */
function followFix(
  estimate: Estimate,
  line: RouteLine,
  fix: Fix,
  elapsedS: number
): Estimate | null {
  const match = isPoorFix(fix) ? null : matchFix(line, estimate, fix);
  if (!match) return null;
  const offsetM = extendBehindStart(line, match);
  const velocityMps = (offsetM - estimate.offsetM) / elapsedS;
  const isWalking =
    elapsedS <= MAX_VELOCITY_GAP_S &&
    Math.abs(velocityMps) <= MAX_WALKING_SPEED_MPS;
  return {
    ...estimate,
    position: match.position,
    offsetM,
    sigmaM: estimate.noise.sigmaM,
    velocityMps: isWalking ? velocityMps : 0,
    filter: null,
    outlierDurationS: 0,
  };
}

export function updateEstimate(
  previous: Estimate,
  line: RouteLine,
  fix: Fix
): Estimate {
  const routeDistanceM = findNearestProjection(line, fix).distanceM;
  const received = { ...previous, fix, routeDistanceM };
  // A first fix, or one after the receiver's clock was set back, has no predecessor.
  if (!previous.fix || previous.fix.timeMs >= fix.timeMs) {
    return followFix(received, line, fix, Infinity) ?? holdEstimate(received);
  }

  const elapsedS = (fix.timeMs - previous.fix.timeMs) / 1000;
  const noise = updateNoiseLevel(
    previous.noise,
    routeDistanceM - previous.routeDistanceM,
    elapsedS
  );
  const sinceJumpS = isJump(previous.fix, fix, noise, elapsedS)
    ? 0
    : previous.sinceJumpS + elapsedS;
  const estimate = { ...received, noise, sinceJumpS };
  const isSteady =
    noise.sigmaM <= (previous.filter ? FILTER_EXIT_SIGMA_M : STEADY_SIGMA_M);
  if (isSteady || elapsedS > MAX_FILTER_GAP_S) {
    return followFix(estimate, line, fix, elapsedS) ?? holdEstimate(estimate);
  }
  const relocated = shouldTrustOutliers(estimate.outlierDurationS, sinceJumpS)
    ? followFix(estimate, line, fix, elapsedS)
    : null;
  return relocated ?? filterFix(estimate, line, previous.fix, fix, elapsedS);
}
