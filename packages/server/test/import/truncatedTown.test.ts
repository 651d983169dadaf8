// A real extract cut between blocks, where the PBF format itself shows no damage.
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { withTemporaryFile } from '../../dev/temporaryFiles';
import { readExtract } from '../../src/services/maps/osm/readExtract';
import { getTownPath, HAS_REAL_DATA } from '../support/realTowns';

/** A block starts with a 4-byte length, a 2-byte field header and then its type. */
const BLOCK_TYPE_OFFSET = 6;

function removeLastBlock(bytes) {
  return bytes.subarray(0, bytes.lastIndexOf('OSMData') - BLOCK_TYPE_OFFSET);
}

test.skipIf(!HAS_REAL_DATA)(
  'refuses a PBF file that is cut between two blocks of ways',
  async () => {
    const withoutRelations = removeLastBlock(
      await readFile(getTownPath('berlin'))
    );

    const reading = withTemporaryFile(
      'cut.osm.pbf',
      removeLastBlock(withoutRelations),
      readExtract
    );

    await expect(reading).rejects.toThrow('it ends in the middle of its ways');
  }
);
