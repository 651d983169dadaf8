import { z } from 'zod';
import { createApiClient, noContentSchema } from '../../src/services/apiClient';
import { createTestPhone } from '../support/testPhone';

const REQUEST = { method: 'GET', path: '/profile', token: 'token-1' };
const ERROR_BODY = { error: { code: 'some_code', message: 'A sentence.' } };
const PORTAL_PAGE = '<html>Log in to this Wi-Fi</html>';

function createClient(response, phoneState = {}) {
  const sendRequest = jest.fn().mockResolvedValue(response);
  const onTokenRejected = jest.fn();
  const { connectivity } = createTestPhone({ phoneState }).devices;
  const api = createApiClient({
    transport: { sendRequest },
    connectivity,
    onTokenRejected,
  });
  return { ...api, sendRequest, onTokenRejected };
}

test('offline, a call fails with "No connection" and sends nothing', async () => {
  const { callApi, sendRequest } = createClient(null, { isOnline: false });

  await expect(callApi(REQUEST, z.unknown())).rejects.toMatchObject({
    kind: 'offline',
    message: 'No connection.',
  });
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a request without a response can be retried', async () => {
  const { callApi, sendRequest } = createClient(null);
  sendRequest.mockRejectedValue(new Error('timeout'));

  await expect(callApi(REQUEST, z.unknown())).rejects.toMatchObject({
    kind: 'unavailable',
    status: null,
  });
});

test.each([
  [400, 'refused'],
  [409, 'refused'],
  [429, 'unavailable'],
  [500, 'unavailable'],
])(
  "status %i is %s, with the server's code and message",
  async (status, kind) => {
    const { callApi } = createClient({ status, body: ERROR_BODY });

    await expect(callApi(REQUEST, z.unknown())).rejects.toMatchObject({
      kind,
      status,
      ...ERROR_BODY.error,
    });
  }
);

test.each([200, 302, 401, 403])(
  "a captive portal's %i is neither a success nor a refusal",
  async status => {
    const { callApi, onTokenRejected } = createClient({
      status,
      body: PORTAL_PAGE,
    });

    await expect(callApi(REQUEST, noContentSchema)).rejects.toMatchObject({
      kind: 'unavailable',
    });
    expect(onTokenRejected).not.toHaveBeenCalled();
  }
);

test.each([
  ['token-1', [['token-1']]],
  [undefined, []],
])('a 401 for the token %s reports %j', async (token, expectedCalls) => {
  const { callApi, onTokenRejected } = createClient({
    status: 401,
    body: ERROR_BODY,
  });

  await expect(callApi({ ...REQUEST, token }, z.unknown())).rejects.toThrow(
    'A sentence.'
  );

  expect(onTokenRejected.mock.calls).toEqual(expectedCalls);
});
