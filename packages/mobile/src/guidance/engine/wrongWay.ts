// Detects walking back along the route: lost progress with a reversed direction.
import { getAngleBetween, getBearingAtOffset } from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import {
  getMovingCourseDeg,
  isPoorFix,
  MIN_MOVING_SPEED_MPS,
} from '../../position/fixQuality';
import { getUncertaintyM } from './cuePoints';
import { warnOfHazardBehind } from './hazardWarnings';
import { addNotice, removeNotices, reverseNotice } from './notices';
import { restartSchedule } from './stepSchedule';
import { patchTrack, type Walk } from './walk';

const LOST_PROGRESS_M = 20;
const RETREAT_M = 3;
const REGAINED_PROGRESS_M = 4;
const REVERSED_ANGLE_DEG = 120;

function isReversed(
  { conditions: { heading }, track }: Walk,
  fix: Fix
): boolean {
  const { estimate, line } = track;
  const bodyDeg = heading?.source === 'wearable' ? heading.trueDeg : null;
  const directionsDeg = [getMovingCourseDeg(fix), bodyDeg].filter(
    deg => deg !== null
  );
  // Slow walkers and some receivers give no course, so a steady track stands in for it.
  if (directionsDeg.length === 0)
    return !estimate.filter && estimate.velocityMps < -MIN_MOVING_SPEED_MPS / 2;
  const routeDeg = getBearingAtOffset(line.polyline, estimate.offsetM);
  return directionsDeg.some(
    deg => getAngleBetween(routeDeg, deg) >= REVERSED_ANGLE_DEG
  );
}

function resumeProgress(walk: Walk, offsetM: number): Walk {
  const { hasRetreated, wrongWayAtM } = walk.track;
  const next = patchTrack(walk, {
    peakM: offsetM,
    troughM: offsetM,
    wrongWayAtM: null,
    hasRetreated: false,
  });
  if (!hasRetreated) return next;
  const restarted = patchTrack(
    restartSchedule(removeNotices(next, 'hazardBehind'), offsetM),
    { warnedStepIndex: null }
  );
  return wrongWayAtM === null
    ? restarted
    : reverseNotice(restarted, 'wrongWay', 'rejoined');
}

export function checkWrongWay(walk: Walk, fix: Fix): Walk {
  if (walk.deviation.isOffRoute || isPoorFix(fix)) return walk;
  const {
    estimate: { offsetM },
    peakM,
    troughM,
    wrongWayAtM,
  } = walk.track;
  const isGoingBack = isReversed(walk, fix);
  const hasRegained = !isGoingBack && offsetM >= troughM + REGAINED_PROGRESS_M;
  if (hasRegained || offsetM >= peakM) return resumeProgress(walk, offsetM);

  const next = patchTrack(walk, { troughM: Math.min(troughM, offsetM) });
  const minRetreatM = Math.min(
    LOST_PROGRESS_M,
    Math.max(RETREAT_M, getUncertaintyM(walk.track))
  );
  if (!isGoingBack || peakM - offsetM < minRetreatM) return next;

  const retreating = patchTrack(next, { hasRetreated: true });
  if ((wrongWayAtM ?? peakM) - offsetM < LOST_PROGRESS_M)
    return warnOfHazardBehind(retreating);
  return addNotice(
    removeNotices(patchTrack(retreating, { wrongWayAtM: offsetM }), 'rejoined'),
    'wrongWay'
  );
}
