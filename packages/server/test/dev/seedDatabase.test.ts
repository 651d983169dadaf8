// Dev data goes only into a database that has none of its own.
import { afterAll, expect, test } from 'vitest';
import { buildSampleFirmware } from '../../dev/sampleFirmware';
import {
  describeTestLogins,
  seedFirmware,
  seedTestLogins,
} from '../../dev/seedDatabase';
import { insertAccount } from '../../src/services/accounts/credentials';
import { FirmwareService } from '../../src/services/wearables/firmware';
import { verifyFirmwareImage } from '../../src/services/wearables/firmwareImage';
import { createEmail, PASSWORD } from '../support/apiClient';
import { createTestDatabase } from '../support/testDatabase';

const testDatabase = await createTestDatabase();
const db = testDatabase.database.kysely;
afterAll(testDatabase.drop);

test('a database with an account gets no test logins', async () => {
  await insertAccount(
    db,
    { email: createEmail(), password: PASSWORD },
    new Date()
  );

  await seedTestLogins(db);

  expect(await describeTestLogins(db)).toEqual([]);
});

test('a database with firmware gets no sample image', async () => {
  const firmware = new FirmwareService(db);
  await firmware.publishRelease(
    verifyFirmwareImage(buildSampleFirmware('1.0.0'))
  );

  await seedFirmware(db);

  expect(await firmware.listReleases()).toMatchObject([{ version: '1.0.0' }]);
});
