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
  /** The standard deviation of the position error on each axis. */
  sigmaM: number;
}

export const INITIAL_NOISE_LEVEL: NoiseLevel = { samplesM: [], sigmaM: 0 };

/** The share of a position error that remains after `elapsedS`. */
export function getErrorCorrelation(elapsedS: number): number {
  return Math.exp(-elapsedS / ERROR_TIME_CONSTANT_S);
}

/** The typical change of the error over `elapsedS`, relative to the error itself. */
export function getErrorChangeRatio(elapsedS: number): number {
  return Math.sqrt(2 * (1 - getErrorCorrelation(elapsedS)));
}

/** Uses the median, so a jump or a real sidestep does not count as noise. */
export function updateNoiseLevel(
  noise: NoiseLevel,
  crossTrackChangeM: number,
  elapsedS: number
): NoiseLevel {
  const sampleM = Math.abs(crossTrackChangeM) / getErrorChangeRatio(elapsedS);
  const samplesM = [...noise.samplesM, sampleM].slice(-SAMPLE_COUNT);
  return { samplesM, sigmaM: getMedian(samplesM) / HALF_NORMAL_MEDIAN };
}
