// Estimates progress along a route. Steady fixes are matched to the route
// directly; noisy ones go through the particle filter.
import {
  getBearingDeg,
  getDistanceM,
  getPointAtOffset,
  movePoint,
} from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import { isPoorFix } from '../../position/fixQuality';
import { matchFix, type Match } from './matchFix';
import {
  INITIAL_NOISE_LEVEL,
  updateNoiseLevel,
  type NoiseLevel,
} from './noiseLevel';
import {
  isJump,
  isOutlying,
  MAX_WALKING_SPEED_MPS,
  shouldTrustOutliers,
} from './outliers';
import {
  createParticleFilter,
  summarizeFilter,
  updateParticleFilter,
  type ParticleFilter,
} from './particleFilter';
import {
  findNearestProjection,
  getDotProduct,
  getSegmentAt,
  projectOntoPlane,
  type RouteLine,
} from './routeLine';

// A receiver this quiet has already smoothed its fixes.
const STEADY_SIGMA_M = 2;
// The noise is taken to be at least this share of the reported accuracy.
const MIN_ACCURACY_SHARE = 0.25;
const MIN_INITIAL_SIGMA_M = 10;
const MAX_FILTER_GAP_S = 40;
const MAX_VELOCITY_GAP_S = 3;
// How far a walker typically is from the mapped line.
const LATERAL_SIGMA_M = 3;

export interface Estimate extends Match {
  /** The standard deviation of `offsetM`. */
  sigmaM: number;
  /** Negative when the walker moves towards the start. */
  velocityMps: number;
  /** The last fix, and its distance from the nearest part of the route. */
  fix: Fix | null;
  routeDistanceM: number;
  noise: NoiseLevel;
  filter: ParticleFilter | null;
  /** How long the fixes have been too far from the estimate to be noise. */
  outlierDurationS: number;
  /** Time since a fix moved further than walking and noise can explain. */
  sinceJumpS: number;
}

export function createEstimate(line: RouteLine, offsetM: number): Estimate {
  return {
    position: getPointAtOffset(line.polyline, offsetM),
    offsetM,
    sigmaM: 0,
    velocityMps: 0,
    fix: null,
    routeDistanceM: 0,
    noise: INITIAL_NOISE_LEVEL,
    filter: null,
    outlierDurationS: 0,
    sinceJumpS: Infinity,
  };
}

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

function filterFix(
  estimate: Estimate,
  line: RouteLine,
  previousFix: Fix,
  fix: Fix,
  elapsedS: number
): Estimate {
  const sigmaM = Math.max(
    STEADY_SIGMA_M,
    estimate.noise.sigmaM,
    MIN_ACCURACY_SHARE * (fix.accuracyM ?? Infinity)
  );
  const isOutlier = isOutlying(
    getDistanceM(estimate.position, fix),
    estimate.routeDistanceM,
    estimate.noise
  );
  const filter = updateParticleFilter(
    estimate.filter ??
      createParticleFilter(
        line,
        estimate.offsetM,
        Math.max(MIN_INITIAL_SIGMA_M, estimate.noise.sigmaM)
      ),
    line,
    { fix, previousFix, elapsedS, sigmaM, isOutlier }
  );
  const summary = summarizeFilter(filter);

  // The position weighs the route against the fix by their variances.
  const routePoint = getPointAtOffset(line.polyline, summary.offsetM);
  const fixShare = isOutlier
    ? 0
    : LATERAL_SIGMA_M ** 2 / (LATERAL_SIGMA_M ** 2 + sigmaM ** 2);
  return {
    ...estimate,
    ...summary,
    position: movePoint(
      routePoint,
      fixShare * getDistanceM(routePoint, fix),
      getBearingDeg(routePoint, fix)
    ),
    filter,
    outlierDurationS: isOutlier ? estimate.outlierDurationS + elapsedS : 0,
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
  if (noise.sigmaM <= STEADY_SIGMA_M || elapsedS > MAX_FILTER_GAP_S) {
    return followFix(estimate, line, fix, elapsedS) ?? holdEstimate(estimate);
  }
  const relocated = shouldTrustOutliers(estimate.outlierDurationS, sinceJumpS)
    ? followFix(estimate, line, fix, elapsedS)
    : null;
  return relocated ?? filterFix(estimate, line, previous.fix, fix, elapsedS);
}
