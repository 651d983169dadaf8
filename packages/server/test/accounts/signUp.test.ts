// POST /auth/signup.
import { DEFAULT_SETTINGS, sessionSchema } from '@noonward/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  countStatuses,
  createClient,
  createEmail,
  getRefusal,
  PASSWORD,
  runConcurrently,
  signUp,
} from '../support/apiClient';
import { dumpRows, startTestApi } from '../support/testApi';

const api = await startTestApi();

function postSignUp(body) {
  return createClient(api.url)
    .post('/auth/signup')
    .send({ email: createEmail(), password: PASSWORD, ...body });
}

test('a new account is signed in, entitled and has the default settings', async () => {
  const { body } = await postSignUp({}).expect(201);

  expect(sessionSchema.parse(body)).toEqual(body);
  expect(body.profile).toMatchObject({
    entitled: true,
    accessEndsAt: body.profile.trialEndsAt,
    deviceAccessEndsAt: null,
    settings: DEFAULT_SETTINGS,
  });
});

test('a trial that starts on 30 November ends on the last day of February', async () => {
  vi.setSystemTime('2026-11-30T23:30:00Z');
  onTestFinished(() => vi.useRealTimers());

  const { profile } = await signUp(api.url);

  expect(profile.trialEndsAt).toBe('2027-02-28T23:30:00.000Z');
});

test('the email is stored trimmed and in lower case', async () => {
  const { profile } = await signUp(api.url, '  Ada.Walker@Example.TEST ');

  expect(profile.email).toBe('ada.walker@example.test');
});

test('an email that differs from an account only in case is taken', async () => {
  const { email } = await signUp(api.url);

  const response = await postSignUp({ email: email.toUpperCase() });

  expect(getRefusal(response)).toBe('409 email_taken');
});

test('concurrent sign-ups with one email create one account', async () => {
  const email = createEmail();

  const responses = await runConcurrently(6, () => postSignUp({ email }));

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 5 });
});

test.each([
  ['7 characters', 400, 'a'.repeat(7)],
  ['8 identical letters', 201, 'a'.repeat(8)],
  ['128 emoji', 201, '🦮'.repeat(128)],
  ['129 characters', 400, 'a'.repeat(129)],
])('a password of %s gets status %i', async (_name, expected, password) => {
  await postSignUp({ password }).expect(expected);
});

test('the password is stored as an argon2id hash', async () => {
  const { email } = await signUp(api.url);

  const rows = await dumpRows(api.database);

  expect(rows.find(row => row.includes(email))).toContain('$argon2id$');
  expect(rows.join()).not.toContain(PASSWORD);
});

test('the token is not stored in plain text', async () => {
  const { token } = await signUp(api.url);

  expect((await dumpRows(api.database)).join()).not.toContain(token);
});
