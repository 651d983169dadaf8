// Routes a request of the in-memory backend and builds its response.
import {
  diagnosticsReportSchema,
  geocodeRequestSchema,
  isEntitled,
  nearbyRequestSchema,
  pointSchema,
  routeRequestSchema,
} from '@noonward/shared';
import { ApiError } from '../../src/services/apiError';
import type { ApiRequest, ApiResponse } from '../../src/services/transport';
import { ACCOUNT_ROUTES, PUBLIC_ACCOUNT_ROUTES } from './accountRoutes';
import { PLACE_ROUTES } from './placeRoutes';
import { createRefusal, validateInput } from './refusals';
import type { BackendRoute } from './types';
import { FIRMWARE_ROUTES, WEARABLE_ROUTES } from './wearableRoutes';

function geocodeText({ maps, body }) {
  const { text, near } = validateInput(geocodeRequestSchema, body);
  return maps.geocode(text, near);
}

function findAddress({ maps, body }) {
  return maps.reverse(validateInput(pointSchema, body));
}

function findWalkingRoute({ maps, body }) {
  return maps.route(validateInput(routeRequestSchema, body));
}

function findNearbyPlaces({ maps, account, body, now }) {
  if (!isEntitled(account, now)) throw createRefusal('not_entitled');
  return maps.placesNear(validateInput(nearbyRequestSchema, body));
}

function storeDiagnostics({ data, body }) {
  data.diagnosticsReports.push(validateInput(diagnosticsReportSchema, body));
}

const PUBLIC_ROUTES: BackendRoute[] = [
  ['GET', '/health', 204, () => {}],
  ['POST', '/maps/geocode', 200, geocodeText],
  ['POST', '/maps/reverse', 200, findAddress],
  ['POST', '/maps/route', 200, findWalkingRoute],
  ['POST', '/diagnostics', 204, storeDiagnostics],
  ...PUBLIC_ACCOUNT_ROUTES,
  ...FIRMWARE_ROUTES,
];

const TOKEN_ROUTES: BackendRoute[] = [
  ['POST', '/maps/nearby', 200, findNearbyPlaces],
  ...ACCOUNT_ROUTES,
  ...PLACE_ROUTES,
  ...WEARABLE_ROUTES,
];

function matchRoute(method, pathname) {
  for (const route of [...PUBLIC_ROUTES, ...TOKEN_ROUTES]) {
    const [routeMethod, path, status, handleRequest] = route;
    const match = pathname.match(`^${path.replace(':parameter', '([^/]+)')}$`);
    if (routeMethod !== method || !match) continue;
    return {
      status,
      handleRequest,
      parameter: decodeURIComponent(match[1] ?? ''),
      requiresToken: TOKEN_ROUTES.includes(route),
    };
  }
  throw createRefusal('not_found');
}

/** Copies a body as HTTP would, so that the two sides share no object. */
function copyBody(body) {
  if (body instanceof Uint8Array) return Uint8Array.from(body);
  return body === undefined ? undefined : JSON.parse(JSON.stringify(body));
}

async function dispatchRequest({ method, path, body, token }, environment) {
  const [pathname, queryString] = path.split('?');
  const route = matchRoute(method, pathname);
  const account = [...environment.data.accounts.values()].find(({ tokens }) =>
    tokens.has(token)
  );
  if (route.requiresToken && !account) throw createRefusal('not_signed_in');
  const result = await route.handleRequest({
    ...environment,
    account,
    token,
    body: copyBody(body),
    parameter: route.parameter,
    query: Object.fromEntries(new URLSearchParams(queryString)),
  });
  return {
    status: route.status,
    body: route.status === 204 ? '' : copyBody(result),
  };
}

export function createErrorResponse({ status, code, message }): ApiResponse {
  return { status, body: { error: { code, message } } };
}

/** `environment` holds the backend's `data`, its `maps` and the time, `now`. */
export async function handleRequest(
  request: ApiRequest,
  environment
): Promise<ApiResponse> {
  try {
    return await dispatchRequest(request, environment);
  } catch (error) {
    if (error instanceof ApiError && error.status)
      return createErrorResponse(error);
    throw error;
  }
}
