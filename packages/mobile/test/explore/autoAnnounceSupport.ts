// A signed-in runtime with auto-announce on, whose fixes the test supplies.
import { createFixedMaps, getPointFromStart } from '../support/fixedMaps';
import { startTestRuntime } from '../support/testRuntime';

export async function startAutoAnnounce(places) {
  const app = await startTestRuntime({ maps: createFixedMaps(places) });
  const { clock, phone, runtime } = app;
  app.walker.store.setState({ gps: 'Lost' });
  const account = app.backend.seedAccount();
  await runtime.account.signIn(account);
  await clock.advanceTime(10_000);
  phone.store.setState({ utterances: [] });
  await runtime.placeAnnouncer.setAutoAnnounce(true);
  let northM = 0;

  /** Emits one fix a second while moving due north at `speedMps`. */
  async function moveNorth(durationS, { speedMps = 1.2, accuracyM = 5 } = {}) {
    for (let second = 0; second < durationS; second++) {
      northM += speedMps;
      phone.fixes.emit({
        ...getPointFromStart(0, northM),
        accuracyM,
        speedMps,
        courseDeg: 0,
        timeMs: clock.getTimeMs(),
      });
      await clock.advanceTime(1000);
    }
  }

  return {
    ...app,
    account,
    moveNorth,
    standStill: durationS => moveNorth(durationS, { speedMps: 0 }),
    isOn: () => runtime.stores.explore.getState().isAutoAnnounceOn,
    getStartTimesMs: () =>
      phone.store.getState().utterances.map(({ startMs }) => startMs),
    getNearbyRequestCount: () =>
      app.backend.requests.filter(({ path }) => path === '/maps/nearby').length,
  };
}
