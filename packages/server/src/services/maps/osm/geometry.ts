// Operations on lines that are given as an extract's node indexes.
import type { LonLat, Point } from '@noonward/shared';
import type { OsmNodes } from './types';

export function getNodePoint(nodes: OsmNodes, nodeIndex: number): Point {
  return { lat: nodes.lats[nodeIndex], lon: nodes.lons[nodeIndex] };
}

export function getLonLats(nodes: OsmNodes, nodeIndexes: number[]): LonLat[] {
  return nodeIndexes.map(index => [nodes.lons[index], nodes.lats[index]]);
}

export function isClosedRing(nodeIndexes: number[]): boolean {
  const { length } = nodeIndexes;
  return length > 3 && nodeIndexes[0] === nodeIndexes[length - 1];
}

/** Returns how often each node occurs in `lines`, up to 255. */
export function countNodeUses(
  lines: Iterable<number>[],
  nodeCount: number
): Uint8ClampedArray {
  const useCounts = new Uint8ClampedArray(nodeCount);
  for (const line of lines) {
    for (const nodeIndex of line) useCounts[nodeIndex]++;
  }
  return useCounts;
}
