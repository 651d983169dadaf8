// Shared steps of the wearable tests, on the whole runtime.
import { LIBRARY, createFixedRoute } from '../support/fixedMaps';
import { startTestRuntime } from '../support/testRuntime';

export const SERIAL = 'NW000001';
/** Long enough for queued speech, a reconnection and its steady period. */
export const SETTLE_MS = 15_000;

export async function scanForWearable({ runtime, clock }) {
  void runtime.wearable.startScan();
  await clock.advanceTime(1000);
  return runtime.stores.wearable.getState().discovery.advertisements;
}

export async function pairWearable(app) {
  app.wearable.store.setState({ isPoweredOn: true });
  const [{ deviceId }] = await scanForWearable(app);
  app.runtime.wearable.pairDevice(deviceId);
  await app.clock.advanceTime(SETTLE_MS);
}

export function clearSpeech({ phone }) {
  phone.store.setState({ utterances: [] });
}

/** A guest's phone with a connected wearable and an empty speech log. */
export async function startPairedRuntime(options) {
  const app = await startTestRuntime(options);
  await pairWearable(app);
  clearSpeech(app);
  return app;
}

export async function changeWearable(
  { wearable, clock },
  changes,
  durationMs = SETTLE_MS
) {
  wearable.store.setState(changes);
  await clock.advanceTime(durationMs);
}

export async function cycleWearablePower(app) {
  await changeWearable(app, { isPoweredOn: false });
  await changeWearable(app, { isPoweredOn: true });
}

export async function changePhone({ phone, clock }, changes) {
  phone.store.setState(changes);
  await clock.advanceTime(SETTLE_MS);
}

export async function startWalk({ runtime, clock }) {
  runtime.guidance.startGuidance(LIBRARY, createFixedRoute());
  await clock.advanceTime(SETTLE_MS);
}

export function getWearableState({ runtime }) {
  return runtime.stores.wearable.getState();
}

export function getVibrationPatterns({ wearable }) {
  return wearable.store.getState().vibrations.map(({ pattern }) => pattern);
}

/** Lets `getOverrides` replace members of every connection made from now on. */
export function interceptConnections({ wearable: { link } }, getOverrides) {
  const { connectToDevice } = link;
  link.connectToDevice = async (deviceId, mode) => {
    const connection = await connectToDevice(deviceId, mode);
    return { ...connection, ...getOverrides(connection) };
  };
}

export const REPORT_INTERVAL_MS = 250;

/** Reports each distance in turn, as the wearable does while an object stays in range. */
export async function reportDistances(
  { wearable, clock },
  bearingDeg,
  distancesM
) {
  for (const distanceM of distancesM) {
    wearable.reportObstacle({ bearingDeg, distanceM });
    await clock.advanceTime(REPORT_INTERVAL_MS);
  }
}
