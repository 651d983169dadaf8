// The state of a walk, the events that advance it and the cues that it gives.
import type { Place, Route, WordingOptions } from '@noonward/shared';
import type { HapticPattern } from '../../devices/haptics';
import type { Fix } from '../../devices/sensors';
import type { SpeechOutcome } from '../../speech/types';
import type { Heading } from '../../stores/position';
import { createTrack, type Track } from './track';

/** Something that happened, which stays due until it has been spoken. */
export type Notice =
  | 'departure'
  | 'resumed'
  | 'newRoute'
  | 'offRoute'
  | 'routeDirection'
  | 'rejoined'
  | 'wrongWay'
  | 'missedTurn'
  | 'hazardBehind'
  | 'hazardNearby'
  | 'uncertain'
  | 'recovered'
  | 'offline'
  | 'online'
  | 'repeat'
  | 'arrived';

export type WalkAnnouncement =
  | { kind: Notice | 'passedSteps' | 'reassurance' }
  /** 'approach' gives the distance to the step; 'step' is the cue at the step. */
  | { kind: 'approach'; stepIndex: number; distanceM: number }
  | { kind: 'step'; stepIndex: number };

export type Cue =
  | { channel: 'speech'; announcement: WalkAnnouncement }
  | { channel: 'haptic'; pattern: HapticPattern };

/** The surroundings, sampled for each event. */
export interface Conditions {
  timeMs: number;
  heading: Heading;
  isOnline: boolean;
  silenceMs: number;
  speechRate: number;
  wording: WordingOptions;
}

export type WalkInput =
  | { type: 'fix'; fix: Fix }
  /** Time has passed, or the conditions have changed. */
  | { type: 'tick' }
  | { type: 'repeat' }
  | {
      type: 'speechEnded';
      announcement: WalkAnnouncement;
      outcome: SpeechOutcome;
    }
  | { type: 'routeReceived'; requestedAtMs: number; route: Route }
  | { type: 'rerouteFailed'; requestedAtMs: number; reason: string };

export type WalkEvent = WalkInput & { conditions: Conditions };

export interface SignalState {
  /** When the last fix arrived; the walk's start before the first. */
  fixAtMs: number;
  fault: 'weak' | 'lost' | null;
  /** When the fixes became good again, until the recovery is confirmed. */
  recoveringSinceMs: number | null;
  warnedAtMs: number;
  /** "Location uncertain" has been spoken and the recovery has not. */
  isWarningActive: boolean;
}

export interface DeviationState {
  isOffRoute: boolean;
  /** Consecutive fixes that contradict `isOffRoute`. */
  contraryFixCount: number;
  leftAtMs: number;
  requestedAtMs: number;
  isRequestPending: boolean;
  /** Why rerouting failed, as a sentence. */
  failureReason: string | null;
  /** The route's distance when the way back was last spoken. */
  announcedDistanceM: number;
}

/** The route that a reroute replaced, in case the fixes that caused it were wrong. */
export interface ReplacedTrack {
  track: Track;
  replacedAtMs: number;
  /** Consecutive fixes that favour it over the current route. */
  fixCount: number;
}

export interface Speaking {
  announcement: WalkAnnouncement;
  sinceMs: number;
}

export interface Walk {
  place: Place;
  conditions: Conditions;
  track: Track;
  replaced: ReplacedTrack | null;
  signal: SignalState;
  deviation: DeviationState;
  hasArrived: boolean;
  notices: Notice[];
  /** The one announcement that is in the speech queue. */
  speaking: Speaking | null;
  /** No announcement starts before this time. */
  retryAtMs: number;
}

export interface WalkUpdate {
  walk: Walk;
  cues: Cue[];
}

export interface WalkPlan {
  place: Place;
  route: Route;
  /** Set when a stored walk is resumed. */
  offsetM?: number;
}

export function createWalk(
  { place, route, offsetM }: WalkPlan,
  conditions: Conditions
): Walk {
  return {
    place,
    // A walk that starts offline is told so by its first event.
    conditions: { ...conditions, isOnline: true },
    track: createTrack(route, offsetM ?? 0),
    replaced: null,
    signal: {
      fixAtMs: conditions.timeMs,
      fault: null,
      recoveringSinceMs: null,
      warnedAtMs: -Infinity,
      isWarningActive: false,
    },
    deviation: {
      isOffRoute: false,
      contraryFixCount: 0,
      leftAtMs: -Infinity,
      requestedAtMs: -Infinity,
      isRequestPending: false,
      failureReason: null,
      announcedDistanceM: Infinity,
    },
    hasArrived: false,
    notices: [offsetM === undefined ? 'departure' : 'resumed'],
    speaking: null,
    retryAtMs: -Infinity,
  };
}

export function patchTrack(walk: Walk, changes: Partial<Track>): Walk {
  return { ...walk, track: { ...walk.track, ...changes } };
}
