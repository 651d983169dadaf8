// Words an announcement from the state of the walk at the moment it is spoken.
import { getWayName, joinSentences } from '@noonward/shared';
import {
  findManeuver,
  getCurrentStep,
  getUpcomingStep,
} from '../engine/cuePoints';
import { isReroutingUnavailable } from '../engine/rerouting';
import type { WalkAnnouncement, Walk } from '../engine/walk';
import { OFF_ROUTE_M } from '../progress/matchFix';
import { describeApproach } from './approachSentences';
import {
  describeDoor,
  describeHeadingCorrection,
  describeMissedTurn,
  describePassedSteps,
  describeRouteHeading,
  describeSettingOff,
  describeWayBack,
} from './positionSentences';
import { describeStepCue } from './stepSentences';
import {
  describeHazardBehind,
  describeHazardNearby,
  describeRejoining,
  describeWrongWay,
  getWarnedStep,
} from './warningSentences';

const NO_CONNECTION = 'no connection';
const REROUTING_UNAVAILABLE = 'rerouting is unavailable';

function describeSignalFault({ signal }: Walk): string {
  return `${signal.fault === 'lost' ? 'no' : 'weak'} GPS signal. Cues are paused`;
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

/** Returns why cues are held, or null while the walker is being guided. */
function describeHold(walk: Walk): string | null {
  const { deviation, signal, track } = walk;
  if (signal.fault)
    return joinSentences(
      'your location is still uncertain',
      describeSignalFault(walk)
    );
  if (!track.estimate.fix) return joinSentences('waiting for a GPS signal');
  if (deviation.isOffRoute) {
    return joinSentences(
      describeOffRoute(walk),
      isReroutingUnavailable(walk) && describeRouteDirection(walk)
    );
  }
  if (track.isPastMissedStep) return describeMissedTurn(walk);
  if (track.wrongWayAtM === null) return null;
  // The walker may have turned around since the warning.
  return joinSentences(
    'you were going the wrong way',
    describeRouteHeading(walk)
  );
}

function describeCurrentWay({ track }: Walk): string {
  // Inaccurate fixes do not trigger the off-route rule, but they confirm nothing either.
  if (track.estimate.routeDistanceM > OFF_ROUTE_M)
    return 'GPS cannot confirm that you are on the route';
  return `still on ${getWayName(getCurrentStep(track))}`;
}

/** `introduction` precedes an approach, but never delays the cue at a step. */
function describeNextManeuver(walk: Walk, introduction: string | null): string {
  const { track } = walk;
  const upcomingStep = getUpcomingStep(track);
  const step = findManeuver(track, upcomingStep.index) ?? upcomingStep;
  if (step.index <= track.reachedStepIndex) return describeStepCue(walk, step);
  return joinSentences(introduction, describeApproach(walk, step));
}

/** A phone call can delay this sentence until the walker is somewhere else. */
function describeArrival(walk: Walk): string {
  const { fix, outlierDurationS, position } = walk.track.estimate;
  return joinSentences(
    'you have arrived',
    !walk.signal.fault &&
      describeDoor(walk, fix && outlierDurationS > 0 ? fix : position)
  );
}

export function describeAnnouncement(
  walk: Walk,
  announcement: WalkAnnouncement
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
      return describeRejoining(walk);
    case 'missedTurn':
      return describeMissedTurn(walk);
    case 'hazardBehind':
      return describeHazardBehind(track, getWarnedStep(track));
    case 'hazardNearby':
      return describeHazardNearby(getWarnedStep(track));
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
      return (
        describeHold(walk) ??
        describeNextManeuver(walk, describeHeadingCorrection(walk))
      );
    case 'reassurance':
      return (
        describeHold(walk) ??
        describeNextManeuver(walk, describeCurrentWay(walk))
      );
    case 'arrived':
      return describeArrival(walk);
  }
}
