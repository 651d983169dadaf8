// Where the preview's walker starts: a fixed spot in the sample town, else mid-map.
import type { Database } from '../src/services/db/connection';
import { createMapsService } from '../src/services/maps';
import { SAMPLE_TOWN_START, SAMPLE_TOWN_START_ADDRESS } from './sampleTown';
import { findStartPosition } from './startPosition';

async function isSampleTownActive(database: Database): Promise<boolean> {
  // On another map, this position is outside the map or has another address.
  const result = await createMapsService(database)
    .reverseGeocode(SAMPLE_TOWN_START)
    .catch(() => null);
  return result?.address === SAMPLE_TOWN_START_ADDRESS;
}

export async function findPreviewStart(
  database: Database
): Promise<typeof SAMPLE_TOWN_START> {
  // This rejects until a map exists, so the check below cannot race the first import.
  const { lat, lon, headingDeg } = await findStartPosition(database);
  return (await isSampleTownActive(database))
    ? SAMPLE_TOWN_START
    : { lat, lon, bearingDeg: headingDeg };
}
