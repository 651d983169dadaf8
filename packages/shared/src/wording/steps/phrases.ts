// Lower-case phrases for the parts of a step. Instructions, listings and
// guidance cues are all composed from these.
import { getAngleBetween } from '../../geometry';
import type {
  Arrival,
  RouteStep,
  Stairs,
  WayKind,
  WordingOptions,
} from '../../model';
import { describeDirection } from '../directions';
import { describeCount, describeDistance } from '../quantities';
import { joinClauses, joinWords } from './sentences';

const MIN_SPOKEN_PLACE_DISTANCE_M = 20;
const MIN_SHARP_TURN_DEG = 135;
const MIN_REVERSAL_DEG = 165;

const WAY_NOUNS: Record<WayKind, string> = {
  street: 'the street',
  sidewalk: 'the sidewalk',
  path: 'the path',
  cyclePath: 'the shared cycle path',
  serviceRoad: 'the service road',
  square: 'the square',
  passage: 'the covered passage',
  corridor: 'the indoor passage',
  unmapped: 'the path',
};
const HANDRAIL_PHRASES = { yes: 'handrail', no: 'no handrail', unknown: null };
const OBSTACLE_NOUNS = { road: 'a road', tracks: 'tracks', water: 'water' };
const ENDPOINT_PHRASES = {
  mainEntrance: 'the main entrance of',
  entrance: 'an entrance of',
  gate: 'a gate of',
  nearestPoint: 'the nearest point to',
};

function describeSharpness({
  bearingBefore,
  bearingAfter,
}: RouteStep): string | null {
  const angleDeg = getAngleBetween(bearingBefore ?? bearingAfter, bearingAfter);
  if (angleDeg >= MIN_REVERSAL_DEG) return 'and double back';
  return angleDeg > MIN_SHARP_TURN_DEG ? 'sharply' : null;
}

/**
 * Returns "turn right, 3 o'clock", or null when the step has no turn. The hour
 * is relative to `headingDeg` if given, else to the incoming leg.
 */
export function describeTurn(
  step: RouteStep,
  options: WordingOptions,
  headingDeg: number | null = null
): string | null {
  if (!step.turn) return null;
  const direction = describeDirection(
    step.bearingAfter,
    headingDeg ?? step.bearingBefore,
    options.directionStyle
  );
  return `${joinWords('turn', step.turn, describeSharpness(step))}, ${direction}`;
}

/** Returns "towards Park Road", or null when the step has no landmark. */
export function describeLandmark({
  landmark,
  wayKind,
}: RouteStep): string | null {
  if (!landmark) return null;
  const isSquareWithin =
    wayKind === 'square' && landmark.relation === 'through';
  return `${isSquareWithin ? 'at' : landmark.relation} ${landmark.name}`;
}

/** Returns "Mill Street" or "the path through Abbey Park". */
export function getWayName(step: RouteStep): string {
  const leadsToStreet =
    step.wayKind === 'unmapped' && step.assumedSideDeg !== undefined;
  const noun = WAY_NOUNS[leadsToStreet ? 'street' : (step.wayKind ?? 'path')];
  return step.street ?? joinWords(noun, describeLandmark(step));
}

/** Returns "main road with no sidewalk", or null when a sidewalk is likely. */
export function describeMissingSidewalk({ road }: RouteStep): string | null {
  if (road?.mayLackSidewalk) return 'main road that may lack a sidewalk';
  return road?.sidewalk === 'no'
    ? joinWords(road.isMain && 'main road with', 'no sidewalk')
    : null;
}

/** Returns "road on your right", or '' when no road is beside the way. */
export function describeRoadside(
  step: RouteStep,
  { verbosity }: WordingOptions
): string {
  const missingSidewalk = describeMissingSidewalk(step);
  const includesSide =
    verbosity === 'full' ||
    missingSidewalk !== null ||
    step.maneuverType === 'depart';
  return joinClauses(
    includesSide &&
      step.roadSide &&
      joinWords(
        step.wayKind === 'unmapped' && 'then keep the',
        `road on your ${step.roadSide}`
      ),
    missingSidewalk
  );
}

/** Returns "Mill Street, road on your right". */
export function describeWay(step: RouteStep, options: WordingOptions): string {
  return joinClauses(getWayName(step), describeRoadside(step, options));
}

/** Returns "stairs up", "escalator down", or "stairs" when the direction is unknown. */
export function getStairsName({ direction, isEscalator }: Stairs): string {
  return joinWords(
    isEscalator ? 'escalator' : 'stairs',
    direction !== 'unknown' && direction
  );
}

/** Returns "12 steps, handrail", or '' when brief or when nothing is mapped. */
export function describeStairsFacts(
  { stepCount, handrail }: Stairs,
  { verbosity }: WordingOptions
): string {
  if (verbosity === 'brief') return '';
  return joinClauses(
    stepCount !== null && describeCount(stepCount, 'step'),
    HANDRAIL_PHRASES[handrail]
  );
}

/** Returns "stairs up, 12 steps, handrail". */
export function describeStairs(
  stairs: Stairs,
  options: WordingOptions
): string {
  return joinClauses(
    getStairsName(stairs),
    describeStairsFacts(stairs, options)
  );
}

/** Returns "the main entrance of Central Library". */
export function getEndpointName({ endpoint, placeName }: Arrival): string {
  return `${ENDPOINT_PHRASES[endpoint]} ${placeName ?? 'your destination'}`;
}

/** Returns "about 30 metres away, on your left", or '' when the place is just ahead. */
export function describePlacePosition(
  { placeSide, placeBeyond, placeDistanceM = 0 }: Arrival,
  { units }: WordingOptions
): string {
  return joinClauses(
    placeDistanceM >= MIN_SPOKEN_PLACE_DISTANCE_M &&
      `about ${describeDistance(placeDistanceM, units)} away`,
    placeSide && `on your ${placeSide}`,
    placeBeyond &&
      `beyond ${OBSTACLE_NOUNS[placeBeyond]} that this route does not go over`
  );
}
