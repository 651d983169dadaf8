// A migrated temporary database on the server at DATABASE_URL.
import { randomBytes } from 'node:crypto';
import {
  loadEnvironment,
  parseDatabaseUrl,
} from '../../src/config/environment';
import { closeDatabase } from '../../src/services/db/connection';
import {
  connectOrCreateDatabase,
  replaceDatabaseName,
  runAdminStatement,
} from '../../src/services/db/createDatabase';
import { migrateDatabase } from '../../src/services/db/migrate';

/** Names a temporary database without creating it. */
export function reserveTestDatabase() {
  const name = `noonward_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(parseDatabaseUrl(loadEnvironment()), name);
  return {
    url,
    drop: () =>
      runAdminStatement(url, `drop database if exists ${name} with (force)`),
  };
}

export async function createTestDatabase() {
  const { url, drop } = reserveTestDatabase();
  const database = await connectOrCreateDatabase(url);
  await migrateDatabase(database);
  return {
    url,
    database,
    drop: async () => {
      await closeDatabase(database);
      await drop();
    },
  };
}
