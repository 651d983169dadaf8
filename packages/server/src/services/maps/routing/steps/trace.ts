// Lays a path out along its own geometry: which way, crossing or feature lies
// at each offset from the start.
import {
  createPolyline,
  getLonLatAtOffset,
  interpolatePoint,
  measureBearingDeg,
  type LonLat,
  type Polyline,
} from '@noonward/shared';
import { isSamePoint } from '../../geometry';
import type { VertexFeature } from '../facts';
import type { CrossingMove, Path, WalkMove } from '../search/moves';
import { ON_WAY_M } from '../search/projections';
import { isEntrance } from '../search/snapRanks';
import { roundPoint } from '../tiles/format';
import type { Interval } from './spans';
import { listWayRuns, type WayRun } from './ways';

export interface Stretch extends Interval {
  move: WalkMove;
}

export interface CrossingPoint {
  /** Where the route meets the centreline of what it crosses. */
  offsetM: number;
  vertexIndex: number;
  move: CrossingMove;
}

/** The interval is the part on mapped ways, between the straight legs. */
export interface Trace extends Interval {
  line: Polyline;
  stretches: Stretch[];
  wayRuns: WayRun[];
  featuresByVertex: Map<number, NonNullable<VertexFeature>>;
  crossingPoints: CrossingPoint[];
}

export function measureChordBearingDeg(
  { line }: Trace,
  fromM: number,
  toM: number
): number {
  return measureBearingDeg(
    getLonLatAtOffset(line, fromM),
    getLonLatAtOffset(line, toM)
  );
}

/** A repeated point adds no vertex. Returns the index of the vertex at `point`. */
function addVertex(vertices: LonLat[], point: LonLat): number {
  const isRepeated =
    vertices.length > 0 && isSamePoint(vertices[vertices.length - 1], point);
  return isRepeated ? vertices.length - 1 : vertices.push(point) - 1;
}

/**
 * Returns the end of the last straight leg: a door, or the far kerb of a
 * closing crossing.
 */
function findLastPoint({ moves, goal }: Path): LonLat {
  if (!goal.hasLeg) return goal.point;
  if (isEntrance(goal.end)) return goal.end.point;
  const lastMove = moves.at(-1);
  if (lastMove?.type !== 'cross') return goal.point;
  const fraction = Math.min(1, lastMove.crossing.lengthM / 2 / goal.distanceM);
  return interpolatePoint(goal.point, goal.end.point, fraction);
}

export function createTrace(path: Path): Trace {
  const { start, moves } = path;
  const vertices: LonLat[] = [];
  const featuresByVertex: Trace['featuresByVertex'] = new Map();
  if (start.hasLeg && start.distanceM >= ON_WAY_M) {
    addVertex(vertices, start.end.point);
  }
  /** The vertex at which each move starts, then the one at which the last ends. */
  const moveVertices = [addVertex(vertices, start.point)];
  for (const move of moves) {
    for (
      let index = 0;
      move.type === 'walk' && index < move.points.length;
      index++
    ) {
      const vertexIndex = addVertex(vertices, move.points[index]);
      const feature = move.features[index];
      if (feature) featuresByVertex.set(vertexIndex, feature);
    }
    moveVertices.push(vertices.length - 1);
  }
  addVertex(vertices, roundPoint(findLastPoint(path)));
  if (vertices.length === 1) vertices.push(vertices[0]);

  const line = createPolyline(vertices);
  const offsetsM = moveVertices.map(index => line.offsetsM[index]);
  const stretches: Stretch[] = [];
  const crossingPoints: CrossingPoint[] = [];
  moves.forEach((move, index) => {
    if (move.type === 'cross') {
      crossingPoints.push({
        offsetM: offsetsM[index],
        vertexIndex: moveVertices[index],
        move,
      });
    } else {
      stretches.push({
        startM: offsetsM[index],
        endM: offsetsM[index + 1],
        move,
      });
    }
  });
  return {
    startM: offsetsM[0],
    endM: offsetsM[moves.length],
    line,
    stretches,
    wayRuns: listWayRuns(stretches),
    featuresByVertex,
    crossingPoints,
  };
}
