// Words an announcement from the state of the walk at the moment it is spoken.
import { getWayName, joinSentences } from '@noonward/shared';
import { getCurrentStep, getUpcomingStep } from '../engine/cuePoints';
import { isReroutingUnavailable } from '../engine/offRoute';
import type { Announcement, Walk } from '../engine/walk';
import {
  describeDoor,
  describeHeadingCorrection,
  describePassedSteps,
  describeRouteHeading,
  describeSettingOff,
  describeWayBack,
} from './positionSentences';
import { describeApproach, describeStepCue } from './stepSentences';

const NO_CONNECTION = 'no connection';
const REROUTING_UNAVAILABLE = 'rerouting is unavailable';

function describeSignalFault({ signal }: Walk): string {
  return `${signal.fault === 'lost' ? 'no' : 'weak'} GPS signal, so cues are paused`;
}

function describeOffRoute(walk: Walk): string {
  const isSearching =
    walk.deviation.isOffRoute && !isReroutingUnavailable(walk);
  return joinSentences('off route', isSearching && 'finding a new route');
}

function describeRouteDirection(walk: Walk): string {
  const { conditions, deviation } = walk;
  return joinSentences(
    REROUTING_UNAVAILABLE,
    conditions.isOnline ? deviation.failureReason : NO_CONNECTION,
    !walk.signal.fault && describeWayBack(walk)
  );
}

function describeWrongWay(walk: Walk): string {
  return joinSentences(
    'wrong way',
    `turn around and ${describeRouteHeading(walk)}`
  );
}

function describeCurrentInstruction(walk: Walk): string {
  const { deviation, signal, track } = walk;
  if (signal.fault)
    return joinSentences(
      'your location is still uncertain',
      describeSignalFault(walk)
    );
  if (deviation.isOffRoute) {
    return joinSentences(
      describeOffRoute(walk),
      isReroutingUnavailable(walk) && describeRouteDirection(walk)
    );
  }
  if (track.wrongWayAtM !== null) return describeWrongWay(walk);
  const step = getUpcomingStep(track);
  if (step.index <= track.reachedStepIndex) return describeStepCue(walk, step);
  return joinSentences(
    describeHeadingCorrection(walk),
    describeApproach(walk, step)
  );
}

function describeReassurance(walk: Walk): string {
  const { deviation, track } = walk;
  const isOnCourse = !deviation.isOffRoute && track.wrongWayAtM === null;
  return joinSentences(
    isOnCourse && `still on ${getWayName(getCurrentStep(track))}`,
    describeCurrentInstruction(walk)
  );
}

export function describeAnnouncement(
  walk: Walk,
  announcement: Announcement
): string {
  const { track } = walk;
  switch (announcement.kind) {
    case 'departure':
      return describeSettingOff(walk);
    case 'resumed':
      return joinSentences('guidance resumed', describeSettingOff(walk));
    case 'newRoute':
      return joinSentences('new route', describeSettingOff(walk));
    case 'approach':
      return describeApproach(walk, track.route.steps[announcement.stepIndex]);
    case 'step':
      return describeStepCue(walk, track.route.steps[announcement.stepIndex]);
    case 'passedSteps':
      return joinSentences(describePassedSteps(track));
    case 'offRoute':
      return describeOffRoute(walk);
    case 'routeDirection':
      return describeRouteDirection(walk);
    case 'rejoined':
      return joinSentences(
        'back on route',
        describePassedSteps(track),
        describeHeadingCorrection(walk)
      );
    case 'wrongWay':
      return describeWrongWay(walk);
    case 'uncertain':
      return joinSentences('location uncertain', describeSignalFault(walk));
    case 'recovered':
      return joinSentences('GPS signal is back', describePassedSteps(track));
    case 'offline':
      return joinSentences(
        NO_CONNECTION,
        REROUTING_UNAVAILABLE,
        'guidance continues'
      );
    case 'online':
      return joinSentences('connection is back', 'rerouting is available');
    case 'repeat':
      return describeCurrentInstruction(walk);
    case 'reassurance':
      return describeReassurance(walk);
    case 'arrived':
      return joinSentences(
        'you have arrived',
        describeDoor(walk, track.estimate.position)
      );
  }
}
