// The sample extract that the import tests share.
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
export const VILLAGE_XML = readFileSync(
  path.join(FIXTURE_DIRECTORY, 'village.osm'),
  'utf8'
);
export const VILLAGE_PBF = readFileSync(
  path.join(FIXTURE_DIRECTORY, 'village.osm.pbf')
);
