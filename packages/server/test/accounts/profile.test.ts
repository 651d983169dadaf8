// GET and PUT /profile.
import { DEFAULT_SETTINGS } from '@noonward/shared';
import { expect, test } from 'vitest';
import { signUp } from '../support/apiClient';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();

test('a partial update keeps the other settings', async () => {
  const { client } = await signUp(api.url);
  await client.put('/profile').send({ settings: { units: 'imperial' } });

  const { body } = await client
    .put('/profile')
    .send({ settings: { speechRate: 1.5 } });

  expect(body.settings).toEqual({
    ...DEFAULT_SETTINGS,
    units: 'imperial',
    speechRate: 1.5,
  });
});

test('concurrent updates to different settings all apply', async () => {
  const { client } = await signUp(api.url);
  const changes = [
    { units: 'imperial' },
    { verbosity: 'brief' },
    { exploreRadiusM: 500 },
    { diagnostics: true },
  ];

  await Promise.all(
    changes.map(settings => client.put('/profile').send({ settings }))
  );

  const { body } = await client.get('/profile');
  expect(body.settings).toMatchObject(Object.assign({}, ...changes));
});

test('an update with one invalid setting changes nothing', async () => {
  const { client, profile } = await signUp(api.url);

  await client
    .put('/profile')
    .send({ settings: { units: 'imperial', speechRate: 3 } })
    .expect(400);

  await client.get('/profile').expect(200, profile);
});

test('a client cannot set its dates, entitlement or email', async () => {
  const { client, profile } = await signUp(api.url);
  const forged = {
    email: 'other@example.test',
    trialEndsAt: '2099-01-01T00:00:00.000Z',
    deviceAccessEndsAt: '2099-01-01T00:00:00.000Z',
    entitled: false,
  };

  await client
    .put('/profile')
    .send({ ...forged, settings: forged })
    .expect(200, profile);
});
