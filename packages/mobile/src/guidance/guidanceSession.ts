// Derives what the screens show from a walk.
import { getBearingDeg } from '@noonward/shared';
import type { GuidanceSession, GuidanceStatus } from '../stores/guidance';
import { getCurrentStep, getUpcomingStep } from './engine/cuePoints';
import type { Walk } from './engine/walk';
import { findNearestProjection } from './progress/routeLine';

export function getGuidanceStatus({ deviation }: Walk): GuidanceStatus {
  if (deviation.isRequestPending) return 'rerouting';
  return deviation.isOffRoute ? 'offRoute' : 'guiding';
}

export function getGuidanceSession({
  deviation,
  place,
  signal,
  track,
}: Walk): GuidanceSession {
  const { estimate, line, offsetM, route } = track;
  const offRouteFix = deviation.isOffRoute ? estimate.fix : null;
  const nearest = offRouteFix && findNearestProjection(line, offRouteFix);
  return {
    place,
    route,
    currentStep: getCurrentStep(track).index,
    distanceToNextStepM: Math.max(0, getUpcomingStep(track).offsetM - offsetM),
    remainingM: Math.max(0, line.polyline.lengthM - offsetM),
    position: offRouteFix ?? estimate.position,
    isLocationUncertain: signal.fault !== null,
    isWrongWay: !deviation.isOffRoute && track.wrongWayAtM !== null,
    routeVector: nearest && {
      distanceM: nearest.distanceM,
      bearingDeg: getBearingDeg(offRouteFix, nearest.point),
    },
  };
}
