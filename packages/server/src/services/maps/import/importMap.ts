// Replaces the map with an OpenStreetMap extract.
import type { Database } from '../../db/connection';
import { readExtract, type ProgressListener } from '../osm/readExtract';
import { writeRoutingTables } from '../routing';
import { replaceMap } from './replaceMap';
import { writeSearchTables, type MapCounts } from './writeSearchTables';

/** Rough shares of an import's time. The routing tables take the rest. */
const READING_SHARE = 0.15;
const SEARCH_TABLES_SHARE = 0.45;

export async function importMap(
  database: Database,
  filePath: string,
  onProgress: ProgressListener = () => {}
): Promise<MapCounts> {
  const extract = await readExtract(filePath, fraction =>
    onProgress(fraction * READING_SHARE)
  );
  try {
    return await replaceMap(database, async (client, schema) => {
      const sidewalks = await writeRoutingTables(client, schema, extract);
      return writeSearchTables(client, schema, extract, sidewalks, fraction =>
        onProgress(1 - (1 - fraction) * SEARCH_TABLES_SHARE)
      );
    });
  } catch (cause) {
    throw new Error(
      `Cannot store the map in the database at DATABASE_URL: ${(cause as Error).message}`,
      { cause }
    );
  }
}
