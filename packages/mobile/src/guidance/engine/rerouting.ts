// When to ask for a new route, and what to do with the reply or without one.
import type { Route } from '@noonward/shared';
import type { Estimate } from '../progress/estimate';
import { isLikelyOnRoute } from '../progress/outliers';
import { updateEstimate } from '../progress/updateEstimate';
import { addNotice, removeNotices, reverseNotice } from './notices';
import {
  clearDeviation,
  isFixOffRoute,
  patchDeviation,
  switchTrack,
} from './offRoute';
import { createTrack, type Track } from './track';
import type { Walk } from './walk';

const REROUTE_INTERVAL_MS = 15_000;
// After this long off route, a new route is accepted whatever the filter believes.
const FALSE_ALARM_TIMEOUT_MS = 30_000;
const WAY_BACK_INTERVAL_M = 25;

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
  const { conditions, deviation, track } = walk;
  // A route from a displaced fix would turn the walker off the way that they are on.
  if (
    isLikelyOnRoute(track.estimate) &&
    conditions.timeMs - deviation.leftAtMs < FALSE_ALARM_TIMEOUT_MS
  ) {
    return patchDeviation(walk, {
      isRequestPending: false,
      failureReason: null,
    });
  }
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
