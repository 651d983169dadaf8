// The /wearables routes: proof, warranty and access period.
import { addUtcMonths, DEFAULT_WEARABLE_SETTINGS } from '@noonward/shared';
import { expect, onTestFinished, test } from 'vitest';
import { computeProof } from '../../src/services/wearables/proof';
import {
  buildRegistration,
  countStatuses,
  getRefusal,
  runConcurrently,
  signUp,
} from '../support/apiClient';
import { startTestApi } from '../support/testApi';
import { startTestServer } from '../support/testServer';

const api = await startTestApi();

function postWearable(client, serial, overrides = {}) {
  return client
    .post('/wearables')
    .send({ ...buildRegistration(serial), ...overrides });
}

async function registerWearable(client, serial) {
  const { body } = await postWearable(client, serial).expect(201);
  return body;
}

async function getDeviceAccessEnd(client) {
  const { body } = await client.get('/profile');
  return body.deviceAccessEndsAt;
}

function addMonths(timestamp, monthCount) {
  return addUtcMonths(new Date(timestamp), monthCount).toISOString();
}

test('the proof is HMAC-SHA256, as in RFC 4231 test case 2', () => {
  expect(computeProof('what do ya want for nothing?', 'Jefe')).toBe(
    '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843'
  );
});

test('registration links the wearable with a 24-month warranty', async () => {
  const { client, profile } = await signUp(api.url);

  const { registeredAt } = await registerWearable(client, 'NW000001');

  await client.get('/wearables').expect(200, [
    {
      ...DEFAULT_WEARABLE_SETTINGS,
      serial: 'NW000001',
      uid: profile.uid,
      registeredAt,
      warrantyEndsAt: addMonths(registeredAt, 24),
      firmware: '1.2.0',
      battery: null,
    },
  ]);
});

test('registration gives an expired account three months of access', async () => {
  const { client, email } = await signUp(api.url);
  await api.db
    .updateTable('accounts')
    .set({ trialEndsAt: new Date(0) })
    .where('email', '=', email)
    .execute();

  const { registeredAt } = await registerWearable(client, 'NW000002');

  const { body } = await client.get('/profile');
  const expected = addMonths(registeredAt, 3);
  expect(body).toMatchObject({
    entitled: true,
    deviceAccessEndsAt: expected,
    accessEndsAt: expected,
  });
});

test('WARRANTY_MONTHS sets the length of the warranty', async () => {
  const server = await startTestServer(api.databaseUrl, {
    WARRANTY_MONTHS: '36',
  });
  onTestFinished(server.stop);
  const { client } = await signUp(server.url);

  const wearable = await registerWearable(client, 'NW000003');

  expect(wearable.warrantyEndsAt).toBe(addMonths(wearable.registeredAt, 36));
});

test.each([
  ["another serial's proof", buildRegistration('NW999999').proof],
  ['an empty proof', ''],
  ['a proof with trailing text', `${buildRegistration('NW000004').proof}zz`],
  ['64 non-ASCII characters', 'é'.repeat(64)],
])('registration with %s is refused', async (_name, proof) => {
  const { client } = await signUp(api.url);

  const response = await postWearable(client, 'NW000004', { proof });

  expect(getRefusal(response)).toBe('403 invalid_proof');
});

test('a proof in upper-case hex is accepted', async () => {
  const { client } = await signUp(api.url);
  const proof = buildRegistration('NW000005').proof.toUpperCase();

  await postWearable(client, 'NW000005', { proof }).expect(201);
});

test('a retried registration changes no date', async () => {
  const { client } = await signUp(api.url);
  const wearable = await registerWearable(client, 'NW000006');

  expect(await registerWearable(client, 'NW000006')).toEqual(wearable);
});

test('a wearable linked to another account is refused and grants no access', async () => {
  const [owner, other] = await runConcurrently(2, () => signUp(api.url));
  await registerWearable(owner.client, 'NW000007');

  const response = await postWearable(other.client, 'NW000007');

  expect(getRefusal(response)).toBe('409 wearable_linked');
  expect(await getDeviceAccessEnd(other.client)).toBeNull();
});

test('only one of several racing accounts links a wearable', async () => {
  const accounts = await runConcurrently(4, () => signUp(api.url));

  const responses = await Promise.all(
    accounts.map(({ client }) => postWearable(client, 'NW000008'))
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
});

test('of racing registrations, the first sets the access period', async () => {
  const { client } = await signUp(api.url);

  await runConcurrently(5, index =>
    registerWearable(client, `NW00010${index}`)
  );

  const { body: wearables } = await client.get('/wearables');
  expect(await getDeviceAccessEnd(client)).toBe(
    addMonths(wearables[0].registeredAt, 3)
  );
});

test('unpairing and pairing again does not extend access', async () => {
  const { client } = await signUp(api.url);
  const { registeredAt } = await registerWearable(client, 'NW000009');
  await client.delete('/wearables/NW000009').expect(204);

  await registerWearable(client, 'NW000009');

  expect(await getDeviceAccessEnd(client)).toBe(addMonths(registeredAt, 3));
});

test.each([
  ['unlinking', 'NW000010', '/wearables/NW000010'],
  ['account deletion', 'NW000011', '/account'],
])(
  'after %s, the next owner keeps the first warranty',
  async (_name, serial, path) => {
    const [seller, buyer] = await runConcurrently(2, () => signUp(api.url));
    const { warrantyEndsAt } = await registerWearable(seller.client, serial);
    await seller.client.delete(path).expect(204);

    const wearable = await registerWearable(buyer.client, serial);

    expect(wearable).toMatchObject({ uid: buyer.profile.uid, warrantyEndsAt });
  }
);

test('an update stores settings, battery and firmware', async () => {
  const { client } = await signUp(api.url);
  const wearable = await registerWearable(client, 'NW000012');
  const update = {
    objectAlertDistanceM: 3.5,
    objectAlerts: false,
    battery: 80,
    firmware: '1.3.0',
  };

  await client
    .put('/wearables/NW000012')
    .send(update)
    .expect(200, { ...wearable, ...update });
});

test('an update cannot set the warranty', async () => {
  const { client } = await signUp(api.url);
  const wearable = await registerWearable(client, 'NW000013');

  await client
    .put('/wearables/NW000013')
    .send({ warrantyEndsAt: '2099-01-01T00:00:00.000Z' })
    .expect(200, wearable);
});

test("an account cannot read, change or unlink another's wearable", async () => {
  const [owner, other] = await runConcurrently(2, () => signUp(api.url));
  const wearable = await registerWearable(owner.client, 'NW000014');

  await other.client.get('/wearables').expect(200, []);
  await other.client
    .put('/wearables/NW000014')
    .send({ hapticLevel: 1 })
    .expect(404);
  await other.client.delete('/wearables/NW000014');

  await owner.client.get('/wearables').expect(200, [wearable]);
});
