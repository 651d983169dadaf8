// Lists every categorized place within a radius, nearest first.
import { getDistanceM, type NearbyRequest, type Place } from '@noonward/shared';
import type { ActiveMap } from '../activeMap';
import { formatSqlBoxAround } from '../mercator';
import { PLACE_COLUMNS } from './placeRows';

/** Has no row limit: the app filters the list by heading, so a cut would lose places ahead. */
export async function findNearbyPlaces(
  { pool, schema }: ActiveMap,
  { radiusM, category, ...center }: NearbyRequest
): Promise<Place[]> {
  const { rows } = await pool.query<Place>(
    `select ${PLACE_COLUMNS} from ${schema}.places
     where center(bounds) <@ $1::box and category is not null and ($2::text is null or category = $2)`,
    [formatSqlBoxAround(center, radiusM), category]
  );
  return rows
    .map(place => ({ place, distanceM: getDistanceM(center, place) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM ||
        first.place.id.localeCompare(second.place.id)
    )
    .map(({ place }) => place);
}
