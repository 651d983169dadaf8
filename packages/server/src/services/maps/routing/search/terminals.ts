// Connects a route's ends, which lie part-way along edges, to the graph's corners.
import type { Side } from '@noonward/shared';
import type { Surcharges } from '../costs';
import { allowsDirection, createUnmappedCrossing, SIDES } from '../facts';
import {
  getSideBearing,
  measureDistanceM,
  measureLengthM,
  measureStartBearingDeg,
  reverseBearing,
  roundBearing,
} from '../../geometry';
import { getEdgeCorner, type CornerRef, type Edge } from '../tiles/edges';
import type { Endpoints } from './endpoints';
import {
  createWalkMove,
  getPartialCostM,
  type CrossingMove,
  type Move,
  type Path,
  type WalkMove,
} from './moves';
import { getEdgeBearingDeg, type EdgePosition } from './projections';
import type { Snap } from './snaps';

/** Off the mapped ways, each metre counts as this many. */
const STRAIGHT_LEG_FACTOR = 2;
/** With "Avoid stairs", a step-free side entrance wins over a main entrance that has stairs. */
const SIDE_ENTRANCE_COST_M = 2000;
/** A shorter part of an edge is not walked at all. */
const MIN_WALK_M = 0.05;

/** The moves between a snap and one corner at an end of its edge. */
export interface Terminal extends CornerRef {
  snap: Snap;
  moves: Move[];
  costM: number;
  /** The direction of travel at the corner; null when the snap is at the corner. */
  bearingDeg: number | null;
}

export interface Terminals {
  sources: Terminal[];
  sinks: Terminal[];
  /** The best path that stays within one edge, if the two ends share one. */
  direct: (Path & { costM: number }) | undefined;
}

/** Returns null when the edge cannot be walked that way. `first` precedes `last` in node order. */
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
  end: 'starts' | 'ends',
  side: Side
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
  const { tileKey, corner } = getEdgeCorner(edge, end, side);
  return {
    tileKey,
    corner,
    snap,
    moves: isSource ? [...crossings, ...walks] : [...walks, ...crossings],
    costM: 0,
    bearingDeg: getBearingAtCorner(walks.at(0), isSource),
  };
}

function isBefore(first: Snap, second: Snap): boolean {
  if (first.segmentIndex !== second.segmentIndex)
    return first.segmentIndex < second.segmentIndex;
  const vertex = first.edge.points[first.segmentIndex];
  return (
    measureDistanceM(vertex, first.point) <=
    measureDistanceM(vertex, second.point)
  );
}

function listDirectPaths(start: Snap, goal: Snap): Path[] {
  if (start.edge.id !== goal.edge.id) return [];
  const isReversed = !isBefore(start, goal);
  const [first, last] = isReversed ? [goal, start] : [start, goal];
  return SIDES.flatMap(side => {
    const walks = walkBetween(start.edge, first, last, side, isReversed);
    return walks
      ? {
          start,
          goal,
          moves: [
            ...crossAtSnap(start, side),
            ...walks,
            ...crossAtSnap(goal, side),
          ],
        }
      : [];
  });
}

export function createTerminals(
  { starts, goals }: Endpoints,
  surcharges: Surcharges
): Terminals {
  const mainEntrances = goals.filter(({ end }) => end.kind === 'mainEntrance');
  const sideEntrances =
    mainEntrances.length > 0
      ? goals.filter(goal => !mainEntrances.includes(goal))
      : [];
  const usableGoals = goals.filter(
    goal => surcharges.stairsM > 0 || !sideEntrances.includes(goal)
  );

  function getSnapCostM(snap: Snap): number {
    return (
      snap.rankM * STRAIGHT_LEG_FACTOR +
      (sideEntrances.includes(snap) ? SIDE_ENTRANCE_COST_M : 0)
    );
  }
  function listTerminals(snap: Snap): Terminal[] {
    const terminals = SIDES.flatMap(side => [
      createTerminal(snap, 'starts', side),
      createTerminal(snap, 'ends', side),
    ]).filter(terminal => terminal !== null);
    for (const terminal of terminals)
      terminal.costM =
        getSnapCostM(snap) + getPartialCostM(terminal.moves, surcharges);
    return terminals;
  }

  const directPaths = starts
    .flatMap(start => usableGoals.flatMap(goal => listDirectPaths(start, goal)))
    .map(path => ({
      ...path,
      costM:
        getSnapCostM(path.start) +
        getPartialCostM(path.moves, surcharges) +
        getSnapCostM(path.goal),
    }));
  return {
    sources: starts.flatMap(listTerminals),
    sinks: usableGoals.flatMap(listTerminals),
    direct: directPaths
      .sort((first, second) => first.costM - second.costM)
      .at(0),
  };
}
