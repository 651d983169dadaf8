// Holds a town's destinations in memory, so that a route to one needs no query.
import { getDistanceM, type Point, type RouteRequest } from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import type { TargetPlace } from '../routing';
import {
  DESTINATION_COLUMNS,
  findDestination,
  MAX_DISPLACEMENT_M,
} from './findDestination';

/** Bounds the memory. A larger map's other places are read on demand. */
const MAX_CACHED_PLACE_COUNT = 50_000;

type DestinationRow = TargetPlace & Point & { providerId: string };

export interface DestinationCache {
  /** Loads `map`'s destinations, unless that has begun already. Never rejects. */
  preloadMap: (map: ActiveMap) => Promise<void>;
  getDestination: typeof findDestination;
}

async function readDestinations({
  pool,
  schema,
}: ActiveMap): Promise<DestinationRow[]> {
  const { rows } = await pool.query<DestinationRow>(
    `select provider_id as "providerId", lat, lon, ${DESTINATION_COLUMNS}
     from ${schema}.places limit ${MAX_CACHED_PLACE_COUNT}`
  );
  return rows;
}

export function createDestinationCache(): DestinationCache {
  let cached = { schema: '', rowsById: new Map<string, DestinationRow>() };

  async function preloadMap(map: ActiveMap): Promise<void> {
    if (cached.schema === map.schema) return;
    const rowsById = new Map<string, DestinationRow>();
    cached = { schema: map.schema, rowsById };
    // If this fails, each place is read on demand, which reports the fault.
    const rows = await readDestinations(map).catch(() => []);
    for (const row of rows) rowsById.set(row.providerId, row);
  }

  async function getDestination(
    map: ActiveMap,
    to: RouteRequest['to']
  ): Promise<TargetPlace | null> {
    if (!to.providerId) return null;
    void preloadMap(map);
    const row = cached.rowsById.get(to.providerId);
    // Farther from its centre, only the place's bounds can tell if it has moved.
    return row && getDistanceM(row, to) <= MAX_DISPLACEMENT_M
      ? row
      : findDestination(map, to);
  }

  return { preloadMap, getDestination };
}
