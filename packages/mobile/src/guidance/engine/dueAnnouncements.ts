// Lists what is due to be said, most important first.
import type { SpeechPriority } from '../../speech/types';
import { areCuesHeld, getCuePointM, isAtCrossing } from './cuePoints';
import { getDueStepCue } from './stepSchedule';
import type { WalkAnnouncement, Notice, Walk } from './walk';

const REASSURANCE_DELAYS_MS = { full: 60_000, brief: 120_000 };
// The longest optional sentence takes about this long.
const LOOKAHEAD_S = 5;

/** Each kind's priority in the speech queue. The keys are in speaking order. */
export const ANNOUNCEMENT_PRIORITIES: Record<
  WalkAnnouncement['kind'],
  SpeechPriority
> = {
  arrived: 'maneuver',
  offRoute: 'maneuver',
  wrongWay: 'maneuver',
  hazardBehind: 'maneuver',
  hazardNearby: 'maneuver',
  missedTurn: 'maneuver',
  departure: 'maneuver',
  resumed: 'maneuver',
  newRoute: 'maneuver',
  step: 'maneuver',
  uncertain: 'status',
  routeDirection: 'status',
  rejoined: 'status',
  recovered: 'status',
  passedSteps: 'status',
  approach: 'maneuver',
  offline: 'status',
  online: 'status',
  repeat: 'requested',
  reassurance: 'place',
};
const SPEAKING_ORDER = Object.keys(ANNOUNCEMENT_PRIORITIES);

export function compareAnnouncements(
  first: WalkAnnouncement,
  second: WalkAnnouncement
): number {
  return (
    SPEAKING_ORDER.indexOf(first.kind) - SPEAKING_ORDER.indexOf(second.kind)
  );
}

function isCueImminent({ track }: Walk): boolean {
  const offsetM =
    track.offsetM + Math.max(0, track.estimate.velocityMps) * LOOKAHEAD_S;
  const step = track.route.steps.at(track.reachedStepIndex + 1);
  return (
    getDueStepCue({ ...track, offsetM }) !== null ||
    (step !== undefined && getCuePointM(track, step) <= offsetM)
  );
}

export function isOptionalSpeechAllowed(walk: Walk): boolean {
  if (walk.notices.length > 0) return false;
  if (walk.deviation.isOffRoute) return true;
  return (
    !isAtCrossing(walk.track) && (areCuesHeld(walk) || !isCueImminent(walk))
  );
}

function isNoticeDeferred(walk: Walk, notice: Notice): boolean {
  // A resumed walk has no known position until its first good fix.
  if (notice === 'resumed')
    return areCuesHeld(walk) || walk.deviation.contraryFixCount > 0;
  return (
    notice === 'online' &&
    !walk.deviation.isOffRoute &&
    isAtCrossing(walk.track)
  );
}

export function listDueAnnouncements(walk: Walk): WalkAnnouncement[] {
  const { conditions, signal, track } = walk;
  const isHeld = areCuesHeld(walk);
  const due: WalkAnnouncement[] = walk.notices
    .filter(notice => !isNoticeDeferred(walk, notice))
    .map(kind => ({ kind }));

  const stepCue = isHeld ? null : getDueStepCue(track);
  if (stepCue) due.push(stepCue);
  if (
    !isHeld &&
    signal.recoveringSinceMs === null &&
    track.passedStepIndices.length > 0
  ) {
    due.push({ kind: 'passedSteps' });
  }
  const isReassuranceDue =
    conditions.silenceMs >= REASSURANCE_DELAYS_MS[conditions.wording.verbosity];
  if (isReassuranceDue && !signal.fault && isOptionalSpeechAllowed(walk))
    due.push({ kind: 'reassurance' });
  return due.sort(compareAnnouncements);
}

function getStepIndex(announcement: WalkAnnouncement): number | null {
  return 'stepIndex' in announcement ? announcement.stepIndex : null;
}

/** Whether an announcement that waited in the speech queue should still be said. */
export function isStillDue(
  walk: Walk,
  announcement: WalkAnnouncement
): boolean {
  // Its own request ends the silence that made a reassurance due.
  if (announcement.kind === 'reassurance') return isOptionalSpeechAllowed(walk);
  return listDueAnnouncements(walk).some(
    due =>
      due.kind === announcement.kind &&
      getStepIndex(due) === getStepIndex(announcement)
  );
}
