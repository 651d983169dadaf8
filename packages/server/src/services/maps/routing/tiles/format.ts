// The stored form of a tile. Its tables are columns of typed arrays, so that
// loading a tile creates no object for each link or vertex. A change here
// needs a new MAP_FORMAT_VERSION.
import { Deserializer, Serializer } from 'node:v8';
import type { LonLat } from '@noonward/shared';
import Flatbush from 'flatbush';
import type { CrossingFacts, WayFacts } from '../facts';

export const TILE_TABLE = 'routing_tiles';
/** Coordinates are stored as integers, at OpenStreetMap's own precision. */
export const UNITS_PER_DEGREE = 1e7;

export const LINK_FLAGS = {
  crossing: 1,
  reversed: 2,
  /** The walker is on the right of the way, looking the way they go. */
  keepsRight: 4,
  stairs: 8,
  unsignalledMainRoad: 16,
  /** Against a one-way escalator or path. Stored so that link costs are symmetric. */
  wrongWay: 32,
  /** The crossed arm leads away to the walker's right. */
  armOnRight: 64,
} as const;

/** 'detour' includes the surcharge on crossing a main road without signals. */
export type CostProfile = 'base' | 'detour';

export interface CornerTable {
  /**
   * The index of each corner's first link. Has one more entry than there are
   * corners.
   */
  firstLinks: Int32Array;
  lons: Int32Array;
  lats: Int32Array;
  /** For each corner in turn, its cost from each of the map's anchors. */
  anchorCostsM: Record<CostProfile, Float32Array>;
}

/** Directed moves between corners, ordered by the corner that they leave. */
export interface LinkTable {
  toTileKeys: Int32Array;
  toCorners: Int32Array;

  costsM: Float32Array;
  lengthsM: Float32Array;
  startBearingsDeg: Int16Array;
  endBearingsDeg: Int16Array;
  flags: Uint8Array;
  /** An index into `crossings` if the link has that flag, else into `edges`. */
  subjects: Int32Array;
}

/** One end of each edge. Left and right are relative to the edge's node order. */
export interface EdgeEndTable {
  tileKeys: Int32Array;
  leftCorners: Int32Array;
  rightCorners: Int32Array;
}

/** Every edge and obstacle that touches the tile. */
export interface EdgeTable {
  /** The same in each tile that holds a copy of the edge. */
  ids: Int32Array;
  wayIndexes: Int32Array;
  /** 0 for an edge that cannot be walked. */
  components: Int32Array;
  /** Has one more entry than there are edges. */
  firstVertices: Int32Array;
  starts: EdgeEndTable;
  ends: EdgeEndTable;
}

export interface TileData {
  corners: CornerTable;
  links: LinkTable;
  edges: EdgeTable;
  vertices: { lons: Int32Array; lats: Int32Array; features: Uint8Array };
  ways: WayFacts[];
  crossings: CrossingFacts[];
  /** A Flatbush index of the edges' bounds. */
  edgeTreeData: ArrayBufferLike;
}

export interface Tile extends TileData {
  key: number;
  edgeTree: Flatbush;
}

export function toStoredUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

export function roundPoint(point: LonLat): LonLat {
  return [
    toStoredUnits(point[0]) / UNITS_PER_DEGREE,
    toStoredUnits(point[1]) / UNITS_PER_DEGREE,
  ];
}

/**
 * v8.deserialize would return views that keep the whole row in memory; these
 * classes copy.
 */
export function encodeTile(data: TileData): Buffer {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(data);
  return serializer.releaseBuffer();
}

export function decodeTile(key: number, bytes: Buffer): Tile {
  const deserializer = new Deserializer(bytes);
  deserializer.readHeader();
  const data = deserializer.readValue() as TileData;
  // A leading spread would give each tile a hidden class of its own.
  return { key, edgeTree: Flatbush.from(data.edgeTreeData), ...data };
}
