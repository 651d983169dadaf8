import { randomUUID } from 'node:crypto';
import { addUtcMonths, DEFAULT_SETTINGS } from '@noonward/shared';
import { describe, expect, test } from 'vitest';
import { createEmail, getRefusal, PASSWORD } from '../support/apiClient';
import { startBackends } from './backends';

describe.each(await startBackends())('$name', backend => {
  const { callPublicApi, signUp } = backend;

  async function requestReset(email) {
    await callPublicApi('POST', '/auth/reset', { email });
    return {
      email,
      code: await backend.readResetCode(email),
      password: 'a new password',
    };
  }

  function confirmReset(confirmation) {
    return callPublicApi('POST', '/auth/reset/confirm', confirmation);
  }

  test('sign-up returns a token and a profile with a three-month trial', async () => {
    const email = createEmail();

    const { status, body } = await callPublicApi('POST', '/auth/signup', {
      email,
      password: PASSWORD,
    });

    const { createdAt } = body.profile;
    const trialEndsAt = addUtcMonths(new Date(createdAt), 3).toISOString();
    expect(status).toBe(201);
    expect(body).toEqual({
      token: expect.any(String),
      profile: {
        uid: expect.any(String),
        email,
        createdAt,
        trialEndsAt,
        deviceAccessEndsAt: null,
        settings: DEFAULT_SETTINGS,
        entitled: true,
        accessEndsAt: trialEndsAt,
      },
    });
  });

  test('an email is taken whatever its case and outer spaces', async () => {
    const { email, password } = await signUp();

    const response = await callPublicApi('POST', '/auth/signup', {
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(getRefusal(response)).toBe('409 email_taken');
  });

  test('a wrong password and an unknown email are refused alike', async () => {
    const user = await signUp();

    for (const email of [user.email, createEmail()]) {
      const response = await callPublicApi('POST', '/auth/signin', {
        email,
        password: 'wrong',
      });
      expect(getRefusal(response)).toBe('401 invalid_credentials');
    }
  });

  test.each([
    ['POST', '/auth/signout'],
    ['DELETE', '/account'],
  ])('%s %s revokes the token', async (method, path) => {
    const { callApi } = await signUp();

    expect(await callApi(method, path)).toMatchObject({
      status: 204,
      body: '',
    });

    expect(getRefusal(await callApi(method, path))).toBe('401 not_signed_in');
  });

  test('a reset changes the password and revokes every token', async () => {
    const { email, callApi } = await signUp();
    const confirmation = await requestReset(email);

    expect((await confirmReset(confirmation)).status).toBe(204);

    expect((await callApi('GET', '/profile')).status).toBe(401);
    expect(
      (await callPublicApi('POST', '/auth/signin', confirmation)).status
    ).toBe(200);
  });

  test('a reset code works once', async () => {
    const confirmation = await requestReset((await signUp()).email);
    await confirmReset(confirmation);

    expect(getRefusal(await confirmReset(confirmation))).toBe(
      '400 invalid_code'
    );
  });

  test('a reset code stops working after five wrong tries', async () => {
    const confirmation = await requestReset((await signUp()).email);
    const code = confirmation.code.replace(
      /^\d/,
      digit => (Number(digit) + 1) % 10
    );
    for (let attempt = 0; attempt < 5; attempt++)
      await confirmReset({ ...confirmation, code });

    expect(getRefusal(await confirmReset(confirmation))).toBe(
      '400 invalid_code'
    );
  });

  test('a reset request for an unknown email succeeds', async () => {
    const { status } = await callPublicApi('POST', '/auth/reset', {
      email: createEmail(),
    });

    expect(status).toBe(204);
  });

  test('a partial settings update keeps the other settings', async () => {
    const { callApi } = await signUp();
    await callApi('PUT', '/profile', { settings: { units: 'imperial' } });

    const { body } = await callApi('PUT', '/profile', {
      settings: { speechRate: 2 },
    });

    expect(body.settings).toEqual({
      ...DEFAULT_SETTINGS,
      units: 'imperial',
      speechRate: 2,
    });
  });

  test('invalid input is refused with a sentence that names the field', async () => {
    const { callApi } = await signUp();

    const response = await callApi('PUT', '/profile', {
      settings: { speechRate: 9 },
    });

    expect(response).toMatchObject({
      status: 400,
      body: {
        error: { code: 'bad_request', message: 'The speech rate is too high.' },
      },
    });
  });

  test("a response gives the server's time", async () => {
    expect(await callPublicApi('GET', '/health')).toEqual({
      status: 204,
      body: '',
      serverTimeMs: expect.any(Number),
    });
  });

  test.each([
    ['GET', '/profile', '401 not_signed_in'],
    ['GET', '/places', '401 not_signed_in'],
    ['GET', '/history', '401 not_signed_in'],
    ['GET', '/wearables', '401 not_signed_in'],
    ['POST', '/maps/nearby', '401 not_signed_in'],
    ['POST', '/maps/geocode', '400 bad_request'],
    ['POST', '/maps/reverse', '400 bad_request'],
    ['POST', '/maps/route', '400 bad_request'],
    ['GET', '/unknown', '404 not_found'],
  ])(
    '%s %s without a token or body gets %s',
    async (method, path, expectedRefusal) => {
      expect(getRefusal(await callPublicApi(method, path))).toBe(
        expectedRefusal
      );
    }
  );

  test('an expired account is not entitled to nearby places', async () => {
    const { email, callApi } = await signUp();
    await backend.expireTrial(email);

    const response = await callApi('POST', '/maps/nearby', {
      lat: 52,
      lon: -1,
      radiusM: 300,
    });

    expect(getRefusal(response)).toBe('403 not_entitled');
    expect((await callApi('GET', '/profile')).body.entitled).toBe(false);
  });

  test.each([
    ['app_started', 204],
    ['searched for library', 400],
  ])('the diagnostic event "%s" gets %i', async (event, expectedStatus) => {
    const { status } = await callPublicApi('POST', '/diagnostics', {
      installId: randomUUID(),
      events: [event],
    });

    expect(status).toBe(expectedStatus);
  });
});
