// Stores an extract's routing graph in a map's schema.
import pg from 'pg';
import { copyRows, type CopyRow } from '../../copyRows';
import type { OsmExtract } from '../../osm/types';
import { encodeTile, TILE_TABLE, type TileData } from '../tiles/format';
import { addAnchorCosts } from './anchors';
import { buildGraph } from './graph';
import { packTiles } from './packTiles';

export function buildTiles(extract: OsmExtract): Map<number, TileData> {
  const tiles = packTiles(buildGraph(extract));
  addAnchorCosts(tiles);
  return tiles;
}

function* listTileRows(tiles: Map<number, TileData>): Generator<CopyRow> {
  for (const [key, data] of tiles) yield [key, encodeTile(data)];
}

/** Runs in the caller's transaction. */
export async function writeRoutingTables(
  client: pg.ClientBase,
  schema: string,
  extract: OsmExtract
): Promise<void> {
  const table = `${pg.escapeIdentifier(schema)}.${TILE_TABLE}`;
  // External storage skips compression, which would slow both the import and each read.
  await client.query(`
    create table ${table} (key integer primary key, data bytea not null);
    alter table ${table} alter data set storage external`);
  await copyRows(client, table, listTileRows(buildTiles(extract)));
}
