// One run of the app that a test can kill, on storage that a test can make fail.
import { createSimulatedClock } from '../../dev/devices/clock';
import { createSimulatedWearable } from '../../dev/wearable/simulatedWearable';
import { buildRuntime } from '../../src/runtime';
import { createMemoryBackend } from '../backend/memoryBackend';
import { createFixedMaps } from '../support/fixedMaps';
import { createTestPhone, START_TIME_MS } from '../support/testPhone';

/** Longer than a request timeout plus the longest retry delay. */
export const SYNC_DURATION_MS = 70_000;

function interceptMethods(target, intercept) {
  return Object.fromEntries(
    Object.keys(target).map(name => [
      name,
      (...args) => intercept(name, () => target[name](...args)),
    ])
  );
}

export async function startAppProcess({
  clock = createSimulatedClock(START_TIME_MS),
  backend = createMemoryBackend({ clock, maps: createFixedMaps() }),
  storedItems = new Map(),
  phoneState = {},
  clockErrorMs = 0,
  /** The names of the storage and keychain methods that reject. */
  failingMethods = new Set(),
} = {}) {
  let remainingWriteCount = Infinity;
  const isKilled = () => remainingWriteCount <= 0;

  async function performOperation(name, callMethod) {
    if (isKilled()) return new Promise(() => {});
    if (failingMethods.has(name)) throw new Error(`${name} failed`);
    if (/^(set|remove|write|delete)/.test(name)) remainingWriteCount--;
    return callMethod();
  }

  const phoneClock = {
    ...clock,
    getTimeMs: () => clock.getTimeMs() + clockErrorMs,
  };
  const phone = createTestPhone({ clock: phoneClock, storedItems, phoneState });
  const runtime = buildRuntime({
    transport: interceptMethods(backend.transport, performOperation),
    devices: {
      ...phone.devices,
      storage: interceptMethods(phone.devices.storage, performOperation),
      keychain: interceptMethods(phone.devices.keychain, performOperation),
      wearableLink: createSimulatedWearable({ clock }).link,
    },
  });
  await runtime.ready;

  const getPlacesState = runtime.stores.places.getState;
  return {
    ...runtime,
    backend,
    clock,
    phone,
    storedItems,
    failingMethods,
    isKilled,
    getPlacesState,
    getSpokenTexts: phone.getSpokenTexts,
    getStatus: () => runtime.stores.account.getState().status,
    getSettings: () => runtime.stores.settings.getState().settings,
    getLabels: () => getLabels(getPlacesState()),
    getHistoryNames: () => getHistoryNames(getPlacesState()),
    setOnline: isOnline => phone.store.setState({ isOnline }),
    /** The process does no more I/O after `writeCount` further storage or keychain writes. */
    killAfterWrites: writeCount => {
      remainingWriteCount = writeCount;
    },
    restart: (options = {}) => {
      remainingWriteCount = 0;
      const { isOnline } = phone.store.getState();
      return startAppProcess({
        clock,
        backend,
        storedItems,
        clockErrorMs,
        phoneState: { isOnline },
        ...options,
      });
    },
  };
}

/** `record` is the account's live record in the backend. */
export async function startSignedInProcess({
  record = undefined,
  ...options
} = {}) {
  const app = await startAppProcess(options);
  record ??= app.backend.seedAccount();
  await app.account.signIn(record);
  await app.clock.advanceTime(1000);
  return { ...app, record };
}

export function startSecondPhone({ clock, backend, record }, options = {}) {
  return startSignedInProcess({ clock, backend, record, ...options });
}

export function getLabels({ savedPlaces }) {
  return savedPlaces.map(({ label }) => label);
}

export function getHistoryNames({ history }) {
  return history.map(({ place }) => place.name);
}
