// Loads a map's tiles from PostgreSQL through a cache of bounded size.
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { decodeTile, TILE_TABLE, type Tile } from './format';

/** The cached size of a key for which the map has no tile. */
const EMPTY_ENTRY_BYTES = 256;
const PRELOADED_SHARE = 0.8;
/** Small, so that decoding a batch does not stall other requests. */
const PRELOAD_BATCH_SIZE = 8;

/** Returns the tiles that exist among `keys`, in any order. */
export type TileLoader = (keys: number[]) => Promise<Tile[]>;

export interface TileCache {
  loadTiles: TileLoader;
  /**
   * Fills part of the cache with the densest tiles, where most routes are.
   * Returns their keys, densest first.
   */
  preloadTiles: () => Promise<number[]>;
}

interface TileRow {
  key: number;
  data: Buffer | null;
}

export function createTileCache(
  pool: pg.Pool,
  schema: string,
  maxSizeBytes: number
): TileCache {
  const table = `${pg.escapeIdentifier(schema)}.${TILE_TABLE}`;
  const cache = new LRUCache<number, { tile: Tile | null }>({
    maxSize: maxSizeBytes,
  });

  async function fetchTiles(keys: number[]): Promise<Tile[]> {
    const { rows } = await pool.query<TileRow>(
      `select key, data from unnest($1::integer[]) as key left join ${table} using (key)`,
      [keys]
    );
    return rows.flatMap(({ key, data }) => {
      const tile = data && decodeTile(key, data);
      cache.set(key, { tile }, { size: data?.length ?? EMPTY_ENTRY_BYTES });
      return tile ?? [];
    });
  }

  async function loadTiles(keys: number[]): Promise<Tile[]> {
    const tiles: Tile[] = [];
    const missingKeys: number[] = [];
    for (const key of keys) {
      const entry = cache.get(key);
      if (!entry) missingKeys.push(key);
      else if (entry.tile) tiles.push(entry.tile);
    }
    if (missingKeys.length === 0) return tiles;
    return [...tiles, ...(await fetchTiles(missingKeys))];
  }

  async function preloadTiles(): Promise<number[]> {
    const { rows } = await pool.query<{ key: number }>(
      `select key from (
         select key, sum(length(data)) over (order by length(data) desc, key) as total_bytes
         from ${table}
       ) as ranked where total_bytes <= $1 order by total_bytes`,
      [Math.floor(maxSizeBytes * PRELOADED_SHARE)]
    );
    const keys = rows.map(row => row.key);
    for (let index = 0; index < keys.length; index += PRELOAD_BATCH_SIZE) {
      await loadTiles(keys.slice(index, index + PRELOAD_BATCH_SIZE));
    }
    return keys;
  }

  return { loadTiles, preloadTiles };
}
