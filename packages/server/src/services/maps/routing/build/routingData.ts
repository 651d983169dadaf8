// What the import stores from the network: its tiles, and its named sidewalks.
import type { LonLat } from '@noonward/shared';
import { encodeTile } from '../tiles/format';
import { addAnchorCosts } from './anchors';
import type { Network } from './junctions';
import { packTiles } from './packTiles';

/** A stretch of footway beside a named road, with the name that routes give it. */
export interface NamedSidewalk {
  name: string;
  points: LonLat[];
}

export interface EncodedTile {
  key: number;
  data: Uint8Array;
}

export function listNamedSidewalks({ edges }: Network): NamedSidewalk[] {
  const sidewalks: NamedSidewalk[] = [];
  for (const { facts, points } of edges) {
    const { name, roadSide } = facts;
    if (roadSide && name) sidewalks.push({ name, points });
  }
  return sidewalks;
}

export function* encodeTiles(network: Network): Generator<EncodedTile> {
  const tiles = packTiles(network);
  addAnchorCosts(tiles);
  for (const [key, tile] of tiles) yield { key, data: encodeTile(tile) };
}
