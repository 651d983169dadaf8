// The error that a service throws to refuse a request. The error handler
// converts it to the API's error body.
export type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 503;

export class HttpError extends Error {
  readonly status: ErrorStatus;
  readonly code: string;

  /** The app speaks `message` to the user unchanged. */
  constructor(status: ErrorStatus, code: string, message: string) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
  }
}
