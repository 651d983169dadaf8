/**
 * The Node environment gives axios its HTTP adapter.
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createHttpTransport } from '../../src/services/http';

const server = createServer();
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function sendRequest(request, handleRequest) {
  server.once('request', handleRequest);
  const transport = createHttpTransport(
    `http://127.0.0.1:${server.address().port}/api`
  );
  return transport.sendRequest({ method: 'GET', path: '/places', ...request });
}

async function echoRequest(request, response) {
  const { method, url, headers } = request;
  response.end(
    JSON.stringify({ method, url, headers, body: await text(request) })
  );
}

test('a request carries its JSON body and bearer token', async () => {
  const { body } = await sendRequest(
    { method: 'POST', body: { label: 'Café' }, token: 'token-1' },
    echoRequest
  );

  expect(body).toMatchObject({
    method: 'POST',
    url: '/api/places',
    headers: {
      authorization: 'Bearer token-1',
      'content-type': 'application/json',
    },
    body: '{"label":"Café"}',
  });
});

test('a request without a token has no Authorization header', async () => {
  const { body } = await sendRequest({}, echoRequest);

  expect(body.headers).not.toHaveProperty('authorization');
});

test("an error status resolves, with the server's time", async () => {
  const result = await sendRequest({}, (_request, response) =>
    response.writeHead(503, { date: 'Fri, 08 Jan 2027 09:00:00 GMT' }).end('{}')
  );

  expect(result).toEqual({
    status: 503,
    body: {},
    serverTimeMs: Date.UTC(2027, 0, 8, 9),
  });
});

test('a download resolves its bytes', async () => {
  const bytes = Uint8Array.of(0, 255, 128);

  const { body } = await sendRequest(
    { responseType: 'bytes' },
    (_request, response) => response.end(bytes)
  );

  expect(body).toEqual(bytes);
});

test('a dropped connection rejects', async () => {
  await expect(sendRequest({}, request => request.destroy())).rejects.toThrow(
    'socket hang up'
  );
});

test('a server that never answers times out', async () => {
  await expect(sendRequest({}, () => {})).rejects.toThrow('timeout of 8000ms');
});
