// How a walker moves along a route between two fixes.

/** 'sideways' is walking without progress, as across a road or past a corner. */
export const MOTIONS = ['forward', 'standing', 'backward', 'sideways'] as const;
export type Motion = (typeof MOTIONS)[number];

export type Transitions = Record<Motion, Record<Motion, number>>;

export const PROGRESS_SIGNS: Record<Motion, number> = {
  forward: 1,
  standing: 0,
  backward: -1,
  sideways: 0,
};

/** Changes per second, from the outer motion to the inner one. */
const TRANSITION_RATES: Transitions = {
  forward: {
    forward: 0,
    standing: 1 / 100,
    backward: 1 / 1000,
    sideways: 1 / 300,
  },
  standing: {
    forward: 1 / 15,
    standing: 0,
    backward: 1 / 300,
    sideways: 1 / 300,
  },
  backward: {
    forward: 1 / 30,
    standing: 1 / 30,
    backward: 0,
    sideways: 1 / 300,
  },
  sideways: { forward: 1 / 8, standing: 1 / 30, backward: 1 / 50, sideways: 0 },
};

function getProbabilitiesFrom(
  from: Motion,
  elapsedS: number
): Record<Motion, number> {
  const rates = TRANSITION_RATES[from];
  const totalRate = MOTIONS.reduce((sum, to) => sum + rates[to], 0);
  const stayProbability = Math.exp(-totalRate * elapsedS);
  const scale = (1 - stayProbability) / totalRate;
  return {
    forward: rates.forward * scale,
    standing: rates.standing * scale,
    backward: rates.backward * scale,
    sideways: rates.sideways * scale,
    [from]: stayProbability,
  };
}

export function getTransitionProbabilities(elapsedS: number): Transitions {
  return {
    forward: getProbabilitiesFrom('forward', elapsedS),
    standing: getProbabilitiesFrom('standing', elapsedS),
    backward: getProbabilitiesFrom('backward', elapsedS),
    sideways: getProbabilitiesFrom('sideways', elapsedS),
  };
}
