// The router's preferences. Every cost is in metres: the extra distance that a
// walker is sent to avoid the thing it prices.
import { getAngleBetween, type Mapped, type Side } from '@noonward/shared';
import {
  getOppositeSide,
  getSetbackM,
  isSidewalkDoubtful,
  type CrossingFacts,
  type RoadFacts,
  type Sidewalk,
  type WayFacts,
} from './facts';

export const TURN_COST_M = 10;
export const MIN_TURN_ANGLE_DEG = 40;
const STAIRS_COST_M = 80;
/** Paid on each way that leads into or out of a lift. */
export const LIFT_DOOR_COST_M = 30;
/** Paid on each of the two ways that meet at a stile. */
export const STILE_SIDE_COST_M = STAIRS_COST_M / 2;
/** Added to each flight when the request avoids stairs. */
export const AVOIDED_STAIRS_COST_M = 5000;
/** Added to each unsignalled main-road crossing, for routes within either limit below. */
export const SIGNALS_DETOUR_COST_M = 500;
/** A route's length over the straight distance, up to which any detour is accepted. */
export const MAX_DIRECT_CIRCUITY = 1.5;
const SIGNALS_DETOUR_SHARE = 0.2;
const MIN_SIGNALS_DETOUR_M = 200;
/**
 * For each link: of two equal routes, the one that keeps to the left is always
 * chosen.
 */
export const RIGHT_SIDE_COST_M = 0.05;

type CrossingGrade = 'sound' | 'signals' | 'marked' | 'untyped' | 'none';

const MAIN_ROAD_CROSSING_COSTS_M: Record<CrossingGrade, number> = {
  sound: 10,
  signals: 45,
  marked: 100,
  untyped: 120,
  none: 250,
};
const SIDE_ROAD_CROSSING_COSTS_M: Record<CrossingGrade, number> = {
  sound: 3,
  signals: 9,
  marked: 15,
  untyped: 20,
  none: 30,
};
const SERVICE_ROAD_CROSSING_COST_M = 5;
/** Makes a route that passes a crossing's own node cross there, not at the junction. */
const OFFSET_CROSSING_COST_M = 0.5;
const TRAMWAY_CROSSING_COST_M = 10;
const RAILWAY_CROSSING_COST_M = 100;
/** For crossing a road while standing on its level crossing. */
export const SIDE_CHANGE_ON_RAILWAY_COST_M = 2000;
/** Smaller than the gap between any two grades, so it only breaks ties. */
const TACTILE_PAVING_COSTS_M: Record<Mapped, number> = {
  yes: 0,
  unknown: 3,
  no: 4,
};
/** Crossing between junctions, where no kerb corner or traffic flow gives a line. */
export const MID_BLOCK_CROSSING_FACTOR = 3;

const MAIN_ROAD_FACTORS: Record<Sidewalk, number> = {
  yes: 1,
  unknown: 1.1,
  path: 2,
  no: 10,
  median: 10,
  separate: 20,
};
const SIDE_ROAD_FACTORS: Record<Sidewalk, number> = {
  yes: 1,
  unknown: 1,
  path: 1.4,
  no: 1.3,
  median: 4,
  separate: 20,
};
/** For an unknown sidewalk on a road that is unlikely to have one. */
const DOUBTFUL_SIDEWALK_FACTOR = 4;
/** For the side of a road that may have no sidewalk when the other side has one. */
const OPPOSITE_SIDEWALK_FACTOR = 2.5;
/** An open square has no edge for a cane to follow, and indoors there is no GPS. */
const WAY_KIND_FACTORS: Partial<Record<WayFacts['kind'], number>> = {
  cyclePath: 1.05,
  serviceRoad: 1.1,
  square: 1.8,
  corridor: 2,
};
/** GPS does not work underground. */
const UNDERGROUND_FACTOR = 1.6;
const LIMITED_ACCESS_FACTOR = 2;

