// Replaces the map with an OpenStreetMap extract.
import type { Database } from '../../db/connection';
import { ImportError } from '../importError';
import { readExtract, type ProgressListener } from '../osm/readExtract';
import { startGraphBuild, writeRoutingTables } from '../routing';
import { replaceMap } from './replaceMap';
import { writeSearchTables, type MapCounts } from './writeSearchTables';

/** Rough shares of an import's time. The routing tiles take the rest. */
const READING_SHARE = 0.15;
const SEARCH_TABLES_SHARE = 0.55;

export async function importMap(
  database: Database,
  filePath: string,
  onProgress: ProgressListener = () => {}
): Promise<MapCounts> {
  const graphBuild = startGraphBuild(filePath);
  try {
    return await replaceMap(database, async (client, schema) => {
      const counts = await writeSearchTables(
        client,
        schema,
        // No variable holds the extract, so that it is freed before the tiles arrive.
        await readExtract(filePath, fraction =>
          onProgress(fraction * READING_SHARE)
        ),
        graphBuild.readSidewalks,
        fraction => onProgress(READING_SHARE + fraction * SEARCH_TABLES_SHARE)
      );
      await writeRoutingTables(client, schema, await graphBuild.readTiles());
      onProgress(1);
      return counts;
    });
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new Error(
      `Cannot store the map in the database at DATABASE_URL: ${(cause as Error).message}`,
      { cause }
    );
  } finally {
    await graphBuild.stopWorker();
  }
}
