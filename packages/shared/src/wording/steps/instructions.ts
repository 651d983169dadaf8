// Words a whole step: as a headline, a spoken instruction and a list row.
import type { ManeuverType, RouteStep, WordingOptions } from '../../model';
import { getCompassPoint } from '../directions';
import { abbreviateDistance, describeDistance } from '../quantities';
import {
  describeCrossingFacts,
  describeCrossingPoint,
  getCrossingName,
  listCrossingDetails,
} from './crossings';
import {
  describeLandmark,
  describePlacePosition,
  describeRoadside,
  describeStairsFacts,
  describeTurn,
  getEndpointName,
  getStairsName,
  getWayName,
} from './phrases';
import {
  capitalizeFirst,
  joinClauses,
  joinSentences,
  joinWords,
} from './sentences';

export interface StepListing {
  title: string;
  detail: string;
  /** The instruction and its length, with units in full. */
  spoken: string;
}

const MIN_WALKED_M = 1;

type Structure = ManeuverType | NonNullable<RouteStep['barrier']>;

const STRUCTURE_ACTIONS: Partial<Record<Structure, string>> = {
  lift: 'take the lift',
  bridge: 'go over the bridge',
  underpass: 'go through the underpass',
  gate: 'go through the gate',
  stile: 'climb over the stile',
  // It may guard a level crossing, so the walker is never told to pass it.
  barrier: 'expect a barrier',
};

/** Returns the action of a step that does more than follow a way, else null. */
function describeAction(step: RouteStep): string | null {
  if (step.arrival) return `arrive at ${getEndpointName(step.arrival)}`;
  if (step.crossing) return `cross ${getCrossingName(step.crossing)}`;
  const action = step.stairs
    ? `take the ${getStairsName(step.stairs)}`
    : STRUCTURE_ACTIONS[step.barrier ?? step.maneuverType];
  if (!action) return null;
  const { landmark, street } = step;
  if (landmark?.relation === 'through') return `${action} at ${landmark.name}`;
  return joinWords(
    action,
    describeLandmark(step) ?? (street && `on ${street}`)
  );
}

/** True for a first step with nothing to walk and no street to face. */
function isStandingStart({
  wayKind,
  distanceM,
  assumedSideDeg,
}: RouteStep): boolean {
  return (
    wayKind === 'unmapped' &&
    distanceM < MIN_WALKED_M &&
    assumedSideDeg === undefined
  );
}

function describeStraightLeg(step: RouteStep, turn: string | null): string {
  if (step.maneuverType !== 'depart') {
    return joinClauses(turn ?? 'go straight on', describeLandmark(step));
  }
  if (isStandingStart(step)) return 'start where you are';
  return `${step.distanceM < MIN_WALKED_M ? 'start facing' : 'walk to'} ${getWayName(step)}`;
}

function describeWalk(step: RouteStep, turn: string | null): string {
  if (step.wayKind === 'unmapped') return describeStraightLeg(step, turn);
  const way = getWayName(step);
  if (step.wayKind === 'square') {
    return `${turn ? `${turn},` : 'walk'} through ${way}`;
  }
  if (!turn) return `walk along ${way}`;
  return `${turn}, ${step.staysOnStreet ? 'to stay on' : 'on'} ${way}`;
}

/**
 * Returns the headline: "turn right, 3 o'clock, on Park Road". See
 * describeTurn for `headingDeg`.
 */
export function describeManeuver(
  step: RouteStep,
  options: WordingOptions,
  headingDeg: number | null = null
): string {
  const turn = describeTurn(step, options, headingDeg);
  const action = describeAction(step);
  if (!action) return describeWalk(step, turn);
  return turn ? `${turn}, and ${action}` : action;
}

/** Returns the facts that follow the headline, or '' when there are none. */
export function describeStepFacts(
  step: RouteStep,
  options: WordingOptions
): string {
  if (step.arrival) return describePlacePosition(step.arrival, options);
  if (step.crossing) return describeCrossingFacts(step.crossing, options);
  if (step.stairs) return describeStairsFacts(step.stairs, options);
  return describeRoadside(step, options);
}

/**
 * Returns "this assumes you are on the north side of the street" for a first
 * step beside a road or under a bridge.
 */
export function describeAssumedPosition(step: RouteStep): string | null {
  const position = joinClauses(
    step.assumedSideDeg !== undefined &&
      `on the ${getCompassPoint(step.assumedSideDeg)} side of the street`,
    step.assumesGround && 'not on the bridge'
  );
  return position ? `this assumes you are ${position}` : null;
}

/** Returns the instruction as full sentences. */
export function describeStep(step: RouteStep, options: WordingOptions): string {
  if (step.crossing) {
    return joinSentences(
      describeTurn(step, options),
      joinWords(
        describeAction(step),
        describeCrossingPoint(step.crossing, options)
      ),
      ...listCrossingDetails(step.crossing, options),
      // A nameless crossing is placed by the street that it interrupts.
      options.verbosity === 'full' &&
        !step.crossing.name &&
        step.staysOnStreet &&
        `stay on ${step.street}`
    );
  }
  return joinSentences(
    step.maneuverType === 'depart' &&
      `head ${getCompassPoint(step.bearingAfter)}`,
    joinClauses(
      describeManeuver(step, options),
      describeStepFacts(step, options)
    ),
    options.verbosity === 'full' && describeAssumedPosition(step)
  );
}

export function getStepListing(
  step: RouteStep,
  options: WordingOptions
): StepListing {
  const hasLength = step.maneuverType !== 'arrive';
  // Along a centreline, a change of sides has no length in the geometry.
  const distanceM = Math.max(
    step.distanceM,
    step.crossing?.lengthM ?? MIN_WALKED_M
  );
  return {
    title: capitalizeFirst(describeManeuver(step, options)),
    detail: capitalizeFirst(
      joinClauses(
        hasLength && abbreviateDistance(distanceM, options.units),
        describeStepFacts(step, options)
      )
    ),
    spoken: joinSentences(
      describeStep(step, options),
      hasLength && `continue for ${describeDistance(distanceM, options.units)}`
    ),
  };
}
