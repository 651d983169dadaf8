// The haptic patterns on the phone's motor. They differ by rhythm, not by strength.
import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';
import type { HapticPattern, Haptics } from '../haptics';

const TICK_MS = 40;
const SHORT_MS = 120;
const LONG_MS = 450;
const GAP_MS = 120;

const PULSE_DURATIONS_MS: Record<HapticPattern, number[]> = {
  left: [SHORT_MS, SHORT_MS],
  right: [SHORT_MS, SHORT_MS, SHORT_MS],
  ahead: [LONG_MS],
  crossing: [LONG_MS, LONG_MS],
  offRoute: [LONG_MS, SHORT_MS, LONG_MS, SHORT_MS],
  arrival: [SHORT_MS, LONG_MS, LONG_MS, LONG_MS],
  aligned: [SHORT_MS],
  listening: [TICK_MS],
};

function buildEvents(pattern: HapticPattern): HapticEvent[] {
  const events: HapticEvent[] = [];
  let offsetMs = 0;
  for (const durationMs of PULSE_DURATIONS_MS[pattern]) {
    events.push({
      type: 'continuous',
      time: offsetMs,
      duration: durationMs,
      intensity: 1,
    });
    offsetMs += durationMs + GAP_MS;
  }
  return events;
}

export function createPhoneHaptics(): Haptics {
  return {
    playPattern: pattern =>
      triggerPattern(buildEvents(pattern), {
        enableVibrateFallback: true,
        // Otherwise Android skips cues while the ringer is silent.
        ignoreAndroidSystemSettings: true,
      }),
  };
}
