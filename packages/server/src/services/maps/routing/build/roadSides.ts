// Finds, from geometry, the sides of roads that should not be walked: beside a
// separately mapped sidewalk, along a central reservation or inside a roundabout.
import {
  getAngleBetween,
  getTurnAngle,
  measureBearingDeg,
  measureDistanceM,
  type Side,
} from '@noonward/shared';
import { getBounds, measureLengthM, sampleSegment } from '../../geometry';
import { appendToMultimap } from '../../multimap';
import {
  getOppositeSide,
  isCarriageway,
  orientSide,
  SIDES,
  type Sidewalk,
} from '../facts';
import { isRoundabout } from '../tags/roads';
import { isTaggedSidewalk } from '../tags/ways';
import type { NetworkEdge } from './junctions';
import type { Line } from './lines';
import {
  findParallelNeighbours,
  indexSegments,
  listSegments,
  type Neighbour,
  type Segment,
  type SegmentIndex,
} from './segments';
import { isSameStorey, SAMPLE_SPACING_M, SIDEWALK_RADIUS_M } from './sidewalks';

const MIN_FLANKED_SHARE = 0.6;

/** Sidewalks stop short of a junction's centre by up to this much. */
const MAX_JUNCTION_STUB_M = 20;

function setSidewalk(edge: Line, side: Side, sidewalk: Sidewalk): void {
  const { road } = edge.facts;
  if (!road || road.sidewalks[side] === sidewalk) return;
  edge.facts = {
    ...edge.facts,
    road: { ...road, sidewalks: { ...road.sidewalks, [side]: sidewalk } },
  };
}

function setUnknownSidewalk(edge: Line, side: Side, sidewalk: Sidewalk): void {
  if (edge.facts.road?.sidewalks[side] === 'unknown') {
    setSidewalk(edge, side, sidewalk);
  }
}

function hasUnknownSidewalk({ facts: { road } }: Line): boolean {
  return SIDES.some(side => road?.sidewalks[side] === 'unknown');
}

function findNearbySegments(
  edge: Line,
  search: SegmentIndex,
  accepts: (line: Line) => boolean
): Segment[] {
  return search(getBounds(edge.points, SIDEWALK_RADIUS_M)).filter(
    ({ line }) => isSameStorey(line.facts, edge.facts) && accepts(line)
  );
}

/**
 * Returns the sides of `edge` that have an accepted neighbour for most of its
 * length.
 */
function findFlankedSides(
  edge: Line,
  candidates: Segment[],
  accepts: (neighbour: Neighbour, headingDeg: number) => boolean = () => true
): Side[] {
  if (candidates.length === 0) return [];
  const flankedM = { left: 0, right: 0 };
  for (const { start, end } of listSegments(edge)) {
    const headingDeg = measureBearingDeg(start, end);
    const samples = sampleSegment(start, end, SAMPLE_SPACING_M);
    const sampleLengthM = measureDistanceM(start, end) / samples.length;
    for (const point of samples) {
      const sides = findParallelNeighbours(
        candidates,
        point,
        headingDeg,
        SIDEWALK_RADIUS_M
      )
        .filter(neighbour => accepts(neighbour, headingDeg))
        .map(neighbour => neighbour.side);
      for (const side of SIDES) {
        if (sides.includes(side)) flankedM[side] += sampleLengthM;
      }
    }
  }
  const lengthM = measureLengthM(edge.points);
  return SIDES.filter(side => flankedM[side] > lengthM * MIN_FLANKED_SHARE);
}

/** True when the sidewalk's road lies towards the edge, not beyond it. */
function facesEdge(
  { line, side, bearingDeg }: Neighbour,
  headingDeg: number
): boolean {
  const isOpposed = getAngleBetween(bearingDeg, headingDeg) > 90;
  return line.facts.roadSide === orientSide(getOppositeSide(side), isOpposed);
}

function findSidewalkSides(edge: Line, sidewalks: SegmentIndex): Side[] {
  const candidates = findNearbySegments(
    edge,
    sidewalks,
    ({ tags, facts }) =>
      tags.name !== undefined || facts.name === edge.facts.name
  );
  return findFlankedSides(edge, candidates, facesEdge);
}

function findInsideOfCurve({ points }: Line): Side[] {
  if (points.length < 3) return [];
  const angleDeg = getTurnAngle(
    measureBearingDeg(points[0], points[1]),
    measureBearingDeg(points[1], points[2])
  );
  return [angleDeg < 0 ? 'left' : 'right'];
}

function findMedianSides(edge: Line, roads: SegmentIndex): Side[] {
  const { name, road } = edge.facts;
  if (isRoundabout(edge.tags)) return findInsideOfCurve(edge);
  if (!road?.isOneWay || !name) return [];
  return findFlankedSides(
    edge,
    findNearbySegments(
      edge,
      roads,
      ({ tags, facts }) => facts.name === name && tags !== edge.tags
    )
  );
}

function hasSeparateSidewalks({ facts: { road } }: Line): boolean {
  const sidewalks = SIDES.map(side => road?.sidewalks[side]);
  return (
    sidewalks.includes('separate') &&
    !sidewalks.includes('yes') &&
    !sidewalks.includes('unknown')
  );
}

function getEndNodes({ nodeIndexes }: Line): number[] {
  return [nodeIndexes[0], nodeIndexes[nodeIndexes.length - 1]];
}

/** Marks the short edges between a street's last crossing and the junction's centre. */
function markJunctionStubs(roadEdges: Line[]): void {
  const namesByNode = new Map<number, (string | null)[]>();
  for (const edge of roadEdges.filter(hasSeparateSidewalks)) {
    for (const nodeIndex of getEndNodes(edge)) {
      appendToMultimap(namesByNode, nodeIndex, edge.facts.name);
    }
  }
  for (const edge of roadEdges.filter(hasUnknownSidewalk)) {
    const continuesStreet = getEndNodes(edge).some(nodeIndex =>
      namesByNode.get(nodeIndex)?.includes(edge.facts.name)
    );
    if (!continuesStreet || measureLengthM(edge.points) > MAX_JUNCTION_STUB_M) {
      continue;
    }
    for (const side of SIDES) setUnknownSidewalk(edge, side, 'separate');
  }
}

/** Replaces the facts of the affected `edges`. */
export function markRoadSides(edges: NetworkEdge[], roads: SegmentIndex): void {
  const roadEdges = edges.filter(
    ({ facts }) => isCarriageway(facts) && facts.access !== 'none'
  );
  const roadComponents = new Set(roadEdges.map(edge => edge.component));
  /** A sidewalk that is joined to no road cannot stand in for that side of one. */
  function replacesRoadSide({ tags, component }: NetworkEdge): boolean {
    return isTaggedSidewalk(tags) && roadComponents.has(component);
  }
  const roadsideEdges = edges.filter(({ facts }) => facts.roadSide);
  const sidewalks = indexSegments(roadsideEdges.filter(replacesRoadSide));
  const paths = indexSegments(
    roadsideEdges.filter(edge => !replacesRoadSide(edge))
  );
  for (const edge of roadEdges) {
    for (const side of findSidewalkSides(edge, sidewalks)) {
      setSidewalk(edge, side, 'separate');
    }
    if (!hasUnknownSidewalk(edge)) continue;
    for (const side of findMedianSides(edge, roads)) {
      setUnknownSidewalk(edge, side, 'median');
    }
    for (const side of findSidewalkSides(edge, paths)) {
      setUnknownSidewalk(edge, side, 'path');
    }
  }
  markJunctionStubs(roadEdges);
}
