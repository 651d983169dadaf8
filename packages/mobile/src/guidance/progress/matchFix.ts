// Matches one fix to the route, near where the walker last was.
import {
  getBearingAtOffset,
  getBearingDeg,
  getDistanceM,
  getTurnAngle,
  type Point,
  type Projection,
} from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import { getMovingCourseDeg } from '../../position/fixQuality';
import { findProjections, type RouteLine } from './routeLine';

export const OFF_ROUTE_M = 25;

// The costs below are in metres of distance from the route.
const CROSSWISE_COST_M = 10;
const COST_PER_SKIPPED_METRE = 0.4;
// A fix this far from the last one halves the cost of skipping.
const CONTINUITY_RANGE_M = 30;
const STRIDE_RANGE_M = { min: 0.5, max: 3 };

/** A position and the route offset that it was matched to. */
export interface Match {
  position: Point;
  offsetM: number;
}

/** Without a course, a short move since the last match gives the direction. */
function getDirectionDeg(
  previous: Match,
  fix: Fix,
  movedM: number
): number | null {
  const isStride = movedM >= STRIDE_RANGE_M.min && movedM <= STRIDE_RANGE_M.max;
  return (
    getMovingCourseDeg(fix) ??
    (isStride ? getBearingDeg(previous.position, fix) : null)
  );
}

function getDirectionCostM(
  line: RouteLine,
  offsetM: number,
  directionDeg: number | null
): number {
  if (directionDeg === null) return 0;
  const angleDeg = getTurnAngle(
    getBearingAtOffset(line.polyline, offsetM),
    directionDeg
  );
  return CROSSWISE_COST_M * Math.min(1, (angleDeg / 90) ** 2);
}

/** Charges for the length of route that the walker cannot have covered. */
function getSkipCostM(
  previous: Match,
  offsetM: number,
  movedM: number
): number {
  const skippedM = Math.max(0, Math.abs(offsetM - previous.offsetM) - movedM);
  return (
    (COST_PER_SKIPPED_METRE * skippedM) /
    (1 + (movedM / CONTINUITY_RANGE_M) ** 2)
  );
}

/** Returns null when no part of the route is within OFF_ROUTE_M. */
export function matchFix(
  line: RouteLine,
  previous: Match,
  fix: Fix
): Match | null {
  const movedM = getDistanceM(previous.position, fix);
  const directionDeg = getDirectionDeg(previous, fix, movedM);
  const getCostM = ({ distanceM, offsetM }: Projection): number =>
    distanceM +
    getDirectionCostM(line, offsetM, directionDeg) +
    getSkipCostM(previous, offsetM, movedM);
  const projections = findProjections(line, fix, OFF_ROUTE_M);
  if (projections.length === 0) return null;
  const costsM = projections.map(getCostM);
  const { offsetM } = projections[costsM.indexOf(Math.min(...costsM))];
  return { position: fix, offsetM };
}
