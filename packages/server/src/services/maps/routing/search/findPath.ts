// Finds the best path, loading tiles and letting other requests run meanwhile.
import { setImmediate } from 'node:timers/promises';
import { MAX_ROUTE_LENGTH_M, measureDistanceM } from '@noonward/shared';
import {
  AVOIDED_STAIRS_COST_M,
  getMaxSignalsDetourM,
  isUnsignalledMainRoad,
  MAX_DIRECT_CIRCUITY,
  SIGNALS_DETOUR_COST_M,
} from '../costs';
import { createNoRouteError, createTooFarError } from '../refusals';
import type { TileLoader } from '../tiles/cache';
import { AStarSearch, type SearchOptions } from './aStar';
import type { Endpoints } from './endpoints';
import { createGoalBounds } from './goalBounds';
import type { Path } from './moves';
import { createTerminals } from './terminals';

/** About a millisecond of work. */
const LABELS_PER_TIME_SLICE = 3000;

type SearchLimits = Pick<SearchOptions, 'maxLengthM' | 'maxCostM'>;
const ROUTE_LIMITS: SearchLimits = {
  maxLengthM: MAX_ROUTE_LENGTH_M,
  maxCostM: Infinity,
};

async function runSearch(
  loadTiles: TileLoader,
  endpoints: Endpoints,
  options: SearchOptions
): Promise<AStarSearch> {
  const terminals = createTerminals(endpoints, options.surcharges);
  const sinkTiles = await loadTiles([
    ...new Set(terminals.sinks.map(sink => sink.tileKey)),
  ]);
  const search = new AStarSearch(
    terminals,
    createGoalBounds(terminals.sinks, sinkTiles, options.profile),
    options
  );
  for (let labelLimit = LABELS_PER_TIME_SLICE; ;) {
    const status = search.advance(labelLimit);
    if (status.type === 'done') return search;
    if (status.type === 'needsTile') {
      const tile = (await loadTiles([status.tileKey])).at(0);
      if (!tile) {
        throw new Error('A link leads to a tile that the map does not have.');
      }
      search.addTile(tile);
    } else {
      await setImmediate();
      labelLimit += LABELS_PER_TIME_SLICE;
    }
  }
}

function countUnsignalledMainRoads({ moves }: Path): number {
  return moves.filter(
    move => move.type === 'cross' && isUnsignalledMainRoad(move.crossing)
  ).length;
}

/** Returns the best path when unsignalled main-road crossings are surcharged. */
async function findSignalledPath(
  loadTiles: TileLoader,
  endpoints: Endpoints,
  stairsM: number,
  limits: SearchLimits
): Promise<Path | null> {
  const search = await runSearch(loadTiles, endpoints, {
    profile: 'detour',
    surcharges: { stairsM, unsignalledMainRoadM: SIGNALS_DETOUR_COST_M },
    ...limits,
  });
  return search.getPath();
}

async function findBasePath(
  loadTiles: TileLoader,
  endpoints: Endpoints,
  stairsM: number
): Promise<Path> {
  const search = await runSearch(loadTiles, endpoints, {
    profile: 'base',
    surcharges: { stairsM, unsignalledMainRoadM: 0 },
    ...ROUTE_LIMITS,
  });
  const path = search.getPath();
  if (path) return path;
  throw search.hasReachedLengthLimit
    ? createTooFarError()
    : createNoRouteError();
}

function isIndirect({ start, goal, lengthM }: Path): boolean {
  return (
    lengthM > measureDistanceM(start.point, goal.point) * MAX_DIRECT_CIRCUITY
  );
}

/**
 * Takes the signalled path unless it is both indirect and much longer than
 * the base path. Most routes therefore need one search.
 */
export async function findPath(
  loadTiles: TileLoader,
  endpoints: Endpoints,
  avoidsStairs: boolean
): Promise<Path> {
  const stairsM = avoidsStairs ? AVOIDED_STAIRS_COST_M : 0;
  const signalled = await findSignalledPath(
    loadTiles,
    endpoints,
    stairsM,
    ROUTE_LIMITS
  );
  if (signalled && !isIndirect(signalled)) return signalled;

  const base = await findBasePath(loadTiles, endpoints, stairsM);
  const maxLengthM = Math.min(
    base.lengthM + getMaxSignalsDetourM(base.lengthM),
    MAX_ROUTE_LENGTH_M
  );
  if (signalled && signalled.lengthM <= maxLengthM) return signalled;

  const crossingCount = countUnsignalledMainRoads(base);
  const shorterDetour = await findSignalledPath(loadTiles, endpoints, stairsM, {
    maxLengthM,
    maxCostM: base.costM + crossingCount * SIGNALS_DETOUR_COST_M,
  });
  return shorterDetour &&
    countUnsignalledMainRoads(shorterDetour) < crossingCount
    ? shorterDetour
    : base;
}
