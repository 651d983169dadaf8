// Speaks one passing place at a time, with a gap, and each once in ten minutes.
import { getDistanceM, joinSentences, type Place } from '@noonward/shared';
import type { Devices } from '../devices';
import type { Fix } from '../devices/sensors';
import { isPoorFix } from '../position/fixQuality';
import type { SpeechQueue } from '../speech/types';
import type { Stores } from '../stores';
import type { GuidanceState } from '../stores/guidance';
import { choosePassingPlace, PASSING_RADIUS_M } from './placeSelection';
import { describeNearbyPlace } from './placeWording';
import { getCurrentViewpoint, type Viewpoint } from './viewpoint';

const SPEECH_KEY = 'passingPlace';
const REPEAT_INTERVAL_MS = 10 * 60_000;
// The walker needs these silences to listen to traffic.
const PLACE_GAP_MS = 10_000;
const MIN_SILENCE_MS = 3000;
const MAX_WALKING_SPEED_MPS = 5;

interface PassingSpeaker {
  /** Speaks the best of `places`, unless this is a moment to stay quiet. */
  offerPlaces: (places: Place[]) => void;
  stopSpeaking: () => void;
}

export interface PassingSpeakerDependencies {
  devices: Pick<Devices, 'clock'>;
  stores: Pick<Stores, 'guidance' | 'position' | 'settings'>;
  speech: SpeechQueue;
  isOptionalSpeechAllowed: () => boolean;
}

/** False in a vehicle, and when the location is uncertain. */
export function isWalkingFix(fix: Fix): boolean {
  return !isPoorFix(fix) && (fix.speedMps ?? 0) <= MAX_WALKING_SPEED_MPS;
}

function isWalkDisrupted({ session }: GuidanceState): boolean {
  return (
    session !== null &&
    (session.routeVector !== null ||
      session.isWrongWay ||
      session.isLocationUncertain)
  );
}

export function createPassingSpeaker({
  devices: { clock },
  stores,
  speech,
  isOptionalSpeechAllowed,
}: PassingSpeakerDependencies): PassingSpeaker {
  const recentlySpokenIds = new Set<string>();
  let nextPlaceMs = 0;

  /** Returns null while places must not be spoken. */
  function getViewpoint(): Viewpoint | null {
    const position = stores.position.getState();
    const canSpeak =
      position.fix &&
      isWalkingFix(position.fix) &&
      !isWalkDisrupted(stores.guidance.getState()) &&
      isOptionalSpeechAllowed();
    return canSpeak ? getCurrentViewpoint(position) : null;
  }

  function describeIfStillNear(place: Place): string | null {
    const viewpoint = getViewpoint();
    if (!viewpoint || getDistanceM(viewpoint, place) > PASSING_RADIUS_M)
      return null;
    return joinSentences(
      describeNearbyPlace(place, viewpoint, stores.settings.getState().settings)
    );
  }

  async function speakPlace(place: Place): Promise<void> {
    nextPlaceMs = Infinity;
    const outcome = await speech.enqueueSpeech({
      text: () => describeIfStillNear(place),
      priority: 'place',
      key: SPEECH_KEY,
      isInterruptible: true,
    });
    nextPlaceMs = outcome === 'spoken' ? clock.getTimeMs() + PLACE_GAP_MS : 0;
    if (outcome !== 'spoken') return;
    recentlySpokenIds.add(place.providerId);
    clock.startTimeout(
      () => recentlySpokenIds.delete(place.providerId),
      REPEAT_INTERVAL_MS
    );
  }

  // "Off route" has status priority, so the queue would let a place finish first.
  stores.guidance.subscribe(state => {
    if (isWalkDisrupted(state)) speech.cancelSpeech(SPEECH_KEY);
  });

  return {
    offerPlaces: places => {
      if (
        clock.getTimeMs() < nextPlaceMs ||
        speech.getSilenceDurationMs() < MIN_SILENCE_MS
      )
        return;
      const viewpoint = getViewpoint();
      if (!viewpoint) return;
      const place = choosePassingPlace(
        places.filter(({ providerId }) => !recentlySpokenIds.has(providerId)),
        viewpoint
      );
      if (place) void speakPlace(place);
    },
    stopSpeaking: () => speech.cancelSpeech(SPEECH_KEY),
  };
}
