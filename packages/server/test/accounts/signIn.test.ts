// POST /auth/signin and its limits.
import { expect, test } from 'vitest';
import { ATTEMPT_LIMITS } from '../../src/services/accounts/attemptLimits';
import {
  countStatuses,
  createClient,
  createEmail,
  getRefusal,
  runConcurrently,
  signIn,
  signUp,
} from '../support/apiClient';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();

function failSignIns(count, client, email) {
  return runConcurrently(count, () => signIn(client, email, 'wrong'));
}

test('sign-in matches the email whatever its case or outer spaces', async () => {
  const { email, profile } = await signUp(api.url);

  const { body } = await signIn(
    createClient(api.url),
    ` ${email.toUpperCase()} `
  );

  await createClient(api.url, body.token).get('/profile').expect(200, profile);
});

test('sign-in ignores the invisible marks in a pasted email', async () => {
  const { client, email } = await signUp(api.url);

  await signIn(client, `\u202a${email}\u202c`).expect(200);
});

test('a password matches whether its accents are composed or decomposed', async () => {
  const client = createClient(api.url);
  const email = createEmail();
  await client
    .post('/auth/signup')
    .send({ email, password: 'caf\u00e9 au lait' });

  await signIn(client, email, 'cafe\u0301 au lait').expect(200);
});

test('a wrong password and an unknown email get the same reply', async () => {
  const { client, email } = await signUp(api.url);

  const wrongPassword = await signIn(client, email, 'wrong');
  const unknownEmail = await signIn(client, createEmail(), 'wrong');

  expect(getRefusal(wrongPassword)).toBe('401 invalid_credentials');
  expect(unknownEmail).toMatchObject({ status: 401, body: wrongPassword.body });
});

test('concurrent guesses cannot exceed the limit of ten', async () => {
  const { client, email } = await signUp(api.url);

  const responses = await failSignIns(15, client, email);

  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 5 });
});

test('an unknown email is limited like a known one', async () => {
  const responses = await failSignIns(15, createClient(api.url), createEmail());

  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 5 });
});

test('a limited client is told how long to wait, even with the right password', async () => {
  const { client, email } = await signUp(api.url);
  await failSignIns(10, client, email);

  const response = await signIn(client, email)
    .expect(429)
    .expect('Retry-After', /^\d+$/);

  expect(response.body.error.message).toBe(
    'Too many attempts. Try again in 15 minutes.'
  );
});

test('the limit is lifted when its window ends', async () => {
  const { client, email } = await signUp(api.url);
  await failSignIns(11, client, email);

  await api.db
    .updateTable('rateLimits')
    .set({ expire: Date.now() - 1 })
    .execute();

  await signIn(client, email).expect(200);
});

test('guesses from one address do not lock the owner out', async () => {
  const { client, email } = await signUp(api.url);

  await failSignIns(40, createClient(api.url), email);

  await signIn(client, email).expect(200);
});

test('guesses at one email from many addresses are limited', async () => {
  const { points } = ATTEMPT_LIMITS.signInsPerEmail;
  const { email } = await signUp(api.url);

  const responses = await runConcurrently(points + 2, () =>
    signIn(createClient(api.url), email, 'wrong')
  );

  expect(countStatuses(responses)).toEqual({ 401: points, 429: 2 });
});

test('guesses at many emails from one address are limited', async () => {
  const client = createClient(api.url);
  await signIn(client, createEmail()).expect(401);
  await api.db
    .updateTable('rateLimits')
    .set({ points: ATTEMPT_LIMITS.failuresPerAddress.points })
    .where('key', 'like', '%:failuresPerAddress')
    .execute();

  await signIn(client, createEmail()).expect(429);
});

test('successful sign-ins do not count towards a limit', async () => {
  const { client, email } = await signUp(api.url);

  const responses = await runConcurrently(15, () => signIn(client, email));

  expect(countStatuses(responses)).toEqual({ 200: 15 });
});
