// The general rate limit for each client address, counted in this process.
import type { Request, RequestHandler } from 'express';
import {
  ipKeyGenerator,
  rateLimit,
  type AugmentedRequest,
} from 'express-rate-limit';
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
    // The app reads only Retry-After, so other replies carry no limit headers.
    legacyHeaders: false,
    handler: (request, _response, next) => {
      const { resetTime = new Date() } = (request as AugmentedRequest)
        .rateLimit;
      const retryAfterS = Math.ceil((resetTime.getTime() - Date.now()) / 1000);
      next(createRefusal('rate_limited', Math.max(retryAfterS, 1)));
    },
  });
}
