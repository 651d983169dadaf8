// Holds an account's row lock, to pause a write in the middle of its transaction.
import { vi } from 'vitest';
import { POLL_OPTIONS } from './testMailbox';

export async function holdAccountLock({ pool }, uid) {
  const client = await pool.connect();
  await client.query('begin');
  const { rows } = await client.query(
    'select pg_backend_pid() as pid from accounts where uid = $1 for update',
    [uid]
  );

  async function hasBlockedWrite() {
    const { rowCount } = await pool.query(
      'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [rows[0].pid]
    );
    return rowCount > 0;
  }

  return {
    waitForBlockedWrite: () => vi.waitUntil(hasBlockedWrite, POLL_OPTIONS),
    release: async () => {
      await client.query('rollback');
      client.release();
    },
  };
}
