// Chooses where a route starts and ends, so that the two are connected on foot.
import { MAX_ROUTE_LENGTH_M, measureDistanceM } from '@noonward/shared';
import { isCarriageway, isObstacle, isWall } from '../facts';
import {
  createNoRouteError,
  createOutsideMapError,
  createTooFarError,
} from '../refusals';
import type { TileLoader } from '../tiles/cache';
import { getHazardReachM } from './endClearance';
import { ON_WAY_M, projectOntoEdges, type EdgeProjection } from './projections';
import {
  compareRanks,
  isPossibleStart,
  TYPICAL_ACCURACY_M,
  type RouteEnd,
  type Snap,
} from './snapRanks';
import { getTieToleranceM, selectSnaps } from './snaps';

/** With no way this near, a point is outside the map. */
const MAX_RADIUS_M = 400;
const FIRST_RADIUS_M = 8;
const RADIUS_GROWTH_FACTOR = 2.5;
/** How much farther a connected way may be than a nearer one that is cut off. */
const CUT_OFF_PATH_ALLOWANCE_M = 150;
const CUT_OFF_STREET_ALLOWANCE_M = 50;
/** Behind a locked gate, only a fix that is off can put the walker on another way. */
const LOCKED_IN_ALLOWANCE_M = 25;
const MAX_ENTRANCE_LEG_M = 50;
/**
 * An entrance with a private or gated way of its own is not reached by walking
 * beside that way.
 */
const MAX_SERVED_ENTRANCE_LEG_M = 8;

export interface Endpoints {
  starts: Snap[];
  goals: Snap[];
}

type SnapsByComponent = Map<number, Snap[]>;

function isApproachWay({ edge: { way }, distanceM }: EdgeProjection): boolean {
  return (
    distanceM < ON_WAY_M &&
    way.level === 'ground' &&
    !isObstacle(way) &&
    !isWall(way) &&
    way.kind !== 'corridor'
  );
}

async function snapEntrance(
  loadTiles: TileLoader,
  entrance: RouteEnd
): Promise<SnapsByComponent> {
  const { point } = entrance;
  const nearby = await projectOntoEdges(
    loadTiles,
    point,
    MAX_SERVED_ENTRANCE_LEG_M
  );
  return selectSnaps(
    nearby.some(isApproachWay)
      ? nearby
      : await projectOntoEdges(loadTiles, point, MAX_ENTRANCE_LEG_M),
    entrance
  );
}

/** Returns the radius outside which no way could be better than `best`, tie with it or move it. */
function getDecisiveRadiusM(
  best: Snap | undefined,
  projections: EdgeProjection[]
): number {
  if (!best) return MAX_RADIUS_M;
  const marginM = Math.max(
    getTieToleranceM(best, projections),
    getHazardReachM(projections, best.end)
  );
  return Math.min(best.rankM + marginM, MAX_RADIUS_M);
}

/** Widens the search until it is decisive. Returns the best snap first. */
async function snapToNearest(
  loadTiles: TileLoader,
  end: RouteEnd
): Promise<Snap[]> {
  for (let radiusM = FIRST_RADIUS_M; ;) {
    const projections = await projectOntoEdges(loadTiles, end.point, radiusM);
    const [snaps = []] = selectSnaps(projections, end).values();
    const decisiveRadiusM = getDecisiveRadiusM(snaps.at(0), projections);
    if (decisiveRadiusM <= radiusM) return snaps;
    radiusM = Math.min(radiusM * RADIUS_GROWTH_FACTOR, decisiveRadiusM);
  }
}

function getCutOffAllowanceM(
  { edge, end, distanceM }: Snap,
  projections: EdgeProjection[]
): number {
  const isLockedIn =
    end.kind === 'origin' &&
    distanceM <= TYPICAL_ACCURACY_M &&
    projections.some(
      ({ edge: { component, features } }) =>
        component === edge.component && features.includes('locked')
    );
  if (isLockedIn) return LOCKED_IN_ALLOWANCE_M;
  return isCarriageway(edge.way)
    ? CUT_OFF_STREET_ALLOWANCE_M
    : CUT_OFF_PATH_ALLOWANCE_M;
}

/** Returns the snaps that may stand in for `nearest` if it is cut off. */
async function snapToAlternatives(
  loadTiles: TileLoader,
  nearest: Snap | undefined
): Promise<SnapsByComponent> {
  if (!nearest) return new Map();
  const { end, rankM } = nearest;
  const projections = await projectOntoEdges(
    loadTiles,
    end.point,
    Math.min(rankM + CUT_OFF_PATH_ALLOWANCE_M, MAX_RADIUS_M)
  );
  const maxRankM = rankM + getCutOffAllowanceM(nearest, projections);
  const snaps = selectSnaps(projections, end);
  return new Map([...snaps].filter(([, [best]]) => best.rankM <= maxRankM));
}

function listEntranceSnaps(
  entrances: SnapsByComponent[],
  component: number
): Snap[] {
  return entrances.flatMap(snaps => snaps.get(component) ?? []);
}

interface Pairing extends Endpoints {
  rankM: number;
}

function findBestPairing(
  origin: SnapsByComponent,
  place: SnapsByComponent,
  entrances: SnapsByComponent[]
): Pairing | undefined {
  const pairings = [...origin].flatMap(([component, starts]) => {
    if (!isPossibleStart(starts[0])) return [];
    const entranceSnaps = listEntranceSnaps(entrances, component);
    if (entranceSnaps.length > 0) {
      return { starts, goals: entranceSnaps, rankM: starts[0].rankM };
    }
    const goals = place.get(component);
    return goals
      ? { starts, goals, rankM: starts[0].rankM + goals[0].rankM }
      : [];
  });
  return pairings.sort(compareRanks).at(0);
}

/**
 * The goals are the reachable `entrances`, or else the nearest reachable point
 * to `place`.
 */
export async function findEndpoints(
  loadTiles: TileLoader,
  origin: RouteEnd,
  place: RouteEnd,
  entrances: RouteEnd[]
): Promise<Endpoints> {
  const starts = await snapToNearest(loadTiles, origin);
  if (starts.length === 0) throw createOutsideMapError('origin');
  if (measureDistanceM(origin.point, place.point) > MAX_ROUTE_LENGTH_M) {
    throw createTooFarError();
  }
  if (!isPossibleStart(starts[0])) throw createNoRouteError();
  const { component } = starts[0].edge;

  const entranceSnaps: SnapsByComponent[] = [];
  for (const entrance of entrances) {
    entranceSnaps.push(await snapEntrance(loadTiles, entrance));
  }
  const reachableEntrances = listEntranceSnaps(entranceSnaps, component);
  if (reachableEntrances.length > 0) {
    return { starts, goals: reachableEntrances };
  }

  const goals = await snapToNearest(loadTiles, place);
  if (goals.at(0)?.edge.component === component) return { starts, goals };

  const pairing = findBestPairing(
    await snapToAlternatives(loadTiles, starts[0]),
    await snapToAlternatives(loadTiles, goals.at(0)),
    entranceSnaps
  );
  if (pairing) return pairing;
  throw goals.length === 0
    ? createOutsideMapError('destination')
    : createNoRouteError();
}
