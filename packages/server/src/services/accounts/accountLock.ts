// Serializes one account's writes across requests and server processes.
import type { Queryable } from '../db/tables';
import { createRefusal } from '../httpError';

/** Runs `write` in a transaction that holds the lock on the account's row. */
export function runWithAccountLock<Result>(
  db: Queryable,
  uid: string,
  write: (transaction: Queryable) => Promise<Result>
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    // The row is missing if the account was deleted after authentication.
    await transaction
      .selectFrom('accounts')
      .select('uid')
      .where('uid', '=', uid)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createRefusal('not_signed_in'));
    return write(transaction);
  });
}
