// One VoiceOver announcement. It cannot be withdrawn, and VoiceOver can discard it
// without an event, so every wait for its end is limited.
import type { Devices } from '../devices';
import { createDeferred } from './deferred';
import { isUrgent } from './priorities';
import { estimateDurationMs, MAX_WAIT_MS } from './timing';
import type { SpeechRequest } from './types';

// A cue is worth a longer announcement: the app's voice could overlap VoiceOver.
const MAX_URGENT_DURATION_MS = 6000;
const DURATION_TOLERANCE_MS = 1000;

export type AnnouncementDevices = Pick<
  Devices,
  'clock' | 'lifecycle' | 'screenReader'
>;
/** 'abandoned': its end was overdue, and urgent speech was waiting. */
type AnnouncementResult = 'spoken' | 'discarded' | 'abandoned';

export interface Announcement {
  result: Promise<AnnouncementResult>;
  /** Stops waiting at the time when it should have ended, had it started at once. */
  shortenTimeout: () => void;
}

export function shouldAnnounce(
  { lifecycle, screenReader }: AnnouncementDevices,
  { isInterruptible, priority }: SpeechRequest,
  text: string
): boolean {
  const maxDurationMs = isUrgent(priority)
    ? MAX_URGENT_DURATION_MS
    : MAX_WAIT_MS;
  const isLongOrOptional =
    isInterruptible ||
    priority === 'place' ||
    estimateDurationMs(text) > maxDurationMs;
  return (
    !isLongOrOptional &&
    screenReader.getKind() === 'voiceOver' &&
    lifecycle.isActive()
  );
}

export function startAnnouncement(
  { clock, lifecycle, screenReader }: AnnouncementDevices,
  text: string
): Announcement {
  const { promise, resolve, resolveAfter } =
    createDeferred<AnnouncementResult>(clock);
  const durationMs = estimateDurationMs(text);
  const expectedEndMs = clock.getTimeMs() + durationMs + DURATION_TOLERANCE_MS;

  // It can first wait behind VoiceOver's own speech.
  resolveAfter(MAX_WAIT_MS + durationMs, 'discarded');
  // iOS drops the announcements of an app that leaves the screen, as on locking.
  const unsubscribe = lifecycle.watchActive(() => resolve('discarded'));
  screenReader.announceText(text).then(
    wasSpoken => resolve(wasSpoken ? 'spoken' : 'discarded'),
    () => resolve('discarded')
  );

  return {
    result: promise.finally(unsubscribe),
    shortenTimeout: () =>
      resolveAfter(Math.max(0, expectedEndMs - clock.getTimeMs()), 'abandoned'),
  };
}
