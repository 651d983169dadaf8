// Deletes expired sessions, reset codes, rate limit counters and diagnostics.
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { SESSION_IDLE_DAYS } from '../services/accounts/sessions';
import type { Queryable, Tables } from '../services/db/tables';
import { DIAGNOSTICS_RETENTION_DAYS } from '../services/diagnostics/diagnostics';

/** Keeps each statement within DATABASE_TIMEOUT_MS, however large the backlog. */
export const PURGE_BATCH_SIZE = 5000;

/** Returns true if the batch was full. */
async function deleteBatch<Table extends keyof Tables>(
  db: Queryable,
  table: Table,
  column: keyof Tables[Table] & string,
  cutoff: Date | number
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)}
      where ${sql.ref(column)} < ${cutoff} limit ${PURGE_BATCH_SIZE}
    ))
  `.execute(db);
  return Number(numAffectedRows) === PURGE_BATCH_SIZE;
}

/** Returns true if expired rows may remain. */
export async function purgeExpiredRows(
  db: Queryable,
  now: Date
): Promise<boolean> {
  const sessionCutoff = subDays(now, SESSION_IDLE_DAYS);
  const reportCutoff = subDays(now, DIAGNOSTICS_RETENTION_DAYS);
  return [
    await deleteBatch(db, 'sessions', 'lastUsedAt', sessionCutoff),
    await deleteBatch(db, 'resetCodes', 'expiresAt', now),
    await deleteBatch(db, 'rateLimits', 'expire', now.getTime()),
    await deleteBatch(db, 'diagnosticReports', 'receivedOn', reportCutoff),
  ].includes(true);
}
