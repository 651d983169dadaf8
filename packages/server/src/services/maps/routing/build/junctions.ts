// Divides each junction into corners: the sectors between the roads and tracks
// that meet there. A walker changes corner only by a crossing.
import type { LonLat } from '@noonward/shared';
import type { OsmNodes, Tags } from '../../osm/types';
import { isCarriageway, isTrack } from '../facts';
import { measureStartBearingDeg } from '../../geometry';
import { parseControl } from '../tags/crossings';
import { isBlockedNode } from '../tags/nodes';
import { getTileKey } from '../tiles/grid';
import { getNodeTags, isNetworkLine, type Line } from './lines';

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
  edge: Line;
  junction: Junction;
  /** True at the edge's last node, where the arm points against the node order. */
  isReversed: boolean;
  bearingDeg: number;
  leftCorner: number;
  rightCorner: number;
}

export interface Network {
  nodes: OsmNodes;
  junctions: Junction[];
  armsByEdge: Map<Line, [start: Arm, end: Arm]>;
}

/** Returns the edge's nodes or points in the order that the arm passes them. */
export function orientAlongArm<Item>(arm: Arm, items: Item[]): Item[] {
  return arm.isReversed ? items.toReversed() : items;
}

/** Returns the arm at the other end of the same edge. */
export function getFarArm({ armsByEdge }: Network, arm: Arm): Arm {
  return armsByEdge.get(arm.edge)?.[arm.isReversed ? 0 : 1] ?? arm;
}

function getNextNode({ edge: { nodeIndexes }, isReversed }: Arm): number {
  return nodeIndexes[isReversed ? nodeIndexes.length - 2 : 1];
}

/** True when two ways are drawn on the same nodes, as with tram tracks in a street. */
export function areOverlaid(first: Arm, second: Arm): boolean {
  return first !== second && getNextNode(first) === getNextNode(second);
}

function selectDividers({ tags, arms }: Junction): Arm[] {
  const highways = arms.filter(arm => !isTrack(arm.edge.facts));
  const dividers = arms.filter(arm =>
    isTrack(arm.edge.facts)
      ? !highways.some(highway => areOverlaid(arm, highway))
      : isCarriageway(arm.edge.facts)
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
    if (junction.dividers.includes(arm))
      sector = (sector + 1) % junction.cornerCount;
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
  if (dividers.length === 0 || tags.crossing === 'no') return false;
  return (
    parseControl(tags) !== null ||
    !dividers.some(({ edge }) => edge.facts.road?.roadClass === 'motorway')
  );
}

export function buildNetwork(edges: Line[], nodes: OsmNodes): Network {
  const junctionsByNode = new Map<number, Junction>();
  function addArm(edge: Line, isReversed: boolean): Arm {
    const points = isReversed ? edge.points.toReversed() : edge.points;
    const nodeIndex = edge.nodeIndexes[isReversed ? points.length - 1 : 0];
    const junction = junctionsByNode.get(nodeIndex) ?? {
      tags: getNodeTags(nodes, nodeIndex),
      point: points[0],
      tileKey: getTileKey(points[0]),
      arms: [],
      dividers: [],
      firstCorner: 0,
      cornerCount: 0,
    };
    junctionsByNode.set(nodeIndex, junction);
    const arm = {
      edge,
      junction,
      isReversed,
      bearingDeg: measureStartBearingDeg(points),
      leftCorner: 0,
      rightCorner: 0,
    };
    junction.arms.push(arm);
    return arm;
  }

  const armsByEdge: Network['armsByEdge'] = new Map();
  for (const edge of edges.filter(isNetworkLine)) {
    armsByEdge.set(edge, [addArm(edge, false), addArm(edge, true)]);
  }
  // In order of latitude, corners that a search visits together are near in memory.
  const junctions = [...junctionsByNode.values()].sort(
    (first, second) => first.point[1] - second.point[1]
  );
  numberCorners(junctions);
  return { nodes, junctions, armsByEdge };
}
