// Applies pending migrations. Kysely's lock makes concurrent runs safe.
import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import type { Database } from './connection';

export async function migrateDatabase({ kysely }: Database): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({
    db: kysely,
    provider,
  }).migrateToLatest();
  if (error) {
    throw new Error(
      `Cannot migrate the database at DATABASE_URL: ${(error as Error).message}`,
      { cause: error }
    );
  }
}
