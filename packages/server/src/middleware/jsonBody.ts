// Parses JSON bodies, and converts every parser failure to a refusal.
import { isUtf8 } from 'node:buffer';
import express, { type RequestHandler } from 'express';
import { createRefusal } from '../services/httpError';

const MAX_BODY_SIZE = '16kb';

export function createJsonParser(): RequestHandler {
  const parseJson = express.json({
    limit: MAX_BODY_SIZE,
    // The decoder would silently replace invalid bytes, corrupting a label or a password.
    verify: (_request, _response, body, encoding) => {
      if (encoding === 'utf-8' && !isUtf8(body)) {
        throw new Error('The body is not valid UTF-8.');
      }
    },
  });
  return (request, response, next) => {
    parseJson(request, response, (error?: { status?: number }) => {
      const code = error?.status === 413 ? 'too_large' : 'bad_request';
      next(error && createRefusal(code));
    });
  };
}
