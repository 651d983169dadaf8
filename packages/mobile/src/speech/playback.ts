// Plays one request, through VoiceOver or the app's own voice, under a timeout.
import type { Devices } from '../devices';
import type { UtteranceResult } from '../devices/audio';
import {
  shouldAnnounce,
  startAnnouncement,
  type Announcement,
  type AnnouncementDevices,
} from './announcement';
import { createDeferred, type Deferred } from './deferred';
import type { PendingRequest } from './pendingRequests';
import { isEssential } from './priorities';
import { estimateDurationMs } from './timing';
import type { SpeechOutcome, SpeechRequest } from './types';

const ENGINE_START_TIMEOUT_MS = 2000;
const SLOW_ENGINE_FACTOR = 2;
// A new screen discards up to two: one by its transition, one by its focus move.
const MAX_ANNOUNCEMENT_COUNT = 3;

export type PlaybackDevices = AnnouncementDevices & Pick<Devices, 'speaker'>;
type StopOutcome = Extract<SpeechOutcome, 'interrupted' | 'cancelled'>;
type VoiceResult = UtteranceResult | StopOutcome | 'timeout';

export interface Playback {
  request: SpeechRequest;
  outcome: Promise<SpeechOutcome>;
  /** Silences the app's own voice at once. An announcement plays to its end. */
  stopPlayback: (outcome: StopOutcome) => void;
  shortenAnnouncementTimeout: () => void;
}

export function startPlayback(
  devices: PlaybackDevices,
  { request, expiresAtMs }: PendingRequest,
  rate: number
): Playback {
  const { clock, speaker } = devices;
  let announcement: Announcement | null = null;
  let voiceResult: Deferred<VoiceResult> | null = null;
  let stopOutcome: StopOutcome | null = null;

  function hasExpired(): boolean {
    return clock.getTimeMs() > expiresAtMs;
  }

  function canRetry(): boolean {
    const isCurrent = typeof request.text === 'function' || !hasExpired();
    return isCurrent && isEssential(request.priority);
  }

  async function speakWithTimeout(text: string): Promise<SpeechOutcome> {
    const deferred = createDeferred<VoiceResult>(clock);
    voiceResult = deferred;
    deferred.resolveAfter(
      ENGINE_START_TIMEOUT_MS +
        SLOW_ENGINE_FACTOR * estimateDurationMs(text, rate),
      'timeout'
    );
    speaker
      .speakText(text, rate)
      .then(deferred.resolve, () => deferred.resolve('refused'));
    const result = await deferred.promise;
    if (result === 'timeout') speaker.stopSpeaking();
    return result === 'finished' ? 'spoken' : result;
  }

  /** A retry is announced again at first, since the app's voice would overlap VoiceOver. */
  async function playAttempt(discardCount: number): Promise<SpeechOutcome> {
    const text =
      typeof request.text === 'function' ? request.text() : request.text;
    if (!text) return 'cancelled';
    const canWait = discardCount < MAX_ANNOUNCEMENT_COUNT && !hasExpired();
    if (!canWait || !shouldAnnounce(devices, request, text))
      return speakWithTimeout(text);

    announcement = startAnnouncement(devices, text);
    const result = await announcement.result;
    announcement = null;
    if (result === 'spoken') return result;
    if (stopOutcome) return stopOutcome;
    return result === 'discarded' && canRetry()
      ? playAttempt(discardCount + 1)
      : 'interrupted';
  }

  return {
    request,
    outcome: playAttempt(0).catch((error: unknown) => {
      console.warn(error);
      return 'cancelled';
    }),
    stopPlayback: outcome => {
      stopOutcome = outcome;
      if (!voiceResult) return;
      voiceResult.resolve(outcome);
      speaker.stopSpeaking();
    },
    shortenAnnouncementTimeout: () => announcement?.shortenTimeout(),
  };
}
