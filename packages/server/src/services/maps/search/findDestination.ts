// Resolves a route's `to.providerId` to the place's name and public entrances.
import type { RouteRequest } from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import { formatSqlBoxAround } from '../mercator';
import type { TargetPlace } from '../routing';

/** Beyond this distance from `to`, a saved id refers to a place that has moved or to another object. */
export const MAX_DISPLACEMENT_M = 100;

export const DESTINATION_COLUMNS =
  'name, address_street_name as street, entrances';

/** Returns null when the route should end at the point itself. */
export async function findDestination(
  { pool, schema }: ActiveMap,
  to: RouteRequest['to']
): Promise<TargetPlace | null> {
  if (!to.providerId) return null;
  const { rows } = await pool.query<TargetPlace>(
    `select ${DESTINATION_COLUMNS}
     from ${schema}.places where provider_id = $1 and bounds && $2::box`,
    [to.providerId, formatSqlBoxAround(to, MAX_DISPLACEMENT_M)]
  );
  return rows.at(0) ?? null;
}
