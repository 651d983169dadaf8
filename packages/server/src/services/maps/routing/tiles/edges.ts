// Reads edges out of a tile's columns as plain objects.
import type { LonLat, Side } from '@noonward/shared';
import type { Bounds } from '../../geometry';
import { VERTEX_FEATURES, type VertexFeature, type WayFacts } from '../facts';
import { UNITS_PER_DEGREE, type Tile } from './format';

export interface Edge {
  tile: Tile;
  /** The row in the tile's edge table. */
  index: number;
  id: number;
  component: number;
  way: WayFacts;
  points: LonLat[];
  /** One entry for each point. */
  features: VertexFeature[];
}

export type EdgeEnd = 'starts' | 'ends';

export interface CornerRef {
  tileKey: number;
  corner: number;
}

export function readEdge(tile: Tile, index: number): Edge {
  const { edges, vertices } = tile;
  const firstVertex = edges.firstVertices[index];
  const vertexCount = edges.firstVertices[index + 1] - firstVertex;
  // An array that grows by push reserves 16 more slots than most edges need.
  const points = new Array<LonLat>(vertexCount);
  const features = new Array<VertexFeature>(vertexCount);
  for (let offset = 0; offset < vertexCount; offset++) {
    const vertex = firstVertex + offset;
    points[offset] = [
      vertices.lons[vertex] / UNITS_PER_DEGREE,
      vertices.lats[vertex] / UNITS_PER_DEGREE,
    ];
    features[offset] = VERTEX_FEATURES[vertices.features[vertex]];
  }
  return {
    tile,
    index,
    id: edges.ids[index],
    component: edges.components[index],
    way: tile.ways[edges.wayIndexes[index]],
    points,
    features,
  };
}

export function getEdgeCorner(
  { tile, index }: Edge,
  end: EdgeEnd,
  side: Side
): CornerRef {
  const { tileKeys, leftCorners, rightCorners } = tile.edges[end];
  return {
    tileKey: tileKeys[index],
    corner: (side === 'left' ? leftCorners : rightCorners)[index],
  };
}

/** Returns each edge whose bounding box overlaps `bounds`, once. */
export function findEdges(tiles: Tile[], bounds: Bounds): Edge[] {
  const edgesById = new Map<number, Edge>();
  for (const tile of tiles) {
    for (const index of tile.edgeTree.search(...bounds)) {
      edgesById.set(tile.edges.ids[index], readEdge(tile, index));
    }
  }
  return [...edgesById.values()];
}
