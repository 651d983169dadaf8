// How a request reaches the backend. The phone entry supplies HTTP.
export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  token?: string;
  /** With 'bytes', the response body is a Uint8Array. */
  responseType?: 'json' | 'bytes';
}

export interface ApiResponse {
  status: number;
  body: unknown;
  /** The time in the Date header, if there is one. */
  serverTimeMs?: number;
}

export const REQUEST_TIMEOUT_MS = 8000;

export interface Transport {
  /** Resolves for any status. Rejects when no response arrives in time. */
  sendRequest: (request: ApiRequest) => Promise<ApiResponse>;
}
