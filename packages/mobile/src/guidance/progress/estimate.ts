// The best estimate of where the walker is on a route.
import { getPointAtOffset } from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import type { Match } from './matchFix';
import { INITIAL_NOISE_LEVEL, type NoiseLevel } from './noiseLevel';
import type { ParticleFilter } from './particleFilter';
import type { RouteLine } from './routeLine';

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
  /** The filter's belief that the walker is moving away from the route. */
  leavingProbability: number;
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
    leavingProbability: 0,
    outlierDurationS: 0,
    sinceJumpS: Infinity,
  };
}
