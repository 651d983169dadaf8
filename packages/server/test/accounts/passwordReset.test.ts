// Password reset, end to end through SMTP.
import { addMinutes } from 'date-fns/addMinutes';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  countStatuses,
  createClient,
  createEmail,
  getRefusal,
  runConcurrently,
  signIn,
  signUp,
} from '../support/apiClient';
import { dumpRows, startTestApi } from '../support/testApi';

const NEW_PASSWORD = 'a different password';

const api = await startTestApi();

function requestReset(email, client = createClient(api.url)) {
  return client.post('/auth/reset').send({ email });
}

function confirmReset(email, code, password = NEW_PASSWORD) {
  return createClient(api.url)
    .post('/auth/reset/confirm')
    .send({ email, code, password });
}

async function requestCode(email) {
  await requestReset(email).expect(204);
  return api.mailbox.takeResetCode(email);
}

async function signUpWithCode() {
  const account = await signUp(api.url);
  const code = await requestCode(account.email);
  const wrongCode = code === '00000000' ? '00000001' : '00000000';
  return { ...account, code, wrongCode };
}

test('the mailed code replaces the password', async () => {
  const { client, email, code } = await signUpWithCode();

  await confirmReset(email, code).expect(204);

  await signIn(client, email).expect(401);
  await signIn(client, email, NEW_PASSWORD).expect(200);
});

test('a reset revokes every token', async () => {
  const { client, email, code } = await signUpWithCode();

  await confirmReset(email, code);

  await client.get('/profile').expect(401);
});

test('a code is accepted with the spaces that dictation adds', async () => {
  const { email, code } = await signUpWithCode();

  await confirmReset(email, [...code].join(' ')).expect(204);
});

test('a code works once, even for concurrent requests', async () => {
  const { email, code } = await signUpWithCode();

  const responses = await runConcurrently(4, () => confirmReset(email, code));

  expect(countStatuses(responses)).toEqual({ 204: 1, 400: 3 });
});

test.each([
  [4, 204],
  [5, 400],
])(
  'after %i wrong tries, the right code gets status %i',
  async (count, expected) => {
    const { email, code, wrongCode } = await signUpWithCode();

    await runConcurrently(count, () => confirmReset(email, wrongCode));

    await confirmReset(email, code).expect(expected);
  }
);

test.each([
  [14, 204],
  [15, 400],
])(
  'after %i minutes, the code gets status %i',
  async (minuteCount, expected) => {
    const { email, code } = await signUpWithCode();

    vi.setSystemTime(addMinutes(new Date(), minuteCount));
    onTestFinished(() => vi.useRealTimers());

    await confirmReset(email, code).expect(expected);
  }
);

test('a password that is too short does not spend the code', async () => {
  const { email, code } = await signUpWithCode();

  await runConcurrently(5, () =>
    confirmReset(email, code, 'short').expect(400)
  );

  await confirmReset(email, code).expect(204);
});

test('a newer code replaces the older one', async () => {
  const { email, code: olderCode } = await signUpWithCode();

  const newerCode = await requestCode(email);

  await confirmReset(email, olderCode).expect(400);
  await confirmReset(email, newerCode).expect(204);
});

test("a code does not reset another account's password", async () => {
  const [first, second] = await runConcurrently(2, signUpWithCode);

  await confirmReset(second.email, first.code).expect(400);
});

test('the code is not stored in plain text', async () => {
  const { code } = await signUpWithCode();

  expect((await dumpRows(api.database)).join()).not.toContain(code);
});

test('an unknown email gets 204 and no mail', async () => {
  const email = createEmail();

  await requestReset(email).expect(204);

  // The outbox is processed in order, so this later mail marks the end.
  await signUpWithCode();
  expect(api.mailbox.mails.map(mail => mail.to)).not.toContain(email);
  expect((await dumpRows(api.database)).join()).not.toContain(email);
});

test('a wrong code and an unknown email get the same reply', async () => {
  const { email, wrongCode } = await signUpWithCode();

  const knownEmail = await confirmReset(email, wrongCode);

  expect(getRefusal(knownEmail)).toBe('400 invalid_code');
  await confirmReset(createEmail(), wrongCode).expect(400, knownEmail.body);
});

test.each([
  ['a known', async () => (await signUp(api.url)).email],
  ['an unknown', createEmail],
])('%s email can request five resets an hour', async (_name, getEmail) => {
  const email = await getEmail();

  const responses = await runConcurrently(7, () => requestReset(email));

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 2 });
});

test('an address can request fifty resets an hour', async () => {
  const client = createClient(api.url);

  const responses = await runConcurrently(52, () =>
    requestReset(createEmail(), client)
  );

  expect(countStatuses(responses)).toEqual({ 204: 50, 429: 2 });
});

test('a reset lifts the sign-in limit on its email', async () => {
  const { client, email, code } = await signUpWithCode();
  await runConcurrently(11, () => signIn(client, email, 'wrong'));

  await confirmReset(email, code);

  await signIn(client, email, NEW_PASSWORD).expect(200);
});
