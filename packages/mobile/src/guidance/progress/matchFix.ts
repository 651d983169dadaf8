// Matches one fix to the route, near where the walker last was.
import {
  getBearingAtOffset,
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
const CROSSWISE_COURSE_COST_M = 10;
const COST_PER_SKIPPED_METRE = 0.4;
// A fix this far from the last one halves the cost of skipping.
const CONTINUITY_RANGE_M = 30;

/** A position and the route offset that it was matched to. */
export interface Match {
  position: Point;
  offsetM: number;
}

function getCourseCostM(line: RouteLine, offsetM: number, fix: Fix): number {
  const courseDeg = getMovingCourseDeg(fix);
  if (courseDeg === null) return 0;
  const angleDeg = getTurnAngle(
    getBearingAtOffset(line.polyline, offsetM),
    courseDeg
  );
  return CROSSWISE_COURSE_COST_M * Math.min(1, (angleDeg / 90) ** 2);
}

/** Charges for the length of route that the walker cannot have covered. */
function getSkipCostM(previous: Match, offsetM: number, fix: Fix): number {
  const movedM = getDistanceM(previous.position, fix);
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
  const getCostM = ({ distanceM, offsetM }: Projection): number =>
    distanceM +
    getCourseCostM(line, offsetM, fix) +
    getSkipCostM(previous, offsetM, fix);
  const projections = findProjections(line, fix, OFF_ROUTE_M);
  if (projections.length === 0) return null;
  const costsM = projections.map(getCostM);
  const { offsetM } = projections[costsM.indexOf(Math.min(...costsM))];
  return { position: fix, offsetM };
}
