// Search, addresses, routes and nearby places, from the app's own backend.
import {
  placeSchema,
  reverseResultSchema,
  routeSchema,
  type NearbyRequest,
  type Place,
  type Point,
  type ReverseResult,
  type Route,
  type RouteRequest,
} from '@noonward/shared';
import type { ApiClient } from './apiClient';

export interface MapsService {
  geocode: (text: string, near?: Point) => Promise<Place[]>;
  reverse: (point: Point) => Promise<ReverseResult>;
  route: (request: RouteRequest) => Promise<Route>;
  placesNear: (request: NearbyRequest) => Promise<Place[]>;
}

const placeListSchema = placeSchema.array();

// Callers pass fixes and places; only their coordinates leave the phone.
function pickCoordinates({ lat, lon }: Point): Point {
  return { lat, lon };
}

/** Only `placesNear` sends the token, so searches and routes stay anonymous. */
export function createMapsService(
  { callApi }: ApiClient,
  getToken: () => string | undefined
): MapsService {
  return {
    geocode: (text, near) => {
      const body = { text, near: near && pickCoordinates(near) };
      return callApi(
        { method: 'POST', path: '/maps/geocode', body },
        placeListSchema
      );
    },
    reverse: point =>
      callApi(
        { method: 'POST', path: '/maps/reverse', body: pickCoordinates(point) },
        reverseResultSchema
      ),
    route: ({ from, to, ...preferences }) => {
      const body: RouteRequest = {
        from: { ...pickCoordinates(from), accuracyM: from.accuracyM },
        to: { ...pickCoordinates(to), providerId: to.providerId },
        ...preferences,
      };
      return callApi(
        { method: 'POST', path: '/maps/route', body },
        routeSchema
      );
    },
    placesNear: body =>
      callApi(
        { method: 'POST', path: '/maps/nearby', body, token: getToken() },
        placeListSchema
      ),
  };
}
