// Completes a route's first and last steps: the side assumed, and where the place is.
import {
  getBearingDeg,
  getDistanceM,
  getPointAtOffset,
  toPoint,
  type Arrival,
  type Side,
} from '@noonward/shared';
import {
  getAxisAngle,
  getRelativeSide,
  getSideBearing,
  reverseBearing,
} from '../../geometry';
import { isTrack, type WayFacts } from '../facts';
import type { Snap } from '../search/snapRanks';
import type { Maneuver } from './maneuvers';
import type { Span } from './spans';
import type { Trace } from './trace';

const MIN_PLACE_OFFSET_M = 2;
const MIN_PLACE_ANGLE_DEG = 30;

function getSideOfStreetDeg({
  bearingAfter,
  crossing,
  way: { roadSide },
}: Maneuver): number | undefined {
  if (crossing) {
    return crossing.over === 'road' ? reverseBearing(bearingAfter) : undefined;
  }
  return roadSide
    ? reverseBearing(getSideBearing(bearingAfter, roadSide))
    : undefined;
}

/**
 * A departure that is off the mapped ways takes the name and side of what it
 * leads to.
 */
export function completeDeparture(
  departure: Maneuver,
  next: Maneuver,
  start: Snap
): Maneuver {
  const assumesGround = start.isUnderBridge || undefined;
  if (departure.way.wayKind !== 'unmapped') {
    return {
      ...departure,
      assumedSideDeg: getSideOfStreetDeg(departure),
      assumesGround,
    };
  }
  const { crossing, way } = next;
  return {
    ...departure,
    way: crossing
      ? { wayKind: 'unmapped', street: crossing.name, roadSide: null }
      : {
          wayKind: 'unmapped',
          street: way.street,
          roadSide: way.roadSide,
          landmark: way.landmark,
        },
    assumedSideDeg: getSideOfStreetDeg(next),
    assumesGround,
  };
}

function getPlaceSide(trace: Trace, lastSpan: Span, goal: Snap): Side | null {
  const from = getPointAtOffset(trace.line, lastSpan.endM);
  const place = toPoint(goal.end.point);
  if (getDistanceM(from, place) < MIN_PLACE_OFFSET_M) return null;
  const placeDeg = getBearingDeg(from, place);
  const isBeside =
    getAxisAngle(lastSpan.endBearingDeg, placeDeg) >= MIN_PLACE_ANGLE_DEG;
  return isBeside ? getRelativeSide(lastSpan.endBearingDeg, placeDeg) : null;
}

function getObstacleKind(way: WayFacts): Arrival['placeBeyond'] {
  if (isTrack(way)) return 'tracks';
  return way.kind === 'water' ? 'water' : 'road';
}

export function createArrival(
  trace: Trace,
  lastSpan: Span,
  goal: Snap,
  placeName: string | null
): Maneuver {
  const endpoint: Arrival['endpoint'] =
    goal.end.kind === 'origin' || !goal.hasLeg ? 'nearestPoint' : goal.end.kind;
  return {
    maneuverType: 'arrive',
    offsetM: trace.line.lengthM,
    bearingBefore: lastSpan.endBearingDeg,
    bearingAfter: lastSpan.endBearingDeg,
    turn: null,
    way: { street: null, roadSide: null },
    crossing: null,
    stairs: null,
    arrival: {
      endpoint,
      placeName,
      placeSide: goal.obstacle ? null : getPlaceSide(trace, lastSpan, goal),
      placeBeyond: goal.obstacle && getObstacleKind(goal.obstacle.edge.way),
      placeDistanceM:
        endpoint === 'nearestPoint' ? Math.round(goal.distanceM) : undefined,
    },
  };
}
