// Words the warnings for a walker whom the ordinary cues do not cover.
import {
  getCrossingName,
  joinSentences,
  type RouteStep,
} from '@noonward/shared';
import { getRouteBearingDeg, getStepEndM } from '../engine/cuePoints';
import { findHazardBehind } from '../engine/hazardWarnings';
import type { Track } from '../engine/track';
import type { Walk } from '../engine/walk';
import {
  describeBearing,
  describeHeadingCorrection,
  describePassedSteps,
  describeWayBack,
} from './positionSentences';

const MAX_ON_ROUTE_DISTANCE_M = 10;

function nameHazard({ crossing }: RouteStep): string {
  return crossing ? `a crossing: ${getCrossingName(crossing)}` : 'stairs';
}

export function getWarnedStep({ route, warnedStepIndex }: Track): RouteStep {
  return route.steps[warnedStepIndex ?? 0];
}

export function describeHazardBehind(
  { offsetM }: Track,
  step: RouteStep
): string {
  const relation =
    offsetM > getStepEndM(step) ? 'are heading back to' : 'may be on';
  return joinSentences(`you ${relation} ${nameHazard(step)}`);
}

export function describeHazardNearby(step: RouteStep): string {
  return joinSentences(
    'GPS is weak again',
    `somewhere ahead, ${nameHazard(step)}`
  );
}

/** Describes the direction and commands nothing, since the walker may be in the road. */
export function describeWrongWay(walk: Walk): string {
  const { track } = walk;
  const hazard = findHazardBehind(track);
  return joinSentences(
    'wrong way',
    hazard && describeHazardBehind(track, hazard),
    `the route continues behind you, ${describeBearing(walk, getRouteBearingDeg(track))}`
  );
}

export function describeRejoining(walk: Walk): string {
  const { filter, routeDistanceM } = walk.track.estimate;
  if (!filter && routeDistanceM > MAX_ON_ROUTE_DISTANCE_M) {
    return joinSentences('nearly back on route', describeWayBack(walk));
  }
  return joinSentences(
    'back on route',
    describePassedSteps(walk.track),
    describeHeadingCorrection(walk)
  );
}
