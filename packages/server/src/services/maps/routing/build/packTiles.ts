// Groups the graph by tile and packs each tile into columns.
import Flatbush from 'flatbush';
import { getBounds, roundBearing, sampleSegment } from '../../geometry';
import { appendToMultimap, groupByKey } from '../../multimap';
import type { OsmNodes } from '../../osm/types';
import { isUnsignalledMainRoad } from '../costs';
import {
  allowsDirection,
  VERTEX_FEATURES,
  type CrossingFacts,
  type WayFacts,
} from '../facts';
import { parseVertexFeature } from '../tags/nodes';
import {
  LINK_FLAGS,
  toStoredUnits,
  type CornerTable,
  type EdgeEndTable,
  type EdgeTable,
  type LinkTable,
  type TileData,
} from '../tiles/format';
import { listTileKeys } from '../tiles/grid';
import type { Arm, Junction, Network, NetworkEdge } from './junctions';
import { getNodeTags } from './lines';
import { listLinks, type Link } from './links';
import { listSegments } from './segments';
import { createValueTable, type ValueTable } from './valueTable';

/**
 * A long diagonal segment is traced in steps, so it is not stored in every tile
 * of its bounding box.
 */
const TRACE_SPACING_M = 500;

/** Returns the running totals of `counts`, starting with 0. */
function accumulateOffsets(counts: ArrayLike<number>): Int32Array {
  const offsets = new Int32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) {
    offsets[index + 1] = offsets[index] + counts[index];
  }
  return offsets;
}

function listTouchedTiles(edge: NetworkEdge): Iterable<number> {
  const keys = listTileKeys(getBounds(edge.points));
  if (keys.length <= 2) return keys;
  const trace = listSegments(edge).flatMap(({ start, end }) => [
    start,
    ...sampleSegment(start, end, TRACE_SPACING_M),
    end,
  ]);
  return new Set(
    trace
      .slice(1)
      .flatMap((point, index) => listTileKeys(getBounds([trace[index], point])))
  );
}

function getLinkFlags({ action }: Link): number {
  if ('crossing' in action) {
    return (
      LINK_FLAGS.crossing |
      (action.armSide === 'right' ? LINK_FLAGS.armOnRight : 0) |
      (isUnsignalledMainRoad(action.crossing)
        ? LINK_FLAGS.unsignalledMainRoad
        : 0)
    );
  }
  return (
    (action.isReversed ? LINK_FLAGS.reversed : 0) |
    (action.travelSide === 'right' ? LINK_FLAGS.keepsRight : 0) |
    (action.edge.facts.stairs ? LINK_FLAGS.stairs : 0) |
    (allowsDirection(action.edge.facts, action.isReversed)
      ? 0
      : LINK_FLAGS.wrongWay)
  );
}

function packLinks(
  links: Link[],
  edges: NetworkEdge[],
  crossings: ValueTable<CrossingFacts>
): LinkTable {
  const edgeIndexes = new Map(edges.map((edge, index) => [edge.id, index]));
  const table: LinkTable = {
    toTileKeys: new Int32Array(links.length),
    toCorners: new Int32Array(links.length),
    costsM: new Float32Array(links.length),
    lengthsM: new Float32Array(links.length),
    startBearingsDeg: new Int16Array(links.length),
    endBearingsDeg: new Int16Array(links.length),
    flags: new Uint8Array(links.length),
    subjects: new Int32Array(links.length),
  };
  links.forEach((link, index) => {
    const { action } = link;
    table.toTileKeys[index] = link.toJunction.tileKey;
    table.toCorners[index] = link.toCorner;
    table.costsM[index] = link.costM;
    table.lengthsM[index] = link.lengthM;
    table.startBearingsDeg[index] = roundBearing(link.startBearingDeg);
    table.endBearingsDeg[index] = roundBearing(link.endBearingDeg);
    table.flags[index] = getLinkFlags(link);
    table.subjects[index] =
      'crossing' in action
        ? crossings.internValue(action.crossing)
        : (edgeIndexes.get(action.edge.id) ?? -1);
  });
  return table;
}

