// Connects a route's ends, which lie part-way along edges, to the graph's corners.
import { measureDistanceM, type Side } from '@noonward/shared';
import {
  getSideBearing,
  isSamePoint,
  measureLengthM,
  measureStartBearingDeg,
  reverseBearing,
  roundBearing,
} from '../../geometry';
import type { Surcharges } from '../costs';
import { allowsDirection, createUnmappedCrossing, listSides } from '../facts';
import {
  getEdgeCorner,
  type CornerRef,
  type Edge,
  type EdgeEnd,
} from '../tiles/edges';
import type { Endpoints } from './endpoints';
import {
  createWalkMove,
  getPartialCostM,
  getPartialLengthM,
  type CrossingMove,
  type Move,
  type Path,
  type WalkMove,
} from './moves';
import { getEdgeBearingDeg, type EdgePosition } from './projections';
import { isEntrance, type Snap } from './snapRanks';

/** Off the mapped ways, each metre counts as this many. */
const STRAIGHT_LEG_FACTOR = 2;
/**
 * With "Avoid stairs", a step-free side entrance wins over a main entrance that
 * has stairs.
 */
const SIDE_ENTRANCE_COST_M = 2000;
/** A shorter part of an edge is not walked at all. */
const MIN_WALK_M = 0.05;

/** The moves between a snap and one corner at an end of its edge. */
export interface Terminal extends CornerRef {
  snap: Snap;
  moves: Move[];
  costM: number;
  lengthM: number;
  /** The direction of travel at the corner; null when the snap is at the corner. */
  bearingDeg: number | null;
}

export interface Terminals {
  sources: Terminal[];
  sinks: Terminal[];
  /** The best path that stays within one edge, if the two ends share one. */
  direct: Path | undefined;
}

function getSnapCostM({ rankM, end }: Snap): number {
  const isSideEntrance = isEntrance(end) && end.kind !== 'mainEntrance';
  return (
    rankM * STRAIGHT_LEG_FACTOR + (isSideEntrance ? SIDE_ENTRANCE_COST_M : 0)
  );
}

/**
 * Returns null when the edge cannot be walked that way. `first` precedes `last`
 * in node order.
 */
function walkBetween(
  edge: Edge,
  first: EdgePosition,
  last: EdgePosition,
  side: Side,
  isReversed: boolean
): WalkMove[] | null {
  const range = [first.segmentIndex + 1, last.segmentIndex + 1];
  const points = [first.point, ...edge.points.slice(...range), last.point];
  if (measureLengthM(points) < MIN_WALK_M) return [];
  if (!allowsDirection(edge.way, isReversed)) return null;
  const features = [null, ...edge.features.slice(...range), null];
  return [
    createWalkMove({ way: edge.way, points, features }, side, isReversed),
  ];
}

/** Returns the crossing, if any, between the snap's own side and `side`. */
function crossAtSnap(snap: Snap, side: Side): CrossingMove[] {
  if (snap.sides.includes(side)) return [];
  const towards = snap.end.kind === 'origin' ? side : snap.sides[0];
  return [
    {
      type: 'cross',
      crossing: createUnmappedCrossing(snap.edge.way),
      armSide: null,
      bearingDeg: getSideBearing(getEdgeBearingDeg(snap), towards),
    },
  ];
}

function getBearingAtCorner(
  walk: WalkMove | undefined,
  isSource: boolean
): number | null {
  if (!walk) return null;
  return roundBearing(
    isSource
      ? reverseBearing(measureStartBearingDeg(walk.points.toReversed()))
      : measureStartBearingDeg(walk.points)
  );
}

function createTerminal(
  snap: Snap,
  end: EdgeEnd,
  side: Side,
  surcharges: Surcharges
): Terminal | null {
  const { edge } = snap;
  const isSource = snap.end.kind === 'origin';
  const lastIndex = edge.points.length - 1;
  const walks =
    end === 'starts'
      ? walkBetween(
          edge,
          { segmentIndex: -1, point: edge.points[0] },
          snap,
          side,
          isSource
        )
      : walkBetween(
          edge,
          snap,
          { segmentIndex: lastIndex, point: edge.points[lastIndex] },
          side,
          !isSource
        );
  if (!walks) return null;
  const crossings = crossAtSnap(snap, side);
  const moves = isSource ? [...crossings, ...walks] : [...walks, ...crossings];
  const { tileKey, corner } = getEdgeCorner(edge, end, side);
  return {
    tileKey,
    corner,
    snap,
    moves,
    costM: getSnapCostM(snap) + getPartialCostM(moves, surcharges),
    lengthM: getPartialLengthM(moves),
    bearingDeg: getBearingAtCorner(walks.at(0), isSource),
  };
}

/** From a snap at one end of its edge, the graph's own link leads to the other. */
function listEdgeEnds({ edge: { points }, point }: Snap): EdgeEnd[] {
  if (isSamePoint(point, points[0])) return ['starts'];
  if (isSamePoint(point, points[points.length - 1])) return ['ends'];
  return ['starts', 'ends'];
}

function listTerminals(snaps: Snap[], surcharges: Surcharges): Terminal[] {
  const terminals: Terminal[] = [];
  for (const snap of snaps) {
    for (const side of listSides(snap.edge.way)) {
      for (const end of listEdgeEnds(snap)) {
        const terminal = createTerminal(snap, end, side, surcharges);
        if (terminal) terminals.push(terminal);
      }
    }
  }
  return terminals;
}

function isBefore(first: Snap, second: Snap): boolean {
  if (first.segmentIndex !== second.segmentIndex) {
    return first.segmentIndex < second.segmentIndex;
  }
  const vertex = first.edge.points[first.segmentIndex];
  return (
    measureDistanceM(vertex, first.point) <=
    measureDistanceM(vertex, second.point)
  );
}

function listDirectPaths(
  start: Snap,
  goal: Snap,
  surcharges: Surcharges
): Path[] {
  const isReversed = !isBefore(start, goal);
  const [first, last] = isReversed ? [goal, start] : [start, goal];
  return listSides(start.edge.way).flatMap(side => {
    const walks = walkBetween(start.edge, first, last, side, isReversed);
    if (!walks) return [];
    const moves = [
      ...crossAtSnap(start, side),
      ...walks,
      ...crossAtSnap(goal, side),
    ];
    const costM =
      getSnapCostM(start) +
      getPartialCostM(moves, surcharges) +
      getSnapCostM(goal);
    return { start, moves, goal, costM, lengthM: getPartialLengthM(moves) };
  });
}

export function createTerminals(
  { starts, goals }: Endpoints,
  surcharges: Surcharges
): Terminals {
  const mainEntrances = goals.filter(({ end }) => end.kind === 'mainEntrance');
  const usableGoals =
    mainEntrances.length > 0 && surcharges.stairsM === 0
      ? mainEntrances
      : goals;
  const directPaths = starts.flatMap(start =>
    usableGoals
      .filter(goal => goal.edge.id === start.edge.id)
      .flatMap(goal => listDirectPaths(start, goal, surcharges))
  );
  return {
    sources: listTerminals(starts, surcharges),
    sinks: listTerminals(usableGoals, surcharges),
    direct: directPaths
      .sort((first, second) => first.costM - second.costM)
      .at(0),
  };
}
