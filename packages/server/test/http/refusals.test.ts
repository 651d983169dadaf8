// Malformed, oversized and rate-limited requests all get the API's error body.
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { REFUSALS } from '@noonward/shared';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, getRefusal, signUp } from '../support/apiClient';
import { startTestApi } from '../support/testApi';
import { startTestServer } from '../support/testServer';

const VALID_BODY = '{"email":"ada@example.test"}';
const LARGE_BODY = VALID_BODY.padEnd(20_000);

const api = await startTestApi();

function postRawBody(body, headers = {}) {
  return fetch(`${api.url}/auth/reset`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

async function expectRefusal(response, code) {
  const { status, message } = REFUSALS[code];
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error: { code, message } });
}

async function startLimitedServer(overrides = {}) {
  const server = await startTestServer(api.databaseUrl, {
    REQUESTS_PER_MINUTE: '1',
    ...overrides,
  });
  onTestFinished(server.stop);
  return server;
}

test.each([
  ['malformed JSON', 'bad_request', '{"email":', {}],
  ['JSON that is not an object', 'bad_request', 'null', {}],
  [
    'Latin-1 bytes',
    'bad_request',
    Buffer.from('{"email":"café"}', 'latin1'),
    {},
  ],
  [
    'an unsupported charset',
    'bad_request',
    VALID_BODY,
    { 'Content-Type': 'application/json; charset=koi8-r' },
  ],
  [
    'an unknown encoding',
    'bad_request',
    VALID_BODY,
    { 'Content-Encoding': 'rot13' },
  ],
  ['corrupt gzip', 'bad_request', VALID_BODY, { 'Content-Encoding': 'gzip' }],
  ['20 KB', 'too_large', LARGE_BODY, {}],
  [
    'gzip that expands to 20 KB',
    'too_large',
    gzipSync(LARGE_BODY),
    { 'Content-Encoding': 'gzip' },
  ],
])('a body of %s is refused as %s', async (_name, code, body, headers) => {
  await expectRefusal(await postRawBody(body, headers), code);
});

test('a body with a byte order mark is accepted', async () => {
  const response = await postRawBody(`\ufeff${VALID_BODY}`);

  expect(response.status).toBe(204);
});

test.each([
  ['an unknown path', 'not_found', '/unknown'],
  ['an invalid percent escape', 'bad_request', '/firmware/%E0%A4%A'],
  ['a 20 KB path', 'too_large', `/${'a'.repeat(20_000)}`],
])('%s is refused as %s', async (_name, code, path) => {
  await expectRefusal(await fetch(api.url + path), code);
});

test('bytes that are not HTTP get the error body', async () => {
  const { hostname, port } = new URL(api.url);

  const reply = await text(
    connect(Number(port), hostname).end('hello\r\n\r\n')
  );

  expect(reply).toMatch(/^HTTP\/1.1 400 .*"code":"bad_request"/s);
});

test('replies are marked as not cacheable', async () => {
  const { client } = await signUp(api.url);

  await client.get('/places').expect('Cache-Control', 'no-store');
});

test('a browser may not render or frame a reply', async () => {
  await createClient(api.url)
    .get('/unknown')
    .expect('X-Content-Type-Options', 'nosniff')
    .expect(
      'Content-Security-Policy',
      "default-src 'none';frame-ancestors 'none'"
    );
});

test('a request beyond REQUESTS_PER_MINUTE is refused with a retry time', async () => {
  const client = createClient((await startLimitedServer()).url);
  await client.head('/health').expect(204);

  const response = await client.get('/health').expect('Retry-After', /^\d+$/);

  expect(getRefusal(response)).toBe('429 rate_limited');
});

test.each([
  ['a trusted proxy', 204, 'loopback'],
  ['an untrusted sender', 429, '192.0.2.1'],
])(
  'a new address forwarded by %s gets status %i',
  async (_name, expected, TRUST_PROXY) => {
    const { url } = await startLimitedServer({ TRUST_PROXY });
    await createClient(url).get('/health').expect(204);

    await createClient(url).get('/health').expect(expected);
  }
);
