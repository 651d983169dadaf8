// The routing service: plans routes on tiles from PostgreSQL.
import type { Route, RouteRequest } from '@noonward/shared';
import type pg from 'pg';
import { planRoute, type TargetPlace } from './planRoute';
import { createTileCache, type TileLoader } from './tiles/cache';
import { planSampleRoutes } from './warmUp';

const TILE_CACHE_BYTES = 96 * 1024 * 1024;

export interface Router {
  /** Rejects with a 422 HttpError whose code is outside_map, no_route or too_far. */
  findRoute: (
    schema: string,
    request: RouteRequest,
    place: TargetPlace | null
  ) => Promise<Route>;
  /** Loads tiles and plans sample routes, so that the first real ones are not slow. */
  warmUp: (schema: string) => Promise<void>;
}

interface OpenMap {
  schema: string;
  loadTiles: TileLoader;
  preloadedKeys: Promise<number[]>;
}

export function createRouter(pool: pg.Pool): Router {
  let current: OpenMap | null = null;

  function openMap(schema: string): OpenMap {
    if (current?.schema !== schema) {
      const { loadTiles, preloadTiles } = createTileCache(
        pool,
        schema,
        TILE_CACHE_BYTES
      );
      // If this fails, each tile is read on demand, which reports the fault.
      current = {
        schema,
        loadTiles,
        preloadedKeys: preloadTiles().catch(() => []),
      };
    }
    return current;
  }

  return {
    findRoute: (schema, request, place) =>
      planRoute(openMap(schema).loadTiles, request, place),
    warmUp: async schema => {
      const { loadTiles, preloadedKeys } = openMap(schema);
      await planSampleRoutes(loadTiles, await preloadedKeys);
    },
  };
}
