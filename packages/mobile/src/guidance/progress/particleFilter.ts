// A particle filter over the walker's offset, pace and motion. The generator's
// state is part of the filter, so the same fixes always give the same estimate.
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import {
  xoroshiro128plus,
  xoroshiro128plusFromState,
} from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { createLikelihood, type Observation } from './likelihood';
import {
  getTransitionProbabilities,
  MOTIONS,
  PROGRESS_SIGNS,
  type Motion,
} from './motionModel';
import type { RouteLine } from './routeLine';

const PARTICLE_COUNT = 300;
const SEED = 0x2545f491;
const TYPICAL_PACE_MPS = 1.2;
const INITIAL_PACE_SIGMA_MPS = 0.4;
const MIN_PACE_MPS = 0.3;
// Random walks, for each square root of a second.
const PACE_DRIFT_MPS = 0.02;
const OFFSET_DRIFT_M = 0.35;
// A uniform variable with unit variance spans this range.
const UNIT_VARIANCE_RANGE = Math.sqrt(12);

interface Particle {
  offsetM: number;
  paceMps: number;
  motion: Motion;
  weight: number;
}

export interface ParticleFilter {
  particles: Particle[];
  generatorState: readonly number[];
}

export interface FilterSummary {
  offsetM: number;
  sigmaM: number;
  velocityMps: number;
}

function drawNoise(generator: RandomGenerator, sigma: number): number {
  return (uniformFloat32(generator) - 0.5) * UNIT_VARIANCE_RANGE * sigma;
}

export function createParticleFilter(
  offsetM: number,
  sigmaM: number
): ParticleFilter {
  const generator = xoroshiro128plus(SEED);
  const particles = Array.from(
    { length: PARTICLE_COUNT },
    (_, index): Particle => ({
      offsetM: offsetM + drawNoise(generator, sigmaM),
      paceMps: TYPICAL_PACE_MPS + drawNoise(generator, INITIAL_PACE_SIGMA_MPS),
      motion: index % 2 === 0 ? 'forward' : 'standing',
      weight: 1,
    })
  );
  return { particles, generatorState: generator.getState() };
}

/** Systematic resampling, which keeps the spread when the weights are even. */
function resampleParticles(
  candidates: Particle[],
  generator: RandomGenerator
): Particle[] {
  const totalWeight = candidates.reduce((sum, { weight }) => sum + weight, 0);
  const stride = totalWeight / PARTICLE_COUNT;
  const particles: Particle[] = [];
  let remainder = -uniformFloat32(generator) * stride;
  for (const candidate of candidates) {
    for (remainder += candidate.weight; remainder > 0; remainder -= stride) {
      particles.push(candidate);
    }
  }
  return particles;
}

/** Tries every motion for every particle, so a stop or a reversal is never missed by chance. */
export function updateParticleFilter(
  filter: ParticleFilter,
  line: RouteLine,
  observation: Observation
): ParticleFilter {
  const { elapsedS } = observation;
  const generator = xoroshiro128plusFromState(filter.generatorState);
  const transitions = getTransitionProbabilities(elapsedS);
  const { weighMove, weighSpeed, weighCourse } = createLikelihood(
    line,
    observation
  );
  const driftScale = Math.sqrt(elapsedS);
  const candidates: Particle[] = [];

  for (const particle of filter.particles) {
    const paceMps = Math.max(
      MIN_PACE_MPS,
      particle.paceMps + drawNoise(generator, PACE_DRIFT_MPS * driftScale)
    );
    const driftM = drawNoise(generator, OFFSET_DRIFT_M * driftScale);
    for (const motion of MOTIONS) {
      const sign = PROGRESS_SIGNS[motion];
      const offsetM = particle.offsetM + sign * (paceMps * elapsedS + driftM);
      const weight =
        transitions[particle.motion][motion] *
        weighMove(particle.offsetM, offsetM) *
        weighSpeed(motion === 'standing' ? 0 : paceMps) *
        weighCourse(offsetM, sign);
      candidates.push({ offsetM, paceMps, motion, weight });
    }
  }
  return {
    particles: resampleParticles(candidates, generator),
    generatorState: generator.getState(),
  };
}

export function summarizeFilter({ particles }: ParticleFilter): FilterSummary {
  const getMean = (getValue: (particle: Particle) => number): number =>
    particles.reduce((sum, particle) => sum + getValue(particle), 0) /
    particles.length;
  const meanM = getMean(({ offsetM }) => offsetM);
  return {
    offsetM: meanM,
    sigmaM: Math.sqrt(getMean(({ offsetM }) => (offsetM - meanM) ** 2)),
    velocityMps: getMean(
      ({ paceMps, motion }) => paceMps * PROGRESS_SIGNS[motion]
    ),
  };
}
