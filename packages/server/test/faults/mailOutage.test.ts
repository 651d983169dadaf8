// Reset requests survive a mail outage, and no failure goes unlogged.
import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { insertAccount } from '../../src/services/accounts/credentials';
import { ResetOutbox } from '../../src/services/accounts/resetOutbox';
import { createMailSender } from '../../src/services/mail/mailer';
import {
  createClient,
  createEmail,
  PASSWORD,
  signUp,
} from '../support/apiClient';
import { createTestDatabase } from '../support/testDatabase';
import { POLL_OPTIONS, startTestMailbox } from '../support/testMailbox';
import { startTestServer } from '../support/testServer';

const testDatabase = await createTestDatabase();
const db = testDatabase.database.kysely;
afterAll(testDatabase.drop);
afterEach(() => db.deleteFrom('resetRequests').execute());

function selectRequests() {
  return db.selectFrom('resetRequests').selectAll().execute();
}

async function queueRequest(requestedAt = new Date()) {
  const email = createEmail();
  await insertAccount(db, { email, password: PASSWORD }, requestedAt);
  await db
    .insertInto('resetRequests')
    .values({
      email,
      requestId: randomUUID(),
      requestedAt,
      nextAttemptAt: requestedAt,
      attemptCount: 0,
    })
    .execute();
}

async function createRejectedSender(responseCode) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('Rejected'), { responseCode })),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return createMailSender(
    `smtp://127.0.0.1:${listener.address().port}`,
    'no-reply@noonward.test'
  );
}

test('a reset requested during a mail outage is mailed afterwards, even after a restart', async () => {
  const stoppedMailbox = await startTestMailbox();
  await stoppedMailbox.stop();
  const settings = { SMTP_URL: stoppedMailbox.url };
  const firstServer = await startTestServer(testDatabase.url, settings);
  const { client, email } = await signUp(firstServer.url);
  await client.post('/auth/reset').send({ email }).expect(204);
  await vi.waitUntil(
    async () => (await selectRequests())[0].attemptCount > 0,
    POLL_OPTIONS
  );
  await firstServer.stop();

  const mailbox = await startTestMailbox(stoppedMailbox.port);
  onTestFinished(mailbox.stop);
  const server = await startTestServer(testDatabase.url, settings);
  onTestFinished(server.stop);

  const code = await mailbox.takeResetCode(email);
  await createClient(server.url)
    .post('/auth/reset/confirm')
    .send({ email, code, password: PASSWORD })
    .expect(204);
});

test.each([
  ['a temporary rejection is logged and retried', 451, 0, 1],
  ['a permanent rejection is logged and abandoned', 550, 0, 0],
  ['a failure after 24 hours is logged and abandoned', 451, 25, 0],
])('%s', async (_name, responseCode, ageHours, expectedRequestCount) => {
  await queueRequest(subHours(new Date(), ageHours));
  const logger = { error: vi.fn() };
  const outbox = new ResetOutbox(
    db,
    await createRejectedSender(responseCode),
    logger
  );

  await outbox.processNextRequest();

  expect(logger.error).toHaveBeenCalledOnce();
  expect(await selectRequests()).toHaveLength(expectedRequestCount);
});

test('a request is sent by another process only after its lease expires', async () => {
  await queueRequest();
  const sendForever = vi.fn(() => new Promise(() => {}));
  new ResetOutbox(db, sendForever, console).processNextRequest();
  await vi.waitFor(() => expect(sendForever).toHaveBeenCalled(), POLL_OPTIONS);
  const otherOutbox = new ResetOutbox(db, async () => {}, console);
  expect(await otherOutbox.processNextRequest()).toBe(false);

  vi.setSystemTime(addSeconds(new Date(), 30));
  onTestFinished(() => vi.useRealTimers());

  expect(await otherOutbox.processNextRequest()).toBe(true);
});

test('a request that arrives during a send gets its own mail', async () => {
  await queueRequest();
  const sendMail = vi
    .fn()
    .mockImplementationOnce(() =>
      db.updateTable('resetRequests').set({ requestId: randomUUID() }).execute()
    );
  const outbox = new ResetOutbox(db, sendMail, console);

  await outbox.processNextRequest();
  await outbox.processNextRequest();

  expect(sendMail).toHaveBeenCalledTimes(2);
  expect(await selectRequests()).toEqual([]);
});
