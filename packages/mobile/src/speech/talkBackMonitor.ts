// Polls TalkBack until it is silent. Android has no event for the end of its speech.
import type { Devices } from '../devices';
import { waitForDelay } from '../devices/clock';

const POLL_INTERVAL_MS = 125;
// TalkBack pauses briefly between a control's label, role and state.
const MIN_SILENCE_MS = 250;
// The busy signal is a heuristic. If it sticks, it must not mute guidance.
const MAX_BUSY_MS = 30_000;

export interface TalkBackMonitor {
  /** Leads to one `onSilent` call, however often it is called meanwhile. */
  startPolling: () => void;
}

export function createTalkBackMonitor(
  { clock, screenReader }: Pick<Devices, 'clock' | 'screenReader'>,
  onSilent: () => void
): TalkBackMonitor {
  let isPolling = false;
  let busySinceMs: number | null = null;

  async function isBusy(): Promise<boolean> {
    const isSpeaking = await screenReader.isSpeaking().catch(() => false);
    const nowMs = clock.getTimeMs();
    busySinceMs = isSpeaking ? (busySinceMs ?? nowMs) : null;
    return busySinceMs !== null && nowMs - busySinceMs < MAX_BUSY_MS;
  }

  async function waitForSilence(): Promise<void> {
    let silenceMs = 0;
    for (;;) {
      if (await isBusy()) silenceMs = 0;
      else if (silenceMs >= MIN_SILENCE_MS) return;
      else silenceMs += POLL_INTERVAL_MS;
      await waitForDelay(clock, POLL_INTERVAL_MS);
    }
  }

  return {
    startPolling: () => {
      if (isPolling) return;
      isPolling = true;
      void waitForSilence().then(() => {
        isPolling = false;
        onSilent();
      });
    },
  };
}
