// Runs a search to its end, loading tiles and letting other requests run meanwhile.
import { setImmediate } from 'node:timers/promises';
import type { Surcharges } from '../costs';
import { createNoRouteError, createTooFarError } from '../refusals';
import type { TileLoader } from '../tiles/cache';
import { AStarSearch } from './aStar';
import type { Endpoints } from './endpoints';
import { createGoalBounds } from './goalBounds';
import type { Path } from './moves';
import { createTerminals } from './terminals';

/** About a millisecond of work. */
const LABELS_PER_TIME_SLICE = 2000;

export async function findPath(
  loadTiles: TileLoader,
  endpoints: Endpoints,
  surcharges: Surcharges
): Promise<Path> {
  const terminals = createTerminals(endpoints, surcharges);
  const sinkTiles = await loadTiles([
    ...new Set(terminals.sinks.map(sink => sink.tileKey)),
  ]);
  const search = new AStarSearch(
    terminals,
    createGoalBounds(terminals.sinks, sinkTiles),
    surcharges
  );
  let status = search.advance(LABELS_PER_TIME_SLICE);
  while (status.type !== 'done') {
    if (status.type === 'needsTile') {
      const tile = (await loadTiles([status.tileKey])).at(0);
      if (!tile)
        throw new Error('A link leads to a tile that the map does not have.');
      search.addTile(tile);
    } else await setImmediate();
    status = search.advance(LABELS_PER_TIME_SLICE);
  }
  const path = search.getPath();
  if (path) return path;
  throw search.hasReachedLengthLimit
    ? createTooFarError()
    : createNoRouteError();
}
