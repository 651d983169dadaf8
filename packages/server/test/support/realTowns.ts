// Locates the OpenStreetMap extracts, which are not in the repository.
import path from 'node:path';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../../../..');
const { REAL_DATA_DIR = '' } = process.env;

export const HAS_REAL_DATA = REAL_DATA_DIR !== '';

export function getTownPath(town: string): string {
  return path.resolve(
    REPOSITORY_ROOT,
    REAL_DATA_DIR,
    'maps',
    `${town}.osm.pbf`
  );
}
