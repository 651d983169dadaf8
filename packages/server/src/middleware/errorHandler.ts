// Converts every thrown error to the API's error body.
import type { ErrorBody } from '@noonward/shared';
import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';
import { HttpError } from '../services/httpError';

function convertError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    return new HttpError(400, 'bad_request', error.issues[0].message);
  }
  return null;
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response<ErrorBody>,
  next: NextFunction
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const httpError = convertError(error);
  if (!httpError)
    request.log.error({ errorName: (error as Error).name }, 'Unhandled error');
  const { status, code, message } = httpError ?? {
    status: 500,
    code: 'internal',
    message: 'The server had a problem. Please try again.',
  };
  response.status(status).json({ error: { code, message } });
}
