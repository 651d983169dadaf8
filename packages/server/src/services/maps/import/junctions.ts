// Finds where streets really join: at a shared node, or through an unnamed
// roundabout or a short slip road.
import {
  getAngleBetween,
  getBearingDeg,
  getDistanceM,
  type LonLat,
  type Point,
} from '@noonward/shared';
import { intersectsLine } from '../geometry';
import { appendToMultimap } from '../multimap';
import { countNodeUses, getNodePoint } from '../osm/geometry';
import type { OsmNodes } from '../osm/types';
import { isMotorway, isRoad, type Highway, type Street } from './streets';

/** Up to this angle, a street that starts where another ends continues it. */
const MAX_CONTINUATION_ANGLE_DEG = 25;

/** A longer slip road leads to another street rather than joining it. */
const MAX_SLIP_ROAD_SPAN_M = 60;

const SLIP_ROAD_PATTERN = /^(trunk|primary|secondary|tertiary)_link$/;

export interface Junction {
  street: Street;
  crossStreet: Street;
  position: Point;
}

/** One direction in which a way leaves a node. */
interface Arm {
  way: Highway;
  nextNodeIndex: number;
}

type ArmsByNode = Map<number, Arm[]>;

function isUnnamedRoundabout({ street, tags }: Highway): boolean {
  return (
    !street && (tags.junction === 'roundabout' || tags.junction === 'circular')
  );
}

function isGradeSeparated({
  tags: { bridge = 'no', tunnel = 'no' },
}: Highway): boolean {
  return bridge !== 'no' || tunnel !== 'no';
}

function isUnnamedSlipRoad(way: Highway): boolean {
  return (
    !way.street &&
    SLIP_ROAD_PATTERN.test(way.tags.highway ?? '') &&
    !isGradeSeparated(way)
  );
}

/** Omits the many nodes that only one street's way uses. */
function indexArms(nodes: OsmNodes, highways: Highway[]): ArmsByNode {
  const ways = highways.filter(
    way => way.street || isUnnamedRoundabout(way) || isUnnamedSlipRoad(way)
  );
  const useCounts = countNodeUses(
    ways.flatMap(way => way.outline),
    nodes.count
  );
  const armsByNode: ArmsByNode = new Map();
  function addArm(
    way: Highway,
    nodeIndex: number,
    nextNodeIndex: number
  ): void {
    if (useCounts[nodeIndex] > 1 || !way.street) {
      appendToMultimap(armsByNode, nodeIndex, { way, nextNodeIndex });
    }
  }
  for (const way of ways) {
    for (const line of way.outline) {
      for (let index = 1; index < line.length; index++) {
        addArm(way, line[index - 1], line[index]);
        addArm(way, line[index], line[index - 1]);
      }
    }
  }
  return armsByNode;
}

function isCrossArm({ way }: Arm, street: Street): boolean {
  return (
    way.street !== null &&
    way.street !== street &&
    isRoad(way.tags) &&
    !isMotorway(way.tags)
  );
}

/** Returns the street that meets `street` most squarely at the node. A mere change of name does not count. */
function findCrossStreet(
  nodes: OsmNodes,
  nodeIndex: number,
  arms: Arm[],
  street: Street
): Street | null {
  const crossArms = arms.filter(arm => isCrossArm(arm, street));
  if (crossArms.length === 0) return null;
  const getArmBearing = (arm: Arm): number =>
    getBearingDeg(
      getNodePoint(nodes, nodeIndex),
      getNodePoint(nodes, arm.nextNodeIndex)
    );
  const ownArms = arms.filter(arm => arm.way.street === street);
  const aheadDeg = getArmBearing(ownArms[0]) + 180;
  const angledArms = crossArms.map(arm => ({
    arm,
    angleDeg: getAngleBetween(aheadDeg, getArmBearing(arm)),
  }));
  const turningArms = angledArms.filter(
    ({ angleDeg }) =>
      ownArms.length > 1 || angleDeg > MAX_CONTINUATION_ANGLE_DEG
  );
  // Two streets that both continue ahead are a fork.
  const isFork =
    turningArms.length === 0 &&
    crossArms.some(arm => arm.way.street !== crossArms[0].way.street);
  const candidates = (isFork ? angledArms : turningArms).sort(
    (first, second) =>
      Math.abs(first.angleDeg - 90) - Math.abs(second.angleDeg - 90)
  );
  return candidates.at(0)?.arm.way.street ?? null;
}

