// Plans sample routes, so that V8 has compiled the router before the first request.
import type { Point } from '@noonward/shared';
import { HttpError } from '../../httpError';
import { planRoute } from './planRoute';
import type { TileLoader } from './tiles/cache';
import { UNITS_PER_DEGREE, type CornerTable, type Tile } from './tiles/format';

const MAX_DURATION_MS = 1000;
const SAMPLED_TILE_COUNT = 8;
const CORNERS_PER_ROUTE = 8;

function getCornerPoint({ lons, lats }: CornerTable, corner: number): Point {
  return {
    lat: lats[corner] / UNITS_PER_DEGREE,
    lon: lons[corner] / UNITS_PER_DEGREE,
  };
}

/** Pairs the corners of each tile, first with last. */
function* listSampleEnds(tiles: Tile[]): Generator<{ from: Point; to: Point }> {
  for (const { corners } of tiles) {
    const lastCorner = corners.lons.length - 1;
    for (let corner = 0; corner <= lastCorner; corner += CORNERS_PER_ROUTE) {
      yield {
        from: getCornerPoint(corners, corner),
        to: getCornerPoint(corners, lastCorner - corner),
      };
    }
  }
}

/** `tileKeys` are in order of density, the densest first. */
export async function planSampleRoutes(
  loadTiles: TileLoader,
  tileKeys: number[]
): Promise<void> {
  const tiles = await loadTiles(tileKeys.slice(0, SAMPLED_TILE_COUNT));
  const deadlineMs = performance.now() + MAX_DURATION_MS;
  for (const request of listSampleEnds(tiles)) {
    if (performance.now() >= deadlineMs) return;
    try {
      await planRoute(loadTiles, request, null);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
    }
  }
}
