// Words the walk for the Guidance screen. The results are flat and rounded, so a
// fix that changes nothing visible causes no render.
import {
  abbreviateDistance,
  abbreviateDuration,
  describeDirection,
  describeDistance,
  describeDuration,
  describeManeuver,
  describeStepFacts,
  getCrossingName,
  getStairsName,
  getTurnAngle,
  joinClauses,
  roundToMultiple,
  type RouteStep,
  type Settings,
  type WordingOptions,
} from '@noonward/shared';
import type { GuidanceSession } from '../../../stores/guidance';

// A screen reader re-reads a focused label whenever it changes, so labels are coarse.
const NEXT_STEP_LABEL_INTERVAL_M = 50;
const TRIP_LABEL_INTERVAL_M = 100;
const DISTANCE_RESOLUTION_M = 5;
const ARRIVAL_SYMBOL_DISTANCE_M = 50;

export interface InstructionDisplay {
  symbol:
    'arrow' | 'routeDirection' | 'kerb' | 'arrival' | 'offRoute' | 'uncertain';
  angleDeg: number;
  distance: string | null;
  distanceLabel: string | null;
  /** Phrases, which the views capitalise. The note can be empty. */
  instruction: string;
  note: string;
}

interface TripDisplay {
  text: string;
  label: string;
}

const NO_DISTANCE = { distance: null, distanceLabel: null };
const UNCERTAIN_DISPLAY: InstructionDisplay = {
  ...NO_DISTANCE,
  symbol: 'uncertain',
  angleDeg: 0,
  instruction: 'Location uncertain',
  note: 'Turn prompts are paused until GPS improves',
};
const WRONG_WAY_DISPLAY: InstructionDisplay = {
  ...NO_DISTANCE,
  symbol: 'arrow',
  angleDeg: 180,
  instruction: 'Wrong way',
  note: 'The route is behind you',
};

function roundUpToMultiple(value: number, multiple: number): number {
  return Math.max(1, Math.ceil(value / multiple)) * multiple;
}

function getDistanceDisplay(
  distanceM: number,
  { units }: WordingOptions
): Pick<InstructionDisplay, 'distance' | 'distanceLabel'> {
  const limitM = roundUpToMultiple(distanceM, NEXT_STEP_LABEL_INTERVAL_M);
  return {
    distance:
      distanceM < DISTANCE_RESOLUTION_M
        ? `< ${abbreviateDistance(DISTANCE_RESOLUTION_M, units)}`
        : abbreviateDistance(
            roundToMultiple(distanceM, DISTANCE_RESOLUTION_M),
            units
          ),
    distanceLabel: `Within ${describeDistance(limitM, units)}`,
  };
}

function describeFollowingStep(
  step: RouteStep,
  options: WordingOptions
): string {
  if (step.crossing) return `a crossing: ${getCrossingName(step.crossing)}`;
  return step.stairs
    ? getStairsName(step.stairs)
    : describeManeuver(step, options);
}

/** Crossings and stairs are described, never commanded, as in the spoken cues. */
function getStepWording(
  step: RouteStep,
  followingStep: RouteStep | undefined,
  options: WordingOptions
): Pick<InstructionDisplay, 'instruction' | 'note'> {
  const hazard = step.crossing
    ? `crossing: ${getCrossingName(step.crossing)}`
    : step.stairs && getStairsName(step.stairs);
  if (!hazard) {
    return {
      instruction: describeManeuver(step, options),
      note: followingStep
        ? `then ${describeFollowingStep(followingStep, options)}`
        : '',
    };
  }
  const direction = describeDirection(
    step.bearingAfter,
    step.bearingBefore,
    options.directionStyle
  );
  return {
    instruction: hazard,
    note: joinClauses(
      step.turn && `to your ${step.turn}, ${direction}`,
      describeStepFacts(step, options)
    ),
  };
}

// At a kerb, an arrow into the road would look like a signal to cross.
function getStepSymbol(
  step: RouteStep,
  distanceM: number
): InstructionDisplay['symbol'] {
  if (step.crossing && distanceM < DISTANCE_RESOLUTION_M) return 'kerb';
  return step.maneuverType === 'arrive' &&
    distanceM <= ARRIVAL_SYMBOL_DISTANCE_M
    ? 'arrival'
    : 'arrow';
}

function getOffRouteDisplay(
  { distanceM, bearingDeg }: NonNullable<GuidanceSession['routeVector']>,
  headingDeg: number | null,
  options: WordingOptions
): InstructionDisplay {
  return {
    ...getDistanceDisplay(distanceM, options),
    symbol: headingDeg === null ? 'offRoute' : 'routeDirection',
    angleDeg: Math.round(getTurnAngle(headingDeg ?? bearingDeg, bearingDeg)),
    instruction: 'Off route',
    note: `Direction of the route: ${describeDirection(bearingDeg, headingDeg, options.directionStyle)}. Roads in between are unknown.`,
  };
}

export function getInstructionDisplay(
  session: GuidanceSession,
  headingDeg: number | null,
  options: WordingOptions
): InstructionDisplay {
  if (session.isLocationUncertain) return UNCERTAIN_DISPLAY;
  if (session.routeVector)
    return getOffRouteDisplay(session.routeVector, headingDeg, options);
  if (session.isWrongWay) return WRONG_WAY_DISPLAY;
  const { steps } = session.route;
  const index = Math.min(session.currentStep + 1, steps.length - 1);
  const step = steps[index];
  return {
    ...getDistanceDisplay(session.distanceToNextStepM, options),
    symbol: getStepSymbol(step, session.distanceToNextStepM),
    angleDeg: step.turn
      ? getTurnAngle(step.bearingBefore ?? step.bearingAfter, step.bearingAfter)
      : 0,
    ...getStepWording(step, steps[index + 1], options),
  };
}

export function getTripDisplay(
  { place, remainingM }: GuidanceSession,
  { units, walkSpeedMps }: Settings
): TripDisplay {
  const limitM = roundUpToMultiple(remainingM, TRIP_LABEL_INTERVAL_M);
  return {
    text: [
      place.name,
      abbreviateDistance(remainingM, units),
      abbreviateDuration(remainingM / walkSpeedMps),
    ].join(' · '),
    label: joinClauses(
      place.name,
      `within ${describeDistance(limitM, units)}`,
      `about ${describeDuration(limitM / walkSpeedMps)}`
    ),
  };
}
