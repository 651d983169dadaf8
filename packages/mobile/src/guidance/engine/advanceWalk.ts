// Decides what an event means for the walk. Pure: time arrives with the event.
import type { Fix } from '../../devices/sensors';
import { updateEstimate } from '../progress/updateEstimate';
import { checkArrival } from './arrival';
import { selectHapticCue } from './hapticCues';
import { checkMissedTurn } from './missedTurn';
import { addNotice } from './notices';
import { checkOffRoute } from './offRoute';
import { checkReplacedRoute } from './replacedRoute';
import {
  acceptRerouteFailure,
  acceptRoute,
  checkRouteDistance,
  reportConnectivity,
  requestReroute,
} from './rerouting';
import { getSignalFault, patchSignal, updateSignal } from './signal';
import { recordSpeechOutcome, selectSpeechCue } from './speechCues';
import { updateSteps } from './stepSchedule';
import {
  patchTrack,
  type Walk,
  type WalkEvent,
  type WalkInput,
  type WalkUpdate,
} from './walk';
import { checkWrongWay } from './wrongWay';

// Bridges a skipped fix or two. Any longer, and the walker may have stopped.
const MAX_EXTRAPOLATION_MS = 2000;
const HAZARD_SENTENCE_S = 5;

const FIX_CHECKS = [
  checkOffRoute,
  checkReplacedRoute,
  checkRouteDistance,
  checkMissedTurn,
  checkWrongWay,
  checkArrival,
];

function locateWalker(walk: Walk, fix: Fix): Walk {
  const estimate = updateEstimate(walk.track.estimate, walk.track.line, fix);
  return patchSignal(
    patchTrack(walk, { estimate, offsetM: estimate.offsetM }),
    { fixAtMs: walk.conditions.timeMs }
  );
}

function applyFix(walk: Walk, fix: Fix): Walk {
  return FIX_CHECKS.reduce(
    (next, check) => check(next, fix),
    locateWalker(walk, fix)
  );
}

function requestRepeat(walk: Walk): Walk {
  // A second press starts the answer again, with the current distance.
  const speaking =
    walk.speaking?.announcement.kind === 'repeat' ? null : walk.speaking;
  return addNotice({ ...walk, speaking }, 'repeat');
}

function applyInput(walk: Walk, input: WalkInput): Walk {
  switch (input.type) {
    case 'tick':
      return walk;
    case 'fix':
      return applyFix(walk, input.fix);
    case 'repeat':
      return requestRepeat(walk);
    case 'speechEnded':
      return recordSpeechOutcome(walk, input.announcement, input.outcome);
    case 'routeReceived':
      return acceptRoute(walk, input.requestedAtMs, input.route);
    case 'rerouteFailed':
      return acceptRerouteFailure(walk, input.requestedAtMs, input.reason);
  }
}

function extrapolateMotion(walk: Walk): Walk {
  const {
    conditions,
    signal,
    track: { estimate },
  } = walk;
  const elapsedMs = Math.min(
    conditions.timeMs - signal.fixAtMs,
    MAX_EXTRAPOLATION_MS
  );
  return patchTrack(walk, {
    offsetM: estimate.offsetM + (estimate.velocityMps * elapsedMs) / 1000,
    speechLeadM:
      (Math.max(0, estimate.velocityMps) * HAZARD_SENTENCE_S) /
      conditions.speechRate,
  });
}

function advanceGuidance(previous: Walk, event: WalkEvent): WalkUpdate {
  const { conditions } = event;
  let walk = { ...previous, conditions };
  if (conditions.isOnline !== previous.conditions.isOnline)
    walk = reportConnectivity(walk);
  walk = extrapolateMotion(applyInput(walk, event));
  if (walk.hasArrived) return selectHapticCue(previous, walk, []);

  const firstUnreachedIndex = walk.track.reachedStepIndex + 1;
  walk = updateSteps(requestReroute(updateSignal(walk)));
  const { route, reachedStepIndex } = walk.track;
  return selectHapticCue(
    previous,
    walk,
    route.steps.slice(firstUnreachedIndex, reachedStepIndex + 1)
  );
}

/** After arrival the position is still followed, so that a delayed sentence stays true. */
function advanceArrival(previous: Walk, event: WalkEvent): WalkUpdate {
  let walk = { ...previous, conditions: event.conditions };
  if (event.type === 'speechEnded') walk = applyInput(walk, event);
  if (event.type === 'fix') walk = locateWalker(walk, event.fix);
  return { walk: patchSignal(walk, { fault: getSignalFault(walk) }), cues: [] };
}

export function advanceWalk(previous: Walk, event: WalkEvent): WalkUpdate {
  const update = previous.hasArrived
    ? advanceArrival(previous, event)
    : advanceGuidance(previous, event);
  const { walk, cues } = selectSpeechCue(update.walk);
  return { walk, cues: [...update.cues, ...cues] };
}
