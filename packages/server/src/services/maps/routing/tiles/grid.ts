// The grid that divides the graph into tiles of about a square kilometre.
import type { LonLat } from '@noonward/shared';
import type { Bounds } from '../../geometry';

const TILES_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * TILES_PER_DEGREE + 1;
/** Bounds the work near the poles, where a few metres span every longitude. */
const MAX_COLUMN_SPAN = 256;

function getColumn(lon: number): number {
  return Math.floor(
    (Math.min(Math.max(lon, -180), 180) + 180) * TILES_PER_DEGREE
  );
}

function getRow(lat: number): number {
  return Math.floor((lat + 90) * TILES_PER_DEGREE);
}

export function getTileKey([lon, lat]: LonLat): number {
  return getRow(lat) * COLUMN_COUNT + getColumn(lon);
}

export function listTileKeys([west, south, east, north]: Bounds): number[] {
  const firstColumn = getColumn(west);
  const lastColumn = Math.min(getColumn(east), firstColumn + MAX_COLUMN_SPAN);
  const keys: number[] = [];
  for (let row = getRow(south); row <= getRow(north); row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      keys.push(row * COLUMN_COUNT + column);
    }
  }
  return keys;
}
