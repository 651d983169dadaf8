// Converts every thrown error to the API's error body.
import type { ErrorBody } from '@noonward/shared';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { isDatabaseOutage } from '../services/db/outage';
import { createRefusal, HttpError } from '../services/httpError';

function convertError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // The router throws this for an invalid percent escape in a path parameter.
  if (error instanceof URIError) return createRefusal('bad_request');
  return createRefusal(isDatabaseOutage(error) ? 'unavailable' : 'internal');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response: Response<ErrorBody>, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, retryAfterS } = convertError(error);
    if (status >= 500) logger.error({ error, status }, 'Request failed');
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterS) response.set('Retry-After', String(retryAfterS));
    response.status(status).json({ error: { code, message } });
  };
}
