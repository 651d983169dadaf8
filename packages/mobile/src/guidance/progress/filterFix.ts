// Updates the estimate from a noisy fix, through the particle filter.
import {
  getBearingDeg,
  getDistanceM,
  getPointAtOffset,
  movePoint,
  type Point,
} from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import type { Estimate } from './estimate';
import { isOutlying } from './outliers';
import {
  createParticleFilter,
  summarizeFilter,
  updateParticleFilter,
} from './particleFilter';
import type { RouteLine } from './routeLine';

const MIN_NOISE_SIGMA_M = 2;
// The noise is taken to be at least this share of the reported accuracy.
const MIN_ACCURACY_SHARE = 0.25;
const MIN_INITIAL_SIGMA_M = 10;
// How far a walker typically is from the mapped line.
const LATERAL_SIGMA_M = 3;

/** Weighs the point on the route against the fix by their variances. */
function blendPositions(routePoint: Point, fix: Fix, sigmaM: number): Point {
  const fixShare = LATERAL_SIGMA_M ** 2 / (LATERAL_SIGMA_M ** 2 + sigmaM ** 2);
  return movePoint(
    routePoint,
    fixShare * getDistanceM(routePoint, fix),
    getBearingDeg(routePoint, fix)
  );
}

export function filterFix(
  estimate: Estimate,
  line: RouteLine,
  previousFix: Fix,
  fix: Fix,
  elapsedS: number
): Estimate {
  const { noise, offsetM, position, routeDistanceM } = estimate;
  const sigmaM = Math.max(
    MIN_NOISE_SIGMA_M,
    noise.sigmaM,
    MIN_ACCURACY_SHARE * (fix.accuracyM ?? Infinity)
  );
  const isOutlier = isOutlying(
    getDistanceM(position, fix),
    routeDistanceM,
    noise
  );
  const prior =
    estimate.filter ??
    createParticleFilter(
      line,
      offsetM,
      Math.max(MIN_INITIAL_SIGMA_M, noise.sigmaM)
    );
  const filter = updateParticleFilter(prior, line, {
    fix,
    previousFix,
    elapsedS,
    sigmaM,
    isOutlier,
  });
  const summary = summarizeFilter(filter);
  const routePoint = getPointAtOffset(line.polyline, summary.offsetM);
  return {
    ...estimate,
    ...summary,
    position: isOutlier ? routePoint : blendPositions(routePoint, fix, sigmaM),
    filter,
    outlierDurationS: isOutlier ? estimate.outlierDurationS + elapsedS : 0,
  };
}
