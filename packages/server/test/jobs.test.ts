// The purge job, and the loop that repeats jobs.
import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { expect, test, vi } from 'vitest';
import {
  PURGE_BATCH_SIZE,
  purgeExpiredRows,
} from '../src/jobs/purgeExpiredRows';
import { repeatJob } from '../src/jobs/repeatJob';
import { signUp } from './support/apiClient';
import { startTestApi } from './support/testApi';

const api = await startTestApi();

async function insertExpiringRows() {
  const { client, email } = await signUp(api.url);
  await client
    .post('/diagnostics')
    .send({ installId: randomUUID(), events: ['app_started'] });
  await client.post('/auth/reset').send({ email });
  await api.mailbox.takeResetCode(email);
}

async function countRowsAfterPurge(table, dayCount) {
  await purgeExpiredRows(api.db, addDays(new Date(), dayCount));
  return (await api.db.selectFrom(table).selectAll().execute()).length;
}

test.each([
  ['resetCodes', 0, 1],
  ['rateLimits', 0, 1],
  ['diagnosticReports', 29, 31],
  ['sessions', 89, 91],
])(
  '%s are kept after %i days and purged after %i',
  async (table, keptDays, purgedDays) => {
    await insertExpiringRows();

    expect(await countRowsAfterPurge(table, keptDays)).toBeGreaterThan(0);
    expect(await countRowsAfterPurge(table, purgedDays)).toBe(0);
  }
);

test('a backlog is purged in batches', async () => {
  await api.database.pool.query(
    "insert into rate_limits select 'key ' || index, 1, 0 from generate_series(0, $1) as index",
    [PURGE_BATCH_SIZE]
  );

  expect(await purgeExpiredRows(api.db, new Date())).toBe(true);
  expect(await countRowsAfterPurge('rateLimits', 1)).toBe(0);
});

test('a failing job keeps running, and logs once for consecutive failures', async () => {
  const controller = new AbortController();
  const logger = { error: vi.fn() };
  const run = vi
    .fn()
    .mockRejectedValueOnce(new Error('first failure'))
    .mockRejectedValueOnce(new Error('second failure'))
    .mockImplementationOnce(async () => controller.abort());

  await repeatJob(
    { name: 'job', intervalMs: 1, run },
    logger,
    controller.signal
  );

  expect(run).toHaveBeenCalledTimes(3);
  expect(logger.error).toHaveBeenCalledTimes(1);
});
