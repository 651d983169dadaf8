// The error that a service throws to refuse a request. The error handler
// converts it to the API's error body.
import { REFUSALS, type RefusalCode } from '@noonward/shared';

export type ErrorStatus = (typeof REFUSALS)[RefusalCode]['status'];

export class HttpError extends Error {
  readonly status: ErrorStatus;
  readonly code: string;
  readonly retryAfterS: number | undefined;

  /** The app speaks `message` to the user unchanged. */
  constructor(
    status: ErrorStatus,
    code: string,
    message: string,
    retryAfterS?: number
  ) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.retryAfterS = retryAfterS;
  }
}

export function createRefusal(
  code: RefusalCode,
  retryAfterS?: number
): HttpError {
  const { status, message } = REFUSALS[code];
  return new HttpError(status, code, message, retryAfterS);
}
