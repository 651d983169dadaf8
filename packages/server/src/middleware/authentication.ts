// Guards routes with the bearer token and, for Explore, the entitlement.
import type { UserProfile } from '@noonward/shared';
import type { Request, RequestHandler, Response } from 'express';
import type { SessionService } from '../services/accounts/sessions';
import { createRefusal } from '../services/httpError';

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.get('Authorization') ?? ''
  )?.[1];
  if (!token) throw createRefusal('not_signed_in');
  return token;
}

export function createSessionGuard(sessions: SessionService): RequestHandler {
  return async (request, response, next) => {
    const token = getBearerToken(request);
    response.locals.profile = await sessions.authenticateToken(token);
    next();
  };
}

export function createEntitlementGuard(
  sessions: SessionService
): RequestHandler {
  return async (request, _response, next) => {
    const profile = await sessions.authenticateToken(getBearerToken(request));
    if (!profile.entitled) throw createRefusal('not_entitled');
    next();
  };
}

/** The signed-in account, in a handler that follows the session guard. */
export function getCaller(response: Response): UserProfile {
  return response.locals.profile as UserProfile;
}
