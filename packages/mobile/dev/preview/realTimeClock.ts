// Advances a simulated clock from real time, at a selectable pace.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/devices/clock';
import { createSimulatedClock } from '../devices/clock';

const TICK_MS = 20;
// Bounds the jump after a stall, so a pending HTTP response is not timed as slow.
const MAX_TICK_MS = 1000;

export const PACES = ['Walking', 'Fast'] as const;
type Pace = (typeof PACES)[number];
export type PaceStore = StoreApi<{ pace: Pace }>;

const PACE_MULTIPLIERS: Record<Pace, number> = { Walking: 1, Fast: 15 };

export function startRealTimeClock(): { clock: Clock; paceStore: PaceStore } {
  const paceStore = createStore<{ pace: Pace }>(() => ({ pace: 'Walking' }));
  let lastTickMs = Date.now();
  const clock = createSimulatedClock(lastTickMs);

  async function runTick(): Promise<void> {
    const elapsedMs = Date.now() - lastTickMs;
    lastTickMs += elapsedMs;
    await clock.advanceTime(
      Math.min(
        MAX_TICK_MS,
        elapsedMs * PACE_MULTIPLIERS[paceStore.getState().pace]
      )
    );
    setTimeout(() => void runTick(), TICK_MS);
  }

  void runTick();
  return { clock, paceStore };
}