function packCorners(junctions: Junction[], links: Link[]): CornerTable {
  const cornerCount = junctions.reduce(
    (total, junction) => total + junction.cornerCount,
    0
  );
  const lons = new Int32Array(cornerCount);
  const lats = new Int32Array(cornerCount);
  for (const { point, firstCorner, cornerCount: count } of junctions) {
    lons.fill(toStoredUnits(point[0]), firstCorner, firstCorner + count);
    lats.fill(toStoredUnits(point[1]), firstCorner, firstCorner + count);
  }
  const linkCounts = new Int32Array(cornerCount);
  for (const link of links) linkCounts[link.fromCorner]++;
  return {
    firstLinks: accumulateOffsets(linkCounts),
    lons,
    lats,
    anchorCostsM: { base: new Float32Array(), detour: new Float32Array() },
  };
}

/**
 * An obstacle has no arms. An arm at an edge's last node looks backwards, which
 * swaps its sides.
 */
function packEdgeEnds(arms: (Arm | undefined)[]): EdgeEndTable {
  return {
    tileKeys: new Int32Array(arms.map(arm => arm?.junction.tileKey ?? -1)),
    leftCorners: new Int32Array(
      arms.map(arm =>
        arm?.isReversed ? arm.rightCorner : (arm?.leftCorner ?? -1)
      )
    ),
    rightCorners: new Int32Array(
      arms.map(arm =>
        arm?.isReversed ? arm.leftCorner : (arm?.rightCorner ?? -1)
      )
    ),
  };
}

function packEdges(
  edges: NetworkEdge[],
  ways: ValueTable<WayFacts>
): EdgeTable {
  return {
    ids: new Int32Array(edges.map(edge => edge.id)),
    wayIndexes: new Int32Array(edges.map(edge => ways.internValue(edge.facts))),
    components: new Int32Array(edges.map(edge => edge.component)),
    firstVertices: accumulateOffsets(edges.map(edge => edge.points.length)),
    starts: packEdgeEnds(edges.map(edge => edge.arms.at(0))),
    ends: packEdgeEnds(edges.map(edge => edge.arms.at(1))),
  };
}

function packVertices(
  nodes: OsmNodes,
  edges: NetworkEdge[]
): TileData['vertices'] {
  const count = edges.reduce((total, edge) => total + edge.points.length, 0);
  const lons = new Int32Array(count);
  const lats = new Int32Array(count);
  const features = new Uint8Array(count);
  let vertex = 0;
  for (const { points, nodeIndexes } of edges) {
    points.forEach((point, index) => {
      const tags = getNodeTags(nodes, nodeIndexes[index]);
      lons[vertex] = toStoredUnits(point[0]);
      lats[vertex] = toStoredUnits(point[1]);
      features[vertex] = VERTEX_FEATURES.indexOf(parseVertexFeature(tags));
      vertex++;
    });
  }
  return { lons, lats, features };
}

function packEdgeTree(edges: NetworkEdge[]): ArrayBufferLike {
  const tree = new Flatbush(edges.length);
  for (const edge of edges) tree.add(...getBounds(edge.points));
  tree.finish();
  return tree.data;
}

function packTile({ nodes, junctions, edges }: Network): TileData {
  const links = listLinks(nodes, junctions);
  const ways = createValueTable<WayFacts>();
  const crossings = createValueTable<CrossingFacts>();
  return {
    corners: packCorners(junctions, links),
    links: packLinks(links, edges, crossings),
    edges: packEdges(edges, ways),
    vertices: packVertices(nodes, edges),
    ways: ways.values,
    crossings: crossings.values,
    edgeTreeData: packEdgeTree(edges),
  };
}

export type PackedTile = [key: number, data: TileData];

/** The tiles have no anchor costs yet. */
export function* packTiles({
  nodes,
  junctions,
  edges,
}: Network): Generator<PackedTile> {
  const junctionsByTile = groupByKey(junctions, junction => junction.tileKey);
  const edgesByTile = new Map<number, NetworkEdge[]>();
  for (const edge of edges) {
    for (const key of listTouchedTiles(edge)) {
      appendToMultimap(edgesByTile, key, edge);
    }
  }
  for (const [key, tileEdges] of edgesByTile) {
    const tileJunctions = junctionsByTile.get(key) ?? [];
    yield [
      key,
      packTile({ nodes, junctions: tileJunctions, edges: tileEdges }),
    ];
  }
}
