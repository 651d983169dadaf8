// The map operations behind /maps, each run on the active map.
import type {
  GeocodeRequest,
  NearbyRequest,
  Place,
  Point,
  ReverseResult,
  Route,
  RouteRequest,
} from '@noonward/shared';
import type { Database } from '../db/connection';
import { createMapReader, hasMap } from './activeMap';
import { createRouter } from './routing';
import { createDestinationCache } from './search/destinationCache';
import { geocodeText } from './search/geocode';
import { findNearbyPlaces } from './search/nearby';
import { reverseGeocode } from './search/reverse';

export interface MapsService {
  geocodeText: (request: GeocodeRequest) => Promise<Place[]>;
  reverseGeocode: (point: Point) => Promise<ReverseResult>;
  findNearbyPlaces: (request: NearbyRequest) => Promise<Place[]>;
  findRoute: (request: RouteRequest) => Promise<Route>;
  /** Does nothing when there is no map. */
  warmUpRouter: () => Promise<void>;
}

export function createMapsService(database: Database): MapsService {
  const readMap = createMapReader(database);
  const router = createRouter(database.pool);
  const destinations = createDestinationCache();
  return {
    geocodeText: request => readMap(map => geocodeText(map, request)),
    reverseGeocode: point => readMap(map => reverseGeocode(map, point)),
    findNearbyPlaces: request => readMap(map => findNearbyPlaces(map, request)),
    findRoute: request =>
      readMap(async map =>
        router.findRoute(
          map.schema,
          request,
          await destinations.getDestination(map, request.to)
        )
      ),
    warmUpRouter: async () => {
      if (!(await hasMap(database))) return;
      await readMap(async map => {
        await destinations.preloadMap(map);
        await router.warmUp(map.schema);
      });
    },
  };
}
