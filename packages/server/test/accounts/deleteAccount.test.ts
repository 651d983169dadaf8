// DELETE /account.
import { expect, test } from 'vitest';
import { computeSha256 } from '../../src/services/sha256';
import {
  buildRegistration,
  buildSavedPlace,
  buildVisit,
  runConcurrently,
  signIn,
  signUp,
} from '../support/apiClient';
import { dumpRows, startTestApi } from '../support/testApi';

const api = await startTestApi();

async function findAccountRows({ profile, email }) {
  const identifiers = [profile.uid, email, computeSha256(email)];
  const rows = await dumpRows(api.database);
  return rows.filter(row => identifiers.some(text => row.includes(text)));
}

test('deleting an account leaves no row that refers to it', async () => {
  const account = await signUp(api.url);
  const { client, email } = account;
  const { body: deleted } = await client
    .post('/places')
    .send(buildSavedPlace());
  await client.delete(`/places/${deleted.id}`).expect(204);
  await client.post('/places').send(buildSavedPlace()).expect(201);
  await client.post('/history').send(buildVisit()).expect(201);
  await client
    .post('/wearables')
    .send(buildRegistration('NW000001'))
    .expect(201);
  await signIn(client, email, 'wrong').expect(401);
  await client.post('/auth/reset').send({ email }).expect(204);
  await api.mailbox.takeResetCode(email);
  await client.post('/auth/reset').send({ email }).expect(204);

  await client.delete('/account').expect(204);

  expect(await findAccountRows(account)).toEqual([]);
});

test('writes that race with the deletion leave no row and cause no 500', async () => {
  const account = await signUp(api.url);
  const { client } = account;

  const responses = await runConcurrently(20, index =>
    index === 10
      ? client.delete('/account')
      : client.post('/places').send(buildSavedPlace())
  );

  for (const { status } of responses) expect([201, 204, 401]).toContain(status);
  expect(await findAccountRows(account)).toEqual([]);
});

test('deleting an account leaves other accounts unchanged', async () => {
  const [deleted, kept] = await runConcurrently(2, () => signUp(api.url));
  await kept.client.post('/places').send(buildSavedPlace());
  const expected = await findAccountRows(kept);

  await deleted.client.delete('/account');

  expect(await findAccountRows(kept)).toEqual(expected);
});

test('the email of a deleted account can sign up again, with no data', async () => {
  const { client, email } = await signUp(api.url);
  await client.post('/places').send(buildSavedPlace());
  await client.delete('/account');

  const successor = await signUp(api.url, email);

  await successor.client.get('/places').expect(200, []);
});
