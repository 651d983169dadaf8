// Chooses where a route starts and ends, so that the two are connected on foot.
import { createNoRouteError, createOutsideMapError } from '../refusals';
import { isCarriageway, isObstacle } from '../facts';
import type { TileLoader } from '../tiles/cache';
import { projectOntoEdges, type EdgeProjection } from './projections';
import { ON_WAY_M, selectSnaps, type RouteEnd, type Snap } from './snaps';

/** Widened in turn. With no way inside the last, a point is outside the map. */
const SEARCH_RADII_M = [40, 150, 400];
/** How much farther a connected way may be than a nearer one that is cut off. */
const CUT_OFF_PATH_ALLOWANCE_M = 150;
const CUT_OFF_STREET_ALLOWANCE_M = 50;
const MAX_ENTRANCE_LEG_M = 50;
/** An entrance with a private or gated way of its own is not reached by walking beside that way. */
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
    way.kind !== 'wall' &&
    way.kind !== 'corridor'
  );
}

async function snapEntrance(
  loadTiles: TileLoader,
  entrance: RouteEnd
): Promise<SnapsByComponent> {
  const projections = await projectOntoEdges(
    loadTiles,
    entrance.point,
    MAX_ENTRANCE_LEG_M
  );
  const maxLegM = projections.some(isApproachWay)
    ? MAX_SERVED_ENTRANCE_LEG_M
    : MAX_ENTRANCE_LEG_M;
  return selectSnaps(
    projections.filter(({ distanceM }) => distanceM <= maxLegM),
    entrance
  );
}

async function snapPoint(
  loadTiles: TileLoader,
  end: RouteEnd,
  radiusM: number
): Promise<SnapsByComponent> {
  const groups = [
    ...selectSnaps(await projectOntoEdges(loadTiles, end.point, radiusM), end),
  ];
  const maxRankM = Math.min(
    ...groups.map(
      ([, [{ edge, rankM }]]) =>
        rankM +
        (isCarriageway(edge.way)
          ? CUT_OFF_STREET_ALLOWANCE_M
          : CUT_OFF_PATH_ALLOWANCE_M)
    )
  );
  return new Map(groups.filter(([, [best]]) => best.rankM <= maxRankM));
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
    const entranceSnaps = entrances.flatMap(
      snaps => snaps.get(component) ?? []
    );
    if (entranceSnaps.length > 0)
      return { starts, goals: entranceSnaps, rankM: starts[0].rankM };
    const goals = place.get(component);
    return goals
      ? { starts, goals, rankM: starts[0].rankM + goals[0].rankM }
      : [];
  });
  return pairings.sort((first, second) => first.rankM - second.rankM).at(0);
}

/** The goals are the reachable `entrances`, or else the nearest reachable point to `place`. */
export async function findEndpoints(
  loadTiles: TileLoader,
  origin: RouteEnd,
  place: RouteEnd,
  entrances: RouteEnd[]
): Promise<Endpoints> {
  const entranceSnaps: SnapsByComponent[] = [];
  for (const entrance of entrances)
    entranceSnaps.push(await snapEntrance(loadTiles, entrance));

  for (const radiusM of SEARCH_RADII_M) {
    const isWidest = radiusM === SEARCH_RADII_M.at(-1);
    const originSnaps = await snapPoint(loadTiles, origin, radiusM);
    const placeSnaps = await snapPoint(loadTiles, place, radiusM);
    const pairing = findBestPairing(originSnaps, placeSnaps, entranceSnaps);
    if (pairing && (isWidest || pairing.rankM <= radiusM)) return pairing;
    if (isWidest && originSnaps.size === 0)
      throw createOutsideMapError('origin');
    if (isWidest && placeSnaps.size === 0)
      throw createOutsideMapError('destination');
  }
  throw createNoRouteError();
}
