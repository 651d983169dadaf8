// The walker's progress on one route, and what has been said of its steps.
import type { Route } from '@noonward/shared';
import { createEstimate, type Estimate } from '../progress/estimate';
import { createRouteLine, type RouteLine } from '../progress/routeLine';

export interface Track {
  route: Route;
  line: RouteLine;
  estimate: Estimate;
  /** The estimated offset, extrapolated to the current time. */
  offsetM: number;
  /** The last step whose cue point the walker has reached. */
  reachedStepIndex: number;
  /** The last step whose cue was spoken, or that was passed without it. */
  cuedStepIndex: number;
  spokenStepIndex: number;
  /** Steps passed without their cue, until that has been said. */
  passedStepIndices: number[];
  /** The last step that was announced in advance, and its distance then. */
  announced: { stepIndex: number; distanceM: number } | null;
  /** The next maneuver is to be announced without waiting for a threshold. */
  isPreviewDue: boolean;
  /** The step whose direction the body has yet to face. */
  unalignedStepIndex: number | null;
  /** The offset at which progress stopped, and the lowest offset since. */
  peakM: number;
  troughM: number;
  /** The offset of the last "Wrong way"; null while the direction is right. */
  wrongWayAtM: number | null;
  /** The walker has really walked back since `peakM`. */
  hasRetreated: boolean;
  /** The hazard of the last 'hazardBehind' or 'hazardNearby' notice. */
  warnedStepIndex: number | null;
  /** How far beside the line the walker was when last following it. */
  lateralM: number;
  /** The last turn that was missed, and whether the walker is still beyond it. */
  missedStepIndex: number | null;
  isPastMissedStep: boolean;
  /** The distance walked while a hazard's sentence is spoken. */
  speechLeadM: number;
}

export function createTrack(route: Route, offsetM: number): Track {
  const line = createRouteLine(route.geometry);
  return {
    route,
    line,
    estimate: createEstimate(line, offsetM),
    offsetM,
    reachedStepIndex: 0,
    cuedStepIndex: 0,
    spokenStepIndex: 0,
    passedStepIndices: [],
    announced: null,
    isPreviewDue: true,
    unalignedStepIndex: 0,
    peakM: offsetM,
    troughM: offsetM,
    wrongWayAtM: null,
    hasRetreated: false,
    warnedStepIndex: null,
    lateralM: 0,
    missedStepIndex: null,
    isPastMissedStep: false,
    speechLeadM: 0,
  };
}
