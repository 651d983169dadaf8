// Words where the walker is relative to the route and the destination.
import {
  describeAssumedPosition,
  describeCrossing,
  describeDirection,
  describeDistance,
  describeManeuver,
  describeStairs,
  describeStepFacts,
  describeWay,
  getAngleBetween,
  getBearingDeg,
  getCrossingName,
  getDistanceM,
  getEndpointName,
  getStairsName,
  getWayName,
  joinClauses,
  joinSentences,
  toPoint,
  type Point,
  type RouteStep,
  type WordingOptions,
} from '@noonward/shared';
import {
  getCurrentStep,
  getRouteBearingDeg,
  getStepEndM,
} from '../engine/cuePoints';
import type { Track } from '../engine/track';
import type { Walk } from '../engine/walk';
import { findNearestProjection } from '../progress/routeLine';

const FACING_TOLERANCE_DEG = 45;
const MAX_PASSED_STEP_COUNT = 2;
// Nearer than this, a bearing from GPS is noise.
const MIN_BEARING_DISTANCE_M = 3;
// A longer detour suggests a wall or a fence on the straight line.
const MAX_UNSTATED_DETOUR_M = 10;

export function describeBearing(
  { conditions: { heading, wording } }: Walk,
  bearingDeg: number
): string {
  return describeDirection(
    bearingDeg,
    heading?.trueDeg ?? null,
    wording.directionStyle
  );
}

function describeVector(walk: Walk, from: Point, to: Point): string {
  const distanceM = getDistanceM(from, to);
  const { units } = walk.conditions.wording;
  if (distanceM < MIN_BEARING_DISTANCE_M)
    return `within ${describeDistance(MIN_BEARING_DISTANCE_M, units)}`;
  return `${describeDistance(distanceM, units)} away, ${describeBearing(walk, getBearingDeg(from, to))}`;
}

/** Returns "head towards 3 o'clock", or "head north". */
export function describeRouteHeading(walk: Walk): string {
  const { heading, wording } = walk.conditions;
  const direction = describeBearing(walk, getRouteBearingDeg(walk.track));
  return heading && wording.directionStyle === 'clock'
    ? `head towards ${direction}`
    : `head ${direction}`;
}

/** Returns null when the walker is known to face along the route. */
export function describeHeadingCorrection(walk: Walk): string | null {
  const { heading } = walk.conditions;
  const isFacing =
    heading &&
    getAngleBetween(heading.trueDeg, getRouteBearingDeg(walk.track)) <=
      FACING_TOLERANCE_DEG;
  return isFacing ? null : describeRouteHeading(walk);
}

export function describeSettingOff(walk: Walk): string {
  const { wording } = walk.conditions;
  const step = getCurrentStep(walk.track);
  return joinSentences(
    describeRouteHeading(walk),
    step.maneuverType === 'depart'
      ? joinClauses(
          describeManeuver(step, wording),
          describeStepFacts(step, wording)
        )
      : `walk along ${describeWay(step, wording)}`,
    wording.verbosity === 'full' && describeAssumedPosition(step)
  );
}

function describePassedStep(step: RouteStep): string {
  if (step.crossing) return `crossed ${getCrossingName(step.crossing)}`;
  if (step.stairs) return `took the ${getStairsName(step.stairs)}`;
  return `${step.turn ? `turned ${step.turn}` : 'continued'} on ${getWayName(step)}`;
}

export function describePassedSteps({
  route,
  passedStepIndices,
}: Track): string | null {
  if (passedStepIndices.length === 0) return null;
  const actions = passedStepIndices
    .slice(-MAX_PASSED_STEP_COUNT)
    .map(index => describePassedStep(route.steps[index]));
  return `meanwhile the route ${actions.join(', then ')}`;
}

export function describeMissedTurn(walk: Walk): string {
  const { estimate, missedStepIndex, route } = walk.track;
  const step = route.steps[missedStepIndex ?? 0];
  return joinSentences(
    `you may have missed the ${step.crossing ? 'crossing' : 'turn'}`,
    `it is ${describeVector(walk, estimate.fix ?? estimate.position, toPoint(step.location))}`
  );
}

export function describeWayBack(walk: Walk): string {
  const { estimate, line } = walk.track;
  const position = estimate.fix ?? estimate.position;
  return joinSentences(
    `the route is ${describeVector(walk, position, findNearestProjection(line, position).point)}`,
    'roads in between are unknown'
  );
}

function describePlaceBeyondEnd(
  lastStep: RouteStep,
  wording: WordingOptions
): string | null {
  const location = describeStepFacts(lastStep, wording);
  return lastStep.arrival?.endpoint === 'nearestPoint' && location
    ? `from there the place is ${location}`
    : null;
}

function describeHazardAhead(
  { conditions: { wording } }: Walk,
  { crossing, stairs }: RouteStep
): string | null {
  if (crossing)
    return `crossing still ahead: ${describeCrossing(crossing, wording)}`;
  return stairs && `still ahead: ${describeStairs(stairs, wording)}`;
}

/** Gives the distance and direction left from `position`, and the hazards on the way. */
export function describeDoor(walk: Walk, position: Point): string {
  const {
    place,
    track: { line, offsetM, route },
  } = walk;
  const remainingM = line.polyline.lengthM - offsetM;
  const isIndirect =
    remainingM - getDistanceM(position, route.destination) >
    MAX_UNSTATED_DETOUR_M;
  const lastStep = route.steps[route.steps.length - 1];
  const { arrival } = lastStep;
  const name = arrival
    ? getEndpointName({
        ...arrival,
        placeName: arrival.placeName ?? place.name,
      })
    : place.name;
  return joinSentences(
    `${name} is ${describeVector(walk, position, route.destination)}`,
    isIndirect &&
      `by the route it is ${describeDistance(remainingM, walk.conditions.wording.units)}`,
    ...route.steps
      .filter(step => getStepEndM(step) > offsetM)
      .map(step => describeHazardAhead(walk, step)),
    describePlaceBeyondEnd(lastStep, walk.conditions.wording)
  );
}
