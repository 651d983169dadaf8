// Starts the background jobs. Each is safe to run in several processes at once.
import { millisecondsInHour } from 'date-fns/constants';
import type { Logger } from 'pino';
import type { ServerConfig } from '../config/environment';
import { ResetOutbox } from '../services/accounts/resetOutbox';
import type { Queryable } from '../services/db/tables';
import { createMailSender } from '../services/mail/mailer';
import { purgeExpiredRows } from './purgeExpiredRows';
import { repeatJob, type Job } from './repeatJob';

const OUTBOX_POLL_INTERVAL_MS = 250;

/** Returns a function that stops the jobs and waits for their current runs. */
export function startJobs(
  config: ServerConfig,
  db: Queryable,
  logger: Logger
): () => Promise<void> {
  const sendMail = createMailSender(config.SMTP_URL, config.MAIL_FROM);
  const outbox = new ResetOutbox(db, sendMail, logger);
  const jobs: Job[] = [
    {
      name: 'sendResetMail',
      intervalMs: OUTBOX_POLL_INTERVAL_MS,
      run: () => outbox.processNextRequest(),
    },
    {
      name: 'purgeExpiredRows',
      intervalMs: millisecondsInHour,
      run: () => purgeExpiredRows(db, new Date()),
    },
  ];

  const controller = new AbortController();
  const loops = jobs.map(job => repeatJob(job, logger, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
