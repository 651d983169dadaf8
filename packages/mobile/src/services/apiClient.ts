// Sends a backend request, validates the response and classifies failures.
import { errorBodySchema } from '@noonward/shared';
import { z } from 'zod';
import { createEmitter, type Subscribe } from '../devices/emitter';
import type { Connectivity } from '../devices/system';
import { ApiError } from './apiError';
import type { ApiRequest, ApiResponse, Transport } from './transport';

const OFFLINE_MESSAGE = 'No connection.';
const UNAVAILABLE_MESSAGE =
  'The server is not responding. Try again in a moment.';

/** The body of a 204. A captive portal's 200 page must not pass for one. */
export const noContentSchema = z
  .literal('')
  .nullish()
  .transform((): void => {});

export interface ApiClient {
  /** Rejects with an ApiError. */
  callApi: <Body>(
    request: ApiRequest,
    responseSchema: z.ZodType<Body>
  ) => Promise<Body>;
  /** Emits the server's time after each successful request with a token. */
  watchServerTimeMs: Subscribe<number>;
}

interface ApiClientDependencies {
  transport: Transport;
  connectivity: Connectivity;
  /** The server answered 401 to a request that carried `token`. */
  onTokenRejected: (token: string) => void;
}

function convertErrorResponse({ status, body }: ApiResponse): ApiError {
  const error = errorBodySchema.safeParse(body).data?.error;
  // A body in another shape came from a proxy or a captive portal.
  if (!error) return new ApiError('unavailable', UNAVAILABLE_MESSAGE, status);
  const kind = status === 429 || status >= 500 ? 'unavailable' : 'refused';
  return new ApiError(kind, error.message, status, error.code);
}

export function createApiClient({
  transport,
  connectivity,
  onTokenRejected,
}: ApiClientDependencies): ApiClient {
  const serverTimes = createEmitter<number>();

  async function sendRequest(request: ApiRequest): Promise<ApiResponse> {
    if (!connectivity.isOnline())
      throw new ApiError('offline', OFFLINE_MESSAGE);
    try {
      return await transport.sendRequest(request);
    } catch {
      throw connectivity.isOnline()
        ? new ApiError('unavailable', UNAVAILABLE_MESSAGE)
        : new ApiError('offline', OFFLINE_MESSAGE);
    }
  }

  return {
    watchServerTimeMs: serverTimes.subscribe,
    callApi: async (request, responseSchema) => {
      const response = await sendRequest(request);
      if (response.status >= 300) {
        const error = convertErrorResponse(response);
        if (error.kind === 'refused' && error.status === 401 && request.token) {
          onTokenRejected(request.token);
        }
        throw error;
      }
      const result = responseSchema.safeParse(response.body);
      if (!result.success)
        throw new ApiError('unavailable', UNAVAILABLE_MESSAGE, response.status);
      // A public response can come from a cache, with an old Date header.
      if (request.token && response.serverTimeMs)
        serverTimes.emit(response.serverTimeMs);
      return result.data;
    },
  };
}
