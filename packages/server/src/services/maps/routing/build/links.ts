// Lists the moves that leave a junction's corners: along one side of an edge,
// or over one of the junction's arms.
import {
  getAngleBetween,
  measureBearingDeg,
  type Side,
} from '@noonward/shared';
import { getSideBearing, reverseBearing } from '../../geometry';
import type { OsmNodes } from '../../osm/types';
import {
  getCrossingCostM,
  getWalkCostM,
  LIFT_DOOR_COST_M,
  MIN_TURN_ANGLE_DEG,
  SIDE_CHANGE_ON_RAILWAY_COST_M,
  STILE_SIDE_COST_M,
  TURN_COST_M,
} from '../costs';
import {
  getOppositeSide,
  listSides,
  orientSide,
  SIDES,
  type CrossingFacts,
} from '../facts';
import { parseVertexFeature } from '../tags/nodes';
import { describeArmCrossing } from './crossings';
import {
  getFarArm,
  isCrossable,
  type Arm,
  type Junction,
  type NetworkEdge,
} from './junctions';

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
    | { edge: NetworkEdge; travelSide: Side; isReversed: boolean }
    | { crossing: CrossingFacts; armSide: Side };
}

function getCorner(arm: Arm, side: Side): number {
  return side === 'left' ? arm.leftCorner : arm.rightCorner;
}

function countTurns({ points }: NetworkEdge): number {
  if (points.length < 3) return 0;
  let turnCount = 0;
  let previousDeg = measureBearingDeg(points[0], points[1]);
  for (let index = 2; index < points.length; index++) {
    const bearingDeg = measureBearingDeg(points[index - 1], points[index]);
    if (getAngleBetween(previousDeg, bearingDeg) >= MIN_TURN_ANGLE_DEG) {
      turnCount++;
    }
    previousDeg = bearingDeg;
  }
  return turnCount;
}

function getStructureCostM({ facts, arms }: NetworkEdge): number {
  const features = arms.map(arm => parseVertexFeature(arm.junction.tags));
  if (facts.kind === 'lift' || features.includes('lift'))
    return LIFT_DOOR_COST_M;
  return features.includes('stile') ? STILE_SIDE_COST_M : 0;
}

function listWalkLinks(arm: Arm): Link[] {
  const { edge, isReversed } = arm;
  if (edge.facts.access === 'none') return [];
  const farArm = getFarArm(arm);
  const { lengthM } = edge;
  const extraCostM = countTurns(edge) * TURN_COST_M + getStructureCostM(edge);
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

function isOnLevelCrossing({ edge, junction }: Arm): boolean {
  return (
    edge.facts.road !== undefined &&
    junction.dividers.some(other => other.edge.facts.kind === 'railway')
  );
}

function listLinksOverArm(nodes: OsmNodes, arm: Arm): Link[] {
  const crossing = describeArmCrossing(nodes, arm);
  const costM =
    getCrossingCostM(crossing) +
    (isOnLevelCrossing(arm) ? SIDE_CHANGE_ON_RAILWAY_COST_M : 0);
  return SIDES.map(fromSide => {
    const toSide = getOppositeSide(fromSide);
    const bearingDeg = getSideBearing(arm.bearingDeg, toSide);
    return {
      fromCorner: getCorner(arm, fromSide),
      toJunction: arm.junction,
      toCorner: getCorner(arm, toSide),
      costM,
      lengthM: 0,
      startBearingDeg: bearingDeg,
      endBearingDeg: bearingDeg,
      action: { crossing, armSide: fromSide },
    };
  });
}

/** Returns the two links over each divider. */
function listCrossingLinks(nodes: OsmNodes, junction: Junction): Link[][] {
  if (!isCrossable(junction)) return [];
  const { dividers } = junction;
  const linksByArm = dividers.map(arm => listLinksOverArm(nodes, arm));
  const isThroughRoad =
    dividers.length === 2 &&
    getAngleBetween(dividers[0].bearingDeg, dividers[1].bearingDeg) >=
      MIN_THROUGH_ANGLE_DEG;
  if (!isThroughRoad) return linksByArm;
  const [first, second] = linksByArm;
  return [second[0].costM < first[0].costM ? second : first];
}

/** Returns the links in order of the corner that they leave. */
export function listLinks(nodes: OsmNodes, junctions: Junction[]): Link[] {
  const links: Link[] = [];
  for (const junction of junctions) {
    const groups = [
      ...junction.arms.map(listWalkLinks),
      ...listCrossingLinks(nodes, junction),
    ];
    const { firstCorner, cornerCount } = junction;
    for (
      let corner = firstCorner;
      corner < firstCorner + cornerCount;
      corner++
    ) {
      for (const group of groups) {
        for (const link of group) {
          if (link.fromCorner === corner) links.push(link);
        }
      }
    }
  }
  return links;
}