/** The costs that depend on the request, and so are not stored in the tiles. */
export interface Surcharges {
  stairsM: number;
  unsignalledMainRoadM: number;
}

/**
 * Returns how much longer a route of `lengthM` may become in order to cross at
 * signals.
 */
export function getMaxSignalsDetourM(lengthM: number): number {
  return Math.max(lengthM * SIGNALS_DETOUR_SHARE, MIN_SIGNALS_DETOUR_M);
}

export function isUnsignalledMainRoad({
  isMainRoad,
  control,
}: CrossingFacts): boolean {
  return isMainRoad && control !== 'signals';
}

function getRoadFactor(road: RoadFacts, side: Side): number {
  const { roadClass, sidewalks } = road;
  if (roadClass === 'service') return 1;
  if (isSidewalkDoubtful(road, side)) return DOUBTFUL_SIDEWALK_FACTOR;
  const factors = roadClass === 'side' ? SIDE_ROAD_FACTORS : MAIN_ROAD_FACTORS;
  const factor = factors[sidewalks[side]];
  const opposite = sidewalks[getOppositeSide(side)];
  const isWorseSide =
    sidewalks[side] !== 'yes' &&
    (opposite === 'yes' || opposite === 'separate');
  return isWorseSide ? Math.max(factor, OPPOSITE_SIDEWALK_FACTOR) : factor;
}

export function getWalkCostM(
  way: WayFacts,
  side: Side,
  lengthM: number
): number {
  const factor = Math.max(
    way.road ? getRoadFactor(way.road, side) : 1,
    WAY_KIND_FACTORS[way.kind] ?? 1,
    way.level === 'underground' ? UNDERGROUND_FACTOR : 1,
    way.access === 'limited' ? LIMITED_ACCESS_FACTOR : 1
  );
  return lengthM * factor + (way.stairs ? STAIRS_COST_M : 0);
}

function getCrossingGrade({
  control,
  sound,
  isMapped,
}: CrossingFacts): CrossingGrade {
  if (control === 'signals') return sound === 'yes' ? 'sound' : 'signals';
  if (control === 'marked') return 'marked';
  return control === 'unknown' && isMapped ? 'untyped' : 'none';
}

function getHazardCostM(crossing: CrossingFacts): number {
  switch (crossing.over) {
    case 'railway':
      return RAILWAY_CROSSING_COST_M;
    case 'tramway':
      return TRAMWAY_CROSSING_COST_M;
    case 'serviceRoad':
      return SERVICE_ROAD_CROSSING_COST_M;
    case 'road': {
      const costsM = crossing.isMainRoad
        ? MAIN_ROAD_CROSSING_COSTS_M
        : SIDE_ROAD_CROSSING_COSTS_M;
      return costsM[getCrossingGrade(crossing)];
    }
  }
}

export function getCrossingCostM(crossing: CrossingFacts): number {
  return (
    getHazardCostM(crossing) +
    TACTILE_PAVING_COSTS_M[crossing.tactilePaving] +
    getSetbackM(crossing) +
    (crossing.isMapped && crossing.armOffsetM > 0 ? OFFSET_CROSSING_COST_M : 0)
  );
}

/**
 * Indexed by the difference of two bearings. An exact reversal is forbidden: it
 * would change sides round a road's dead end without a crossing.
 */
const TURN_COSTS_M = Float64Array.from({ length: 360 }, (_, differenceDeg) => {
  const angleDeg = getAngleBetween(0, differenceDeg);
  if (angleDeg === 180) return Infinity;
  return angleDeg < MIN_TURN_ANGLE_DEG ? 0 : TURN_COST_M;
});

/** Bearings are whole degrees from 0 to 359. */
export function getTurnCostM(
  fromDeg: number | null,
  toDeg: number | null
): number {
  if (fromDeg === null || toDeg === null) return 0;
  return TURN_COSTS_M[Math.abs(fromDeg - toDeg)];
}
