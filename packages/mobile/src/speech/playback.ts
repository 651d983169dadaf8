// Plays one request, through VoiceOver or the app's own voice, under a timeout.
import type { Devices } from '../devices';
import type { UtteranceResult } from '../devices/audio';
import { createDeferred, type Deferred } from './deferred';
import type { PendingRequest } from './pendingRequests';
import { isEssential } from './priorities';
import type { SpeechOutcome, SpeechRequest } from './types';

// An announcement cannot be withdrawn, so urgent speech has to wait for its end.
const MAX_ANNOUNCEMENT_LENGTH = 100;
const BASE_TIMEOUT_MS = 2000;
// Twice the duration at 180 words a minute.
const TIMEOUT_PER_CHARACTER_MS = 120;

export type PlaybackDevices = Pick<
  Devices,
  'clock' | 'lifecycle' | 'screenReader' | 'speaker'
>;
type StopOutcome = Extract<SpeechOutcome, 'interrupted' | 'cancelled'>;
type VoiceResult = UtteranceResult | StopOutcome | 'timeout';

export interface Playback {
  request: SpeechRequest;
  outcome: Promise<SpeechOutcome>;
  /** Silences the app's own voice at once. An announcement plays to its end. */
  stopPlayback: (outcome: StopOutcome) => void;
}

function evaluateText({ text }: SpeechRequest): string | null {
  return typeof text === 'function' ? text() : text;
}

function computeTimeoutMs(text: string, rate: number): number {
  return BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
}

function shouldAnnounce(
  devices: PlaybackDevices,
  request: SpeechRequest,
  text: string
): boolean {
  const isLongOrOptional =
    request.isInterruptible ||
    request.priority === 'place' ||
    text.length > MAX_ANNOUNCEMENT_LENGTH;
  return (
    !isLongOrOptional &&
    devices.screenReader.getKind() === 'voiceOver' &&
    devices.lifecycle.isActive()
  );
}

/** A focus move can discard an announcement without any event, hence the timeout. */
function announceWithTimeout(
  { clock, screenReader }: PlaybackDevices,
  text: string
): Promise<boolean> {
  const wasSpoken = createDeferred<boolean>(clock);
  wasSpoken.resolveAfter(computeTimeoutMs(text, 1), false);
  screenReader
    .announceText(text)
    .then(wasSpoken.resolve, () => wasSpoken.resolve(false));
  return wasSpoken.promise;
}

export function startPlayback(
  devices: PlaybackDevices,
  { request, expiresAtMs }: PendingRequest,
  rate: number
): Playback {
  const { clock, speaker } = devices;
  let voiceResult: Deferred<VoiceResult> | null = null;
  let stopOutcome: StopOutcome | null = null;

  async function speakWithTimeout(text: string): Promise<SpeechOutcome> {
    const deferred = createDeferred<VoiceResult>(clock);
    voiceResult = deferred;
    deferred.resolveAfter(computeTimeoutMs(text, rate), 'timeout');
    speaker
      .speakText(text, rate)
      .then(deferred.resolve, () => deferred.resolve('refused'));
    const result = await deferred.promise;
    if (result === 'timeout') speaker.stopSpeaking();
    return result === 'finished' ? 'spoken' : result;
  }

  async function recoverAnnouncement(): Promise<SpeechOutcome> {
    if (stopOutcome) return stopOutcome;
    const isCurrent =
      typeof request.text === 'function' || clock.getTimeMs() <= expiresAtMs;
    if (!isCurrent || !isEssential(request.priority)) return 'interrupted';
    const text = evaluateText(request);
    return text ? speakWithTimeout(text) : 'cancelled';
  }

  async function playRequest(): Promise<SpeechOutcome> {
    const text = evaluateText(request);
    if (!text) return 'cancelled';
    if (!shouldAnnounce(devices, request, text)) return speakWithTimeout(text);
    return (await announceWithTimeout(devices, text))
      ? 'spoken'
      : recoverAnnouncement();
  }

  return {
    request,
    outcome: playRequest().catch((error: unknown) => {
      console.warn(error);
      return 'cancelled';
    }),
    stopPlayback: outcome => {
      stopOutcome = outcome;
      if (!voiceResult) return;
      voiceResult.resolve(outcome);
      speaker.stopSpeaking();
    },
  };
}
