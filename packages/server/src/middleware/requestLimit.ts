// The general rate limit for each client address, counted in this process.
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { createRefusal } from '../services/httpError';

/** The client's IPv4 address or IPv6 subnet, as forwarded by a trusted proxy. */
export function getClientAddress(request: Request): string {
  // request.ip is undefined once the client has disconnected.
  return ipKeyGenerator(request.ip ?? '');
}

export function createRequestLimit(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    limit: requestsPerMinute,
    keyGenerator: getClientAddress,
    handler: (_request, _response, next) => next(createRefusal('rate_limited')),
  });
}
