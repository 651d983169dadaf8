// Route steps with every fact unknown, for tests to add to.
export const FULL = {
  verbosity: 'full',
  units: 'metric',
  directionStyle: 'clock',
};
export const BRIEF = { ...FULL, verbosity: 'brief' };

export function buildStep(facts = {}) {
  return {
    maneuverType: 'continue',
    distanceM: 140,
    bearingBefore: 0,
    bearingAfter: 0,
    turn: null,
    street: null,
    roadSide: null,
    crossing: null,
    stairs: null,
    arrival: null,
    ...facts,
  };
}

export function buildCrossingStep(facts = {}, stepFacts = {}) {
  const crossing = {
    over: 'road',
    name: 'Park Road',
    isMainRoad: false,
    control: 'unknown',
    sound: 'unknown',
    tactilePaving: 'unknown',
    stageCount: 1,
    lengthM: 8,
    ...facts,
  };
  return buildStep({ maneuverType: 'cross', crossing, ...stepFacts });
}

export function buildStairsStep(facts = {}) {
  const stairs = {
    direction: 'unknown',
    stepCount: null,
    handrail: 'unknown',
    ...facts,
  };
  return buildStep({ maneuverType: 'stairs', stairs });
}
