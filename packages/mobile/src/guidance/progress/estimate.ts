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
import { matchFix, OFF_ROUTE_M, type Match } from './matchFix';
import {
  INITIAL_NOISE_LEVEL,
  updateNoiseLevel,
  type NoiseLevel,
} from './noiseLevel';
import {
  createParticleFilter,
  summarizeFilter,
  updateParticleFilter,
  type ParticleFilter,
} from './particleFilter';
import {
  findNearestProjection,
  getSegmentAt,
  projectOntoPlane,
  type RouteLine,
} from './routeLine';

const STEADY_SIGMA_M = 1;
// The noise is taken to be at least this share of the reported accuracy.
const MIN_ACCURACY_SHARE = 0.25;
const MIN_INITIAL_SIGMA_M = 10;
const OUTLIER_SIGMAS = 3.5;
// Reflections displace fixes for tens of seconds. After that, the fixes are right.
const OUTLIER_TIMEOUT_S = 40;
const MAX_WALKING_SPEED_MPS = 3;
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
  outlierDurationS: number;
}

export function createEstimate(
  line: RouteLine,
  offsetM: number,
  noise: NoiseLevel = INITIAL_NOISE_LEVEL
): Estimate {
  return {
    position: getPointAtOffset(line.polyline, offsetM),
    offsetM,
    sigmaM: 0,
    velocityMps: 0,
    fix: null,
    routeDistanceM: 0,
    noise,
    filter: null,
    outlierDurationS: 0,
  };
}

/** Behind the start the offset is negative, so that setting off backwards loses progress. */
function extendBehindStart(
  line: RouteLine,
  { position, offsetM }: Match
): number {
  if (offsetM > 0) return offsetM;
  const { east, north } = projectOntoPlane(line.polyline, position);
  const { direction } = getSegmentAt(line, 0);
  return east * direction.east + north * direction.north;
}

function applyMatch(
  estimate: Estimate,
  line: RouteLine,
  match: Match,
  elapsedS: number
): Estimate {
  const offsetM = extendBehindStart(line, match);
  const velocityMps = (offsetM - estimate.offsetM) / elapsedS;
  return {
    ...estimate,
    position: match.position,
    offsetM,
    sigmaM: estimate.noise.sigmaM,
    velocityMps:
      Math.abs(velocityMps) <= MAX_WALKING_SPEED_MPS ? velocityMps : 0,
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
  const isOutlier =
    getDistanceM(estimate.position, fix) >
    Math.max(OFF_ROUTE_M, OUTLIER_SIGMAS * estimate.noise.sigmaM);
  const filter = updateParticleFilter(
    estimate.filter ??
      createParticleFilter(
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
  // A first fix, or one after the receiver's clock was set back, has no predecessor.
  const previousFix =
    previous.fix && previous.fix.timeMs < fix.timeMs ? previous.fix : null;
  const elapsedS = previousFix
    ? (fix.timeMs - previousFix.timeMs) / 1000
    : Infinity;
  const noise = previousFix
    ? updateNoiseLevel(
        previous.noise,
        routeDistanceM - previous.routeDistanceM,
        elapsedS
      )
    : previous.noise;
  const estimate = { ...previous, fix, routeDistanceM, noise };

  const canFilter =
    previousFix !== null &&
    noise.sigmaM > STEADY_SIGMA_M &&
    elapsedS <= OUTLIER_TIMEOUT_S;
  const shouldMatch =
    !canFilter || previous.outlierDurationS > OUTLIER_TIMEOUT_S;
  const match =
    shouldMatch && !isPoorFix(fix) ? matchFix(line, previous, fix) : null;
  if (match) return applyMatch(estimate, line, match, elapsedS);
  if (canFilter) return filterFix(estimate, line, previousFix, fix, elapsedS);
  return {
    ...estimate,
    velocityMps: 0,
    filter: null,
    outlierDurationS: Infinity,
  };
}
