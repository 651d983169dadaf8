// Rejects the cached, repeated and out-of-order fixes of one location watch.
import type { Fix } from '../devices/sensors';
import { FIX_TIMEOUT_MS } from './fixQuality';

export type FixFilter = (fix: Fix, timeMs: number) => boolean;

export function createFixFilter(): FixFilter {
  let previousFixTimeMs: number | null = null;
  let newest = { fixTimeMs: -Infinity, receivedMs: -Infinity };

  function isInOrder(fix: Fix, timeMs: number): boolean {
    if (fix.timeMs > newest.fixTimeMs) return true;
    // If the receiver's clock is set back, its new sequence takes over after a timeout.
    const hasTimedOut = timeMs - newest.receivedMs > FIX_TIMEOUT_MS;
    return hasTimedOut && fix.timeMs > (previousFixTimeMs ?? Infinity);
  }

  return (fix, timeMs) => {
    // A new watch can open with the receiver's last known position.
    const isCached =
      previousFixTimeMs === null && timeMs - fix.timeMs > FIX_TIMEOUT_MS;
    const isNew = isInOrder(fix, timeMs);
    previousFixTimeMs = fix.timeMs;
    if (isNew) newest = { fixTimeMs: fix.timeMs, receivedMs: timeMs };
    return isNew && !isCached;
  };
}
