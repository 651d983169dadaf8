// A migrated temporary database on the server at DATABASE_URL.
import { randomBytes } from 'node:crypto';
import { loadEnvironment, parseDatabaseUrl } from '../../src/config/env';
import { closeDatabase } from '../../src/services/db/connection';
import {
  connectOrCreateDatabase,
  replaceDatabaseName,
  runAdminStatement,
} from '../../src/services/db/createDatabase';
import { migrateDatabase } from '../../src/services/db/migrate';

export async function createTestDatabase() {
  const name = `noonward_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(parseDatabaseUrl(loadEnvironment()), name);
  const database = await connectOrCreateDatabase(url);
  await migrateDatabase(database);
  return {
    url,
    database,
    drop: async () => {
      await closeDatabase(database);
      await runAdminStatement(url, `drop database ${name} with (force)`);
    },
  };
}
