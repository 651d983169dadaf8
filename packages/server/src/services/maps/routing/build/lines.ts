// Selects the lines that matter to a walker from an extract, and cuts them up.
import type { LonLat } from '@noonward/shared';
import { getLonLats } from '../../osm/geometry';
import type { OsmExtract, OsmNodes, Tags } from '../../osm/types';
import { isTrack, type WayFacts } from '../facts';
import { isSolidBarrier } from '../tags/nodes';
import { NO_TAGS } from '../tags/values';
import { isLinearHighway, parseHighway, parseObstacle } from '../tags/ways';

/** A way, or part of one. */
export interface Line {
  tags: Tags;
  facts: WayFacts;
  nodeIndexes: number[];
  points: LonLat[];
}

const WALL_FACTS: WayFacts = {
  kind: 'wall',
  name: null,
  access: 'none',
  level: 'ground',
};
const BUILDING_FACTS: WayFacts = { ...WALL_FACTS, kind: 'building' };

export function getNodeTags(nodes: OsmNodes, nodeIndex: number): Tags {
  return nodes.tagsByIndex.get(nodeIndex) ?? NO_TAGS;
}

/** Highways and tracks meet at junctions; water and walls only block straight legs. */
export function isNetworkLine({ tags, facts }: Line): boolean {
  return tags.highway !== undefined || isTrack(facts);
}

/**
 * The leg to a door must not pass through a fence or through the door's own
 * building.
 */
function parseWall(
  nodes: OsmNodes,
  tags: Tags,
  nodeIndexes: number[]
): WayFacts | null {
  const hasDoor =
    tags.building &&
    nodeIndexes.some(index => getNodeTags(nodes, index).entrance);
  if (hasDoor) return BUILDING_FACTS;
  return isSolidBarrier(tags) ? WALL_FACTS : null;
}

export function selectLines({
  nodes,
  ways,
  multipolygons,
}: OsmExtract): Line[] {
  const lines: Line[] = [];
  function addObstacle(tags: Tags, nodeIndexes: number[]): void {
    const facts = parseObstacle(tags) ?? parseWall(nodes, tags, nodeIndexes);
    if (facts) {
      lines.push({
        tags,
        facts,
        nodeIndexes: [...nodeIndexes],
        points: getLonLats(nodes, nodeIndexes),
      });
    }
  }

  for (const { tags, nodeIndexes } of ways) {
    if (isLinearHighway(tags)) {
      const points = getLonLats(nodes, nodeIndexes);
      lines.push({
        tags,
        facts: parseHighway(tags, points),
        nodeIndexes: [...nodeIndexes],
        points,
      });
    } else addObstacle(tags, nodeIndexes);
  }
  for (const { tags, outerRings, innerRings } of multipolygons) {
    for (const ring of [...outerRings, ...innerRings]) addObstacle(tags, ring);
  }
  return lines;
}

/** Both indexes are inclusive. */
export function sliceLine(
  line: Line,
  firstIndex: number,
  lastIndex: number
): Line {
  return {
    tags: line.tags,
    facts: line.facts,
    nodeIndexes: line.nodeIndexes.slice(firstIndex, lastIndex + 1),
    points: line.points.slice(firstIndex, lastIndex + 1),
  };
}

export function splitLine(
  line: Line,
  isSplitVertex: (vertexIndex: number) => boolean
): Line[] {
  const parts: Line[] = [];
  const lastIndex = line.points.length - 1;
  let firstIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    if (index < lastIndex && !isSplitVertex(index)) continue;
    parts.push(sliceLine(line, firstIndex, index));
    firstIndex = index;
  }
  return parts;
}
