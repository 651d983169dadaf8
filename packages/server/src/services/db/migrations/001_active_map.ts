// The single row that names the schema of the map being served.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table active_map (
      singleton boolean primary key default true check (singleton),
      schema_name text not null,
      format_version integer not null
    )`.execute(db);
}
