// Adds a node where a path is drawn over a road, or any way over a track, at the
// same level without sharing one. The crossing would otherwise go unannounced.
import {
  interpolatePoint,
  measureDistanceM,
  type LonLat,
} from '@noonward/shared';
import { findIntersection, isSamePoint } from '../../geometry';
import { appendToMultimap } from '../../multimap';
import { isCarriageway, isTrack } from '../facts';
import { parseLayer } from '../tags/values';
import type { Line } from './lines';
import {
  findIntersectedSegments,
  indexSegments,
  listSegments,
  type Segment,
  type SegmentIndex,
} from './segments';

/** A path that overshoots a centreline by less than this only ends at the road. */
const MIN_OVERSHOOT_M = 0.1;
const SAME_POINT_M = 0.001;

interface Insertion {
  segment: Segment;
  nodeIndex: number;
  point: LonLat;
}

function isWalkedOnGround({ facts }: Line): boolean {
  const isOutdoorsOnLevel =
    facts.level === 'ground' &&
    facts.kind !== 'corridor' &&
    facts.kind !== 'stairs';
  return isOutdoorsOnLevel && facts.access !== 'none';
}

function isCrossedAtGrade(way: Line, other: Line): boolean {
  const isHazard = isTrack(other.facts) || isCarriageway(other.facts);
  return (
    isHazard &&
    other.facts.level === 'ground' &&
    parseLayer(other.tags) === parseLayer(way.tags)
  );
}

function getNodeIndexes({ line, vertexIndex }: Segment): number[] {
  return line.nodeIndexes.slice(vertexIndex, vertexIndex + 2);
}

function isAtLineEnd(point: LonLat, { points }: Line): boolean {
  return [points[0], points[points.length - 1]].some(
    end => measureDistanceM(point, end) < MIN_OVERSHOOT_M
  );
}

function findCrossingPoint(segment: Segment, other: Segment): LonLat | null {
  const otherNodes = getNodeIndexes(other);
  if (getNodeIndexes(segment).some(node => otherNodes.includes(node))) {
    return null;
  }
  const { line, start, end } = segment;
  const point = interpolatePoint(
    start,
    end,
    findIntersection(start, end, other.start, other.end) ?? 0
  );
  if (isAtLineEnd(point, line)) return null;
  // Rounding noise would give a segment of almost no length an arbitrary bearing.
  const vertex = [start, end, other.start, other.end].find(
    candidate => measureDistanceM(point, candidate) < SAME_POINT_M
  );
  return vertex ?? point;
}

function insertNodes(line: Line, insertions: Insertion[]): void {
  // Last first, so that each splice leaves the earlier indexes valid.
  insertions.sort(
    (first, second) =>
      second.segment.vertexIndex - first.segment.vertexIndex ||
      measureDistanceM(second.segment.start, second.point) -
        measureDistanceM(first.segment.start, first.point)
  );
  for (const { segment, nodeIndex, point } of insertions) {
    line.nodeIndexes.splice(segment.vertexIndex + 1, 0, nodeIndex);
    line.points.splice(segment.vertexIndex + 1, 0, point);
  }
}

/**
 * Edits `lines` in place, numbering new nodes from `nodeCount`. Returns the new
 * node count.
 */
export function addMissingNodes(
  lines: Line[],
  segments: SegmentIndex,
  nodeCount: number
): number {
  const insertionsByLine = new Map<Line, Insertion[]>();
  const tracks = indexSegments(lines.filter(({ facts }) => isTrack(facts)));
  let nodeIndex = nodeCount;
  for (const line of lines.filter(isWalkedOnGround)) {
    // A road needs a node only at tracks, and their own index is far smaller.
    const search = isCarriageway(line.facts) ? tracks : segments;
    for (const segment of listSegments(line)) {
      for (const other of findIntersectedSegments(
        search,
        segment.start,
        segment.end
      )) {
        const point =
          isCrossedAtGrade(line, other.line) &&
          findCrossingPoint(segment, other);
        if (!point) continue;
        // Both segments at a vertex intersect a line that passes through it.
        const isRepeated = insertionsByLine
          .get(line)
          ?.some(insertion => isSamePoint(insertion.point, point));
        if (isRepeated) continue;
        appendToMultimap(insertionsByLine, line, { segment, nodeIndex, point });
        appendToMultimap(insertionsByLine, other.line, {
          segment: other,
          nodeIndex,
          point,
        });
        nodeIndex++;
      }
    }
  }
  for (const [line, insertions] of insertionsByLine) {
    insertNodes(line, insertions);
  }
  return nodeIndex;
}
