// The backend in memory, with a settable delay and failure mode. The contract
// suite in the server's tests holds it to the real server's behaviour.
import {
  addUtcMonths,
  parseMcubootImage,
  type RefusalCode,
} from '@noonward/shared';
import { waitForDelay, type Clock } from '../../src/devices/clock';
import type { MapsService } from '../../src/services/maps';
import {
  REQUEST_TIMEOUT_MS,
  type ApiRequest,
  type Transport,
} from '../../src/services/transport';
import { insertAccount } from './accountRoutes';
import { createRefusal } from './refusals';
import { createErrorResponse, handleRequest } from './requestHandler';
import type { BackendData } from './types';

const EXPIRED_ACCOUNT_AGE_MONTHS = 4;

/**
 * 'unreachable': the request never arrives. 'lostResponse': it takes effect, but
 * no response returns. A refusal code is returned in place of handling it.
 */
type FailureMode = 'none' | 'unreachable' | 'lostResponse' | RefusalCode;
type RequestFilter = (request: ApiRequest) => boolean;

export function createMemoryBackend({
  clock,
  maps,
}: {
  clock: Clock;
  /** Serves the /maps routes. It refuses by throwing an ApiError with a status and code. */
  maps?: MapsService;
}) {
  const data: BackendData = {
    accounts: new Map(),
    warrantyEnds: new Map(),
    firmwareImages: new Map(),
    diagnosticsReports: [],
  };
  const requests: ApiRequest[] = [];
  let responseDelayMs = 0;
  let getFailureMode: (request: ApiRequest) => FailureMode = () => 'none';

  /** Resolves null when no response reaches the phone. */
  async function createResponse(request: ApiRequest) {
    const mode = getFailureMode(request);
    if (mode === 'unreachable') return null;
    if (mode !== 'none' && mode !== 'lostResponse')
      return createErrorResponse(createRefusal(mode));
    const now = new Date(clock.getTimeMs());
    const response = await handleRequest(request, { data, maps, now });
    return mode === 'lostResponse'
      ? null
      : { ...response, serverTimeMs: now.getTime() };
  }

  const transport: Transport = {
    sendRequest: async request => {
      requests.push(request);
      const delayMs = responseDelayMs;
      const response = await createResponse(request);
      if (delayMs > 0)
        await waitForDelay(clock, Math.min(delayMs, REQUEST_TIMEOUT_MS));
      if (!response || delayMs >= REQUEST_TIMEOUT_MS)
        throw new Error(`No response to ${request.method} ${request.path}`);
      return response;
    },
  };

  return {
    transport,
    /** Every request that was sent, oldest first, including the failed ones. */
    requests,
    diagnosticsReports: data.diagnosticsReports,

    /** A request takes effect at once; its response waits. At 8 s it times out. */
    setDelay: (delayMs: number) => {
      responseDelayMs = delayMs;
    },
    setFailureMode: (
      mode: FailureMode,
      isAffected: RequestFilter = () => true
    ) => {
      getFailureMode = request => (isAffected(request) ? mode : 'none');
    },

    /** Returns the live record, which includes the `email` and `password` to sign in with. */
    seedAccount: ({
      email = 'walker@example.com',
      password = 'correct horse',
      isExpired = false,
    } = {}) => {
      const ageMonths = isExpired ? EXPIRED_ACCOUNT_AGE_MONTHS : 0;
      const createdAt = addUtcMonths(new Date(clock.getTimeMs()), -ageMonths);
      return insertAccount(data, { email, password }, createdAt);
    },
    getAccount: (email: string) => data.accounts.get(email),
    /** Offers an MCUboot image under the version in its header. */
    seedFirmware: (image: Uint8Array) => {
      data.firmwareImages.set(
        parseMcubootImage(image).version,
        Uint8Array.from(image)
      );
    },
  };
}
