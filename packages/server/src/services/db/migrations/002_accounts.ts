// Accounts, their sessions, password resets and the shared rate limit counters.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      uid uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      created_at timestamptz not null,
      trial_ends_at timestamptz not null,
      device_access_ends_at timestamptz,
      settings jsonb not null
    );

    create table sessions (
      token_hash text primary key,
      uid uuid not null references accounts on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (uid);
    create index on sessions (last_used_at);

    create table reset_codes (
      uid uuid primary key references accounts on delete cascade,
      code_hash text not null,
      expires_at timestamptz not null,
      attempt_count integer not null
    );

    -- The mail outbox. Unknown emails are queued too, so it has no foreign key.
    create table reset_requests (
      email text primary key,
      request_id uuid not null,
      requested_at timestamptz not null,
      next_attempt_at timestamptz not null,
      attempt_count integer not null
    );
    create index on reset_requests (next_attempt_at);

    -- The columns that rate-limiter-flexible expects. Unlogged, because the
    -- counters need not survive a database crash; "C" allows prefix scans.
    create unlogged table rate_limits (
      key varchar(255) collate "C" primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
