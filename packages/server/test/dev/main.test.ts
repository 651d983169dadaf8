// The dev entry point, started on a database that does not exist yet.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { DEV_WEARABLE_SECRET } from '../../dev/devKeys';
import { EXPIRED_LOGIN, TRIAL_LOGIN } from '../../dev/testLogins';
import { computeProof } from '../../src/services/wearables/proof';
import { createClient, signUp } from '../support/apiClient';
import { reserveTestDatabase } from '../support/testDatabase';
import { POLL_OPTIONS } from '../support/testMailbox';

const ENTRY_PATH = path.join(import.meta.dirname, '../../dev/main.ts');
// Empty values count as unset, and hide those in a developer's .env.
const SETTINGS = {
  PORT: '0',
  PREVIEW_PORT: '6123',
  SMTP_URL: '',
  MAIL_FROM: '',
  WEARABLE_SECRET: '',
};

const testDatabase = reserveTestDatabase();
const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
  env: { ...process.env, ...SETTINGS, DATABASE_URL: testDatabase.url },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const closed = once(child, 'close');
afterAll(async () => {
  child.kill();
  await closed;
  await testDatabase.drop();
});

let output = '';
child.stdout.on('data', chunk => (output += chunk));
await vi.waitUntil(() => output.includes('Test login'), { timeout: 120_000 });
const [, serverUrl] = /Server +(\S+)/.exec(output);
const client = createClient(serverUrl);

test("it prints the preview's address", () => {
  expect(output).toContain('http://127.0.0.1:6123');
});

test.each([
  { ...TRIAL_LOGIN, entitled: true },
  { ...EXPIRED_LOGIN, entitled: false },
])(
  'it prints the login $email, which signs in',
  async ({ email, password, entitled }) => {
    const { body } = await client
      .post('/auth/signin')
      .send({ email, password });

    expect(output).toContain(`${email} / ${password}`);
    expect(body.profile.entitled).toBe(entitled);
  }
);

test('it serves the sample town', async () => {
  const { body } = await client
    .post('/maps/geocode')
    .send({ text: 'central library' });

  expect(body[0].name).toBe('Central Library');
});

test('it offers the sample firmware', async () => {
  expect((await client.get('/firmware/latest')).body.version).toBe('1.3.0');
});

test('it accepts a proof made with the dev factory key', async () => {
  const account = await signUp(serverUrl);
  const proof = computeProof('NW000001', DEV_WEARABLE_SECRET);

  await account.client
    .post('/wearables')
    .send({ serial: 'NW000001', proof, firmware: '1.2.0' })
    .expect(201);
});

test('it prints each mail', async () => {
  await client.post('/auth/reset').send({ email: TRIAL_LOGIN.email });

  await expect.poll(() => output, POLL_OPTIONS).toMatch(/code is \d{8}\b/);
});
