// Divides each junction into corners: the sectors between the roads and tracks
// that meet there. A walker changes corner only by a crossing.
import type { LonLat } from '@noonward/shared';
import { measureLengthM, measureStartBearingDeg } from '../../geometry';
import type { OsmNodes, Tags } from '../../osm/types';
import { isCarriageway, isTrack } from '../facts';
import { forbidsCrossing, parseControl } from '../tags/crossings';
import { isBlockedNode } from '../tags/nodes';
import { isDriveway } from '../tags/roads';
import { getTileKey } from '../tiles/grid';
import { getNodeTags, isNetworkLine, type Line } from './lines';

/** A crossing this far up an arm serves a junction of streets. */
export const STREET_JUNCTION_REACH_M = 25;

export interface Junction {
  tags: Tags;
  point: LonLat;
  tileKey: number;
  /** In clockwise order. */
  arms: Arm[];
  /** The arms between its corners, in clockwise order; empty when it has one corner. */
  dividers: Arm[];
  /** Its corners are numbered consecutively within the tile. */
  firstCorner: number;
  cornerCount: number;
}

/** One end of an edge, looking out from the junction. */
export interface Arm {
  edge: NetworkEdge;
  junction: Junction;
  /** True at the edge's last node, where the arm points against the node order. */
  isReversed: boolean;
  bearingDeg: number;
  leftCorner: number;
  rightCorner: number;
}

/** A line with no junction between its ends. */
export interface NetworkEdge extends Line {
  /** The index in the graph's list of edges. */
  id: number;
  lengthM: number;
  /** The arm at its first node, then the one at its last. Empty for water and walls. */
  arms: Arm[];
  /** 0 for an edge that cannot be walked. */
  component: number;
}

export interface Network {
  nodes: OsmNodes;
  junctions: Junction[];
  edges: NetworkEdge[];
}

/** Returns the edge's nodes or points in the order that the arm passes them. */
export function orientAlongArm<Item>(arm: Arm, items: Item[]): Item[] {
  return arm.isReversed ? items.toReversed() : items;
}

/** Returns the arm at the other end of the same edge. */
export function getFarArm({ edge, isReversed }: Arm): Arm {
  return edge.arms[isReversed ? 0 : 1];
}

function getNextNode({ edge: { nodeIndexes }, isReversed }: Arm): number {
  return nodeIndexes[isReversed ? nodeIndexes.length - 2 : 1];
}

/** True when two ways are drawn on the same nodes, as with tram tracks in a street. */
function areOverlaid(first: Arm, second: Arm): boolean {
  return first !== second && getNextNode(first) === getNextNode(second);
}

/** A driveway counts only if it has a name, tram tracks or a crossing mapped near its mouth. */
function isNotableServiceRoad(arm: Arm): boolean {
  const { tags, facts, lengthM } = arm.edge;
  if (facts.kind !== 'serviceRoad') return false;
  return (
    !isDriveway(tags) ||
    facts.name !== null ||
    facts.road?.hasTramTracks === true ||
    (lengthM <= STREET_JUNCTION_REACH_M &&
      isServiceRoadCrossing(getFarArm(arm).junction))
  );
}

export function isServiceRoadCrossing({ tags, arms }: Junction): boolean {
  return (
    parseControl(tags) !== null &&
    !arms.some(({ edge }) => isCarriageway(edge.facts))
  );
}

function selectDividers({ tags, arms }: Junction): Arm[] {
  const dividers = arms.filter(arm =>
    isTrack(arm.edge.facts)
      ? !arms.some(
          other => !isTrack(other.edge.facts) && areOverlaid(arm, other)
        )
      : isCarriageway(arm.edge.facts) || isNotableServiceRoad(arm)
  );
  if (dividers.length > 1) return dividers;
  // A driveway counts only where a crossing is mapped over it.
  const roads = arms.filter(arm => arm.edge.facts.road);
  return roads.length > 1 && parseControl(tags) ? roads : [];
}

/** A locked gate gives each arm its own corner, so that nothing connects. */
function isolateArms(junction: Junction): void {
  junction.cornerCount = junction.arms.length;
  junction.arms.forEach((arm, index) => {
    arm.leftCorner = arm.rightCorner = junction.firstCorner + index;
  });
}

function divideIntoCorners(junction: Junction): void {
  junction.dividers = selectDividers(junction);
  junction.cornerCount = Math.max(1, junction.dividers.length);
  let sector = 0;
  for (const arm of junction.arms) {
    arm.leftCorner = junction.firstCorner + sector;
    if (junction.dividers.includes(arm)) {
      sector = (sector + 1) % junction.cornerCount;
    }
    arm.rightCorner = junction.firstCorner + sector;
  }
}

function numberCorners(junctions: Junction[]): void {
  const cornerCountsByTile = new Map<number, number>();
  for (const junction of junctions) {
    junction.firstCorner = cornerCountsByTile.get(junction.tileKey) ?? 0;
    junction.arms.sort((first, second) => first.bearingDeg - second.bearingDeg);
    if (isBlockedNode(junction.tags)) isolateArms(junction);
    else divideIntoCorners(junction);
    cornerCountsByTile.set(
      junction.tileKey,
      junction.firstCorner + junction.cornerCount
    );
  }
}

/** False where the map forbids crossing, and on a motorway with no mapped crossing. */
export function isCrossable({ tags, dividers }: Junction): boolean {
  if (dividers.length === 0 || forbidsCrossing(tags)) return false;
  return (
    !dividers.some(({ edge }) => edge.facts.road?.roadClass === 'motorway') ||
    parseControl(tags) !== null
  );
}

function createJunction(tags: Tags, point: LonLat): Junction {
  return {
    tags,
    point,
    tileKey: getTileKey(point),
    arms: [],
    dividers: [],
    firstCorner: 0,
    cornerCount: 0,
  };
}

export function buildNetwork(lines: Line[], nodes: OsmNodes): Network {
  const junctionsByNode = new Array<Junction | undefined>(nodes.count);
  const junctions: Junction[] = [];
  function addArm(edge: NetworkEdge, isReversed: boolean): Arm {
    const points = isReversed ? edge.points.toReversed() : edge.points;
    const nodeIndex = edge.nodeIndexes[isReversed ? points.length - 1 : 0];
    let junction = junctionsByNode[nodeIndex];
    if (!junction) {
      junction = createJunction(getNodeTags(nodes, nodeIndex), points[0]);
      junctionsByNode[nodeIndex] = junction;
      junctions.push(junction);
    }
    const arm = {
      edge,
      junction,
      isReversed,
      bearingDeg: measureStartBearingDeg(points),
      leftCorner: 0,
      rightCorner: 0,
    };
    // Unlike push, concat reserves no spare slots.
    junction.arms = junction.arms.concat(arm);
    return arm;
  }

  const edges = lines.map(({ tags, facts, nodeIndexes, points }, id) => {
    const edge: NetworkEdge = {
      tags,
      facts,
      nodeIndexes,
      points,
      id,
      lengthM: measureLengthM(points),
      arms: [],
      component: 0,
    };
    if (isNetworkLine(edge)) {
      edge.arms = [addArm(edge, false), addArm(edge, true)];
    }
    return edge;
  });
  numberCorners(junctions);
  return { nodes, junctions, edges };
}
