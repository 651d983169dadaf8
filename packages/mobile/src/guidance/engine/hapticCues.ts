// Haptic cues. They follow changes of state at once and never wait for speech.
import { getAngleBetween, type RouteStep } from '@noonward/shared';
import type { HapticPattern } from '../../devices/haptics';
import {
  areCuesHeld,
  hasCueExpired,
  isAtCrossing,
  isHazard,
  isStillCrossing,
} from './cuePoints';
import { orientStep } from './orientStep';
import { patchTrack, type Notice, type Walk, type WalkUpdate } from './walk';

const ALIGNED_ANGLE_DEG = 15;
const ALIGNMENT_RANGE_M = 15;
// This near to a kerb, 'ahead' or 'aligned' would feel like a signal to walk.
const KERB_APPROACH_M = 10;

function getStepPattern(walk: Walk, step: RouteStep): HapticPattern | null {
  if (isHazard(step)) return 'crossing';
  // On a centreline, the step after a crossing can share the near kerb's offset.
  if (isStillCrossing(walk.track, step)) return null;
  return (
    orientStep(walk, step).turn ??
    (isAtCrossing(walk.track, KERB_APPROACH_M) ? null : 'ahead')
  );
}

function getStatusPattern(
  previous: Walk,
  { deviation, hasArrived, notices, track }: Walk
): HapticPattern | null {
  if (hasArrived) return 'arrival';
  const isNew = (notice: Notice): boolean =>
    notices.includes(notice) && !previous.notices.includes(notice);
  if (isNew('hazardBehind') || isNew('hazardNearby')) return 'crossing';
  const hasLeftRoute = deviation.isOffRoute && !previous.deviation.isOffRoute;
  const hasWarned =
    track.wrongWayAtM !== null &&
    track.wrongWayAtM !== previous.track.wrongWayAtM;
  return hasLeftRoute || hasWarned || isNew('missedTurn') ? 'offRoute' : null;
}

function hasBodyAligned(walk: Walk): boolean {
  const {
    conditions: { heading },
    track,
  } = walk;
  if (track.unalignedStepIndex === null || heading?.source !== 'wearable')
    return false;
  const step = track.route.steps[track.unalignedStepIndex];
  return (
    getAngleBetween(heading.trueDeg, step.bearingAfter) <= ALIGNED_ANGLE_DEG &&
    track.offsetM - step.offsetM <= ALIGNMENT_RANGE_M &&
    !areCuesHeld(walk) &&
    !isAtCrossing(track, KERB_APPROACH_M)
  );
}

function createUpdate(walk: Walk, pattern: HapticPattern | null): WalkUpdate {
  return { walk, cues: pattern ? [{ channel: 'haptic', pattern }] : [] };
}

/** `reachedSteps` are the steps whose cue points this event passed. */
export function selectHapticCue(
  previous: Walk,
  walk: Walk,
  reachedSteps: RouteStep[]
): WalkUpdate {
  const statusPattern = getStatusPattern(previous, walk);
  if (statusPattern) return createUpdate(walk, statusPattern);

  const lastStep = reachedSteps.at(-1);
  if (lastStep) {
    const steps = reachedSteps.filter(step => !hasCueExpired(walk.track, step));
    // Patterns cannot overlap, and a hazard matters most.
    const step = steps.find(isHazard) ?? steps.at(0);
    const unalignedStepIndex =
      lastStep.turn && !isHazard(lastStep) ? lastStep.index : null;
    return createUpdate(
      patchTrack(walk, { unalignedStepIndex }),
      step ? getStepPattern(walk, step) : null
    );
  }
  if (!hasBodyAligned(walk)) return createUpdate(walk, null);
  return createUpdate(
    patchTrack(walk, { unalignedStepIndex: null }),
    'aligned'
  );
}
