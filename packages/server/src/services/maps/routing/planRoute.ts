// Plans one route: chooses its ends, finds the path between them and words it.
import { randomUUID } from 'node:crypto';
import {
  DEFAULT_SETTINGS,
  getDistanceM,
  MAX_ROUTE_LENGTH_M,
  measureDistanceM,
  toLonLat,
  toPoint,
  type Arrival,
  type Point,
  type Route,
  type RouteRequest,
} from '@noonward/shared';
import { getBounds } from '../geometry';
import { createTooFarError } from './refusals';
import { findEndpoints } from './search/endpoints';
import { findPath } from './search/findPath';
import type { Path } from './search/moves';
import { wasOnBridge } from './search/previousLevel';
import { keepPreviousSide } from './search/previousSide';
import { TYPICAL_ACCURACY_M } from './search/snapRanks';
import { buildSteps } from './steps/buildSteps';
import { createTrace } from './steps/trace';
import type { TileLoader } from './tiles/cache';
import { roundPoint } from './tiles/format';
import { listTileKeys } from './tiles/grid';

/**
 * The tiles round a route of up to this length are read in one query, not as
 * the search meets them.
 */
const MAX_PREFETCH_DISTANCE_M = 3000;
const PREFETCH_MARGIN_M = 300;

export interface TargetPlace {
  name: string;
  /** The street of its address, as the map names that street. */
  street?: string | null;
  /** Public entrances only. */
  entrances: (Point & { kind: Exclude<Arrival['endpoint'], 'nearestPoint'> })[];
}

/**
 * A walker who is nearer to the place than the nearest way is, is not sent to
 * that way.
 */
function stayIfAlreadyThere(path: Path): Path {
  const { start, moves, goal } = path;
  const point = roundPoint(start.end.point);
  const distanceM = measureDistanceM(point, goal.end.point);
  const isThere =
    distanceM <= Math.min(goal.distanceM, TYPICAL_ACCURACY_M) &&
    moves.every(move => move.type === 'walk');
  if (!isThere) return path;
  return {
    ...path,
    start: { ...start, point, distanceM: 0 },
    moves: [],
    goal: { ...goal, point, distanceM },
  };
}

function createRoute(
  path: Path,
  request: RouteRequest,
  placeName: string | null
): Route {
  const trace = createTrace(path);
  const { vertices, lengthM } = trace.line;
  if (lengthM > MAX_ROUTE_LENGTH_M) throw createTooFarError();
  const steps = buildSteps(trace, path, placeName);
  return {
    id: randomUUID(),
    origin: { lat: request.from.lat, lon: request.from.lon },
    destination: toPoint(vertices[vertices.length - 1]),
    distanceM: lengthM,
    durationS: Math.round(lengthM / DEFAULT_SETTINGS.walkSpeedMps),
    geometry: vertices,
    steps,
    hasUnavoidableStairs:
      (request.avoidStairs && steps.some(step => step.stairs)) || undefined,
  };
}

export async function planRoute(
  loadTiles: TileLoader,
  request: RouteRequest,
  place: TargetPlace | null
): Promise<Route> {
  const { from, to, previous, avoidStairs = false } = request;
  if (getDistanceM(from, to) <= MAX_PREFETCH_DISTANCE_M) {
    await loadTiles(
      listTileKeys(getBounds([toLonLat(from), toLonLat(to)], PREFETCH_MARGIN_M))
    );
  }
  const exactEnd = { accuracyM: 0, avoidsStairs: avoidStairs };
  const endpoints = await findEndpoints(
    loadTiles,
    {
      kind: 'origin',
      point: await keepPreviousSide(loadTiles, request),
      accuracyM: from.accuracyM ?? 0,
      avoidsStairs: avoidStairs,
      isSideKnown: Boolean(previous?.roadSide),
      isOnBridge: previous && (await wasOnBridge(loadTiles, previous)),
    },
    {
      kind: 'nearestPoint',
      point: toLonLat(to),
      street: place?.street,
      isPlace: place !== null,
      ...exactEnd,
    },
    (place?.entrances ?? []).map(entrance => ({
      kind: entrance.kind,
      point: toLonLat(entrance),
      ...exactEnd,
    }))
  );
  const path = await findPath(loadTiles, endpoints, avoidStairs);
  return createRoute(stayIfAlreadyThere(path), request, place?.name ?? null);
}
