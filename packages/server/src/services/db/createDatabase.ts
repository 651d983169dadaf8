// Creates the database named in a URL, for commands that may be the first to use it.
import pg from 'pg';
import { closeDatabase, connectDatabase, type Database } from './connection';

const UNDEFINED_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` in the maintenance database of the same server. */
export async function runAdminStatement(
  databaseUrl: string,
  statement: string
): Promise<void> {
  const database = await connectDatabase(
    replaceDatabaseName(databaseUrl, 'postgres')
  );
  try {
    await database.pool.query(statement);
  } finally {
    await closeDatabase(database);
  }
}

export async function connectOrCreateDatabase(
  databaseUrl: string
): Promise<Database> {
  try {
    return await connectDatabase(databaseUrl);
  } catch (error) {
    const { cause } = error as Error;
    const isMissing =
      cause instanceof pg.DatabaseError && cause.code === UNDEFINED_DATABASE;
    if (!isMissing) throw error;
  }
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runAdminStatement(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
  );
  return connectDatabase(databaseUrl);
}
