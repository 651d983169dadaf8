// Tracks which steps have been reached and cued, and which step cue is due.
import type { RouteStep } from '@noonward/shared';
import {
  areCuesHeld,
  FAR_CUE_M,
  getChainedStep,
  getCuePointM,
  getGapM,
  getStepEndM,
  hasCueExpired,
  NEAR_CUE_M,
} from './cuePoints';
import { patchTrack, type Announcement, type Track, type Walk } from './walk';

// A step that was announced this near to a threshold is not announced again at it.
const REPEAT_MARGIN_M = 5;
// Nearer than this, the first approach cue would run into the second.
const MIN_FAR_CUE_M = 28;
// An approach cue needs this much walking before the cue at the step.
const MIN_APPROACH_M = 3;
const REWIND_M = 25;

/** Makes the cues of the steps beyond `offsetM` due again. */
export function rewindSteps(walk: Walk, offsetM: number): Walk {
  const { route, reachedStepIndex, cuedStepIndex, passedStepIndices } =
    walk.track;
  let index = reachedStepIndex;
  while (index > 0 && route.steps[index].offsetM > offsetM) index--;
  if (index === reachedStepIndex) return walk;
  return patchTrack(walk, {
    reachedStepIndex: index,
    cuedStepIndex: Math.min(cuedStepIndex, index),
    passedStepIndices: passedStepIndices.filter(passed => passed <= index),
    announcedDistanceM: Infinity,
    unalignedStepIndex: null,
  });
}

function expireCues(walk: Walk): Walk {
  const { track } = walk;
  const index = track.cuedStepIndex + 1;
  if (
    index > track.reachedStepIndex ||
    !hasCueExpired(track, track.route.steps[index])
  )
    return walk;
  return expireCues(
    patchTrack(walk, {
      cuedStepIndex: index,
      passedStepIndices: [...track.passedStepIndices, index],
      announcedDistanceM: Infinity,
    })
  );
}

export function updateSteps(walk: Walk): Walk {
  if (areCuesHeld(walk)) return walk;
  const rewound = rewindSteps(
    walk,
    walk.track.offsetM + REWIND_M + 2 * walk.track.estimate.sigmaM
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
  const { announcedDistanceM, isPreviewDue, offsetM, route } = track;
  if (isPreviewDue) return true;
  const isPastPreviousStep =
    offsetM >= getStepEndM(route.steps[step.index - 1]);
  if (
    !isPastPreviousStep ||
    getCuePointM(track, step) - offsetM < MIN_APPROACH_M
  )
    return false;

  const distanceM = step.offsetM - offsetM;
  const hasCrossed = (thresholdM: number): boolean =>
    distanceM <= thresholdM &&
    announcedDistanceM > thresholdM + REPEAT_MARGIN_M;
  // Arrival takes the place of the last step's near cue.
  return (
    (hasCrossed(FAR_CUE_M) && distanceM >= MIN_FAR_CUE_M) ||
    (hasCrossed(NEAR_CUE_M) && !step.arrival)
  );
}

/** Only the latest cue that applies is due, so a jump skips the earlier ones. */
export function getDueStepCue(track: Track): Announcement | null {
  const stepIndex = track.cuedStepIndex + 1;
  if (stepIndex <= track.reachedStepIndex) return { kind: 'step', stepIndex };
  const step = track.route.steps.at(stepIndex);
  if (!step || !isApproachDue(track, step)) return null;
  return {
    kind: 'approach',
    stepIndex,
    distanceM: step.offsetM - track.offsetM,
  };
}

export function markApproachSpoken(
  walk: Walk,
  stepIndex: number,
  distanceM: number
): Walk {
  if (stepIndex !== walk.track.cuedStepIndex + 1) return walk;
  return patchTrack(walk, {
    announcedDistanceM: distanceM,
    isPreviewDue: false,
  });
}

export function markStepSpoken(walk: Walk, stepIndex: number): Walk {
  const { track } = walk;
  const passedStepIndices = track.passedStepIndices.filter(
    index => index > stepIndex
  );
  if (stepIndex < track.cuedStepIndex || stepIndex > track.reachedStepIndex) {
    return patchTrack(walk, { passedStepIndices });
  }
  const chainedStep = getChainedStep(track, track.route.steps[stepIndex]);
  return patchTrack(walk, {
    cuedStepIndex: stepIndex,
    passedStepIndices,
    announcedDistanceM: chainedStep ? getGapM(track, chainedStep) : Infinity,
    isPreviewDue: false,
  });
}
