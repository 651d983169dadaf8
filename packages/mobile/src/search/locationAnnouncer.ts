// My Location: speaks where the walker is, from the screen or the wearable's button.
import { describeError } from '../services/apiError';
import type { MapsService } from '../services/maps';
import type { SpeechQueue } from '../speech/types';
import type { Stores } from '../stores';
import {
  locateWalker,
  LocationError,
  type LocatorDependencies,
} from '../position/locateWalker';
import { describeLocation } from './locationWording';

const SPEECH_KEY = 'myLocation';
const SPEECH_TIMEOUT_MS = 15_000;

export interface LocationAnnouncer {
  /** Resolves the sentence as soon as it is queued. A failure is a sentence too. */
  announceLocation: () => Promise<string>;
}

interface LocationAnnouncerDependencies extends LocatorDependencies {
  stores: Pick<Stores, 'settings'>;
  maps: Pick<MapsService, 'reverse'>;
  speech: Pick<SpeechQueue, 'enqueueUntilSpoken'>;
}

export function createLocationAnnouncer(
  dependencies: LocationAnnouncerDependencies
): LocationAnnouncer {
  const { stores, maps, position, speech } = dependencies;
  let pendingAnnouncement: Promise<string> | null = null;

  // The walker can turn while the sentence waits, so it is worded when spoken.
  async function lookUpLocation(): Promise<() => string> {
    try {
      const fix = await locateWalker(dependencies);
      const report = { ...(await maps.reverse(fix)), accuracyM: fix.accuracyM };
      return () =>
        describeLocation(
          report,
          position.getHeading()?.trueDeg ?? null,
          stores.settings.getState().settings
        );
    } catch (error) {
      return () =>
        error instanceof LocationError ? error.message : describeError(error);
    }
  }

  async function speakLocation(): Promise<string> {
    const releaseSensors = position.acquireSensors('background');
    const getText = await lookUpLocation();
    pendingAnnouncement = null;
    void speech
      .enqueueUntilSpoken(
        {
          text: getText,
          priority: 'requested',
          key: SPEECH_KEY,
          isInterruptible: true,
        },
        SPEECH_TIMEOUT_MS
      )
      .then(releaseSensors);
    return getText();
  }

  return { announceLocation: () => (pendingAnnouncement ??= speakLocation()) };
}
