// Leaving and rejoining the route, judged on the reported fixes.
import type { Fix } from '../../devices/sensors';
import { isPoorFix } from '../../position/fixQuality';
import type { Estimate } from '../progress/estimate';
import { OFF_ROUTE_M } from '../progress/matchFix';
import { addNotice, removeNotices, reverseNotice } from './notices';
import type { Track } from './track';
import { patchTrack, type DeviationState, type Walk } from './walk';

const MAX_ACCURACY_M = 30;
export const CONSECUTIVE_FIX_COUNT = 2;

export function patchDeviation(
  walk: Walk,
  changes: Partial<DeviationState>
): Walk {
  return { ...walk, deviation: { ...walk.deviation, ...changes } };
}

export function isFixOffRoute({ fix, routeDistanceM }: Estimate): boolean {
  return (
    routeDistanceM > OFF_ROUTE_M &&
    (fix?.accuracyM ?? Infinity) <= MAX_ACCURACY_M
  );
}

function leaveRoute(walk: Walk): Walk {
  const next = patchDeviation(walk, {
    isOffRoute: true,
    contraryFixCount: 0,
    leftAtMs: walk.conditions.timeMs,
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
export function clearDeviation(walk: Walk): Walk {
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
