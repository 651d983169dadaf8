// Tracks which steps have been reached and cued, and which step cue is due.
import type { RouteStep } from '@noonward/shared';
import {
  areCuesHeld,
  FAR_CUE_M,
  getChainedStep,
  getCuePointM,
  findManeuver,
  isHazard,
  isManeuver,
  getStepEndM,
  getUncertaintyM,
  hasCueExpired,
  NEAR_CUE_M,
} from './cuePoints';
import type { Track } from './track';
import { patchTrack, type WalkAnnouncement, type Walk } from './walk';

// A step that was announced this near to a threshold is not announced again at it.
const REPEAT_MARGIN_M = 5;
// An approach cue needs this much walking before the cue at the step.
const MIN_APPROACH_M = 2;
const REWIND_M = 25;
const HAZARD_REWIND_M = 6;

/** Only the thresholds that are still ahead give their cues again. */
function getRewoundAnnouncement(
  track: Track,
  fromIndex: number,
  offsetM: number
): Track['announced'] {
  const step = findManeuver(track, fromIndex);
  return step && { stepIndex: step.index, distanceM: step.offsetM - offsetM };
}

/**
 * Makes the cues of the steps beyond `offsetM` due again. A cue that was spoken
 * also has to be its margin further on, so that noise does not repeat it.
 */
function rewindSteps(
  walk: Walk,
  offsetM: number,
  getMarginM: (step: RouteStep) => number
): Walk {
  const {
    route,
    reachedStepIndex,
    cuedStepIndex,
    spokenStepIndex,
    passedStepIndices,
  } = walk.track;
  const isAhead = (step: RouteStep): boolean => {
    const wasSkipped =
      step.index > spokenStepIndex && step.index <= cuedStepIndex;
    return step.offsetM > offsetM + (wasSkipped ? 0 : getMarginM(step));
  };
  let index = reachedStepIndex;
  while (index > 0 && isAhead(route.steps[index])) index--;
  if (index === reachedStepIndex) return walk;
  return patchTrack(walk, {
    reachedStepIndex: index,
    cuedStepIndex: Math.min(cuedStepIndex, index),
    spokenStepIndex: Math.min(spokenStepIndex, index),
    passedStepIndices: passedStepIndices.filter(passed => passed <= index),
    announced: getRewoundAnnouncement(walk.track, index + 1, offsetM),
    unalignedStepIndex: null,
  });
}

/** After walking back to `offsetM`, every threshold that is ahead again gives its cue. */
export function restartSchedule(walk: Walk, offsetM: number): Walk {
  const rewound = rewindSteps(walk, offsetM, () => 0);
  const { announced, route } = rewound.track;
  if (!announced) return rewound;
  const distanceM = route.steps[announced.stepIndex].offsetM - offsetM;
  return patchTrack(rewound, { announced: { ...announced, distanceM } });
}

function expireCues(walk: Walk): Walk {
  const { track } = walk;
  const step = track.route.steps[track.cuedStepIndex + 1];
  if (
    track.cuedStepIndex === track.reachedStepIndex ||
    !hasCueExpired(track, step)
  )
    return walk;
  const passedStepIndices = isManeuver(step)
    ? [...track.passedStepIndices, step.index]
    : track.passedStepIndices;
  return expireCues(
    patchTrack(walk, { cuedStepIndex: step.index, passedStepIndices })
  );
}

/** A hazard is cued again sooner: a repeat costs less than a silent kerb. */
function getRewindMarginM(track: Track, step: RouteStep): number {
  if (!isHazard(step)) return REWIND_M + 2 * getUncertaintyM(track);
  return (
    step.offsetM -
    getCuePointM(track, step) +
    HAZARD_REWIND_M +
    3 * track.estimate.sigmaM
  );
}

export function updateSteps(walk: Walk): Walk {
  if (areCuesHeld(walk)) return walk;
  const rewound = rewindSteps(walk, walk.track.offsetM, step =>
    getRewindMarginM(walk.track, step)
  );
  const { track } = rewound;
  const isReached = (step?: RouteStep): boolean =>
    step !== undefined && getCuePointM(track, step) <= track.offsetM;
  let { reachedStepIndex } = track;
  while (isReached(track.route.steps.at(reachedStepIndex + 1)))
    reachedStepIndex++;
  return expireCues(patchTrack(rewound, { reachedStepIndex }));
}

function isApproachDue(track: Track, step: RouteStep): boolean {
  const { announced, cuedStepIndex, isPreviewDue, offsetM, route } = track;
  const distanceM = step.offsetM - offsetM;
  const announcedDistanceM =
    announced?.stepIndex === step.index ? announced.distanceM : Infinity;
  const hasCrossed = (thresholdM: number): boolean =>
    distanceM <= thresholdM &&
    announcedDistanceM > thresholdM + REPEAT_MARGIN_M;
  if (isPreviewDue && (distanceM > FAR_CUE_M || hasCrossed(FAR_CUE_M)))
    return true;

  const isPastPreviousStep = offsetM >= getStepEndM(route.steps[cuedStepIndex]);
  if (
    !isPastPreviousStep ||
    getCuePointM(track, step) - offsetM < MIN_APPROACH_M
  )
    return false;
  if (distanceM > NEAR_CUE_M + REPEAT_MARGIN_M) return hasCrossed(FAR_CUE_M);
  // Arrival takes the place of the last step's near cue.
  return hasCrossed(NEAR_CUE_M) && !step.arrival;
}

/** Only the latest cue that applies is due, so a jump skips the earlier ones. */
export function getDueStepCue(track: Track): WalkAnnouncement | null {
  const stepIndex = track.cuedStepIndex + 1;
  if (stepIndex <= track.reachedStepIndex) return { kind: 'step', stepIndex };
  const step = findManeuver(track, stepIndex);
  if (!step || !isApproachDue(track, step)) return null;
  return {
    kind: 'approach',
    stepIndex: step.index,
    distanceM: step.offsetM - track.offsetM,
  };
}

export function markApproachSpoken(
  walk: Walk,
  stepIndex: number,
  distanceM: number
): Walk {
  return patchTrack(walk, {
    announced: { stepIndex, distanceM },
    isPreviewDue: false,
  });
}

export function markStepSpoken(walk: Walk, stepIndex: number): Walk {
  const { track } = walk;
  // The schedule can have moved on or rewound while the cue was being spoken.
  const cuedStepIndex = Math.min(
    track.reachedStepIndex,
    Math.max(track.cuedStepIndex, stepIndex)
  );
  const spokenStepIndex = Math.min(cuedStepIndex, stepIndex);
  const step = track.route.steps[stepIndex];
  if (!isManeuver(step))
    return patchTrack(walk, { cuedStepIndex, spokenStepIndex });

  const chained = getChainedStep(track, step);
  return patchTrack(walk, {
    cuedStepIndex,
    spokenStepIndex,
    // Reporting an earlier step after this one would be out of order.
    passedStepIndices: track.passedStepIndices.filter(
      index => index > stepIndex
    ),
    announced: chained && {
      stepIndex: chained.index,
      distanceM: chained.offsetM - getStepEndM(step),
    },
    isPreviewDue: false,
  });
}
