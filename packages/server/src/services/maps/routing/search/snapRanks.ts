// Ranks the ways near a route's end: distance, plus penalties in metres.
import type { Arrival, LonLat, Side } from '@noonward/shared';
import { getOppositeSide, isCarriageway, type WayFacts } from '../facts';
import type { EdgeProjection } from './projections';

/** Of a phone's fix in a town. */
export const TYPICAL_ACCURACY_M = 10;

/** For a crossing, stairs or a carriageway, which a walker is not left on. */
const UNSUITABLE_WAY_PENALTY_M = 30;
const UNSUITABLE_KINDS: WayFacts['kind'][] = ['crossing', 'stairs', 'corridor'];
/** More than for a sidewalk beyond the road, so that a walk never ends among the traffic. */
const IN_TRAFFIC_PENALTY_M = 100;
const UNLIKELY_START_PENALTY_M = 3;
/** At most this much, for a bridge above the walker or a way below their bridge. */
const OTHER_LEVEL_PENALTY_M = 4;
const OTHER_STREET_PENALTY_M = 20;
/** If even this leaves a blocked way the best, the route is refused. */
const BLOCKED_ORIGIN_PENALTY_M = 150;
const BLOCKED_PLACE_PENALTY_M = 60;
const MISPLACED_FIX_PENALTY_M = 15;
/** A fence often has a gap that is not mapped, so it is not an obstacle. */
export const FENCE_PENALTY_M = 25;

export interface RouteEnd {
  kind: 'origin' | Arrival['endpoint'];
  point: LonLat;
  /** How far `point` may be from the true position. */
  accuracyM: number;
  avoidsStairs: boolean;
  /** Otherwise the end is taken to be on the ground where its position cannot tell. */
  isOnBridge?: boolean;
  /** Set on a reroute, where `point` is already on the side to keep. */
  isSideKnown?: boolean;
  /** The street of a place's address, where its door is likely to be. */
  street?: string | null;
  /** Set for a place from search, as opposed to a bare point. */
  isPlace?: boolean;
}

export interface Snap extends EdgeProjection {
  end: RouteEnd;
  /** The sides of the edge that are reached without crossing it. */
  sides: readonly Side[];
  /** The distance plus penalties; the lowest is chosen. */
  rankM: number;
  /** What the straight leg to the end would cross.  */
  obstacle: EdgeProjection | undefined;
  /** False when the leg is left out: it would meet an obstacle or a road's tram tracks. */
  hasLeg: boolean;
  /** True when the snap is on the ground although a bridge is nearer to the end. */
  isUnderBridge: boolean;
}

export function isEntrance({ kind }: RouteEnd): boolean {
  return kind !== 'origin' && kind !== 'nearestPoint';
}

export function compareRanks(
  first: { rankM: number },
  second: { rankM: number }
): number {
  return first.rankM - second.rankM;
}

function getHalfWidthM({ road }: WayFacts): number {
  return (road?.widthM ?? 0) / 2;
}

function isBesideMappedSidewalk({ road }: WayFacts, side: Side): boolean {
  const sidewalk = road?.sidewalks[side];
  return (
    sidewalk === 'separate' ||
    sidewalk === 'path' ||
    (sidewalk !== 'yes' &&
      road?.sidewalks[getOppositeSide(side)] === 'separate')
  );
}

/** True when nothing but traffic lies between the centreline and a mapped sidewalk. */
function isInTraffic({ road }: WayFacts, side: Side): boolean {
  const sidewalk = road?.sidewalks[side];
  return (
    sidewalk === 'separate' ||
    (sidewalk === 'median' &&
      road?.sidewalks[getOppositeSide(side)] === 'separate')
  );
}

function getWayPenaltyM(
  way: WayFacts,
  sides: readonly Side[],
  end: RouteEnd
): number {
  if (end.kind === 'origin') {
    if (way.kind === 'crossing') return UNLIKELY_START_PENALTY_M;
    // A larger penalty would start at the end of the flight, and leave its steps unsaid.
    if (way.stairs) {
      return end.avoidsStairs
        ? TYPICAL_ACCURACY_M
        : Math.min(end.accuracyM, UNLIKELY_START_PENALTY_M);
    }
  } else if (sides.every(side => isInTraffic(way, side))) {
    return IN_TRAFFIC_PENALTY_M;
  }
  const isUnsuitable =
    UNSUITABLE_KINDS.includes(way.kind) ||
    sides.some(side => isBesideMappedSidewalk(way, side));
  return isUnsuitable ? UNSUITABLE_WAY_PENALTY_M : 0;
}

/** A bridge can be joined only at its ends, so the distance from its deck counts twice. */
function getLevelPenaltyM(
  { edge: { way }, distanceM }: EdgeProjection,
  { isOnBridge = false, accuracyM }: RouteEnd
): number {
  const isBridge = way.level === 'bridge';
  if (isBridge === isOnBridge) return 0;
  const offDeckM = isBridge ? Math.max(distanceM - getHalfWidthM(way), 0) : 0;
  return offDeckM + Math.min(accuracyM, OTHER_LEVEL_PENALTY_M);
}

export function getRankM(
  projection: EdgeProjection,
  sides: readonly Side[],
  end: RouteEnd
): number {
  const { way } = projection.edge;
  return (
    projection.distanceM +
    getLevelPenaltyM(projection, end) +
    getWayPenaltyM(way, sides, end) +
    (end.street && end.street !== way.name ? OTHER_STREET_PENALTY_M : 0)
  );
}

/** True when the end is within its accuracy of the line, or in the road itself. */
export function isSideUncertain(
  { edge, distanceM }: EdgeProjection,
  { accuracyM }: RouteEnd
): boolean {
  return distanceM <= Math.max(accuracyM, getHalfWidthM(edge.way));
}

/**
 * True when the walker can get to the snap, or may really be beyond the
 * obstacle already.
 */
export function isPossibleStart({ obstacle, distanceM, end }: Snap): boolean {
  if (!obstacle || distanceM <= TYPICAL_ACCURACY_M) return true;
  return (
    obstacle.distanceM <= end.accuracyM &&
    distanceM <= end.accuracyM + TYPICAL_ACCURACY_M
  );
}

export function getObstaclePenaltyM(snap: Snap): number {
  const { obstacle, end } = snap;
  if (!obstacle) return 0;
  if (end.kind !== 'origin') return BLOCKED_PLACE_PENALTY_M;
  const { way } = obstacle.edge;
  const mayBeOverRoad =
    (isCarriageway(way) ? !end.isSideKnown : way.kind === 'tramway') &&
    isSideUncertain(obstacle, end) &&
    isPossibleStart(snap);
  return mayBeOverRoad ? MISPLACED_FIX_PENALTY_M : BLOCKED_ORIGIN_PENALTY_M;
}
