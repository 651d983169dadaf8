// Wearables, their warranties and the published firmware images.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Separate from wearables, because a warranty survives unlinking.
    create table warranties (
      serial text primary key,
      warranty_ends_at timestamptz not null
    );

    create table wearables (
      serial text primary key references warranties,
      uid uuid not null references accounts on delete cascade,
      registered_at timestamptz not null,
      firmware text not null,
      battery integer,
      haptic_level integer not null,
      object_alerts boolean not null,
      object_alert_distance_m double precision not null
    );
    create index on wearables (uid);

    create table firmware_releases (
      version text primary key,
      size integer not null,
      sha256 text not null,
      image bytea not null
    );
  `.execute(db);
}
