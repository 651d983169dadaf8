// Finds the kerbs on each side of the point where a route meets a centreline.
import { getAngleBetween, type Crossing } from '@noonward/shared';
import { getRelativeSide } from '../../geometry';
import {
  getSetbackM,
  isCarriageway,
  isMinorCrossing,
  type CrossingFacts,
} from '../facts';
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
const MAX_BEND_DEG = 25;

/** The crossing of one carriageway or track, from kerb to kerb. */
export interface Stage extends Interval {
  crossing: CrossingFacts;
  setback: Crossing['setback'];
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

/**
 * True when the walker comes along the road that is crossed, and so meets the
 * crossing before the junction's centre.
 */
function approachesAlongArm(
  trace: Trace,
  { offsetM, move }: CrossingPoint
): boolean {
  const backDeg = measureChordBearingDeg(
    trace,
    offsetM,
    offsetM - MIN_KERB_DISTANCE_M
  );
  return getRelativeSide(move.bearingDeg, backDeg) === move.armSide;
}

/** A route that bends on the centreline does not show the line of the crossing. */
function chooseBearingDeg(near: Kerb, far: Kerb, squareDeg: number): number {
  const bearingDeg = near.bearingDeg ?? far.bearingDeg ?? squareDeg;
  const checkDeg =
    near.bearingDeg === null ? squareDeg : (far.bearingDeg ?? squareDeg);
  return getAngleBetween(bearingDeg, checkDeg) <= MAX_BEND_DEG
    ? bearingDeg
    : squareDeg;
}

function createStage(
  trace: Trace,
  point: CrossingPoint,
  roomBeforeM: number,
  roomAfterM: number
): Stage {
  const {
    offsetM,
    move: { crossing, armSide, bearingDeg },
  } = point;
  const near = findKerb(trace, point, -1, roomBeforeM);
  const far = findKerb(trace, point, 1, roomAfterM);
  const isMetEarly =
    near === NO_KERB &&
    roomBeforeM >= MIN_KERB_DISTANCE_M &&
    approachesAlongArm(trace, point);
  const setbackM = isMetEarly ? 0 : getSetbackM(crossing);
  return {
    startM:
      offsetM -
      (isMetEarly
        ? Math.min(crossing.armOffsetM, roomBeforeM)
        : near.distanceM),
    endM: offsetM + far.distanceM,
    centreM: offsetM,
    crossing,
    setback:
      armSide && setbackM > 0
        ? { side: armSide, distanceM: setbackM }
        : undefined,
    bearingDeg: chooseBearingDeg(near, far, bearingDeg),
  };
}

/** The walker keeps their line, so the stage has the bearing of its approach. */
function createMinorStage(
  trace: Trace,
  { offsetM, move: { crossing } }: CrossingPoint,
  roomBeforeM: number,
  roomAfterM: number
): Stage {
  const startM = offsetM - Math.min(crossing.lengthM / 2, roomBeforeM);
  const endM = offsetM + Math.min(crossing.lengthM / 2, roomAfterM);
  return {
    startM,
    endM,
    centreM: offsetM,
    crossing,
    setback: undefined,
    bearingDeg: measureChordBearingDeg(
      trace,
      startM,
      startM + MIN_KERB_DISTANCE_M
    ),
  };
}

/** Stages never overlap: each takes at most half of the gap to its neighbour. */
export function listStages(trace: Trace): Stage[] {
  const points = trace.crossingPoints;
  return points.map((point, index) => {
    const { offsetM } = point;
    const roomBeforeM =
      index === 0 ? offsetM : (offsetM - points[index - 1].offsetM) / 2;
    const roomAfterM =
      index === points.length - 1
        ? trace.line.lengthM - offsetM
        : (points[index + 1].offsetM - offsetM) / 2;
    return isMinorCrossing(point.move.crossing)
      ? createMinorStage(trace, point, roomBeforeM, roomAfterM)
      : createStage(trace, point, roomBeforeM, roomAfterM);
  });
}
