// A simulated phone on its own clock, without the app.
import { createSimulatedClock } from '../../dev/devices/clock';
import { createSimulatedPhone } from '../../dev/devices/simulatedPhone';
import { createMemoryBacking } from '../../dev/devices/storage';

export const START_TIME_MS = Date.parse('2027-01-08T09:00:00Z');

export function createOutputReaders({ store }) {
  return {
    getSpokenTexts: () => store.getState().utterances.map(({ text }) => text),
    getHapticPatterns: () =>
      store.getState().haptics.map(({ pattern }) => pattern),
  };
}

export function createTestPhone({
  phoneState = {},
  storedItems = new Map(),
  clock = createSimulatedClock(START_TIME_MS),
} = {}) {
  const phone = createSimulatedPhone(
    clock,
    createMemoryBacking(storedItems),
    phoneState
  );
  return { ...phone, ...createOutputReaders(phone), clock, storedItems };
}
