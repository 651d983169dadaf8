// Builds the request for a new route from where the walker now is.
import { getPointAtOffset, type RouteRequest } from '@noonward/shared';
import { getCurrentStep, getRouteBearingDeg } from './engine/cuePoints';
import type { Walk } from './engine/walk';

export function createRerouteRequest(
  { place, track }: Walk,
  avoidStairs: boolean
): RouteRequest {
  const { estimate, line, offsetM } = track;
  return {
    from: estimate.fix ?? estimate.position,
    to: place,
    avoidStairs,
    // GPS often cannot tell the side of a street, so the router keeps the last one.
    previous: {
      ...getPointAtOffset(line.polyline, offsetM),
      bearingDeg: getRouteBearingDeg(track),
      roadSide: getCurrentStep(track).roadSide,
    },
  };
}
