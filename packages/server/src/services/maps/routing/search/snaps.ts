// Chooses where a route joins the network near one of its ends.
import type { Arrival, LonLat, Side } from '@noonward/shared';
import {
  getOppositeSide,
  isCarriageway,
  isObstacle,
  SIDES,
  type WayFacts,
} from '../facts';
import { getSideOfEdge, ON_WAY_M, type EdgeProjection } from './projections';
import { findLegObstacle } from './straightLegs';

/** Of a phone's fix in a town. */
export const TYPICAL_ACCURACY_M = 10;
const TIE_TOLERANCE_M = 0.02;
/** A point this near a junction may leave it by any arm. */
const JUNCTION_TIE_TOLERANCE_M = 0.3;
/** From a centreline each sidewalk is as good as the nearest, as is each line in a square. */
export const WIDE_TIE_TOLERANCE_M = 10;

/**
 * For a way that a walker may be on but should not be left on: a crossing,
 * stairs or a carriageway.
 */
const UNSUITABLE_WAY_PENALTY_M = 30;
const UNLIKELY_START_PENALTY_M = 3;
/** A walker cannot get over an obstacle to start, but a place is seen across one. */
const BLOCKED_ORIGIN_PENALTY_M = 1000;
const BLOCKED_PLACE_PENALTY_M = 60;
const MISPLACED_FIX_PENALTY_M = 15;

export interface RouteEnd {
  kind: 'origin' | Arrival['endpoint'];
  point: LonLat;
  /** How far `point` may be from the true position. */
  accuracyM: number;
  avoidsStairs: boolean;
}

export interface Snap extends EdgeProjection {
  end: RouteEnd;
  /** The sides of the edge that are reached without crossing it. */
  sides: readonly Side[];
  /** The distance plus penalties; the lowest is chosen. */
  rankM: number;
  /** What the straight leg to the end would cross. With one, there is no leg. */
  obstacle: EdgeProjection | undefined;
}

export function isEntrance({ kind }: RouteEnd): boolean {
  return kind !== 'origin' && kind !== 'nearestPoint';
}

/**
 * When the position cannot tell the side, the one with the only sidewalk is
 * assumed.
 */
function chooseSides(
  projection: EdgeProjection,
  end: RouteEnd
): readonly Side[] {
  const { way } = projection.edge;
  if (!way.road || !isCarriageway(way) || projection.distanceM < ON_WAY_M) {
    return SIDES;
  }
  const side = getSideOfEdge(projection, end.point);
  const opposite = getOppositeSide(side);
  const { sidewalks, widthM } = way.road;
  const isUncertain =
    projection.distanceM <= Math.max(end.accuracyM, widthM / 2);
  const isUnlikelySide =
    sidewalks[side] === 'median' ||
    (sidewalks[side] === 'no' && sidewalks[opposite] === 'yes');
  return isUncertain && isUnlikelySide ? [opposite] : [side];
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

function getRankM(
  { edge: { way }, distanceM }: EdgeProjection,
  sides: readonly Side[],
  end: RouteEnd
): number {
  // A bridge can be joined only at its ends, so it counts when the point is practically on it.
  return (
    distanceM * (way.level === 'bridge' ? 2 : 1) +
    getWayPenaltyM(way, sides, end)
  );
}

/** True when the walker can get to the snap, or may really be beyond the obstacle already. */
export function isPossibleStart({ obstacle, distanceM, end }: Snap): boolean {
  if (!obstacle || distanceM <= TYPICAL_ACCURACY_M) return true;
  return (
    obstacle.distanceM <= end.accuracyM &&
    distanceM <= end.accuracyM + TYPICAL_ACCURACY_M
  );
}

function getObstaclePenaltyM(snap: Snap): number {
  const { obstacle, end } = snap;
  if (!obstacle) return 0;
  if (end.kind !== 'origin') return BLOCKED_PLACE_PENALTY_M;
  const mayBeOverRoad =
    isCarriageway(obstacle.edge.way) &&
    obstacle.distanceM <= end.accuracyM &&
    isPossibleStart(snap);
  return mayBeOverRoad ? MISPLACED_FIX_PENALTY_M : BLOCKED_ORIGIN_PENALTY_M;
}

function listCandidates(projections: EdgeProjection[], end: RouteEnd): Snap[] {
  const snaps: Snap[] = [];
  for (const projection of projections) {
    const { edge, segmentIndex, point, distanceM } = projection;
    const isOnOwnWay = isEntrance(end) && distanceM < ON_WAY_M;
    const { access, level, onlyDirection } = edge.way;
    if (
      access === 'none' ||
      (!isOnOwnWay && (level === 'underground' || onlyDirection))
    ) {
      continue;
    }
    const sides = chooseSides(projection, end);
    const rankM = isOnOwnWay ? distanceM : getRankM(projection, sides, end);
    snaps.push({
      edge,
      segmentIndex,
      point,
      distanceM,
      end,
      sides,
      rankM,
      obstacle: undefined,
    });
  }
  return snaps.sort((first, second) => first.rankM - second.rankM);
}

function getTieToleranceM(
  best: Snap | undefined,
  obstacles: EdgeProjection[]
): number {
  if (best?.edge.way.kind === 'square') return WIDE_TIE_TOLERANCE_M;
  if (best && best.distanceM < ON_WAY_M) return JUNCTION_TIE_TOLERANCE_M;
  const isOnCentreline = obstacles.some(
    ({ edge, distanceM }) => distanceM < ON_WAY_M && isCarriageway(edge.way)
  );
  return isOnCentreline ? WIDE_TIE_TOLERANCE_M : TIE_TOLERANCE_M;
}

/**
 * Returns, for each connected component, its best snap and those that tie with
 * it, best first.
 */
export function selectSnaps(
  projections: EdgeProjection[],
  end: RouteEnd
): Map<number, Snap[]> {
  const obstacles = projections.filter(
    ({ edge: { way } }) =>
      isObstacle(way) || (way.kind === 'wall' && isEntrance(end))
  );
  const candidates = listCandidates(projections, end);
  const toleranceM = getTieToleranceM(candidates.at(0), obstacles);
  const snapsByComponent = new Map<number, Snap[]>();
  for (const snap of candidates) {
    const rivals = snapsByComponent.get(snap.edge.component) ?? [];
    if (rivals.length > 0 && snap.rankM > rivals[0].rankM + toleranceM) {
      continue;
    }
    snap.obstacle = findLegObstacle(end.point, snap, obstacles);
    if (snap.obstacle && isEntrance(end)) continue;
    snap.rankM += getObstaclePenaltyM(snap);
    const ranked = [...rivals, snap].sort(
      (first, second) => first.rankM - second.rankM
    );
    snapsByComponent.set(
      snap.edge.component,
      ranked.filter(({ rankM }) => rankM <= ranked[0].rankM + toleranceM)
    );
  }
  return snapsByComponent;
}
