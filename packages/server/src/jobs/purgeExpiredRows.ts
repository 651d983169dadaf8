// Deletes expired sessions, reset codes, rate limit counters and diagnostics.
import { subDays } from 'date-fns/subDays';
import { SESSION_IDLE_DAYS } from '../services/accounts/sessions';
import type { Queryable } from '../services/db/tables';
import { DIAGNOSTICS_RETENTION_DAYS } from '../services/diagnostics/diagnostics';

export async function purgeExpiredRows(
  db: Queryable,
  now: Date
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', subDays(now, SESSION_IDLE_DAYS))
    .execute();
  await db.deleteFrom('resetCodes').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('rateLimits')
    .where('expire', '<', now.getTime())
    .execute();
  await db
    .deleteFrom('diagnosticReports')
    .where('receivedOn', '<', subDays(now, DIAGNOSTICS_RETENTION_DAYS))
    .execute();
}
