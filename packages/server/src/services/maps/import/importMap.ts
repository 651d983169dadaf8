// Replaces the map with an OpenStreetMap extract.
import type { Database } from '../../db/connection';
import { readExtract, type ProgressListener } from '../osm/readExtract';
import { writeRoutingTables } from '../routing';
import { replaceMap } from './replaceMap';
import { writeSearchTables, type MapCounts } from './writeSearchTables';

const PROGRESS_AFTER_READING = 0.3;
const PROGRESS_AFTER_SEARCH_TABLES = 0.7;

export async function importMap(
  database: Database,
  filePath: string,
  onProgress?: ProgressListener
): Promise<MapCounts> {
  const extract = await readExtract(filePath, fraction =>
    onProgress?.(fraction * PROGRESS_AFTER_READING)
  );
  const counts = await replaceMap(database, async (client, schema) => {
    const searchCounts = await writeSearchTables(client, schema, extract);
    onProgress?.(PROGRESS_AFTER_SEARCH_TABLES);
    await writeRoutingTables(client, schema, extract);
    return searchCounts;
  });
  onProgress?.(1);
  return counts;
}
