import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from './support/testDatabase';
import { startTestServer } from './support/testServer';

test('/health returns 204 when the database responds', async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const server = await startTestServer(testDatabase.url);
  onTestFinished(server.stop);

  const response = await request(server.url).get('/health');

  expect(response.status).toBe(204);
});