/** Searches breadth-first from the node, along the arms that pass `isConnector`, for another street. */
function findConnectedStreet(
  armsByNode: ArmsByNode,
  startNodeIndex: number,
  street: Street,
  isConnector: (arm: Arm) => boolean
): Street | null {
  const reachedNodes = new Set([startNodeIndex]);
  for (const nodeIndex of reachedNodes) {
    for (const arm of armsByNode.get(nodeIndex) ?? []) {
      if (isConnector(arm)) reachedNodes.add(arm.nextNodeIndex);
      else if (nodeIndex !== startNodeIndex && isCrossArm(arm, street))
        return arm.way.street;
    }
  }
  return null;
}

/** Returns whether a bridge or a tunnel of `street` crosses `otherStreet`. */
function crossesOnOtherLevel(street: Street, otherStreet: Street): boolean {
  const listLines = (ways: Highway[]): LonLat[][] =>
    ways.flatMap(way => way.shape.lines);
  return listLines(street.ways.filter(isGradeSeparated)).some(line =>
    listLines(otherStreet.ways).some(otherLine =>
      line
        .slice(1)
        .some((end, index) => intersectsLine(line[index], end, otherLine))
    )
  );
}

/** Follows the slip roads from the node to the next street, unless that one passes over or under `street`. */
function findSlipRoadStreet(
  nodes: OsmNodes,
  armsByNode: ArmsByNode,
  startNodeIndex: number,
  street: Street
): Street | null {
  const start = getNodePoint(nodes, startNodeIndex);
  const crossStreet = findConnectedStreet(
    armsByNode,
    startNodeIndex,
    street,
    ({ way, nextNodeIndex }) =>
      isUnnamedSlipRoad(way) &&
      getDistanceM(start, getNodePoint(nodes, nextNodeIndex)) <=
        MAX_SLIP_ROAD_SPAN_M
  );
  if (!crossStreet) return null;
  const isInterchange =
    crossesOnOtherLevel(street, crossStreet) ||
    crossesOnOtherLevel(crossStreet, street);
  return isInterchange ? null : crossStreet;
}

function getPairKey({ street, crossStreet }: Junction): string {
  return `${street.id},${crossStreet.id}`;
}

export function* findJunctions(
  nodes: OsmNodes,
  highways: Highway[]
): Generator<Junction> {
  const armsByNode = indexArms(nodes, highways);
  const joinedPairKeys = new Set<string>();
  const slipRoadJunctions: Junction[] = [];
  for (const [nodeIndex, arms] of armsByNode) {
    if (arms.every(arm => arm.way.street === arms[0].way.street)) continue;
    const position = getNodePoint(nodes, nodeIndex);
    for (const street of new Set(arms.map(arm => arm.way.street))) {
      if (!street) continue;
      const directStreet =
        findCrossStreet(nodes, nodeIndex, arms, street) ??
        findConnectedStreet(armsByNode, nodeIndex, street, arm =>
          isUnnamedRoundabout(arm.way)
        );
      const crossStreet =
        directStreet ??
        findSlipRoadStreet(nodes, armsByNode, nodeIndex, street);
      if (!crossStreet) continue;
      const junction = { street, crossStreet, position };
      if (directStreet) {
        joinedPairKeys.add(getPairKey(junction));
        yield junction;
      } else slipRoadJunctions.push(junction);
    }
  }
  // A slip road that only cuts the corner of a junction would make it seem nearer.
  yield* slipRoadJunctions.filter(
    junction => !joinedPairKeys.has(getPairKey(junction))
  );
}
