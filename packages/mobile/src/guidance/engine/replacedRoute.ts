// Undoes a reroute that displaced fixes caused, once they return to the old route.
import type { Fix } from '../../devices/sensors';
import { isPoorFix } from '../../position/fixQuality';
import { updateEstimate } from '../progress/updateEstimate';
import { OFF_ROUTE_M } from '../progress/matchFix';
import { removeNotices } from './notices';
import { CONSECUTIVE_FIX_COUNT, rejoinRoute, switchTrack } from './offRoute';
import type { Walk } from './walk';

const RETENTION_MS = 90_000;
// The old route has to be this much nearer, unless the fix is off the new one.
const MIN_ADVANTAGE_M = 15;

export function checkReplacedRoute(walk: Walk, fix: Fix): Walk {
  const { conditions, replaced } = walk;
  if (!replaced) return walk;
  if (conditions.timeMs - replaced.replacedAtMs > RETENTION_MS)
    return { ...walk, replaced: null };

  const estimate = updateEstimate(
    replaced.track.estimate,
    replaced.track.line,
    fix
  );
  const track = { ...replaced.track, estimate };
  const isFavoured =
    !isPoorFix(fix) &&
    estimate.routeDistanceM <= OFF_ROUTE_M &&
    walk.track.estimate.routeDistanceM >
      Math.min(OFF_ROUTE_M, estimate.routeDistanceM + MIN_ADVANTAGE_M);
  const fixCount = isFavoured ? replaced.fixCount + 1 : 0;
  if (fixCount < CONSECUTIVE_FIX_COUNT)
    return { ...walk, replaced: { ...replaced, track, fixCount } };

  const restored = switchTrack({ ...walk, replaced: null }, track);
  return rejoinRoute(
    removeNotices(restored, 'offRoute', 'newRoute', 'wrongWay')
  );
}
