// A supertest client for the API, and request bodies for it.
import { randomInt, randomUUID } from 'node:crypto';
import request, { type Agent, type Response } from 'supertest';
import { computeProof } from '../../src/services/wearables/proof';
import { TEST_ENVIRONMENT } from './testServer';

export const PASSWORD = 'correct horse battery';

export function createAddress() {
  return `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

/** Each client has its own forwarded address, so tests share no rate limit. */
export function createClient(serverUrl: string, token?: string) {
  const client = request
    .agent(serverUrl)
    .set('X-Forwarded-For', createAddress());
  return token ? client.set('Authorization', `Bearer ${token}`) : client;
}

export function createEmail() {
  return `walker-${randomUUID()}@example.test`;
}

export async function signUp(serverUrl: string, email = createEmail()) {
  const { body } = await createClient(serverUrl)
    .post('/auth/signup')
    .send({ email, password: PASSWORD })
    .expect(201);
  return { ...body, email, client: createClient(serverUrl, body.token) };
}

export function signIn(client: Agent, email: string, password = PASSWORD) {
  return client.post('/auth/signin').send({ email, password });
}

export function buildPlace(providerId = 'node/1') {
  return {
    id: providerId,
    providerId,
    name: 'Central Library',
    address: '1 High Street',
    lat: 51.5877,
    lon: -2.9955,
    category: 'services',
  };
}

export function buildSavedPlace(label = 'Home') {
  return { id: randomUUID(), label, place: buildPlace() };
}

export function buildVisit(providerId = 'node/1', overrides = {}) {
  const place = buildPlace(providerId);
  return { id: randomUUID(), place, completed: false, ...overrides };
}

export function buildRegistration(serial: string) {
  const proof = computeProof(serial, TEST_ENVIRONMENT.WEARABLE_SECRET);
  return { serial, proof, firmware: '1.2.0' };
}

export function runConcurrently<Result>(
  count: number,
  sendRequest: (index: number) => Promise<Result>
) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index))
  );
}

export function countStatuses(responses: Response[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** The status and error code of a refusal, such as "409 email_taken". */
export function getRefusal({ status, body }: Response) {
  return `${status} ${body.error?.code}`;
}
