// The production log holds route patterns and error types, and no user data.
import { beforeAll, expect, test } from 'vitest';
import { summarizeError } from '../../src/services/logger';
import {
  buildRegistration,
  buildSavedPlace,
  signUp,
} from '../support/apiClient';
import { startServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';

const lines = [];
let account;

async function sendPrivateRequests({ client, email }) {
  const near = { lat: 51.5877, lon: -2.9955 };
  await client.post('/maps/geocode').send({ text: 'eye clinic', near });
  await client.post('/wearables').send(buildRegistration('NW123456'));
  await client.put('/wearables/NW123456').send({ battery: 101 });
  await client.get('/clinic/NW123456?lat=51.5877');
  await client.get('/firmware/clinic%E0');
  await client.post('/auth/reset').type('json').send(`{"email":"${email}`);
  await client.post('/places').send(buildSavedPlace('Eye clinic')).expect(500);
}

beforeAll(async () => {
  const { url, database, drop } = await createTestDatabase();
  // PostgreSQL's error for this constraint quotes the whole row.
  await database.pool.query('alter table saved_places add check (false)');
  const server = await startServerProcess(url, { LOG_LEVEL: 'info' });
  server.log.on('line', line => lines.push(line));
  try {
    account = await signUp(server.url);
    await sendPrivateRequests(account);
  } finally {
    await server.stop();
    await drop();
  }
});

test('a request is logged by its route pattern', () => {
  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'PUT',
      route: '/wearables/:serial',
      status: 400,
    })
  );
});

test('an unexpected error is logged by its type and code', () => {
  expect(lines.map(line => JSON.parse(line).error)).toContainEqual(
    expect.objectContaining({ type: 'DatabaseError', code: '23514' })
  );
});

test('the log holds no position, search text, token, email, serial or address', () => {
  const log = lines.join('\n');

  for (const text of [
    '51.5877',
    'clinic',
    account.token,
    account.email,
    'NW123456',
  ]) {
    expect(log).not.toContain(text);
  }
  expect(log).not.toMatch(/\d+\.\d+\.\d+\.\d+/);
});

test('a message that resembles a stack frame is not logged as one', () => {
  const summary = summarizeError(
    new Error('Invalid label: meet\n    at the clinic')
  );

  expect(JSON.stringify(summary)).not.toContain('clinic');
});
