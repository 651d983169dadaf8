// Mails a code for each queued reset request, and retries through a mail outage.
// The code is generated at each attempt, so it is never stored in plain text.
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import type { Logger } from 'pino';
import type { Queryable, Row } from '../db/tables';
import { isRecipientRejected, type Mail, type SendMail } from '../mail/mailer';
import { issueResetCode, RESET_CODE_LIFETIME_MINUTES } from './passwordReset';

/** After this, another process retries a request whose sender has died. */
const LEASE_S = 30;
const MAX_RETRY_DELAY_S = 15;
const MAX_REQUEST_AGE_HOURS = 24;

type ResetRequest = Row<'resetRequests'>;

function composeResetMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Noonward password reset code',
    text: [
      `Your Noonward password reset code is ${code}`,
      `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes. It works once.`,
      'If you did not ask for it, ignore this email. Your password is unchanged.',
    ].join('\n\n'),
  };
}

export class ResetOutbox {
  constructor(
    private readonly db: Queryable,
    private readonly sendMail: SendMail,
    private readonly logger: Logger
  ) {}

  /** Returns false if no request was due, or if the mail server failed. */
  async processNextRequest(): Promise<boolean> {
    const request = await this.claimDueRequest();
    if (!request) return false;
    try {
      await this.mailCode(request.email);
    } catch (error) {
      await this.handleFailure(request, error);
      return false;
    }
    await this.removeRequest(request);
    return true;
  }

  private claimDueRequest(): Promise<ResetRequest | undefined> {
    const now = new Date();
    const dueEmail = this.db
      .selectFrom('resetRequests')
      .select('email')
      .where('nextAttemptAt', '<=', now)
      .orderBy('nextAttemptAt')
      .limit(1)
      .forUpdate()
      .skipLocked();
    return this.db
      .updateTable('resetRequests')
      .set({ nextAttemptAt: addSeconds(now, LEASE_S) })
      .where('email', '=', dueEmail)
      .returningAll()
      .executeTakeFirst();
  }

  private async mailCode(email: string): Promise<void> {
    const account = await this.db
      .selectFrom('accounts')
      .select('uid')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!account) return;
    const code = await issueResetCode(this.db, account.uid);
    await this.sendMail(composeResetMail(email, code));
  }

  private async handleFailure(
    request: ResetRequest,
    error: unknown
  ): Promise<void> {
    const { email, attemptCount, requestedAt } = request;
    const isExpired = requestedAt < subHours(new Date(), MAX_REQUEST_AGE_HOURS);
    if (isExpired || isRecipientRejected(error)) {
      this.logger.error({ error }, 'Reset mail failed and was abandoned');
      await this.removeRequest(request);
      return;
    }
    const retryDelayS = Math.min(2 ** attemptCount, MAX_RETRY_DELAY_S);
    this.logger.error({ error, retryDelayS }, 'Reset mail failed');
    await this.scheduleAttempt(email, attemptCount + 1, retryDelayS);
  }

  private async removeRequest({
    email,
    requestId,
  }: ResetRequest): Promise<void> {
    const { numDeletedRows } = await this.db
      .deleteFrom('resetRequests')
      .where('email', '=', email)
      .where('requestId', '=', requestId)
      .executeTakeFirstOrThrow();
    // A newer request arrived during the attempt, and gets its own mail.
    if (numDeletedRows === 0n) await this.scheduleAttempt(email, 0, 0);
  }

  private async scheduleAttempt(
    email: string,
    attemptCount: number,
    delayS: number
  ): Promise<void> {
    await this.db
      .updateTable('resetRequests')
      .set({ attemptCount, nextAttemptAt: addSeconds(new Date(), delayS) })
      .where('email', '=', email)
      .execute();
  }
}
