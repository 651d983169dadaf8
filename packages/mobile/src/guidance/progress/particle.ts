// One hypothesis about the walker, and the hypotheses that can follow from it.
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import type { Likelihood, Placement } from './likelihood';
import {
  FORWARD,
  sampleTransitions,
  STANDING,
  type Motion,
} from './motionModel';
import {
  getDotProduct,
  getSegmentAt,
  type RouteLine,
  type Segment,
} from './routeLine';

const TYPICAL_PACE_MPS = 1.2;
const INITIAL_PACE_SIGMA_MPS = 0.4;
const MIN_PACE_MPS = 0.3;
// The pace returns to the typical one over this time, unless the fixes hold it.
const PACE_TIME_CONSTANT_S = 600;
// Random walks, for each square root of a second.
const PACE_DRIFT_MPS = 0.012;
const OFFSET_DRIFT_M = 0.3;
// A few particles are moved at random, so that a wrong estimate can recover.
const SCATTER_RATE_PER_S = 0.007;
const SCATTER_SIGMA_M = 6;
// A walker who cannot see a corner goes straight on until told. Without this
// hypothesis, an unchanged course would hold back the very cue that they wait for.
const OVERSHOOT_ODDS = 0.2;
const MEAN_OVERSHOOT_M = 10;
const REJOIN_RATE_PER_S = 0.03;
// cos 20°: a gentler bend is followed without a cue.
const CORNER_COSINE = 0.94;
// A uniform variable with unit variance spans this range.
const UNIT_VARIANCE_RANGE = Math.sqrt(12);

export interface Particle extends Placement {
  paceMps: number;
  motion: Motion;
  weight: number;
}

export interface PredictionContext {
  line: RouteLine;
  elapsedS: number;
  likelihood: Likelihood;
  generator: RandomGenerator;
}

function drawNoise(generator: RandomGenerator, sigma: number): number {
  return (uniformFloat32(generator) - 0.5) * UNIT_VARIANCE_RANGE * sigma;
}

function placeOnRoute(line: RouteLine, offsetM: number): Placement {
  return { segment: getSegmentAt(line, offsetM), offsetM };
}

/** Overshooting a corner is not progress. */
export function getProgressM({ segment, offsetM }: Placement): number {
  return Math.min(offsetM, segment.endM);
}

/** True when the hypothesis is walking, but not along the route. */
export function isLeavingRoute({
  motion,
  offsetM,
  segment,
}: Particle): boolean {
  return (
    offsetM > segment.endM || (motion.isWalking && motion.progressSign === 0)
  );
}

export function drawParticle(
  line: RouteLine,
  meanM: number,
  sigmaM: number,
  generator: RandomGenerator
): Particle {
  return {
    ...placeOnRoute(line, meanM + drawNoise(generator, sigmaM)),
    paceMps: TYPICAL_PACE_MPS + drawNoise(generator, INITIAL_PACE_SIGMA_MPS),
    motion: uniformFloat32(generator) < 0.5 ? FORWARD : STANDING,
    weight: 1,
  };
}

function drawStart(
  particle: Particle,
  { line, elapsedS, generator }: PredictionContext
): Placement {
  const ratePerS =
    particle.offsetM > particle.segment.endM
      ? REJOIN_RATE_PER_S
      : SCATTER_RATE_PER_S;
  if (uniformFloat32(generator) >= ratePerS * elapsedS) return particle;
  return placeOnRoute(
    line,
    getProgressM(particle) + drawNoise(generator, SCATTER_SIGMA_M)
  );
}

function drawPaceMps(
  { paceMps }: Particle,
  { elapsedS, generator }: PredictionContext
): number {
  const reversionMps =
    ((TYPICAL_PACE_MPS - paceMps) * elapsedS) / PACE_TIME_CONSTANT_S;
  const driftMps = drawNoise(generator, PACE_DRIFT_MPS * Math.sqrt(elapsedS));
  return Math.max(MIN_PACE_MPS, paceMps + reversionMps + driftMps);
}

/** Returns the segments that a move to `offsetM` can end on, with their odds. */
function listSegmentOdds(
  line: RouteLine,
  start: Placement,
  offsetM: number
): [Segment, number][] {
  const { segment } = start;
  const routeSegment = getSegmentAt(line, offsetM);
  if (offsetM <= segment.endM) return [[routeSegment, 1]];
  if (start.offsetM > segment.endM) {
    return [[segment, Math.exp((start.offsetM - offsetM) / MEAN_OVERSHOOT_M)]];
  }
  if (getDotProduct(segment.direction, routeSegment.direction) > CORNER_COSINE)
    return [[routeSegment, 1]];
  return [
    [routeSegment, 1],
    [segment, OVERSHOOT_ODDS],
  ];
}

/** Appends the weighted successors of `particle` to `successors`. */
export function predictSuccessors(
  particle: Particle,
  context: PredictionContext,
  successors: Particle[]
): void {
  const { line, elapsedS, likelihood, generator } = context;
  const start = drawStart(particle, context);
  const paceMps = drawPaceMps(particle, context);
  const walkedM =
    paceMps * elapsedS +
    drawNoise(generator, OFFSET_DRIFT_M * Math.sqrt(elapsedS));

  for (const { motion, probability } of sampleTransitions(
    particle.motion,
    elapsedS,
    uniformFloat32(generator)
  )) {
    const offsetM = start.offsetM + motion.progressSign * walkedM;
    const motionWeight =
      probability * likelihood.weighSpeed(motion.isWalking ? paceMps : 0);
    for (const [segment, odds] of listSegmentOdds(line, start, offsetM)) {
      const weight =
        motionWeight *
        odds *
        likelihood.weighMove(start, { segment, offsetM }) *
        likelihood.weighCourse(segment, motion);
      successors.push({ segment, offsetM, paceMps, motion, weight });
    }
  }
}
