// "Find the door": speaks the distance and direction left after arrival.
import { describeDistance, joinSentences } from '@noonward/shared';
import type { Fix } from '../devices/sensors';
import { isPoorFix } from '../position/fixQuality';
import { patchTrack, type Walk } from './engine/walk';
import { matchFix } from './progress/matchFix';
import { describeDoor } from './sentences/positionSentences';
import { MAX_PRECISE_ERROR_M } from './sentences/stepSentences';
import type { GuidanceDependencies } from './types';

// Long enough to wait for the end of the arrival sentence.
const SPEECH_TIMEOUT_MS = 20_000;

function describeDoorFromFix(walk: Walk, fix: Fix | null): string {
  if (!fix || isPoorFix(fix))
    return 'The GPS signal is too weak to find the door. Try again in a moment.';
  const { estimate, line } = walk.track;
  const { offsetM } = matchFix(line, estimate, fix) ?? estimate;
  const accuracyM = fix.accuracyM ?? 0;
  return joinSentences(
    describeDoor(patchTrack(walk, { offsetM }), fix),
    accuracyM > MAX_PRECISE_ERROR_M &&
      `GPS is accurate to ${describeDistance(accuracyM, walk.conditions.wording.units)}`
  );
}

export async function announceDoor(
  { position, speech, stores }: GuidanceDependencies,
  walk: Walk
): Promise<void> {
  function getText(): string {
    const conditions = {
      ...walk.conditions,
      heading: position.getHeading(),
      wording: stores.settings.getState().settings,
    };
    return describeDoorFromFix(
      { ...walk, conditions },
      stores.position.getState().fix
    );
  }

  const releaseSensors = position.acquireSensors('background');
  await position.waitForFix();
  await speech.enqueueUntilSpoken(
    { key: 'door', priority: 'requested', text: getText },
    SPEECH_TIMEOUT_MS
  );
  releaseSensors();
}
