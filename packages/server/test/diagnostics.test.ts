// What POST /diagnostics stores.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createClient, signUp } from './support/apiClient';
import { startTestApi } from './support/testApi';

const api = await startTestApi();

test('a report is stored with no token, address or extra field', async () => {
  const { client } = await signUp(api.url);
  const report = {
    installId: randomUUID(),
    appVersion: '1.0 (3)',
    osVersion: 'iOS 18.2',
    events: ['app_started', 'off_route'],
  };

  await client
    .post('/diagnostics')
    .send({ ...report, lat: 51.5877, serial: 'NW000001' })
    .expect(204);

  const rows = await api.db
    .selectFrom('diagnosticReports')
    .selectAll()
    .where('installId', '=', report.installId)
    .execute();
  expect(rows).toEqual([{ ...report, receivedOn: expect.any(Date) }]);
});

test.each([
  ['only an install id and events', 204, {}],
  ['an event outside the fixed list', 400, { events: ['searched for clinic'] }],
  ['an install id that is not a UUID', 400, { installId: 'ada@example.test' }],
  ['101 events', 400, { events: Array(101).fill('app_started') }],
])('a report with %s gets status %i', async (_name, expected, overrides) => {
  await createClient(api.url)
    .post('/diagnostics')
    .send({ installId: randomUUID(), events: [], ...overrides })
    .expect(expected);
});
