// Detects a walker who has gone past a corner, where "turn right" would be wrong.
import type { RouteStep } from '@noonward/shared';
import type { Fix } from '../../devices/sensors';
import { isPoorFix } from '../../position/fixQuality';
import { getFixDeviationM, getUpcomingStep } from './cuePoints';
import { addNotice, removeNotices } from './notices';
import { restartSchedule } from './stepSchedule';
import type { Track } from './track';
import { patchTrack, type Walk } from './walk';

// Past a corner, the offset stays within this distance of the step.
const CORNER_RANGE_M = 8;
const MISSED_M = 8;
const RETURNED_M = 3;
// The far sidewalk of a wide street can be this far beyond its centreline.
const CENTRELINE_ALLOWANCE_M = 10;
const MIN_LEAVING_PROBABILITY = 0.8;

function findCorner(track: Track): RouteStep | undefined {
  const { offsetM } = track;
  const { index } = getUpcomingStep(track);
  return track.route.steps
    .slice(Math.max(0, index - 1), index + 1)
    .find(
      step => step.turn && Math.abs(step.offsetM - offsetM) <= CORNER_RANGE_M
    );
}

/** How far from the corner a walker can be who rounds it correctly. */
function getAllowanceM({ estimate, lateralM }: Track): number {
  return Math.SQRT2 * lateralM + 2 * estimate.noise.sigmaM;
}

function hasMissedCorner(track: Track, corner: RouteStep, fix: Fix): boolean {
  const { filter, leavingProbability } = track.estimate;
  if (filter && leavingProbability < MIN_LEAVING_PROBABILITY) return false;
  const limitM =
    getAllowanceM(track) +
    Math.max(MISSED_M, fix.accuracyM ?? 0) +
    (corner.road ? CENTRELINE_ALLOWANCE_M : 0);
  return getFixDeviationM(track) > limitM;
}

function clearMissedTurn(walk: Walk): Walk {
  return patchTrack(removeNotices(walk, 'missedTurn'), {
    isPastMissedStep: false,
  });
}

export function checkMissedTurn(walk: Walk, fix: Fix): Walk {
  const { deviation, track } = walk;
  if (deviation.isOffRoute || isPoorFix(fix))
    return removeNotices(walk, 'missedTurn');
  const corner = findCorner(track);
  if (!corner) {
    const isFollowing = track.estimate.velocityMps > 0;
    return patchTrack(clearMissedTurn(walk), {
      lateralM: isFollowing ? track.estimate.routeDistanceM : track.lateralM,
    });
  }

  if (track.isPastMissedStep) {
    const hasReturned =
      getFixDeviationM(track) <= getAllowanceM(track) + RETURNED_M;
    return hasReturned
      ? restartSchedule(clearMissedTurn(walk), corner.offsetM - 1)
      : walk;
  }
  if (!hasMissedCorner(track, corner, fix)) return walk;
  const missed = patchTrack(walk, {
    missedStepIndex: corner.index,
    isPastMissedStep: true,
  });
  // On rejoining, that notice already gives the way to the corner.
  return walk.notices.includes('rejoined')
    ? missed
    : addNotice(missed, 'missedTurn');
}
