// Ranks the ways near a route's end: distance, plus penalties in metres.
import type { Arrival, LonLat, Side } from '@noonward/shared';
import { getOppositeSide, isCarriageway, type WayFacts } from '../facts';
import type { EdgeProjection } from './projections';

/** Of a phone's fix in a town. */
export const TYPICAL_ACCURACY_M = 10;

/** For a crossing, stairs or a carriageway, which a walker is not left on. */
const UNSUITABLE_WAY_PENALTY_M = 30;
const UNLIKELY_START_PENALTY_M = 3;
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
}

export function isEntrance({ kind }: RouteEnd): boolean {
  return kind !== 'origin' && kind !== 'nearestPoint';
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

function getWayPenaltyM(
  way: WayFacts,
  sides: readonly Side[],
  end: RouteEnd
): number {
  if (way.kind === 'crossing' || way.stairs) {
    const mayStartOnIt =
      end.kind === 'origin' && !(way.stairs && end.avoidsStairs);
    return mayStartOnIt ? UNLIKELY_START_PENALTY_M : UNSUITABLE_WAY_PENALTY_M;
  }
  const isBesideSidewalk = sides.some(side =>
    isBesideMappedSidewalk(way, side)
  );
  return isBesideSidewalk || way.kind === 'corridor'
    ? UNSUITABLE_WAY_PENALTY_M
    : 0;
}

export function getRankM(
  { edge: { way }, distanceM }: EdgeProjection,
  sides: readonly Side[],
  end: RouteEnd
): number {
  // A bridge can be joined only at its ends, so it counts when the point is practically on it.
  return (
    distanceM * (way.level === 'bridge' ? 2 : 1) +
    getWayPenaltyM(way, sides, end) +
    (end.street && end.street !== way.name ? OTHER_STREET_PENALTY_M : 0)
  );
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
  const mayBeOverRoad =
    isCarriageway(obstacle.edge.way) &&
    obstacle.distanceM <= end.accuracyM &&
    isPossibleStart(snap);
  return mayBeOverRoad ? MISPLACED_FIX_PENALTY_M : BLOCKED_ORIGIN_PENALTY_M;
}
