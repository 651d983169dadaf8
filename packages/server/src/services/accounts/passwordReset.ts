// Password reset: queues the request, issues the code, and redeems it.
import { randomInt, randomUUID } from 'node:crypto';
import type { ResetConfirmation } from '@noonward/shared';
import { addMinutes } from 'date-fns/addMinutes';
import type { Queryable, Row } from '../db/tables';
import { createRefusal } from '../httpError';
import { clearEmailCounters, type AttemptLimiter } from './attemptLimits';
import { hashSecret, verifySecret, type HashingQueue } from './secretHashing';

export const RESET_CODE_LIFETIME_MINUTES = 15;
const CODE_DIGIT_COUNT = 8;
const MAX_CODE_ATTEMPT_COUNT = 5;

/** Replaces the account's reset code, and returns the new one in plain text. */
export async function issueResetCode(
  db: Queryable,
  uid: string
): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(
    CODE_DIGIT_COUNT,
    '0'
  );
  const values = {
    codeHash: await hashSecret(code),
    expiresAt: addMinutes(new Date(), RESET_CODE_LIFETIME_MINUTES),
    attemptCount: 0,
  };
  await db
    .insertInto('resetCodes')
    .values({ uid, ...values })
    .onConflict(conflict => conflict.column('uid').doUpdateSet(values))
    .execute();
  return code;
}

export class PasswordResetService {
  constructor(
    private readonly db: Queryable,
    private readonly limiter: AttemptLimiter,
    private readonly hashingQueue: HashingQueue
  ) {}

  /**
   * Adds `email` to the outbox without reading the accounts table, so neither
   * the reply nor its timing depends on whether the account exists.
   */
  async requestReset(email: string, address: string): Promise<void> {
    await this.limiter.countAttempt([
      ['resetsPerAddress', address],
      ['resetsPerEmail', email],
    ]);
    const requestedAt = new Date();
    const request = { requestId: randomUUID(), requestedAt };
    await this.db
      .insertInto('resetRequests')
      .values({
        ...request,
        email,
        nextAttemptAt: requestedAt,
        attemptCount: 0,
      })
      .onConflict(conflict => conflict.column('email').doUpdateSet(request))
      .execute();
  }

  confirmReset(
    { email, code, password }: ResetConfirmation,
    address: string
  ): Promise<void> {
    return this.hashingQueue.run(async () => {
      const resetCode = await this.limiter.countFailure(
        [['failuresPerAddress', address]],
        () => this.verifyCode(email, code)
      );
      await this.redeemCode(resetCode, await hashSecret(password));
    });
  }

  private async verifyCode(
    email: string,
    code: string
  ): Promise<Row<'resetCodes'>> {
    // The attempt is spent before the comparison, so concurrent guesses all count.
    const resetCode = await this.db
      .updateTable('resetCodes')
      .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
      .from('accounts')
      .whereRef('accounts.uid', '=', 'resetCodes.uid')
      .where('email', '=', email)
      .where('expiresAt', '>', new Date())
      .where('attemptCount', '<', MAX_CODE_ATTEMPT_COUNT)
      .returningAll('resetCodes')
      .executeTakeFirst();
    const isMatch = await verifySecret(resetCode?.codeHash, code);
    if (!resetCode || !isMatch) throw createRefusal('invalid_code');
    return resetCode;
  }

  private redeemCode(
    { uid, codeHash }: Row<'resetCodes'>,
    passwordHash: string
  ): Promise<void> {
    return this.db.transaction().execute(async transaction => {
      const { email } = await transaction
        .updateTable('accounts')
        .set({ passwordHash })
        .where('uid', '=', uid)
        .returning('email')
        .executeTakeFirstOrThrow(() => createRefusal('invalid_code'));
      // Rolls back if a concurrent request redeemed or replaced the code.
      await transaction
        .deleteFrom('resetCodes')
        .where('uid', '=', uid)
        .where('codeHash', '=', codeHash)
        .returning('uid')
        .executeTakeFirstOrThrow(() => createRefusal('invalid_code'));
      await transaction.deleteFrom('sessions').where('uid', '=', uid).execute();
      await clearEmailCounters(transaction, email);
    });
  }
}
