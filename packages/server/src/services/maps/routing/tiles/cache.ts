// Loads tiles from PostgreSQL through a cache of bounded size.
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { decodeTile, TILE_TABLE, type Tile } from './format';

/** The cached size of a key for which the map has no tile. */
const EMPTY_ENTRY_BYTES = 256;

/** Returns the tiles that exist among `keys`, in any order. */
export type TileLoader = (keys: number[]) => Promise<Tile[]>;

/** Returns a function that gives the loader for a map's schema. All maps share one cache. */
export function createTileCache(
  pool: pg.Pool,
  maxSizeBytes: number
): (schema: string) => TileLoader {
  const cache = new LRUCache<string, { tile: Tile | null }>({
    maxSize: maxSizeBytes,
  });

  async function fetchTiles(schema: string, keys: number[]): Promise<Tile[]> {
    const { rows } = await pool.query<{ key: number; data: Buffer }>(
      `select key, data from ${pg.escapeIdentifier(schema)}.${TILE_TABLE} where key = any($1)`,
      [keys]
    );
    const bytesByKey = new Map(rows.map(({ key, data }) => [key, data]));
    return keys.flatMap(key => {
      const bytes = bytesByKey.get(key);
      const tile = bytes ? decodeTile(key, bytes) : null;
      cache.set(
        `${schema}/${key}`,
        { tile },
        { size: bytes?.length ?? EMPTY_ENTRY_BYTES }
      );
      return tile ?? [];
    });
  }

  return schema => async keys => {
    const tiles: Tile[] = [];
    const missingKeys: number[] = [];
    for (const key of keys) {
      const entry = cache.get(`${schema}/${key}`);
      if (!entry) missingKeys.push(key);
      else if (entry.tile) tiles.push(entry.tile);
    }
    return missingKeys.length > 0
      ? [...tiles, ...(await fetchTiles(schema, missingKeys))]
      : tiles;
  };
}
