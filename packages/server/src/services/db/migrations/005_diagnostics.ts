// Opt-in diagnostics. No column refers to an account or a client address.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table diagnostic_reports (
      install_id uuid not null,
      app_version text,
      os_version text,
      events text[] not null,
      -- A date, because an exact time could be matched to an account's writes.
      received_on date not null
    );
    create index on diagnostic_reports (received_on);
  `.execute(db);
}
