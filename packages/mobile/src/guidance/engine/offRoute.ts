// Leaving and rejoining the route, judged on the reported fixes, and rerouting.
import type { Route } from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import { isPoorFix } from '../../position/fixQuality';
import type { Estimate } from '../progress/estimate';
import { OFF_ROUTE_M } from '../progress/matchFix';
import { updateEstimate } from '../progress/updateEstimate';
import { addNotice, removeNotices, reverseNotice } from './notices';
import {
  createTrack,
  patchTrack,
  type DeviationState,
  type Track,
  type Walk,
} from './walk';

const MAX_ACCURACY_M = 30;
export const CONSECUTIVE_FIX_COUNT = 2;
const REROUTE_INTERVAL_MS = 15_000;
const WAY_BACK_INTERVAL_M = 25;

export function patchDeviation(
  walk: Walk,
  changes: Partial<DeviationState>
): Walk {
  return { ...walk, deviation: { ...walk.deviation, ...changes } };
}

function isFixOffRoute({ fix, routeDistanceM }: Estimate): boolean {
  return (
    routeDistanceM > OFF_ROUTE_M &&
    (fix?.accuracyM ?? Infinity) <= MAX_ACCURACY_M
  );
}

function leaveRoute(walk: Walk): Walk {
  const next = patchDeviation(walk, {
    isOffRoute: true,
    contraryFixCount: 0,
    announcedDistanceM: Infinity,
  });
  return addNotice(
    removeNotices(
      next,
      'departure',
      'resumed',
      'newRoute',
      'rejoined',
      'wrongWay'
    ),
    'offRoute'
  );
}

/** Ends the deviation, so that a reply to its request is dropped. */
function clearDeviation(walk: Walk): Walk {
  return patchDeviation(removeNotices(walk, 'routeDirection'), {
    isOffRoute: false,
    contraryFixCount: 0,
    isRequestPending: false,
    failureReason: null,
  });
}

export function rejoinRoute(walk: Walk): Walk {
  const next = patchTrack(clearDeviation(walk), { wrongWayAtM: null });
  return reverseNotice(next, 'offRoute', 'rejoined');
}

/** Stops waiting for speech about the old route, whose step indices no longer apply. */
export function switchTrack(walk: Walk, track: Track): Walk {
  const speaking =
    walk.speaking?.announcement.kind === 'offRoute' ? walk.speaking : null;
  return { ...walk, track, speaking };
}

export function checkOffRoute(walk: Walk, fix: Fix): Walk {
  const { deviation, track } = walk;
  const isContrary = deviation.isOffRoute
    ? track.estimate.routeDistanceM <= OFF_ROUTE_M && !isPoorFix(fix)
    : isFixOffRoute(track.estimate);
  const contraryFixCount = isContrary ? deviation.contraryFixCount + 1 : 0;
  if (contraryFixCount < CONSECUTIVE_FIX_COUNT)
    return patchDeviation(walk, { contraryFixCount });
  return deviation.isOffRoute ? rejoinRoute(walk) : leaveRoute(walk);
}

/** Gives the way back again to a walker who is moving further from the route. */
export function checkRouteDistance(walk: Walk): Walk {
  const { deviation, track } = walk;
  const isMovingAway =
    deviation.isOffRoute &&
    isReroutingUnavailable(walk) &&
    isFixOffRoute(track.estimate) &&
    track.estimate.routeDistanceM >=
      deviation.announcedDistanceM + WAY_BACK_INTERVAL_M;
  return isMovingAway ? addNotice(walk, 'routeDirection') : walk;
}

export function requestReroute(walk: Walk): Walk {
  const { conditions, deviation, signal, track } = walk;
  const isDue =
    deviation.isOffRoute &&
    !deviation.isRequestPending &&
    conditions.isOnline &&
    !signal.fault &&
    isFixOffRoute(track.estimate) &&
    conditions.timeMs - deviation.requestedAtMs >= REROUTE_INTERVAL_MS;
  if (!isDue) return walk;
  return patchDeviation(walk, {
    isRequestPending: true,
    requestedAtMs: conditions.timeMs,
  });
}

function isReplyExpected({ deviation }: Walk, requestedAtMs: number): boolean {
  return (
    deviation.isRequestPending && deviation.requestedAtMs === requestedAtMs
  );
}

function createReplacementTrack(route: Route, { fix, noise }: Estimate): Track {
  const track = createTrack(route, 0);
  const estimate = { ...track.estimate, noise };
  return {
    ...track,
    estimate: fix ? updateEstimate(estimate, track.line, fix) : estimate,
  };
}

export function acceptRoute(
  walk: Walk,
  requestedAtMs: number,
  route: Route
): Walk {
  if (!isReplyExpected(walk, requestedAtMs)) return walk;
  const { conditions, track } = walk;
  // After several reroutes in a row, the first route is still the likeliest.
  const replaced = walk.replaced ?? {
    track,
    replacedAtMs: conditions.timeMs,
    fixCount: 0,
  };
  const next = switchTrack(
    clearDeviation(walk),
    createReplacementTrack(route, track.estimate)
  );
  return addNotice({ ...next, replaced }, 'newRoute');
}

export function acceptRerouteFailure(
  walk: Walk,
  requestedAtMs: number,
  reason: string
): Walk {
  if (!isReplyExpected(walk, requestedAtMs)) return walk;
  const next = patchDeviation(walk, {
    isRequestPending: false,
    failureReason: reason,
  });
  const isKnown =
    !walk.conditions.isOnline || reason === walk.deviation.failureReason;
  return isKnown ? next : addNotice(next, 'routeDirection');
}

export function reportConnectivity(walk: Walk): Walk {
  if (walk.conditions.isOnline) {
    const next = patchDeviation(removeNotices(walk, 'routeDirection'), {
      failureReason: null,
    });
    return reverseNotice(next, 'offline', 'online');
  }
  return walk.deviation.isOffRoute
    ? addNotice(removeNotices(walk, 'online'), 'routeDirection')
    : reverseNotice(walk, 'online', 'offline');
}

export function isReroutingUnavailable({
  conditions,
  deviation,
}: Walk): boolean {
  return !conditions.isOnline || deviation.failureReason !== null;
}
