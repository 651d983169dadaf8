// The routing service: plans routes on tiles from PostgreSQL.
import type { Route, RouteRequest } from '@noonward/shared';
import type pg from 'pg';
import { planRoute, type TargetPlace } from './planRoute';
import { createTileCache } from './tiles/cache';

const TILE_CACHE_BYTES = 128 * 1024 * 1024;

export interface Router {
  /** Rejects with a 422 HttpError whose code is outside_map, no_route or too_far. */
  findRoute: (
    schema: string,
    request: RouteRequest,
    place: TargetPlace | null
  ) => Promise<Route>;
}

export function createRouter(pool: pg.Pool): Router {
  const getTileLoader = createTileCache(pool, TILE_CACHE_BYTES);
  return {
    findRoute: (schema, request, place) =>
      planRoute(getTileLoader(schema), request, place),
  };
}
