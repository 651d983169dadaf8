// How a walker moves along a route between two fixes.
export interface Motion {
  /** 1 along the route, -1 against it, 0 without progress. */
  progressSign: number;
  /** The expected course: 1 along the route, -1 against it, 0 for any. */
  courseSign: number;
  isWalking: boolean;
  /** Changes per second to forward, standing, backward and sideways. */
  rates: number[];
}

export interface Transition {
  motion: Motion;
  probability: number;
}

export const FORWARD: Motion = {
  progressSign: 1,
  courseSign: 1,
  isWalking: true,
  rates: [0, 1 / 100, 1 / 1000, 1 / 300],
};
export const STANDING: Motion = {
  progressSign: 0,
  // A receiver at rest keeps its last course, so that is no evidence of walking.
  courseSign: 1,
  isWalking: false,
  rates: [1 / 25, 0, 1 / 300, 1 / 300],
};
const BACKWARD: Motion = {
  progressSign: -1,
  courseSign: -1,
  isWalking: true,
  rates: [1 / 30, 1 / 30, 0, 1 / 300],
};
// Walking without progress, as across a road that is mapped as one line.
const SIDEWAYS: Motion = {
  progressSign: 0,
  courseSign: 0,
  isWalking: true,
  rates: [1 / 8, 1 / 30, 1 / 50, 0],
};
const MOTIONS = [FORWARD, STANDING, BACKWARD, SIDEWAYS];

/**
 * Returns the unchanged motion and one other, chosen by `draw` in [0, 1) to
 * stand for all the others.
 */
export function sampleTransitions(
  from: Motion,
  elapsedS: number,
  draw: number
): Transition[] {
  const otherCount = MOTIONS.length - 1;
  const index =
    (MOTIONS.indexOf(from) + 1 + Math.floor(draw * otherCount)) %
    MOTIONS.length;
  const totalOdds = 1 + from.rates.reduce((sum, rate) => sum + rate) * elapsedS;
  return [
    { motion: from, probability: 1 / totalOdds },
    {
      motion: MOTIONS[index],
      probability: (otherCount * from.rates[index] * elapsedS) / totalOdds,
    },
  ];
}
