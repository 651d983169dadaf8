// Stores the routing graph's tiles in a map's schema.
import pg from 'pg';
import { encodeTile, TILE_TABLE, type TileData } from '../tiles/format';
import { addAnchorCosts } from './anchors';

/** Adds the anchor costs to `tiles` first. Runs in the caller's transaction. */
export async function writeRoutingTables(
  client: pg.ClientBase,
  schema: string,
  tiles: Map<number, TileData>
): Promise<void> {
  const table = `${pg.escapeIdentifier(schema)}.${TILE_TABLE}`;
  // External storage skips compression, which would slow both the import and each read.
  await client.query(`
    create table ${table} (key integer primary key, data bytea not null);
    alter table ${table} alter data set storage external`);
  addAnchorCosts(tiles);
  // A Buffer parameter is sent as binary, which COPY's CSV would double as hex.
  for (const [key, data] of tiles) {
    await client.query(`insert into ${table} values ($1, $2)`, [
      key,
      encodeTile(data),
    ]);
  }
}
