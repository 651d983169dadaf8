// A database, a mailbox and a server that last for one test file.
import pg from 'pg';
import { afterAll } from 'vitest';
import { createTestDatabase } from './testDatabase';
import { startTestMailbox } from './testMailbox';
import { startTestServer } from './testServer';

export async function startTestApi(overrides = {}) {
  const testDatabase = await createTestDatabase();
  const mailbox = await startTestMailbox();
  const server = await startTestServer(testDatabase.url, {
    SMTP_URL: mailbox.url,
    ...overrides,
  });
  afterAll(async () => {
    await server.stop();
    await mailbox.stop();
    await testDatabase.drop();
  });
  const { database, url: databaseUrl } = testDatabase;
  return {
    url: server.url,
    mailbox,
    database,
    databaseUrl,
    db: database.kysely,
  };
}

/** Every row of every table, each as its table's name and its JSON. */
export async function dumpRows({ pool, kysely }) {
  const rows = [];
  for (const { name } of await kysely.introspection.getTables()) {
    const result = await pool.query(`table ${pg.escapeIdentifier(name)}`);
    rows.push(...result.rows.map(row => `${name} ${JSON.stringify(row)}`));
  }
  return rows;
}
