// A cut or hung database connection gives 503, and the server recovers by itself.
import { expect, onTestFinished, test, vi } from 'vitest';
import { holdAccountLock } from '../support/accountLock';
import {
  buildSavedPlace,
  countStatuses,
  createClient,
  getRefusal,
  runConcurrently,
  signIn,
  signUp,
} from '../support/apiClient';
import { startDatabaseProxy } from '../support/databaseProxy';
import { startTestApi } from '../support/testApi';
import { POLL_OPTIONS } from '../support/testMailbox';
import { startTestServer } from '../support/testServer';

const SHORT_TIMEOUT = { DATABASE_TIMEOUT_MS: '1000' };
const POINT = { lat: 51.5877, lon: -2.9955 };

const api = await startTestApi();

/** A second server on the same database, behind a proxy, and an account on it. */
async function startProxiedServer(overrides = {}) {
  const proxy = await startDatabaseProxy(api.databaseUrl);
  const server = await startTestServer(proxy.url, overrides);
  onTestFinished(() => Promise.all([proxy.stop(), server.stop()]));
  const account = await signUp(api.url);
  return { proxy, account, client: createClient(server.url, account.token) };
}

function saveWithRetries(client, creation) {
  return vi.waitFor(async () => {
    await client.post('/places').send(creation).expect(201);
  }, POLL_OPTIONS);
}

test('while the connection is cut, every kind of request gets 503', async () => {
  const { proxy, account, client } = await startProxiedServer();

  proxy.cutConnections();
  const responses = await Promise.all([
    client.get('/health'),
    client.get('/profile'),
    client.get('/firmware/latest'),
    client.post('/places').send(buildSavedPlace()),
    client.post('/auth/reset').send({ email: account.email }),
    signIn(client, account.email),
    client.post('/maps/geocode').send({ text: 'library' }),
    client.post('/maps/route').send({ from: POINT, to: POINT }),
  ]);

  expect(responses.map(getRefusal)).toEqual(
    responses.map(() => '503 unavailable')
  );
});

test('a write that is cut inside its transaction can be retried', async () => {
  const { proxy, account, client } = await startProxiedServer();
  const creation = buildSavedPlace();
  const lock = await holdAccountLock(api.database, account.profile.uid);
  const write = client.post('/places').send(creation).then(getRefusal);
  await lock.waitForBlockedWrite();

  proxy.cutConnections();
  await lock.release();
  expect(await write).toBe('503 unavailable');
  proxy.restoreConnections();

  await saveWithRetries(client, creation);
  expect((await client.get('/places')).body).toMatchObject([creation]);
});

test('hung connections time out with 503 and are replaced', async () => {
  const { proxy, client } = await startProxiedServer(SHORT_TIMEOUT);
  // More requests than the pool has connections, so that all of them hang.
  const requestCount = 25;
  await runConcurrently(requestCount, () => client.get('/places'));

  proxy.hangConnections();
  const responses = await runConcurrently(requestCount, () =>
    client.get('/places')
  );
  proxy.restoreConnections();

  expect(countStatuses(responses)).toEqual({ 503: requestCount });
  await saveWithRetries(client, buildSavedPlace());
});

test("a server that hangs inside a transaction does not block another server's writes", async () => {
  const { proxy, account, client } = await startProxiedServer({
    DATABASE_TIMEOUT_MS: '3000',
  });
  const lock = await holdAccountLock(api.database, account.profile.uid);
  const write = client.post('/places').send(buildSavedPlace()).then(getRefusal);
  await lock.waitForBlockedWrite();

  proxy.hangConnections();
  await lock.release();

  await account.client.post('/places').send(buildSavedPlace()).expect(201);
  expect(await write).toBe('503 unavailable');
});

test('a connection that PostgreSQL terminates gives 503', async () => {
  const { client, profile } = await signUp(api.url);
  const lock = await holdAccountLock(api.database, profile.uid);
  onTestFinished(lock.release);
  const write = client.post('/places').send(buildSavedPlace()).then(getRefusal);
  await lock.waitForBlockedWrite();

  await api.database.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `);

  expect(await write).toBe('503 unavailable');
});
