// Stores an extract's routing graph in a map's schema.
import type { LonLat } from '@noonward/shared';
import pg from 'pg';
import type { OsmExtract } from '../../osm/types';
import { encodeTile, TILE_TABLE, type TileData } from '../tiles/format';
import { addAnchorCosts } from './anchors';
import { buildGraph } from './graph';
import { packTiles } from './packTiles';

/** A stretch of footway beside a named road, with the name that routes give it. */
export interface NamedSidewalk {
  name: string;
  points: LonLat[];
}

export function buildRoutingData(extract: OsmExtract): {
  tiles: Map<number, TileData>;
  sidewalks: NamedSidewalk[];
} {
  const network = buildGraph(extract);
  const tiles = packTiles(network);
  addAnchorCosts(tiles);
  const sidewalks: NamedSidewalk[] = [];
  for (const { facts, points } of network.edges) {
    const { name, roadSide } = facts;
    if (roadSide && name) sidewalks.push({ name, points });
  }
  return { tiles, sidewalks };
}

/**
 * Runs in the caller's transaction. Returns the sidewalks, which My Location
 * names alike.
 */
export async function writeRoutingTables(
  client: pg.ClientBase,
  schema: string,
  extract: OsmExtract
): Promise<NamedSidewalk[]> {
  const table = `${pg.escapeIdentifier(schema)}.${TILE_TABLE}`;
  // External storage skips compression, which would slow both the import and each read.
  await client.query(`
    create table ${table} (key integer primary key, data bytea not null);
    alter table ${table} alter data set storage external`);
  const { tiles, sidewalks } = buildRoutingData(extract);
  // A Buffer parameter is sent as binary, which COPY's CSV would double as hex.
  for (const [key, data] of tiles) {
    await client.query(`insert into ${table} values ($1, $2)`, [
      key,
      encodeTile(data),
    ]);
  }
  return sidewalks;
}
