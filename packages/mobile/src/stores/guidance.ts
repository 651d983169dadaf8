// The walk in progress, as the Guidance and Navigate screens show it.
import type { Place, Point, Route } from '@noonward/shared';

export type GuidanceStatus =
  | 'idle'
  | 'routing'
  | 'guiding'
  | 'offRoute'
  | 'rerouting'
  | 'arrived'
  | 'stopped';

export interface GuidanceSession {
  place: Place;
  route: Route;
  /** Index of the step being walked. The next maneuver begins the step after it. */
  currentStep: number;
  distanceToNextStepM: number;
  remainingM: number;
  /** The best estimate of the walker's position. */
  position: Point | null;
  isLocationUncertain: boolean;
  isWrongWay: boolean;
  /** The nearest point of the route, while off route. */
  routeVector: { distanceM: number; bearingDeg: number } | null;
}

export interface GuidanceState {
  state: GuidanceStatus;
  /** Null unless a walk is in progress. */
  session: GuidanceSession | null;
  /** The destination of a stored walk that the app was killed during. */
  resumablePlace: Place | null;
  /** The destination just reached, while "Find the door" is offered. */
  arrivedPlace: Place | null;
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  state: 'idle',
  session: null,
  resumablePlace: null,
  arrivedPlace: null,
};
