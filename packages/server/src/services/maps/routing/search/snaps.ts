// Chooses where a route joins the network near one of its ends.
import type { Side } from '@noonward/shared';
import { isSamePoint } from '../../geometry';
import { groupByKey } from '../../multimap';
import {
  getOppositeSide,
  isCarriageway,
  isObstacle,
  isWall,
  SIDES,
} from '../facts';
import { listEndHazards, moveOffHazards } from './endClearance';
import { getSideOfEdge, ON_WAY_M, type EdgeProjection } from './projections';
import {
  compareRanks,
  FENCE_PENALTY_M,
  getObstaclePenaltyM,
  getRankM,
  isEntrance,
  isSideUncertain,
  type RouteEnd,
  type Snap,
} from './snapRanks';
import { crossesStreetTracks, findLegObstacle } from './straightLegs';

const TIE_TOLERANCE_M = 0.02;
/** A point this near a junction may leave it by any arm. */
const JUNCTION_TIE_TOLERANCE_M = 0.3;
/**
 * From a centreline each sidewalk is as good as the nearest, as is each line in
 * a square.
 */
const WIDE_TIE_TOLERANCE_M = 10;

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
  const { sidewalks } = way.road;
  const isUnlikelySide =
    sidewalks[side] === 'median' ||
    (sidewalks[side] === 'no' &&
      sidewalks[opposite] === 'yes' &&
      !end.isSideKnown);
  return isUnlikelySide && isSideUncertain(projection, end)
    ? [opposite]
    : [side];
}

/** A leg that ends on a locked gate would lead through it. */
function isAtBlockedNode({ edge, point, distanceM }: EdgeProjection): boolean {
  return (
    distanceM >= ON_WAY_M &&
    edge.features.some(
      (feature, index) =>
        (feature === 'blocked' || feature === 'locked') &&
        isSamePoint(edge.points[index], point)
    )
  );
}

function isEntranceOnWay(
  { distanceM }: EdgeProjection,
  end: RouteEnd
): boolean {
  return isEntrance(end) && distanceM < ON_WAY_M;
}

function isUsable(projection: EdgeProjection, end: RouteEnd): boolean {
  const { access, level, onlyDirection } = projection.edge.way;
  if (access === 'none') return false;
  if (isEntranceOnWay(projection, end)) return true;
  if (level === 'underground' || onlyDirection) return false;
  return end.kind === 'nearestPoint' || !isAtBlockedNode(projection);
}

function listCandidates(projections: EdgeProjection[], end: RouteEnd): Snap[] {
  const hazards = listEndHazards(projections, end);
  const bridgeDistanceM =
    projections.find(
      ({ edge: { way } }) => way.level === 'bridge' && way.access !== 'none'
    )?.distanceM ?? Infinity;
  const snaps: Snap[] = [];
  for (const nearest of projections) {
    if (!isUsable(nearest, end)) continue;
    const projection = moveOffHazards(nearest, hazards);
    if (!projection) continue;
    const { edge, segmentIndex, point, distanceM } = projection;
    const sides = chooseSides(projection, end);
    const rankM = isEntranceOnWay(projection, end)
      ? distanceM
      : getRankM(projection, sides, end);
    snaps.push({
      edge,
      segmentIndex,
      point,
      distanceM,
      end,
      sides,
      rankM,
      obstacle: undefined,
      hasLeg: true,
      isUnderBridge:
        edge.way.level !== 'bridge' && distanceM > bridgeDistanceM + ON_WAY_M,
    });
  }
  return snaps.sort(compareRanks);
}

export function getTieToleranceM(
  best: Snap | undefined,
  projections: EdgeProjection[]
): number {
  if (best?.edge.way.kind === 'square') return WIDE_TIE_TOLERANCE_M;
  if (best && best.distanceM < ON_WAY_M) return JUNCTION_TIE_TOLERANCE_M;
  const isOnCentreline = projections.some(
    ({ edge: { way }, distanceM }) =>
      distanceM < ON_WAY_M && isCarriageway(way) && isObstacle(way)
  );
  return isOnCentreline ? WIDE_TIE_TOLERANCE_M : TIE_TOLERANCE_M;
}

/**
 * Returns, for each connected component, its best snap and those that tie with
 * it, best first. The components are also in order of their best snap.
 */
export function selectSnaps(
  projections: EdgeProjection[],
  end: RouteEnd
): Map<number, Snap[]> {
  const obstacles = projections.filter(
    ({ edge: { way } }) => isObstacle(way) || (isWall(way) && isEntrance(end))
  );
  const fences = projections.filter(
    ({ edge, distanceM }) =>
      end.kind === 'origin' &&
      edge.way.kind === 'wall' &&
      distanceM > end.accuracyM
  );
  // A station is often mapped on its track, and must not be pointed to along it.
  const railwayUnderPlace = obstacles.find(
    ({ edge, distanceM }) =>
      end.kind === 'nearestPoint' &&
      edge.way.kind === 'railway' &&
      edge.way.level === 'ground' &&
      distanceM < ON_WAY_M
  );
  const candidates = listCandidates(projections, end);
  const toleranceM = getTieToleranceM(candidates.at(0), projections);
  const bestRanksM = new Map<number, number>();
  const accepted: Snap[] = [];
  for (const snap of candidates) {
    const bestRankM = bestRanksM.get(snap.edge.component) ?? Infinity;
    if (snap.rankM > bestRankM + toleranceM) continue;
    snap.obstacle =
      findLegObstacle(end.point, snap, obstacles) ?? railwayUnderPlace;
    if (snap.obstacle && isEntrance(end)) continue;
    snap.hasLeg =
      !snap.obstacle && !crossesStreetTracks(end.point, snap, obstacles);
    snap.rankM += getObstaclePenaltyM(snap);
    if (findLegObstacle(end.point, snap, fences)) snap.rankM += FENCE_PENALTY_M;
    bestRanksM.set(snap.edge.component, Math.min(bestRankM, snap.rankM));
    accepted.push(snap);
  }
  const tied = accepted.filter(
    ({ edge, rankM }) =>
      rankM <= (bestRanksM.get(edge.component) ?? 0) + toleranceM
  );
  return groupByKey(tied.sort(compareRanks), ({ edge }) => edge.component);
}
