// Lays a path out along its own geometry: which way, crossing or feature lies
// at each offset from the start.
import {
  createPolyline,
  getBearingDeg,
  getPointAtOffset,
  type LonLat,
  type Polyline,
} from '@noonward/shared';
import type { VertexFeature } from '../facts';
import { isSamePoint } from '../../geometry';
import type { CrossingMove, Path, WalkMove } from '../search/moves';
import { isEntrance, ON_WAY_M } from '../search/snaps';
import { toStoredUnits, UNITS_PER_DEGREE } from '../tiles/format';
import type { Interval } from './spans';
import { listWayRuns, type WayRun } from './ways';

export interface Stretch extends Interval {
  move: WalkMove;
}

export interface Marker {
  offsetM: number;
  feature: NonNullable<VertexFeature>;
}

export interface CrossingPoint {
  /** Where the route meets the centreline of what it crosses. */
  offsetM: number;
  move: CrossingMove;
}

/** The interval is the part on mapped ways, between the straight legs. */
export interface Trace extends Interval {
  line: Polyline;
  stretches: Stretch[];
  wayRuns: WayRun[];
  markers: Marker[];
  crossingPoints: CrossingPoint[];
}

export function measureChordBearingDeg(
  { line }: Trace,
  fromM: number,
  toM: number
): number {
  return getBearingDeg(
    getPointAtOffset(line, fromM),
    getPointAtOffset(line, toM)
  );
}

export function roundPoint([lon, lat]: LonLat): LonLat {
  return [
    toStoredUnits(lon) / UNITS_PER_DEGREE,
    toStoredUnits(lat) / UNITS_PER_DEGREE,
  ];
}

export function createTrace({ start, moves, goal }: Path): Trace {
  const vertices: LonLat[] = [];
  /** Returns the vertex's index. A repeated point adds no vertex. */
  function addVertex(point: LonLat): number {
    const rounded = roundPoint(point);
    const last = vertices.at(-1);
    if (!last || !isSamePoint(last, rounded)) vertices.push(rounded);
    return vertices.length - 1;
  }

  if (start.isClear && start.distanceM >= ON_WAY_M) addVertex(start.end.point);
  const startIndex = addVertex(start.point);
  const indexesByMove = moves.map(move =>
    move.type === 'walk' ? move.points.map(addVertex) : [vertices.length - 1]
  );
  const endIndex = vertices.length - 1;
  if (isEntrance(goal.end)) addVertex(goal.end.point);
  if (vertices.length === 1) vertices.push(vertices[0]);

  const line = createPolyline(vertices);
  const trace: Trace = {
    line,
    startM: line.offsetsM[startIndex],
    endM: line.offsetsM[endIndex],
    stretches: [],
    wayRuns: [],
    markers: [],
    crossingPoints: [],
  };
  moves.forEach((move, moveIndex) => {
    const offsetsM = indexesByMove[moveIndex].map(
      index => line.offsetsM[index]
    );
    if (move.type === 'cross')
      trace.crossingPoints.push({ offsetM: offsetsM[0], move });
    else addStretch(trace, move, offsetsM);
  });
  trace.wayRuns = listWayRuns(trace.stretches);
  return trace;
}

function addStretch(
  { stretches, markers }: Trace,
  move: WalkMove,
  offsetsM: number[]
): void {
  stretches.push({
    startM: offsetsM[0],
    endM: offsetsM[offsetsM.length - 1],
    move,
  });
  move.features.forEach((feature, index) => {
    if (feature) markers.push({ offsetM: offsetsM[index], feature });
  });
}
