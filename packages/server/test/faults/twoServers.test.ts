// Two server processes on one database act as one.
import { afterAll, expect, test } from 'vitest';
import {
  buildSavedPlace,
  countStatuses,
  createClient,
  runConcurrently,
  signIn,
  signUp,
} from '../support/apiClient';
import { startServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { startTestMailbox } from '../support/testMailbox';

const testDatabase = await createTestDatabase();
// Emptied, so that the two processes also race to migrate it.
await testDatabase.database.pool.query(
  'drop schema public cascade; create schema public'
);
const mailbox = await startTestMailbox();
const servers = await runConcurrently(2, () =>
  startServerProcess(testDatabase.url, { SMTP_URL: mailbox.url })
);
afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await mailbox.stop();
  await testDatabase.drop();
});

/** An account, with a client for each server. Both clients have one address. */
async function signUpOnBoth() {
  const { email, token } = await signUp(servers[0].url);
  const clients = servers.map(({ url }) =>
    createClient(url, token).set('X-Forwarded-For', '192.0.2.1')
  );
  return { email, clients };
}

test('a token revoked on one server is refused by the other', async () => {
  const { clients } = await signUpOnBoth();
  await clients[1].get('/profile').expect(200);

  await clients[0].post('/auth/signout');

  await clients[1].get('/profile').expect(401);
});

test('saves that race on both servers get distinct labels', async () => {
  const { clients } = await signUpOnBoth();

  const responses = await runConcurrently(20, index =>
    clients[index % 2].post('/places').send(buildSavedPlace()).expect(201)
  );

  expect(new Set(responses.map(({ body }) => body.label)).size).toBe(20);
});

test('the sign-in limit is shared', async () => {
  const { clients, email } = await signUpOnBoth();

  const responses = await runConcurrently(16, index =>
    signIn(clients[index % 2], email, 'wrong')
  );

  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 6 });
});

test('the reset limit is shared', async () => {
  const { clients } = await signUpOnBoth();

  const responses = await runConcurrently(8, index =>
    clients[index % 2]
      .post('/auth/reset')
      .send({ email: 'unknown@example.test' })
  );

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 3 });
});

test('each reset request is mailed by one server only', async () => {
  const accounts = await runConcurrently(6, signUpOnBoth);

  await Promise.all(
    accounts.map(({ clients, email }) =>
      clients[0].post('/auth/reset').send({ email })
    )
  );

  await Promise.all(accounts.map(({ email }) => mailbox.takeResetCode(email)));
  expect(mailbox.mails).toEqual([]);
});
