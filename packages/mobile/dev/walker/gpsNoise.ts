// A seeded model of a phone receiver's errors, for the simulator and the benchmark.
// docs/benchmarks/guidance.md describes it.
import { movePoint, normalizeBearing, type Point } from '@noonward/shared';
import type { Fix } from '../../src/devices/sensors';
import { createSeededRandom, type SeededRandom } from './seededRandom';

export const GPS_PROFILES = ['Exact', 'Open', 'Town', 'Canyon'] as const;
export type GpsProfile = (typeof GPS_PROFILES)[number];

export interface TrueState extends Point {
  speedMps: number;
  courseDeg: number;
  timeMs: number;
}

/** Call it once for each simulated second. */
export type GpsNoise = (truth: TrueState) => Fix;

interface NoiseParameters {
  sigmaM: number;
  timeConstantS: number;
  excursion: { perHour: number; minM: number; maxM: number; durationS: number };
  accuracyM: { p5: number; p50: number; p95: number };
  speedSigmaMps: number;
  courseSigmaDeg: number;
}

type Displacement = [eastM: number, northM: number];

const NOISE_PARAMETERS: Record<
  Exclude<GpsProfile, 'Exact'>,
  NoiseParameters
> = {
  Open: {
    sigmaM: 4,
    timeConstantS: 40,
    excursion: { perHour: 1.5, minM: 6, maxM: 16, durationS: 10 },
    accuracyM: { p5: 3, p50: 3.6, p95: 6.3 },
    speedSigmaMps: 0.15,
    courseSigmaDeg: 8,
  },
  Town: {
    sigmaM: 9,
    timeConstantS: 30,
    excursion: { perHour: 4, minM: 15, maxM: 50, durationS: 20 },
    accuracyM: { p5: 3, p50: 10, p95: 50 },
    speedSigmaMps: 0.3,
    courseSigmaDeg: 20,
  },
  Canyon: {
    sigmaM: 19,
    timeConstantS: 20,
    excursion: { perHour: 16, minM: 50, maxM: 150, durationS: 30 },
    accuracyM: { p5: 4.6, p50: 21, p95: 68 },
    speedSigmaMps: 0.5,
    courseSigmaDeg: 40,
  },
};

const EXACT_ACCURACY_M = 3;
const ACCURACY_TIME_CONSTANT_S = 20;
const ACCURACY_CORRELATION = 0.3;
const VELOCITY_TIME_CONSTANT_S = 5;
const SPEED_SCALE_SIGMA = 0.03;
const SECONDS_PER_HOUR = 3600;
const P95_SCORE = 1.645;
// The moments of the length of a two-dimensional standard normal vector.
const RAYLEIGH_MEAN = 1.253;
const RAYLEIGH_SIGMA = 0.655;

/** Creates a first-order Gauss-Markov process with unit variance. */
function createDrift(
  random: SeededRandom,
  timeConstantS: number
): () => number {
  const correlation = Math.exp(-1 / timeConstantS);
  let value = random.drawNormal();
  return () => {
    value =
      correlation * value +
      Math.sqrt(1 - correlation ** 2) * random.drawNormal();
    return value;
  };
}

function createExcursions(
  random: SeededRandom,
  { perHour, minM, maxM, durationS }: NoiseParameters['excursion']
): () => Displacement {
  let displacement: Displacement = [0, 0];
  let remainingS = 0;
  return () => {
    remainingS -= 1;
    if (remainingS > 0) return displacement;
    if (random.drawUniform(0, SECONDS_PER_HOUR) >= perHour) return [0, 0];
    const sizeM = random.drawUniform(minM, maxM);
    const angleRad = random.drawUniform(0, 2 * Math.PI);
    displacement = [sizeM * Math.sin(angleRad), sizeM * Math.cos(angleRad)];
    remainingS = durationS;
    return displacement;
  };
}

/** Log-normal on each side of the median, and correlated with `errorM`. */
function getReportedAccuracyM(
  { sigmaM, accuracyM: { p5, p50, p95 } }: NoiseParameters,
  errorM: number,
  drift: number
): number {
  const errorScore = Math.min(
    P95_SCORE,
    (errorM / sigmaM - RAYLEIGH_MEAN) / RAYLEIGH_SIGMA
  );
  const score =
    ACCURACY_CORRELATION * errorScore +
    Math.sqrt(1 - ACCURACY_CORRELATION ** 2) * drift;
  const ratio = score > 0 ? p95 / p50 : p50 / p5;
  return p50 * ratio ** (score / P95_SCORE);
}

function createExactFix({
  lat,
  lon,
  speedMps,
  courseDeg,
  timeMs,
}: TrueState): Fix {
  return {
    lat,
    lon,
    accuracyM: EXACT_ACCURACY_M,
    speedMps,
    courseDeg: speedMps > 0 ? courseDeg : null,
    timeMs,
  };
}

export function createGpsNoise(profile: GpsProfile, seed: number): GpsNoise {
  if (profile === 'Exact') return createExactFix;
  const parameters = NOISE_PARAMETERS[profile];
  const random = createSeededRandom(seed);
  const drawEastError = createDrift(random, parameters.timeConstantS);
  const drawNorthError = createDrift(random, parameters.timeConstantS);
  const drawAccuracyDrift = createDrift(random, ACCURACY_TIME_CONSTANT_S);
  const drawSpeedError = createDrift(random, VELOCITY_TIME_CONSTANT_S);
  const drawCourseError = createDrift(random, VELOCITY_TIME_CONSTANT_S);
  const drawExcursion = createExcursions(random, parameters.excursion);
  const speedScale = 1 + SPEED_SCALE_SIGMA * random.drawNormal();

  return truth => {
    const [excursionEastM, excursionNorthM] = drawExcursion();
    const eastM = parameters.sigmaM * drawEastError() + excursionEastM;
    const northM = parameters.sigmaM * drawNorthError() + excursionNorthM;
    const speedMps = Math.max(
      0,
      truth.speedMps * speedScale + parameters.speedSigmaMps * drawSpeedError()
    );
    const courseDeg = normalizeBearing(
      truth.courseDeg + parameters.courseSigmaDeg * drawCourseError()
    );
    return {
      ...movePoint(movePoint(truth, eastM, 90), northM, 0),
      accuracyM: getReportedAccuracyM(
        parameters,
        Math.hypot(eastM, northM),
        drawAccuracyDrift()
      ),
      speedMps,
      courseDeg: speedMps > 0 ? courseDeg : null,
      timeMs: truth.timeMs,
    };
  };
}
