// The import pipeline: from an extract to edges, junctions and components.
import { countNodeUses } from '../../osm/geometry';
import type { OsmExtract } from '../../osm/types';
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
import { indexSegments } from './segments';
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
  { nodes }: OsmExtract,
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

export function buildGraph(extract: OsmExtract): Network {
  const mappedLines = selectLines(extract);
  const segments = indexSegments(mappedLines);
  const roads = indexRoads(mappedLines);
  const squares = selectSquares(extract);
  const lines = [
    ...mappedLines,
    ...buildSquareLines(squares, segments, extract.nodes.count),
  ];
  const nodeCount = addMissingNodes(
    lines,
    segments,
    extract.nodes.count + squares.length
  );
  const network = buildNetwork(
    splitIntoEdges(nameSidewalks(lines, roads), extract, nodeCount),
    extract.nodes
  );

  const { edges } = network;
  labelComponents(edges);
  markRoadSides(edges, roads);
  markStreetTracks(edges, roads);
  addLandmarks(edges, extract, segments);
  return network;
}
