// Estimates a packet's age from the wearable's uptime stamp. The two clocks
// share no epoch, so ages are relative to the fastest packet seen so far.
import type { Clock } from '../../devices/clock';

// Absorbs oscillator drift and small corrections of the phone's clock.
const DRIFT_ALLOWANCE = 0.01;
// A stamp further in the future than this is corrupt, not merely fast.
const MAX_LEAD_MS = 10_000;

/** The returned function gives Infinity for a corrupt `uptimeMs`. */
export function createPacketAgeEstimator(
  clock: Clock
): (uptimeMs: number) => number {
  let reference: { uptimeMs: number; receivedAtMs: number } | undefined;

  return uptimeMs => {
    const receivedAtMs = clock.getTimeMs();
    reference ??= { uptimeMs, receivedAtMs };
    // `| 0` keeps the difference correct when the 32-bit uptime wraps.
    const wearableElapsedMs = (uptimeMs - reference.uptimeMs) | 0;
    const phoneElapsedMs = receivedAtMs - reference.receivedAtMs;
    const ageMs = phoneElapsedMs * (1 - DRIFT_ALLOWANCE) - wearableElapsedMs;
    if (ageMs > 0) return ageMs;
    if (ageMs < -MAX_LEAD_MS) return Infinity;
    reference = { uptimeMs, receivedAtMs };
    return 0;
  };
}
