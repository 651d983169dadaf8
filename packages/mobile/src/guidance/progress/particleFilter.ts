// A particle filter over the walker's offset, pace and motion. The generator's
// state is part of the filter, so the same fixes always give the same estimate.
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import {
  xoroshiro128plus,
  xoroshiro128plusFromState,
} from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { createLikelihood, type Observation } from './likelihood';
import { getMedian } from './median';
import {
  drawParticle,
  getProgressM,
  isLeavingRoute,
  predictSuccessors,
  type Particle,
} from './particle';
import type { RouteLine } from './routeLine';

const PARTICLE_COUNT = 350;
const SEED = 0x2545f491;

export interface ParticleFilter {
  particles: Particle[];
  generatorState: readonly number[];
}

interface FilterSummary {
  offsetM: number;
  sigmaM: number;
  velocityMps: number;
  leavingProbability: number;
}

export function createParticleFilter(
  line: RouteLine,
  offsetM: number,
  sigmaM: number
): ParticleFilter {
  const generator = xoroshiro128plus(SEED);
  const particles = Array.from({ length: PARTICLE_COUNT }, () =>
    drawParticle(line, offsetM, sigmaM, generator)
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

export function updateParticleFilter(
  filter: ParticleFilter,
  line: RouteLine,
  observation: Observation
): ParticleFilter {
  const generator = xoroshiro128plusFromState(filter.generatorState);
  const context = {
    line,
    generator,
    elapsedS: observation.elapsedS,
    likelihood: createLikelihood(line, observation),
  };
  const successors: Particle[] = [];
  for (const particle of filter.particles)
    predictSuccessors(particle, context, successors);
  return {
    particles: resampleParticles(successors, generator),
    generatorState: generator.getState(),
  };
}

export function summarizeFilter({ particles }: ParticleFilter): FilterSummary {
  const getMean = (getValue: (particle: Particle) => number): number =>
    particles.reduce((sum, particle) => sum + getValue(particle), 0) /
    particles.length;
  const offsetM = getMedian(particles.map(getProgressM));
  return {
    offsetM,
    sigmaM: Math.sqrt(
      getMean(particle => (getProgressM(particle) - offsetM) ** 2)
    ),
    velocityMps: getMean(
      ({ paceMps, motion }) => paceMps * motion.progressSign
    ),
    leavingProbability: getMean(particle => Number(isLeavingRoute(particle))),
  };
}
