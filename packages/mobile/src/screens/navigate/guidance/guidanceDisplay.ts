// Words the walk for the Guidance screen. The results are flat and rounded, so a
// fix that changes nothing visible causes no render.
import {
  abbreviateDistance,
  abbreviateDuration,
  capitalizeFirst,
  describeCrossing,
  describeDirection,
  describeDistance,
  describeDuration,
  describeManeuver,
  describeStairs,
  describeTurn,
  getCrossingName,
  getStairsName,
  getTurnAngle,
  joinClauses,
  type RouteStep,
  type Settings,
  type WordingOptions,
} from '@noonward/shared';
import type { GuidanceSession } from '../../../stores/guidance';

// A screen reader re-reads a focused label whenever it changes, so labels are coarse.
const NEXT_STEP_LABEL_INTERVAL_M = 50;
const TRIP_LABEL_INTERVAL_M = 100;
const MIN_SHOWN_DISTANCE_M = 5;

export interface InstructionDisplay {
  /** 'pointer' is a straight arrow towards the route; 'arrow' bends with the turn. */
  symbol: 'arrow' | 'pointer' | 'arrival' | 'offRoute' | 'uncertain';
  angleDeg: number;
  distance: string | null;
  distanceLabel: string | null;
  instruction: string;
  note: string | null;
}

export interface TripDisplay {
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
      distanceM < MIN_SHOWN_DISTANCE_M
        ? `< ${abbreviateDistance(MIN_SHOWN_DISTANCE_M, units)}`
        : abbreviateDistance(distanceM, units),
    distanceLabel: `Within ${describeDistance(limitM, units)}`,
  };
}

/** Crossings and stairs are described, never commanded, as in the spoken cues. */
function describeNextStep(step: RouteStep, options: WordingOptions): string {
  if (step.crossing)
    return `crossing: ${describeCrossing(step.crossing, options)}`;
  if (step.stairs) return describeStairs(step.stairs, options);
  return describeManeuver(step, options);
}

function describeFollowUp(
  step: RouteStep,
  followingStep: RouteStep | undefined,
  options: WordingOptions
): string | null {
  const turn = describeTurn(step, options);
  if (turn && (step.crossing || step.stairs))
    return `To face ${step.crossing ? 'it' : 'them'}, ${turn}`;
  if (!followingStep) return null;
  if (followingStep.crossing)
    return `Then a crossing: ${getCrossingName(followingStep.crossing)}`;
  if (followingStep.stairs)
    return `Then ${getStairsName(followingStep.stairs)}`;
  return `Then ${describeManeuver(followingStep, options)}`;
}

function getOffRouteDisplay(
  { distanceM, bearingDeg }: NonNullable<GuidanceSession['routeVector']>,
  headingDeg: number | null,
  options: WordingOptions
): InstructionDisplay {
  return {
    ...getDistanceDisplay(distanceM, options),
    symbol: headingDeg === null ? 'offRoute' : 'pointer',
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
    symbol: step.maneuverType === 'arrive' ? 'arrival' : 'arrow',
    angleDeg: step.turn
      ? getTurnAngle(step.bearingBefore ?? step.bearingAfter, step.bearingAfter)
      : 0,
    instruction: capitalizeFirst(describeNextStep(step, options)),
    note: describeFollowUp(step, steps[index + 1], options),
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
