// The /places routes: labels, retries and isolation between accounts.
import { MAX_SAVED_PLACE_COUNT } from '@noonward/shared';
import { expect, test } from 'vitest';
import {
  buildSavedPlace,
  createClient,
  getRefusal,
  runConcurrently,
  signIn,
  signUp,
} from '../support/apiClient';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();

async function savePlace(client, creation = buildSavedPlace()) {
  const { body } = await client.post('/places').send(creation).expect(201);
  return body;
}

async function listLabels(client) {
  const { body } = await client.get('/places').expect(200);
  return body.map(({ label }) => label);
}

test('a saved place appears after sign-in on a second phone', async () => {
  const { client, email, profile } = await signUp(api.url);
  const creation = buildSavedPlace();
  const { createdAt } = await savePlace(client, creation);

  const { body } = await signIn(createClient(api.url), email);

  await createClient(api.url, body.token)
    .get('/places')
    .expect(200, [{ ...creation, uid: profile.uid, createdAt }]);
});

test('a label is trimmed and otherwise stored as typed', async () => {
  const { client } = await signUp(api.url);
  const label = `Zoë's "<b>"; drop table \\ $1 🦮`;

  await savePlace(client, buildSavedPlace(`  ${label}\n`));

  expect(await listLabels(client)).toEqual([label]);
});

test.each([
  ['blank', '   ', 'Enter a name for this place.'],
  ['invisible', '\u200b', 'Enter a name for this place.'],
  ['too long', 'a'.repeat(61), 'The name can have at most 60 characters.'],
])('a label that is %s is refused', async (_name, label, message) => {
  const { client } = await signUp(api.url);

  await client
    .post('/places')
    .send(buildSavedPlace(label))
    .expect(400, { error: { code: 'bad_request', message } });
});

test('concurrent saves of one label each get their own suffix', async () => {
  const { client } = await signUp(api.url);

  await runConcurrently(5, () => savePlace(client));

  expect((await listLabels(client)).sort()).toEqual([
    'Home',
    'Home 2',
    'Home 3',
    'Home 4',
    'Home 5',
  ]);
});

test("renaming to another place's label adds a suffix", async () => {
  const { client } = await signUp(api.url);
  await savePlace(client);
  const work = await savePlace(client, buildSavedPlace('Work'));

  await client
    .put(`/places/${work.id}`)
    .send({ label: 'Home' })
    .expect(200, { ...work, label: 'Home 2' });
});

test('renaming to the same label changes nothing', async () => {
  const { client } = await signUp(api.url);
  const home = await savePlace(client);

  await client.put(`/places/${home.id}`).send(home).expect(200, home);
});

test('concurrent retries of one create store one place', async () => {
  const { client } = await signUp(api.url);
  const creation = buildSavedPlace();

  await runConcurrently(5, () => savePlace(client, creation));

  expect(await listLabels(client)).toEqual(['Home']);
});

test('a replayed create does not undo a rename', async () => {
  const { client } = await signUp(api.url);
  const home = await savePlace(client);
  await client.put(`/places/${home.id}`).send({ label: 'Flat' });

  await savePlace(client, home);

  expect(await listLabels(client)).toEqual(['Flat']);
});

test('a replayed create does not revive a deleted place', async () => {
  const { client } = await signUp(api.url);
  const home = await savePlace(client);
  await client.delete(`/places/${home.id}`).expect(204);

  const replay = await client.post('/places').send(home);

  expect(getRefusal(replay)).toBe('409 already_deleted');
  expect(await listLabels(client)).toEqual([]);
});

test('a create that arrives after its delete is refused', async () => {
  const { client } = await signUp(api.url);
  const creation = buildSavedPlace();
  await client.delete(`/places/${creation.id}`).expect(204);

  await client.post('/places').send(creation).expect(409);
});

test('a repeated delete succeeds', async () => {
  const { client } = await signUp(api.url);
  const home = await savePlace(client);
  await client.delete(`/places/${home.id}`);

  await client.delete(`/places/${home.id}`).expect(204);
});

test('an id matches in either case', async () => {
  const { client } = await signUp(api.url);
  const home = await savePlace(client);

  await client
    .put(`/places/${home.id.toUpperCase()}`)
    .send({ label: 'Home' })
    .expect(200, home);
});

test("an account cannot read or change another's place, even with its id", async () => {
  const [owner, other] = await runConcurrently(2, () => signUp(api.url));
  const home = await savePlace(owner.client);

  await other.client.get('/places').expect(200, []);
  await other.client
    .put(`/places/${home.id}`)
    .send({ label: 'Mine' })
    .expect(404);
  const sameId = await savePlace(other.client, { ...home, label: 'Mine' });
  await other.client.delete(`/places/${home.id}`);

  expect(sameId).toMatchObject({ uid: other.profile.uid, label: 'Mine' });
  await owner.client.get('/places').expect(200, [home]);
});

test('a save beyond the limit is refused', async () => {
  const { client, profile } = await signUp(api.url);
  const rows = Array.from({ length: MAX_SAVED_PLACE_COUNT }, (_, index) => ({
    ...buildSavedPlace(`Place ${index}`),
    uid: profile.uid,
    createdAt: new Date(),
  }));
  await api.db.insertInto('savedPlaces').values(rows).execute();

  const response = await client.post('/places').send(buildSavedPlace());

  expect(getRefusal(response)).toBe('422 too_many_places');
});
