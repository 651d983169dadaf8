// Finds where streets really join: at a shared node, or through an unnamed roundabout.
import { getAngleBetween, getBearingDeg, type Point } from '@noonward/shared';
import { appendToMultimap } from '../multimap';
import { countNodeUses, getNodePoint } from '../osm/geometry';
import type { OsmNodes } from '../osm/types';
import { isMotorway, isRoad, type Highway, type Street } from './streets';

/** Up to this angle, a street that starts where another ends continues it. */
const MAX_CONTINUATION_ANGLE_DEG = 25;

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

/** Omits the many nodes that only one street's way uses. */
function indexArms(nodes: OsmNodes, highways: Highway[]): ArmsByNode {
  const ways = highways.filter(way => way.street || isUnnamedRoundabout(way));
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
    if (useCounts[nodeIndex] > 1 || isUnnamedRoundabout(way)) {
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
  const candidates = crossArms
    .map(arm => ({
      arm,
      angleDeg: getAngleBetween(aheadDeg, getArmBearing(arm)),
    }))
    .filter(
      ({ angleDeg }) =>
        ownArms.length > 1 || angleDeg > MAX_CONTINUATION_ANGLE_DEG
    )
    .sort(
      (first, second) =>
        Math.abs(first.angleDeg - 90) - Math.abs(second.angleDeg - 90)
    );
  return candidates.at(0)?.arm.way.street ?? null;
}

/** Searches around the roundabout, both ways from the node, for the next street that joins it. */
function findRoundaboutStreet(
  armsByNode: ArmsByNode,
  startNodeIndex: number,
  street: Street
): Street | null {
  const reachedNodes = new Set([startNodeIndex]);
  for (const nodeIndex of reachedNodes) {
    for (const arm of armsByNode.get(nodeIndex) ?? []) {
      if (isUnnamedRoundabout(arm.way)) reachedNodes.add(arm.nextNodeIndex);
      else if (nodeIndex !== startNodeIndex && isCrossArm(arm, street))
        return arm.way.street;
    }
  }
  return null;
}

export function* findJunctions(
  nodes: OsmNodes,
  highways: Highway[]
): Generator<Junction> {
  const armsByNode = indexArms(nodes, highways);
  for (const [nodeIndex, arms] of armsByNode) {
    if (arms.every(arm => arm.way.street === arms[0].way.street)) continue;
    for (const street of new Set(arms.map(arm => arm.way.street))) {
      if (!street) continue;
      const crossStreet =
        findCrossStreet(nodes, nodeIndex, arms, street) ??
        findRoundaboutStreet(armsByNode, nodeIndex, street);
      if (crossStreet)
        yield { street, crossStreet, position: getNodePoint(nodes, nodeIndex) };
    }
  }
}
