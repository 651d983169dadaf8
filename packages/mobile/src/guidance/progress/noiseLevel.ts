// Measures the receiver's noise from the fixes' movement across the route,
// because the accuracy that a phone reports says little about it.
import { getMedian } from './median';

// Position errors persist for about this long, as the satellite geometry does.
const ERROR_TIME_CONSTANT_S = 30;
const SAMPLE_COUNT = 45;
// The median of |x| for a standard normal x.
const HALF_NORMAL_MEDIAN = 0.6745;

export interface NoiseLevel {
  samplesM: number[];
  lastChangeM: number;
  /** The standard deviation of the position error on each axis. */
  sigmaM: number;
}

export const INITIAL_NOISE_LEVEL: NoiseLevel = {
  samplesM: [],
  lastChangeM: 0,
  sigmaM: 0,
};

/** The share of a position error that remains after `elapsedS`. */
export function getErrorCorrelation(elapsedS: number): number {
  return Math.exp(-elapsedS / ERROR_TIME_CONSTANT_S);
}

/** The typical change of the error over `elapsedS`, relative to the error itself. */
export function getErrorChangeRatio(elapsedS: number): number {
  return Math.sqrt(2 * (1 - getErrorCorrelation(elapsedS)));
}

/**
 * Successive changes are subtracted, so walking across the route is not noise.
 * The median is taken, so a jump is not noise either.
 */
export function updateNoiseLevel(
  noise: NoiseLevel,
  crossTrackChangeM: number,
  elapsedS: number
): NoiseLevel {
  const changeM = crossTrackChangeM / getErrorChangeRatio(elapsedS);
  const sampleM = Math.abs(changeM - noise.lastChangeM) / Math.SQRT2;
  const samplesM = [...noise.samplesM, sampleM].slice(-SAMPLE_COUNT);
  return {
    samplesM,
    lastChangeM: changeM,
    sigmaM: getMedian(samplesM) / HALF_NORMAL_MEDIAN,
  };
}
