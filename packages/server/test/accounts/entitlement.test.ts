// The server enforces the entitlement on POST /maps/nearby.
import { expect, test } from 'vitest';
import { importSampleTown, SAMPLE_TOWN_START } from '../../dev/sampleTown';
import {
  buildRegistration,
  createClient,
  getRefusal,
  signUp,
} from '../support/apiClient';
import { startTestApi } from '../support/testApi';

const TRIAL_END = '2020-01-01T00:00:00.000Z';

const api = await startTestApi();
await importSampleTown(api.database);

function postNearby(client) {
  return client
    .post('/maps/nearby')
    .send({ ...SAMPLE_TOWN_START, radiusM: 300 });
}

async function signUpExpired() {
  const { client, email } = await signUp(api.url);
  await api.db
    .updateTable('accounts')
    .set({ trialEndsAt: TRIAL_END })
    .where('email', '=', email)
    .execute();
  return client;
}

test('a guest is asked to sign in', async () => {
  expect(getRefusal(await postNearby(createClient(api.url)))).toBe(
    '401 not_signed_in'
  );
});

test('an account in its trial gets nearby places', async () => {
  const { client } = await signUp(api.url);

  await postNearby(client).expect(200);
});

test('an account whose trial has ended is refused', async () => {
  expect(getRefusal(await postNearby(await signUpExpired()))).toBe(
    '403 not_entitled'
  );
});

test("an expired account's profile gives the date that its access ended", async () => {
  const client = await signUpExpired();

  const { body } = await client.get('/profile');

  expect(body).toMatchObject({ entitled: false, accessEndsAt: TRIAL_END });
});

test('registering a wearable restores access at once', async () => {
  const client = await signUpExpired();

  await client.post('/wearables').send(buildRegistration('NW000001'));

  await postNearby(client).expect(200);
});
