// Bearer tokens: random, stored hashed, revocable, and expiring when unused.
import { randomBytes } from 'node:crypto';
import type { UserProfile } from '@noonward/shared';
import { subDays } from 'date-fns/subDays';
import type { Queryable, Row } from '../db/tables';
import { createRefusal } from '../httpError';
import { computeSha256 } from '../sha256';
import { buildProfile } from './profiles';

export const SESSION_IDLE_DAYS = 90;
const TOKEN_SIZE = 32;

export class SessionService {
  constructor(private readonly db: Queryable) {}

  /** Refuses if the password has changed since `account` was read. */
  async issueToken({ uid, passwordHash }: Row<'accounts'>): Promise<string> {
    const token = randomBytes(TOKEN_SIZE).toString('base64url');
    // The share lock waits for a concurrent reset, which no session may outlive.
    const session = this.db
      .selectFrom('accounts')
      .select(expression => [
        'uid',
        expression.val(computeSha256(token)).as('tokenHash'),
        expression.val(new Date()).as('lastUsedAt'),
      ])
      .where('uid', '=', uid)
      .where('passwordHash', '=', passwordHash)
      .forShare();
    await this.db
      .insertInto('sessions')
      .columns(['uid', 'tokenHash', 'lastUsedAt'])
      .expression(session)
      .returning('uid')
      .executeTakeFirstOrThrow(() => createRefusal('invalid_credentials'));
    return token;
  }

  async authenticateToken(token: string): Promise<UserProfile> {
    const tokenHash = computeSha256(token);
    const now = new Date();
    const session = await this.db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.uid', 'sessions.uid')
      .selectAll('accounts')
      .select('lastUsedAt')
      .where('tokenHash', '=', tokenHash)
      .where('lastUsedAt', '>', subDays(now, SESSION_IDLE_DAYS))
      .executeTakeFirstOrThrow(() => createRefusal('not_signed_in'));
    // At most one update a day, so that reads do not write.
    if (session.lastUsedAt < subDays(now, 1)) {
      await this.db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('tokenHash', '=', tokenHash)
        .execute();
    }
    return buildProfile(session);
  }

  async revokeToken(token: string): Promise<void> {
    await this.db
      .deleteFrom('sessions')
      .where('tokenHash', '=', computeSha256(token))
      .execute();
  }
}
