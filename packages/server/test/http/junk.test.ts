// Seeded junk on every route gets no 5xx, and every refusal can be spoken.
import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS, DEFAULT_WEARABLE_SETTINGS } from '@noonward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importSampleTown, SAMPLE_TOWN_START } from '../../dev/sampleTown';
import {
  buildRegistration,
  buildSavedPlace,
  buildVisit,
  PASSWORD,
  signUp,
} from '../support/apiClient';
import { startTestApi } from '../support/testApi';

const RUN_OPTIONS = { seed: 8, numRuns: 60 };
// A sentence with no symbols, camel case or zod vocabulary.
const SPOKEN_SENTENCE =
  /^(?!.*([a-z][A-Z]|Invalid|expected|undefined))[A-Z][A-Za-z\d ,.@'-]+\.$/;
const EDGE_VALUES = [
  ...[undefined, null, true, [], {}, { toString: 1 }],
  ...[0, -1, 0.5, 90, -90, 180, -180, 2 ** 31, 1e308, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    "'); --",
    '%_\\',
    '!&|:*(',
    '__proto__',
    'é'.repeat(200),
    'a'.repeat(9000),
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
  ],
];

const api = await startTestApi();
await importSampleTown(api.database);
const { client, email } = await signUp(api.url);
const savedPlace = buildSavedPlace();
const visit = buildVisit('node/1', { visitedAt: '2024-01-01T00:00:00Z' });
const registration = buildRegistration('NW000001');
await client.post('/places').send(savedPlace);
await client.post('/history').send(visit);
await client.post('/wearables').send(registration);

const point = { lat: SAMPLE_TOWN_START.lat, lon: SAMPLE_TOWN_START.lon };
const VALID_REQUESTS = [
  ['post', '/maps/geocode', { text: 'library', near: point }],
  ['post', '/maps/reverse', point],
  ['post', '/maps/nearby', { ...point, radiusM: 300, category: 'food' }],
  [
    'post',
    '/maps/route',
    {
      from: { ...point, accuracyM: 5 },
      to: { ...point, lat: point.lat + 0.002, providerId: 'node/1' },
      avoidStairs: true,
      previous: { ...point, bearingDeg: 0, roadSide: 'left' },
    },
  ],
  ['post', '/auth/signup', { email, password: PASSWORD }],
  ['post', '/auth/signin', { email, password: PASSWORD }],
  ['post', '/auth/reset', { email }],
  [
    'post',
    '/auth/reset/confirm',
    { email, code: '12345678', password: PASSWORD },
  ],
  [
    'post',
    '/diagnostics',
    {
      installId: randomUUID(),
      appVersion: '1',
      osVersion: '1',
      events: ['app_started'],
    },
  ],
  ['put', '/profile', { settings: DEFAULT_SETTINGS }],
  ['post', '/places', savedPlace],
  ['put', `/places/${savedPlace.id}`, { label: 'Home' }],
  ['post', '/history', visit],
  [
    'put',
    `/history/${visit.id}`,
    { completed: true, visitedAt: visit.visitedAt },
  ],
  ['post', '/wearables', registration],
  [
    'put',
    '/wearables/NW000001',
    { ...DEFAULT_WEARABLE_SETTINGS, battery: 50, firmware: '1.2.0' },
  ],
].map(([method, path, body]) => ({
  method,
  path,
  body,
  route: path.replace(/[\da-f-]{36}/, ':id'),
}));

const junkArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.double({ min: -180, max: 180 })
);

/** The key paths of `value` and of everything nested in it. */
function listKeyPaths(value) {
  if (typeof value !== 'object') return [[]];
  const nestedPaths = Object.entries(value).flatMap(([key, child]) =>
    listKeyPaths(child).map(path => [key, ...path])
  );
  return [[], ...nestedPaths];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = structuredClone(value);
  copy[key] = replaceAtPath(value[key], rest, replacement);
  return copy;
}

function expectCleanReply({ status, body }, input) {
  expect(status, input).toBeLessThan(500);
  if (status >= 400) expect(body.error.message, input).toMatch(SPOKEN_SENTENCE);
}

async function sendJunkField({ method, path, body }, keyPath, junk) {
  // A fresh id, so that the request is stored rather than treated as a retry.
  const json = JSON.stringify(
    replaceAtPath({ ...body, id: randomUUID() }, keyPath, junk)
  );
  expectCleanReply(await client[method](path).type('json').send(json), json);
}

test.each(VALID_REQUESTS)(
  '$method $route survives an edge value in each field',
  async request => {
    for (const keyPath of listKeyPaths(request.body)) {
      await Promise.all(
        EDGE_VALUES.map(junk => sendJunkField(request, keyPath, junk))
      );
    }
  }
);

test.each(VALID_REQUESTS)(
  '$method $route survives random values',
  async request => {
    const keyPaths = fc.constantFrom(...listKeyPaths(request.body));
    await fc.assert(
      fc.asyncProperty(keyPaths, junkArbitrary, (keyPath, junk) =>
        sendJunkField(request, keyPath, junk)
      ),
      RUN_OPTIONS
    );
  }
);

test.each([
  ['get', '/firmware/'],
  ['get', '/health?'],
  ['put', '/places/'],
  ['delete', '/places/'],
  ['put', '/history/'],
  ['delete', '/history/'],
  ['delete', '/history?before='],
  ['put', '/wearables/'],
  ['delete', '/wearables/'],
])('%s %s survives junk in the URL', async (method, prefix) => {
  const unit = fc.constantFrom(
    '%',
    '%00',
    '%ff',
    '%ed%a0%80',
    '%2f',
    '&before=',
    "'",
    'a',
    '1'
  );
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, minLength: 1, maxLength: 3 }),
      async junk => {
        expectCleanReply(await client[method](prefix + junk), junk);
      }
    ),
    RUN_OPTIONS
  );
});

test.each([
  ['Authorization', 'post', '/auth/signout'],
  ['Authorization', 'delete', '/account'],
  ['Content-Encoding', 'post', '/auth/reset'],
  ['Content-Type', 'post', '/auth/reset'],
  ['X-Forwarded-For', 'post', '/auth/reset'],
])('a junk %s header on %s %s is survived', async (header, method, path) => {
  const unit = fc.constantFrom(
    'Bearer ',
    'application/json',
    '; charset=',
    'utf-7',
    'br',
    'fe80::1',
    '%eth0',
    ',',
    '"',
    'é',
    'a'.repeat(300)
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 3 }), async junk => {
      expectCleanReply(
        await client[method](path)
          .type('json')
          .send(JSON.stringify({ email }))
          .set(header, junk),
        junk
      );
    }),
    RUN_OPTIONS
  );
});
