// Seeded random numbers for simulated walks.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface SeededRandom {
  drawUniform: (min: number, max: number) => number;
  /** Standard normal. */
  drawNormal: () => number;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const drawUniform = (min: number, max: number): number =>
    min + (max - min) * uniformFloat64(generator);
  return {
    drawUniform,
    // The Box-Muller transform.
    drawNormal: () =>
      Math.sqrt(-2 * Math.log(1 - drawUniform(0, 1))) *
      Math.cos(drawUniform(0, 2 * Math.PI)),
  };
}
