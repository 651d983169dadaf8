// The whole runtime, without screens, on simulated devices and the in-memory backend.
import { createSimulatedClock } from '../../dev/devices/clock';
import { createMemoryBacking } from '../../dev/devices/storage';
import { startSimulation } from '../../dev/simulation';
import { createMemoryBackend } from '../backend/memoryBackend';
import { createFixedMaps, START } from './fixedMaps';
import { createOutputReaders, START_TIME_MS } from './testPhone';

/** To simulate a restart, pass an earlier result's `storedItems` and `backend`. */
export async function startTestRuntime({
  clock = createSimulatedClock(START_TIME_MS),
  maps = createFixedMaps(),
  backend = createMemoryBackend({ clock, maps }),
  storedItems = new Map(),
  start = START,
  phoneState = {},
} = {}) {
  const simulation = startSimulation({
    clock,
    start,
    phoneState,
    transport: backend.transport,
    backing: createMemoryBacking(storedItems),
  });
  await simulation.runtime.ready;
  return {
    ...simulation,
    ...createOutputReaders(simulation.phone),
    clock,
    backend,
    storedItems,
  };
}
