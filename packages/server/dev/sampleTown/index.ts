// Lennford, a made-up town. It goes through the real importer as OpenStreetMap XML.
import type { Database } from '../../src/services/db/connection';
import { importMap } from '../../src/services/maps';
import { toMapPoint, toOsmXml } from '../mapDrawing';
import { withTemporaryFile } from '../temporaryFiles';
import { connectWays } from './drawing';
import { FOOTWAYS } from './footways';
import { HOUSES } from './houses';
import { PLACES } from './places';
import { ROADS } from './roads';

/** On the sidewalk outside this address, facing north along the street. */
export const SAMPLE_TOWN_START = { ...toMapPoint([-6, -140]), bearingDeg: 0 };
export const SAMPLE_TOWN_START_ADDRESS = '14 Mill Street';

export async function importSampleTown(database: Database): Promise<void> {
  const features = connectWays([...ROADS, ...FOOTWAYS, ...PLACES, ...HOUSES]);
  await withTemporaryFile('lennford.osm', toOsmXml(features), filePath =>
    importMap(database, filePath)
  );
}
