// Builds a map in a new schema and activates it, in one transaction. An import
// that fails or is killed therefore leaves nothing behind.
import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { Database } from '../../db/connection';
import { ACTIVE_SCHEMA_TTL_MS, MAP_FORMAT_VERSION } from '../activeMap';

const SCHEMA_ID_BYTE_COUNT = 8;
const SCHEMA_NAME_PATTERN = `^map_[0-9a-f]{${SCHEMA_ID_BYTE_COUNT * 2}}$`;

type TableWriter<Result> = (
  client: pg.ClientBase,
  schema: string
) => Promise<Result>;

async function activateSchema(
  client: pg.ClientBase,
  schema: string
): Promise<void> {
  await client.query(
    `insert into active_map (schema_name, format_version) values ($1, $2)
     on conflict (singleton) do update set schema_name = $1, format_version = $2`,
    [schema, MAP_FORMAT_VERSION]
  );
}

async function dropInactiveSchemas(
  client: pg.ClientBase,
  activeSchema: string
): Promise<void> {
  const { rows } = await client.query<{ schema: string; tables: string[] }>(
    `select nspname as schema, array(select quote_ident(tablename) from pg_tables where schemaname = nspname) as tables
     from pg_namespace where nspname ~ $1 and nspname <> $2`,
    [SCHEMA_NAME_PATTERN, activeSchema]
  );
  if (rows.length > 0) await setTimeout(ACTIVE_SCHEMA_TTL_MS);
  for (const { schema, tables } of rows) {
    // One table at a time: locking several could deadlock with a query that joins them.
    for (const table of tables)
      await client.query(`drop table ${schema}.${table}`);
    await client.query(`drop schema ${schema}`);
  }
}

/** A concurrent call waits for this one, then replaces its map. */
export async function replaceMap<Result>(
  { pool }: Database,
  writeTables: TableWriter<Result>
): Promise<Result> {
  const schema = `map_${randomBytes(SCHEMA_ID_BYTE_COUNT).toString('hex')}`;
  const client = await pool.connect();
  try {
    await client.query(
      "set statement_timeout = 0; set maintenance_work_mem = '256MB'"
    );
    await client.query(
      "select pg_advisory_lock(hashtext('noonward map import'))"
    );
    await client.query(`begin; create schema ${schema}`);
    const result = await writeTables(client, schema);
    await activateSchema(client, schema);
    await client.query('commit');
    await dropInactiveSchemas(client, schema);
    return result;
  } finally {
    // Closing the connection releases the lock and rolls back an unfinished transaction.
    client.release(true);
  }
}
