// The import pipeline: from an extract to edges, junctions and components.
import { countNodeUses } from '../../osm/geometry';
import type { OsmExtract, OsmNodes } from '../../osm/types';
import { parseControl } from '../tags/crossings';
import { isBlockedNode, parseVertexFeature } from '../tags/nodes';
import { labelComponents } from './components';
import { buildNetwork, type Network } from './junctions';
import { addLandmarks } from './landmarks';
import {
  getNodeTags,
  isNetworkLine,
  selectLines,
  splitLine,
  type Line,
} from './lines';
import { addMissingNodes } from './missingNodes';
import { markRoadSides } from './roadSides';
import { indexSegments, type SegmentIndex } from './segments';
import { indexRoads, nameSidewalks } from './sidewalks';
import { buildSquareLines } from './squares';
import { selectSquares } from './squareShapes';
import { markStreetTracks } from './streetTracks';

/**
 * Keeps a coastline or a country lane from being copied whole into every tile
 * that it touches.
 */
const MAX_EDGE_SEGMENT_COUNT = 64;

function splitIntoEdges(
  lines: Line[],
  nodes: OsmNodes,
  nodeCount: number
): Line[] {
  const useCounts = countNodeUses(
    lines.filter(isNetworkLine).map(line => line.nodeIndexes),
    nodeCount
  );
  function isJunction(line: Line, nodeIndex: number): boolean {
    if (useCounts[nodeIndex] > 1) return true;
    const tags = getNodeTags(nodes, nodeIndex);
    return (
      isBlockedNode(tags) ||
      parseVertexFeature(tags) === 'stile' ||
      (line.facts.road !== undefined && parseControl(tags) !== null)
    );
  }
  return lines.flatMap(line => {
    const hasJunctions = isNetworkLine(line);
    return splitLine(
      line,
      index =>
        index % MAX_EDGE_SEGMENT_COUNT === 0 ||
        (hasJunctions && isJunction(line, line.nodeIndexes[index]))
    );
  });
}

export interface EdgeLines {
  lines: Line[];
  nodes: OsmNodes;
  roads: SegmentIndex;
}

/** A stage of its own, so that its largest index is freed before the graph is built. */
export function buildEdgeLines(extract: OsmExtract): EdgeLines {
  const { nodes } = extract;
  const mappedLines = selectLines(extract);
  const segments = indexSegments(mappedLines);
  const roads = indexRoads(mappedLines);
  const squares = selectSquares(extract);
  const wholeLines = [
    ...mappedLines,
    ...buildSquareLines(squares, segments, nodes.count),
  ];
  const nodeCount = addMissingNodes(
    wholeLines,
    segments,
    nodes.count + squares.length
  );
  const lines = splitIntoEdges(
    nameSidewalks(wholeLines, roads),
    nodes,
    nodeCount
  );
  addLandmarks(lines, extract, segments);
  return { lines, nodes, roads };
}

export function buildGraph({ lines, nodes, roads }: EdgeLines): Network {
  const network = buildNetwork(lines, nodes);
  const { edges } = network;
  labelComponents(edges);
  markRoadSides(edges, roads);
  markStreetTracks(edges, roads);
  return network;
}
