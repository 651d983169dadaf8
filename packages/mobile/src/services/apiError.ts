// A failed backend call. Its message is a sentence that the app can speak.

/**
 * 'offline': the phone has no connection. 'unavailable': no response, 429 or
 * 5xx, so a retry can succeed. 'refused': any other 4xx.
 */
type ApiErrorKind = 'offline' | 'unavailable' | 'refused';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The HTTP status and the server's error code; null without a response. */
  readonly status: number | null;
  readonly code: string | null;

  constructor(
    kind: ApiErrorKind,
    message: string,
    status: number | null = null,
    code: string | null = null
  ) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.kind === 'refused';
}

export function describeError(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'That did not work. Please try again.';
}
