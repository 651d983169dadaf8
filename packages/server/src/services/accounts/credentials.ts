// Sign-up and sign-in with an email and a password.
import {
  ACCESS_PERIOD_MONTHS,
  addUtcMonths,
  DEFAULT_SETTINGS,
  type Credentials,
  type Session,
} from '@noonward/shared';
import type { Queryable, Row } from '../db/tables';
import { createRefusal } from '../httpError';
import type { AttemptLimiter } from './attemptLimits';
import { buildProfile } from './profiles';
import { hashSecret, verifySecret, type HashingQueue } from './secretHashing';
import type { SessionService } from './sessions';

export async function insertAccount(
  db: Queryable,
  { email, password }: Credentials,
  createdAt: Date
): Promise<Row<'accounts'>> {
  return db
    .insertInto('accounts')
    .values({
      email,
      passwordHash: await hashSecret(password),
      createdAt,
      trialEndsAt: addUtcMonths(createdAt, ACCESS_PERIOD_MONTHS),
      settings: DEFAULT_SETTINGS,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createRefusal('email_taken'));
}

export class CredentialService {
  constructor(
    private readonly db: Queryable,
    private readonly sessions: SessionService,
    private readonly limiter: AttemptLimiter,
    private readonly hashingQueue: HashingQueue
  ) {}

  async signUp(credentials: Credentials): Promise<Session> {
    const account = await this.hashingQueue.run(() =>
      insertAccount(this.db, credentials, new Date())
    );
    return this.openSession(account);
  }

  async signIn(credentials: Credentials, address: string): Promise<Session> {
    const { email } = credentials;
    // Counted inside the queue, so that correct passwords awaiting their turn
    // do not add up to a limit.
    const account = await this.hashingQueue.run(() =>
      this.limiter.countFailure(
        [
          ['signInsPerEmailAndAddress', email, address],
          ['failuresPerAddress', address],
          ['signInsPerEmail', email],
        ],
        () => this.verifyCredentials(credentials)
      )
    );
    return this.openSession(account);
  }

  private async verifyCredentials({
    email,
    password,
  }: Credentials): Promise<Row<'accounts'>> {
    const account = await this.db
      .selectFrom('accounts')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    const isMatch = await verifySecret(account?.passwordHash, password);
    if (!account || !isMatch) throw createRefusal('invalid_credentials');
    return account;
  }

  private async openSession(account: Row<'accounts'>): Promise<Session> {
    const token = await this.sessions.issueToken(account);
    return { token, profile: buildProfile(account) };
  }
}
