// Bearer tokens: which routes need one, and when one stops working.
import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { afterEach, expect, test, vi } from 'vitest';
import { SessionService } from '../../src/services/accounts/sessions';
import { createClient, getRefusal, signIn, signUp } from '../support/apiClient';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
afterEach(() => vi.useRealTimers());

function advanceDays(dayCount) {
  vi.setSystemTime(addDays(new Date(), dayCount));
}

test.each([
  ['post', '/auth/signout'],
  ['delete', '/account'],
  ['get', '/profile'],
  ['put', '/profile'],
  ['get', '/places'],
  ['post', '/places'],
  ['put', '/places/:id'],
  ['delete', '/places/:id'],
  ['get', '/history'],
  ['post', '/history'],
  ['delete', '/history'],
  ['put', '/history/:id'],
  ['delete', '/history/:id'],
  ['get', '/wearables'],
  ['post', '/wearables'],
  ['put', '/wearables/NW000001'],
  ['delete', '/wearables/NW000001'],
])('%s %s needs a token', async (method, route) => {
  const path = route.replace(':id', randomUUID());

  const response = await createClient(api.url)[method](path);

  expect(getRefusal(response)).toBe('401 not_signed_in');
});

test('a token that was never issued is refused', async () => {
  await createClient(api.url, 'never-issued').get('/profile').expect(401);
});

test('signing out revokes only that token', async () => {
  const { client, email } = await signUp(api.url);
  const { body: otherSession } = await signIn(client, email);

  await client.post('/auth/signout').expect(204);

  await client.get('/profile').expect(401);
  await createClient(api.url, otherSession.token).get('/profile').expect(200);
});

test('a token expires after 90 days without use', async () => {
  const { client } = await signUp(api.url);

  advanceDays(91);

  await client.get('/profile').expect(401);
});

test('using a token restarts its 90 days', async () => {
  const { client } = await signUp(api.url);
  advanceDays(89);
  await client.get('/profile').expect(200);

  advanceDays(89);

  await client.get('/profile').expect(200);
});

test('a sign-in gets no token if the password changed while it was verified', async () => {
  const { profile } = await signUp(api.url);
  const staleAccount = { uid: profile.uid, passwordHash: 'previous hash' };

  const issuing = new SessionService(api.db).issueToken(staleAccount);

  await expect(issuing).rejects.toMatchObject({ code: 'invalid_credentials' });
});
