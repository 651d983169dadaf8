// The routing service: plans routes on tiles from PostgreSQL.
import type { Route, RouteRequest } from '@noonward/shared';
import type pg from 'pg';
import { planRoute, type TargetPlace } from './planRoute';
import { createTileCache, type TileCache } from './tiles/cache';

const TILE_CACHE_BYTES = 96 * 1024 * 1024;

export interface Router {
  /** Rejects with a 422 HttpError whose code is outside_map, no_route or too_far. */
  findRoute: (
    schema: string,
    request: RouteRequest,
    place: TargetPlace | null
  ) => Promise<Route>;
}

export function createRouter(pool: pg.Pool): Router {
  let current: { schema: string; cache: TileCache } | null = null;

  function getTileCache(schema: string): TileCache {
    if (current?.schema !== schema) {
      current = {
        schema,
        cache: createTileCache(pool, schema, TILE_CACHE_BYTES),
      };
      // If this fails, each tile is read on demand, which reports the fault.
      current.cache.preloadTiles().catch(() => {});
    }
    return current.cache;
  }

  return {
    findRoute: (schema, request, place) =>
      planRoute(getTileCache(schema).loadTiles, request, place),
  };
}
