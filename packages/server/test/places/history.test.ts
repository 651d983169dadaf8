// The /history routes: merging, retries and isolation between accounts.
import { expect, test } from 'vitest';
import {
  buildVisit,
  getRefusal,
  runConcurrently,
  signUp,
} from '../support/apiClient';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();

function getTimestamp(minute) {
  return new Date(Date.UTC(2024, 0, 1, 12, minute)).toISOString();
}

function buildVisitAt(minute, providerId = `node/${minute}`) {
  return buildVisit(providerId, { visitedAt: getTimestamp(minute) });
}

async function postVisit(client, visit = buildVisit()) {
  const { body } = await client.post('/history').send(visit).expect(201);
  return body;
}

async function listProviderIds(client) {
  const { body } = await client.get('/history').expect(200);
  return body.map(({ place }) => place.providerId);
}

test('visiting a place again moves its one entry to the top', async () => {
  const { client } = await signUp(api.url);

  for (const providerId of ['node/1', 'node/2', 'node/1']) {
    await postVisit(client, buildVisit(providerId));
  }

  expect(await listProviderIds(client)).toEqual(['node/1', 'node/2']);
});

test('concurrent visits to one place leave one entry, with the newest time', async () => {
  const { client } = await signUp(api.url);

  await runConcurrently(10, minute =>
    postVisit(client, buildVisitAt(minute, 'node/1'))
  );

  const { body } = await client.get('/history');
  expect(body).toMatchObject([{ visitedAt: getTimestamp(9) }]);
});

test('concurrent visits to 110 places leave the newest 100', async () => {
  const { client } = await signUp(api.url);

  await runConcurrently(110, index =>
    postVisit(client, buildVisitAt((index * 37) % 110))
  );

  const expected = Array.from(
    { length: 100 },
    (_, index) => `node/${109 - index}`
  );
  expect(await listProviderIds(client)).toEqual(expected);
});

test('a retry without visitedAt does not move the entry', async () => {
  const { client } = await signUp(api.url);
  const visit = buildVisit();
  const entry = await postVisit(client, visit);

  expect(await postVisit(client, visit)).toEqual(entry);
});

test('a replayed visit does not undo the arrival', async () => {
  const { client } = await signUp(api.url);
  const visit = buildVisitAt(1);
  await postVisit(client, visit);
  await client.put(`/history/${visit.id}`).send({ ...visit, completed: true });

  expect(await postVisit(client, visit)).toMatchObject({ completed: true });
});

test('an update by a merged id changes the entry that it was merged into', async () => {
  const { client } = await signUp(api.url);
  const first = await postVisit(client);
  const second = buildVisit();
  await postVisit(client, second);

  await client
    .put(`/history/${second.id}`)
    .send({ completed: true })
    .expect(200);

  const { body } = await client.get('/history');
  expect(body).toMatchObject([{ id: first.id, completed: true }]);
});

test('after a delete by a merged id, neither visit can be replayed', async () => {
  const { client } = await signUp(api.url);
  const visits = [buildVisit(), buildVisit()];
  for (const visit of visits) await postVisit(client, visit);

  await client.delete(`/history/${visits[1].id}`).expect(204);

  for (const visit of visits) {
    const replay = await client.post('/history').send(visit);
    expect(getRefusal(replay)).toBe('409 already_deleted');
  }
  expect(await listProviderIds(client)).toEqual([]);
});

test('a replayed delete keeps a later visit to the same place', async () => {
  const { client } = await signUp(api.url);
  const first = await postVisit(client);
  await client.delete(`/history/${first.id}`);
  const second = await postVisit(client);

  await client.delete(`/history/${first.id}`).expect(204);

  await client.get('/history').expect(200, [second]);
});

test('a visit that arrives after its delete is refused', async () => {
  const { client } = await signUp(api.url);
  const visit = buildVisit();
  await client.delete(`/history/${visit.id}`).expect(204);

  await client.post('/history').send(visit).expect(409);
});

test('a replayed visit does not revive cleared history', async () => {
  const { client } = await signUp(api.url);
  const visit = buildVisit();
  await postVisit(client, visit);
  await client.delete('/history').expect(204);

  await client.post('/history').send(visit).expect(409);

  expect(await listProviderIds(client)).toEqual([]);
});

test('a late Clear History removes only the entries older than the tap', async () => {
  const { client } = await signUp(api.url);
  await runConcurrently(4, minute => postVisit(client, buildVisitAt(minute)));

  await client
    .delete('/history')
    .query({ before: '2024-01-01T14:02:00+02:00' })
    .expect(204);

  expect(await listProviderIds(client)).toEqual(['node/3', 'node/2']);
});

test('a Clear History with an invalid time removes nothing', async () => {
  const { client } = await signUp(api.url);
  await postVisit(client);

  await client.delete('/history').query({ before: 'yesterday' }).expect(400);

  expect(await listProviderIds(client)).toEqual(['node/1']);
});

test('a visit from a clock that is ahead does not stay on top', async () => {
  const { client } = await signUp(api.url);
  await postVisit(
    client,
    buildVisit('node/1', { visitedAt: '2099-01-01T00:00:00Z' })
  );

  await postVisit(client, buildVisit('node/2'));

  const { body } = await client.get('/history');
  expect(body[0].place.providerId).toBe('node/2');
  expect(body[0].visitedAt).not.toContain('2099');
});

test("an account cannot read or change another's entry, even with its id", async () => {
  const [owner, other] = await runConcurrently(2, () => signUp(api.url));
  const entry = await postVisit(owner.client);

  await other.client.get('/history').expect(200, []);
  await other.client
    .put(`/history/${entry.id}`)
    .send({ completed: true })
    .expect(404);
  await postVisit(other.client, { ...entry, completed: true });
  await other.client.delete(`/history/${entry.id}`);
  await other.client.delete('/history');

  await owner.client.get('/history').expect(200, [entry]);
});
