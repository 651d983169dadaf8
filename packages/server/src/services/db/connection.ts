// Opens the PostgreSQL connection pool.
import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;

// pg takes its default user from $USER, which many containers leave unset.
pg.defaults.user ??= userInfo().username;

export interface Database {
  /** For COPY and the map queries. */
  pool: pg.Pool;
  /** For the migrated tables. It shares `pool`. */
  kysely: Kysely<Tables>;
}

// pg's query_timeout would return a hung connection to the pool. Ending the
// connection rejects its query and makes the pool replace it.
function limitCheckoutDuration(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', client => {
    timers.set(
      client,
      setTimeout(() => void client.end(), timeoutMs)
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

/** `timeoutMs` bounds the wait for a connection, and then its use. */
export function openDatabase(
  databaseUrl: string,
  timeoutMs?: number
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs ?? CONNECTION_TIMEOUT_MS,
    // PostgreSQL enforces these two, so an unreachable process loses its locks.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  });
  if (timeoutMs) limitCheckoutDuration(pool, timeoutMs);
  // A lost connection also rejects its pending query, which reports it. Without
  // these listeners the duplicate 'error' event would crash the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const kysely = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, kysely };
}

export async function closeDatabase({ pool }: Database): Promise<void> {
  await pool.end();
}

export async function pingDatabase({ pool }: Database): Promise<void> {
  await pool.query('select 1');
}

/** Opens the pool, or throws a one-line error that names DATABASE_URL. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const database = openDatabase(databaseUrl);
  try {
    await pingDatabase(database);
    return database;
  } catch (cause) {
    await closeDatabase(database);
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to a running server.`,
      { cause }
    );
  }
}
