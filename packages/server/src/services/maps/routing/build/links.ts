// Lists the moves that leave a junction's corners: along one side of an edge,
// or over one of the junction's arms.
import type { Side } from '@noonward/shared';
import {
  getCrossingCostM,
  getWalkCostM,
  LIFT_DOOR_COST_M,
  MIN_TURN_ANGLE_DEG,
  TURN_COST_M,
} from '../costs';
import {
  getOppositeSide,
  listSides,
  orientSide,
  SIDES,
  type CrossingFacts,
} from '../facts';
import {
  getAngleBetween,
  getSideBearing,
  measureBearingDeg,
  measureLengthM,
  reverseBearing,
} from '../../geometry';
import { parseVertexFeature } from '../tags/nodes';
import { describeArmCrossing } from './crossings';
import {
  getFarArm,
  isCrossable,
  type Arm,
  type Junction,
  type Network,
} from './junctions';
import type { Line } from './lines';

/** Two arms at least this far apart are one road running through the junction. */
const MIN_THROUGH_ANGLE_DEG = 150;

export interface Link {
  fromCorner: number;
  toJunction: Junction;
  toCorner: number;
  costM: number;
  lengthM: number;
  startBearingDeg: number;
  endBearingDeg: number;
  action:
    | { edge: Line; travelSide: Side; isReversed: boolean }
    | { crossing: CrossingFacts };
}

function getCorner(arm: Arm, side: Side): number {
  return side === 'left' ? arm.leftCorner : arm.rightCorner;
}

function countTurns({ points }: Line): number {
  const bearingsDeg = points
    .slice(1)
    .map((point, index) => measureBearingDeg(points[index], point));
  return bearingsDeg
    .slice(1)
    .filter(
      (bearingDeg, index) =>
        getAngleBetween(bearingsDeg[index], bearingDeg) >= MIN_TURN_ANGLE_DEG
    ).length;
}

function listWalkLinks(network: Network, arm: Arm): Link[] {
  const { edge, isReversed } = arm;
  if (edge.facts.access === 'none') return [];
  const farArm = getFarArm(network, arm);
  const lengthM = measureLengthM(edge.points);
  const hasLift =
    edge.facts.kind === 'lift' ||
    [arm, farArm].some(
      ({ junction }) => parseVertexFeature(junction.tags) === 'lift'
    );
  const extraCostM =
    countTurns(edge) * TURN_COST_M + (hasLift ? LIFT_DOOR_COST_M : 0);
  return listSides(edge.facts).map(armSide => {
    const side = orientSide(armSide, isReversed);
    return {
      fromCorner: getCorner(arm, armSide),
      toJunction: farArm.junction,
      toCorner: getCorner(farArm, getOppositeSide(armSide)),
      costM: getWalkCostM(edge.facts, side, lengthM) + extraCostM,
      lengthM,
      startBearingDeg: arm.bearingDeg,
      endBearingDeg: reverseBearing(farArm.bearingDeg),
      action: { edge, travelSide: armSide, isReversed },
    };
  });
}

function listLinksOverArm(network: Network, arm: Arm): Link[] {
  const facts = describeArmCrossing(network, arm);
  return SIDES.map(fromSide => {
    const toSide = getOppositeSide(fromSide);
    const bearingDeg = getSideBearing(arm.bearingDeg, toSide);
    const crossing = facts.setback
      ? { ...facts, setback: { ...facts.setback, side: fromSide } }
      : facts;
    return {
      fromCorner: getCorner(arm, fromSide),
      toJunction: arm.junction,
      toCorner: getCorner(arm, toSide),
      costM: getCrossingCostM(crossing),
      lengthM: 0,
      startBearingDeg: bearingDeg,
      endBearingDeg: bearingDeg,
      action: { crossing },
    };
  });
}

function listCrossingLinks(network: Network, junction: Junction): Link[] {
  if (!isCrossable(junction)) return [];
  const { dividers } = junction;
  const linksByArm = dividers.map(arm => listLinksOverArm(network, arm));
  const isThroughRoad =
    dividers.length === 2 &&
    getAngleBetween(dividers[0].bearingDeg, dividers[1].bearingDeg) >=
      MIN_THROUGH_ANGLE_DEG;
  if (!isThroughRoad) return linksByArm.flat();
  const [first, second] = linksByArm;
  return second[0].costM < first[0].costM ? second : first;
}

/** Returns the links in order of the corner that they leave. */
export function listLinks(network: Network, junction: Junction): Link[] {
  const walkLinks = junction.arms.flatMap(arm => listWalkLinks(network, arm));
  if (walkLinks.length === 0) return [];
  return [...walkLinks, ...listCrossingLinks(network, junction)].sort(
    (first, second) => first.fromCorner - second.fromCorner
  );
}
