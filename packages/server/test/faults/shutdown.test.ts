// What SIGKILL and SIGTERM do to requests in flight.
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { holdAccountLock } from '../support/accountLock';
import {
  buildSavedPlace,
  createClient,
  runConcurrently,
  signUp,
} from '../support/apiClient';
import { startServerProcess } from '../support/serverProcess';
import { startTestApi } from '../support/testApi';
import { POLL_OPTIONS } from '../support/testMailbox';

const api = await startTestApi();

async function startSecondServer() {
  const server = await startServerProcess(api.databaseUrl);
  onTestFinished(server.stop);
  const account = await signUp(api.url);
  return { server, account, client: createClient(server.url, account.token) };
}

/** Sends 40 saves, and kills the server when the tenth is acknowledged. */
async function killDuringSaves() {
  const { server, account, client } = await startSecondServer();
  const creations = Array.from({ length: 40 }, (_, index) =>
    buildSavedPlace(`Place ${index}`)
  );
  const acknowledged = [];
  await Promise.allSettled(
    creations.map(async creation => {
      const { body } = await client.post('/places').send(creation).expect(201);
      acknowledged.push(body);
      if (acknowledged.length === 10) server.child.kill('SIGKILL');
    })
  );
  return { creations, acknowledged, survivorClient: account.client };
}

test('SIGKILL during writes loses no acknowledged write', async () => {
  const { acknowledged, survivorClient } = await killDuringSaves();

  const { body } = await survivorClient.get('/places');

  expect(acknowledged.length).toBeGreaterThanOrEqual(10);
  expect(body).toEqual(expect.arrayContaining(acknowledged));
});

test('after SIGKILL, retrying every write on another server stores each once', async () => {
  const { creations, survivorClient } = await killDuringSaves();
  const getLabels = places => places.map(({ label }) => label).sort();

  await Promise.all(
    creations.map(creation => survivorClient.post('/places').send(creation))
  );

  const { body } = await survivorClient.get('/places');
  expect(getLabels(body)).toEqual(getLabels(creations));
});

test('SIGTERM refuses new connections, finishes the open request and exits with 0', async () => {
  const { server, account, client } = await startSecondServer();
  const exit = once(server.child, 'exit');
  const lock = await holdAccountLock(api.database, account.profile.uid);
  const write = client
    .post('/places')
    .send(buildSavedPlace())
    .then(({ status }) => status);
  await lock.waitForBlockedWrite();

  server.child.kill('SIGTERM');
  await vi.waitFor(
    () => expect(client.get('/health')).rejects.toThrow('ECONNREFUSED'),
    POLL_OPTIONS
  );
  // npm forwards a signal that its process group has already received.
  server.child.kill('SIGTERM');
  await lock.release();

  expect(await write).toBe(201);
  expect(await exit).toEqual([0, null]);
});

test('busy keep-alive clients get only successful replies until SIGTERM closes them', async () => {
  const { server } = await startSecondServer();
  const statuses = [];

  await runConcurrently(10, async () => {
    let response;
    while ((response = await fetch(`${server.url}/health`).catch(() => null))) {
      statuses.push(response.status);
      if (statuses.length === 50) server.child.kill('SIGTERM');
    }
  });

  expect(new Set(statuses)).toEqual(new Set([204]));
});
