// Finds the kerbs on each side of the point where a route meets a centreline.
import { getAngleBetween } from '../../geometry';
import { isCarriageway, type CrossingFacts } from '../facts';
import { findDominant, type Interval } from './spans';
import {
  measureChordBearingDeg,
  type CrossingPoint,
  type Trace,
} from './trace';

/**
 * A route that meets a road at a shallower angle runs along it, so the walker
 * turns to cross.
 */
const MAX_APPROACH_ANGLE_DEG = 45;
/** How far beyond the estimated kerb a mapped one is believed. */
const KERB_SEARCH_M = 8;
const MIN_KERB_DISTANCE_M = 1;

/** The crossing of one carriageway or track, from kerb to kerb. */
export interface Stage extends Interval {
  crossing: CrossingFacts;
  centreM: number;
  bearingDeg: number;
}

/** -1 looks back along the route, 1 ahead. */
type Direction = -1 | 1;

interface Kerb {
  distanceM: number;
  /**
   * The direction of travel between the kerb and the centreline; null when it
   * is not the route's.
   */
  bearingDeg: number | null;
}

/**
 * On a centreline that runs along the crossed road, the kerb is not on the
 * geometry.
 */
const NO_KERB: Kerb = { distanceM: 0, bearingDeg: null };

/**
 * Without a kerb node, the footway's next node is taken as where it leaves the
 * sidewalk.
 */
function findMappedKerbM(
  { line, featuresByVertex }: Trace,
  centreIndex: number,
  direction: Direction,
  maxM: number
): number | null {
  let nearestM = null;
  for (
    let index = centreIndex + direction;
    index >= 0 && index < line.offsetsM.length;
    index += direction
  ) {
    const distanceM = Math.abs(
      line.offsetsM[index] - line.offsetsM[centreIndex]
    );
    if (distanceM > maxM) break;
    if (distanceM < MIN_KERB_DISTANCE_M) continue;
    if (featuresByVertex.get(index) === 'kerb') return distanceM;
    nearestM ??= distanceM;
  }
  return nearestM;
}

function isOnMappedPath(trace: Trace, offsetM: number): boolean {
  if (offsetM < trace.startM || offsetM > trace.endM) return false;
  const stretch = findDominant(trace.stretches, {
    startM: offsetM,
    endM: offsetM,
  });
  return stretch !== undefined && !isCarriageway(stretch.move.way);
}

function findKerb(
  trace: Trace,
  { offsetM, vertexIndex, move }: CrossingPoint,
  direction: Direction,
  roomM: number
): Kerb {
  if (roomM < MIN_KERB_DISTANCE_M) return NO_KERB;
  const estimateM = Math.min(move.crossing.lengthM / 2, roomM);
  const isEstimated = !isOnMappedPath(
    trace,
    offsetM + direction * MIN_KERB_DISTANCE_M
  );
  const distanceM = isEstimated
    ? estimateM
    : (findMappedKerbM(
        trace,
        vertexIndex,
        direction,
        Math.min(estimateM + KERB_SEARCH_M, roomM)
      ) ?? estimateM);
  const kerbM = offsetM + direction * distanceM;
  const bearingDeg = measureChordBearingDeg(
    trace,
    Math.min(offsetM, kerbM),
    Math.max(offsetM, kerbM)
  );
  const runsAlongRoad =
    isEstimated &&
    getAngleBetween(bearingDeg, move.bearingDeg) > MAX_APPROACH_ANGLE_DEG;
  if (runsAlongRoad) return NO_KERB;
  const isOnStraightLeg = kerbM < trace.startM || kerbM > trace.endM;
  return { distanceM, bearingDeg: isOnStraightLeg ? null : bearingDeg };
}

/** Stages never overlap: each takes at most half of the gap to its neighbour. */
export function listStages(trace: Trace): Stage[] {
  const points = trace.crossingPoints;
  return points.map((point, index) => {
    const { offsetM, move } = point;
    const roomBeforeM =
      index === 0 ? offsetM : (offsetM - points[index - 1].offsetM) / 2;
    const roomAfterM =
      index === points.length - 1
        ? trace.line.lengthM - offsetM
        : (points[index + 1].offsetM - offsetM) / 2;
    const near = findKerb(trace, point, -1, roomBeforeM);
    const far = findKerb(trace, point, 1, roomAfterM);
    return {
      startM: offsetM - near.distanceM,
      endM: offsetM + far.distanceM,
      centreM: offsetM,
      crossing: move.crossing,
      bearingDeg: near.bearingDeg ?? far.bearingDeg ?? move.bearingDeg,
    };
  });
}
