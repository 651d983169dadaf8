// Replays fixes through the pure engine, with speech that takes no time.
import { DEFAULT_SETTINGS } from '@noonward/shared';
import { advanceWalk } from '../../src/guidance/engine/advanceWalk';
import { createWalk } from '../../src/guidance/engine/walk';
import { describeAnnouncement } from '../../src/guidance/sentences/describeAnnouncement';
import { LIBRARY } from '../support/fixedMaps';

export function createConditions(timeMs, overrides = {}) {
  return {
    timeMs,
    heading: null,
    isOnline: true,
    silenceMs: 0,
    speechRate: 1,
    wording: DEFAULT_SETTINGS,
    ...overrides,
  };
}

/** Returns each announcement with its text and the index of the last fix before it. */
export function replayWalk(route, fixes) {
  const spoken = [];
  let { timeMs } = fixes[0];
  let walk = createWalk({ place: LIBRARY, route }, createConditions(timeMs));

  function dispatchInput(input, fixIndex) {
    const update = advanceWalk(walk, {
      ...input,
      conditions: createConditions(timeMs),
    });
    walk = update.walk;
    const announcement = update.cues.find(
      cue => cue.channel === 'speech'
    )?.announcement;
    if (!announcement) return;
    spoken.push({
      ...announcement,
      fixIndex,
      text: describeAnnouncement(walk, announcement),
    });
    dispatchInput(
      { type: 'speechEnded', announcement, outcome: 'spoken' },
      fixIndex
    );
  }

  fixes.forEach((fix, index) => {
    for (; timeMs < fix.timeMs; timeMs += 1000)
      dispatchInput({ type: 'tick' }, index - 1);
    dispatchInput({ type: 'fix', fix }, index);
  });
  return spoken;
}

export function listCuedStepIndices(spoken) {
  return spoken
    .filter(({ kind }) => kind === 'step')
    .map(({ stepIndex }) => stepIndex);
}

export function sortUnique(numbers) {
  return [...new Set(numbers)].sort((first, second) => first - second);
}
