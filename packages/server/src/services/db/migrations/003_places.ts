// Saved places and history. Ids come from the app, so every key includes the account.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table saved_places (
      uid uuid references accounts on delete cascade,
      id uuid,
      label text not null,
      place jsonb not null,
      created_at timestamptz not null,
      primary key (uid, id)
    );

    -- Tombstones, which stop a replayed create from reviving a deleted place.
    create table deleted_place_ids (
      uid uuid references accounts on delete cascade,
      id uuid,
      primary key (uid, id)
    );

    create table history_entries (
      uid uuid references accounts on delete cascade,
      id uuid,
      place jsonb not null,
      visited_at timestamptz not null,
      completed boolean not null,
      primary key (uid, id)
    );
    create unique index on history_entries (uid, (place ->> 'providerId'));

    -- Maps every visit id to the entry that it was merged into. A row outlives
    -- its entry, and is then a tombstone.
    create table history_visit_ids (
      uid uuid references accounts on delete cascade,
      id uuid,
      entry_id uuid not null,
      primary key (uid, id)
    );
  `.execute(db);
}
