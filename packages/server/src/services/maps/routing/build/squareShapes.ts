// Selects an extract's pedestrian areas, as rings of nodes.
import type { LonLat } from '@noonward/shared';
import { getBounds, isInsideRings } from '../../geometry';
import { getLonLats, isClosedRing } from '../../osm/geometry';
import type { OsmExtract, OsmNodes, Tags } from '../../osm/types';
import { createSpatialIndex } from '../../spatialIndex';
import type { WayFacts } from '../facts';
import { parseSquare } from '../tags/ways';

export interface Square {
  tags: Tags;
  facts: WayFacts;
  rings: Waypoint[][];
}

export interface Waypoint {
  nodeIndex: number;
  point: LonLat;
}

function toWaypoints(nodes: OsmNodes, ring: number[]): Waypoint[] {
  return getLonLats(nodes, ring).map((point, index) => ({
    nodeIndex: ring[index],
    point,
  }));
}

export function getOutlines({ rings }: Square): LonLat[][] {
  return rings.map(ring => ring.map(({ point }) => point));
}

function listMappedSquares({
  nodes,
  ways,
  multipolygons,
}: OsmExtract): Square[] {
  const areas = [
    ...ways
      .filter(({ tags }) => tags.area === 'yes')
      .map(({ tags, nodeIndexes }) => ({ tags, rings: [nodeIndexes] })),
    ...multipolygons.map(({ tags, outerRings, innerRings }) => ({
      tags,
      rings: [...outerRings, ...innerRings],
    })),
  ];
  return areas.flatMap(({ tags, rings }) => {
    const facts = parseSquare(tags);
    if (!facts || rings.length === 0 || !rings.every(isClosedRing)) return [];
    return { tags, facts, rings: rings.map(ring => toWaypoints(nodes, ring)) };
  });
}

/**
 * A building that stands wholly in a square is a hole in it, even if not mapped
 * as one.
 */
function addBuildingHoles(
  squares: Square[],
  { nodes, ways }: OsmExtract
): void {
  const search = createSpatialIndex(squares, square =>
    getBounds(getOutlines(square).flat())
  );
  for (const { tags, nodeIndexes } of ways) {
    if (!tags.building || tags.building === 'roof') continue;
    const points = getLonLats(nodes, nodeIndexes);
    for (const square of search(getBounds([points[0]]))) {
      const outlines = getOutlines(square);
      if (
        isClosedRing(nodeIndexes) &&
        points.every(point => isInsideRings(point, outlines))
      ) {
        square.rings.push(toWaypoints(nodes, nodeIndexes));
      }
    }
  }
}

export function selectSquares(extract: OsmExtract): Square[] {
  const squares = listMappedSquares(extract);
  addBuildingHoles(squares, extract);
  return squares;
}
