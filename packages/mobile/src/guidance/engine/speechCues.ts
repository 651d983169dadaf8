// Gives one announcement at a time, and records it only once it has been spoken.
// One that was dropped stays due, so it is made afresh while it applies.
import { MIN_MOVING_SPEED_MPS } from '../../position/fixQuality';
import type { SpeechOutcome } from '../../speech/types';
import { isHazard, isManeuver } from './cuePoints';
import {
  ANNOUNCEMENT_PRIORITIES,
  compareAnnouncements,
  isStillDue,
  listDueAnnouncements,
} from './dueAnnouncements';
import { addNotice, removeNotices } from './notices';
import { patchDeviation } from './offRoute';
import { isReroutingUnavailable } from './rerouting';
import { patchSignal } from './signal';
import { markApproachSpoken, markStepSpoken } from './stepSchedule';
import {
  patchTrack,
  type WalkAnnouncement,
  type Notice,
  type Speaking,
  type Walk,
  type WalkUpdate,
} from './walk';

// Every instruction leads with its action, which takes no longer than this to say.
const MIN_INSTRUCTION_MS = 3000;
// A hazard's facts follow its name, and only the next hazard matters more.
const MIN_HAZARD_MS = 7000;
// A cue is overdue when the walker is this near to its step.
const OVERDUE_LEADS_M = { turn: 1.5, hazard: 4 };
// During a phone call the speaker refuses at once.
const RETRY_DELAY_MS = 500;
const INSTRUCTION_KINDS: WalkAnnouncement['kind'][] = [
  'departure',
  'resumed',
  'newRoute',
  'step',
];

function markNoticeSpoken(walk: Walk, notice: Notice): Walk {
  switch (notice) {
    case 'offRoute':
      return walk.deviation.isOffRoute && isReroutingUnavailable(walk)
        ? addNotice(walk, 'routeDirection')
        : walk;
    case 'routeDirection':
      return patchDeviation(walk, {
        announcedDistanceM: walk.track.estimate.routeDistanceM,
      });
    case 'uncertain':
      return patchSignal(walk, {
        warnedAtMs: walk.conditions.timeMs,
        isWarningActive: true,
      });
    case 'recovered':
      return markPassedStepsSpoken(
        patchSignal(walk, { isWarningActive: false })
      );
    case 'departure':
    case 'resumed':
    case 'newRoute':
    case 'rejoined':
      return patchTrack(walk, { passedStepIndices: [], isPreviewDue: true });
    default:
      return walk;
  }
}

function markPassedStepsSpoken(walk: Walk): Walk {
  if (walk.track.passedStepIndices.length === 0) return walk;
  return patchTrack(walk, { passedStepIndices: [], isPreviewDue: true });
}

function markSpoken(walk: Walk, announcement: WalkAnnouncement): Walk {
  switch (announcement.kind) {
    case 'step':
      return markStepSpoken(walk, announcement.stepIndex);
    case 'approach':
      return markApproachSpoken(
        walk,
        announcement.stepIndex,
        announcement.distanceM
      );
    case 'passedSteps':
      return markPassedStepsSpoken(walk);
    case 'reassurance':
      return walk;
    default:
      return markNoticeSpoken(
        removeNotices(walk, announcement.kind),
        announcement.kind
      );
  }
}

export function recordSpeechOutcome(
  walk: Walk,
  announcement: WalkAnnouncement,
  outcome: SpeechOutcome
): Walk {
  if (walk.speaking?.announcement !== announcement) return walk;
  const silent = { ...walk, speaking: null };
  // Repeating after a timeout would loop on an engine that never reports back.
  if (outcome === 'spoken' || outcome === 'timeout')
    return markSpoken(silent, announcement);
  if (outcome === 'expired' || !isStillDue(silent, announcement)) return silent;
  return { ...silent, retryAtMs: walk.conditions.timeMs + RETRY_DELAY_MS };
}

/** True when the walker is moving through the step and has not had its cue. */
function isOverdue({ track }: Walk, announcement: WalkAnnouncement): boolean {
  if (announcement.kind !== 'step') return false;
  const step = track.route.steps[announcement.stepIndex];
  const leadM = OVERDUE_LEADS_M[isHazard(step) ? 'hazard' : 'turn'];
  return (
    isManeuver(step) &&
    track.offsetM >= step.offsetM - leadM &&
    track.estimate.velocityMps >= MIN_MOVING_SPEED_MPS
  );
}

function isHazardCue({ track }: Walk, announcement: WalkAnnouncement): boolean {
  return (
    announcement.kind === 'step' &&
    isHazard(track.route.steps[announcement.stepIndex])
  );
}

function canPreempt(
  walk: Walk,
  next: WalkAnnouncement,
  current: WalkAnnouncement
): boolean {
  if (current.kind === 'step' || compareAnnouncements(next, current) >= 0)
    return false;
  // A hazard's cue comes early, so there is time to finish the sentence.
  if (current.kind === 'approach' && isHazardCue(walk, next)) return false;
  return (
    ANNOUNCEMENT_PRIORITIES[next.kind] === 'maneuver' ||
    current.kind === 'reassurance'
  );
}

function startAnnouncement(
  walk: Walk,
  announcement: WalkAnnouncement
): WalkUpdate {
  const speaking = { announcement, sinceMs: walk.conditions.timeMs };
  // A cue about a step also answers a waiting Repeat.
  const next =
    'stepIndex' in announcement ? removeNotices(walk, 'repeat') : walk;
  return {
    walk: { ...next, speaking },
    cues: [{ channel: 'speech', announcement }],
  };
}

/** Cuts a sentence short for an overdue step. An instruction that is cut counts as given. */
function preemptForOverdueStep(
  walk: Walk,
  { announcement, sinceMs }: Speaking
): WalkUpdate {
  const cutShort = INSTRUCTION_KINDS.includes(announcement.kind)
    ? markSpoken(walk, announcement)
    : walk;
  const next = listDueAnnouncements(cutShort).at(0);
  if (!next || !isOverdue(cutShort, next)) return { walk, cues: [] };
  const isProtected =
    isHazardCue(walk, announcement) && !isHazardCue(walk, next);
  const { speechRate, timeMs } = walk.conditions;
  const minDurationMs =
    (isProtected ? MIN_HAZARD_MS : MIN_INSTRUCTION_MS) / speechRate;
  return timeMs - sinceMs < minDurationMs
    ? { walk, cues: [] }
    : startAnnouncement(cutShort, next);
}

export function selectSpeechCue(walk: Walk): WalkUpdate {
  const { conditions, speaking, track } = walk;
  const next = listDueAnnouncements(walk).at(0);
  if (!next || conditions.timeMs < walk.retryAtMs) return { walk, cues: [] };
  if (!speaking) return startAnnouncement(walk, next);
  if (next.kind === 'step' && !isManeuver(track.route.steps[next.stepIndex]))
    return { walk, cues: [] };

  const current = speaking.announcement;
  if (!canPreempt(walk, next, current))
    return preemptForOverdueStep(walk, speaking);
  // A warning that is cut off still counts towards its rate limit.
  return startAnnouncement(
    current.kind === 'uncertain' ? markSpoken(walk, current) : walk,
    next
  );
}
