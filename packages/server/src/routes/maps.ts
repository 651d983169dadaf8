// POST /maps/*: search, My Location, routes and nearby places.
import {
  geocodeRequestSchema,
  nearbyRequestSchema,
  pointSchema,
  routeRequestSchema,
} from '@noonward/shared';
import { Router, type RequestHandler } from 'express';
import { parseInput } from '../middleware/parseInput';
import type { MapsService } from '../services/maps';

export function buildMapsRouter(
  maps: MapsService,
  requireEntitlement: RequestHandler
): Router {
  return Router()
    .post('/geocode', async (request, response) => {
      response.json(
        await maps.geocodeText(parseInput(geocodeRequestSchema, request.body))
      );
    })
    .post('/reverse', async (request, response) => {
      response.json(
        await maps.reverseGeocode(parseInput(pointSchema, request.body))
      );
    })
    .post('/route', async (request, response) => {
      const route = await maps.findRoute(
        parseInput(routeRequestSchema, request.body)
      );
      // json() would first copy this large body into a Buffer.
      response.type('json').end(JSON.stringify(route));
    })
    .post('/nearby', requireEntitlement, async (request, response) => {
      response.json(
        await maps.findNearbyPlaces(
          parseInput(nearbyRequestSchema, request.body)
        )
      );
    });
}
