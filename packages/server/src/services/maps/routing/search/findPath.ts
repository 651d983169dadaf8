// Finds the best path, loading tiles and letting other requests run meanwhile.
import { setImmediate } from 'node:timers/promises';
import { MAX_ROUTE_LENGTH_M } from '@noonward/shared';
import {
  AVOIDED_STAIRS_COST_M,
  getMaxSignalsDetourM,
  isUnsignalledMainRoad,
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

/**
 * Searches again for a path with fewer unsignalled main-road crossings that is
 * not much longer.
 */
async function detourToSignals(
  loadTiles: TileLoader,
  endpoints: Endpoints,
  path: Path,
  stairsM: number
): Promise<Path> {
  const crossingCount = countUnsignalledMainRoads(path);
  if (crossingCount === 0) return path;
  const search = await runSearch(loadTiles, endpoints, {
    profile: 'detour',
    surcharges: { stairsM, unsignalledMainRoadM: SIGNALS_DETOUR_COST_M },
    maxLengthM: Math.min(
      path.lengthM + getMaxSignalsDetourM(path.lengthM),
      MAX_ROUTE_LENGTH_M
    ),
    maxCostM: path.costM + crossingCount * SIGNALS_DETOUR_COST_M,
  });
  const detour = search.getPath();
  return detour && countUnsignalledMainRoads(detour) < crossingCount
    ? detour
    : path;
}

export async function findPath(
  loadTiles: TileLoader,
  endpoints: Endpoints,
  avoidsStairs: boolean
): Promise<Path> {
  const stairsM = avoidsStairs ? AVOIDED_STAIRS_COST_M : 0;
  const search = await runSearch(loadTiles, endpoints, {
    profile: 'base',
    surcharges: { stairsM, unsignalledMainRoadM: 0 },
    maxLengthM: MAX_ROUTE_LENGTH_M,
    maxCostM: Infinity,
  });
  const path = search.getPath();
  if (path) return detourToSignals(loadTiles, endpoints, path, stairsM);
  throw search.hasReachedLengthLimit
    ? createTooFarError()
    : createNoRouteError();
}
