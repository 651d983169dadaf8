// Guidance with the real position tracker and speech queue on a simulated phone,
// and a walker whose every fix the test controls.
import { getBearingDeg, getDistanceM, movePoint } from '@noonward/shared';
import { createGpsNoise } from '../../dev/walker/gpsNoise';
import { createGuidanceRunner } from '../../src/guidance/guidanceRunner';
import { createPermissionsManager } from '../../src/permissions/permissionsManager';
import { getDeclinationDeg } from '../../src/position/declination';
import { createPositionTracker } from '../../src/position/positionTracker';
import { createBackgroundExecution } from '../../src/services/backgroundExecution';
import { createSpeechQueue } from '../../src/speech/speechQueue';
import { createStores } from '../../src/stores';
import { getPointFromStart, LIBRARY, START } from '../support/fixedMaps';
import { createTestPhone, START_TIME_MS } from '../support/testPhone';

const SETTING_OFF_S = 15;

export async function createTestGuidance(phoneOptions) {
  const phone = createTestPhone(phoneOptions);
  const { devices } = phone;
  const stores = createStores();
  const routeRequests = [];
  const dependencies = {
    devices,
    stores,
    background: createBackgroundExecution(devices.foregroundService),
    permissions: createPermissionsManager({ devices, stores }),
    position: createPositionTracker({ devices, stores }),
    speech: createSpeechQueue({ devices, stores }),
    maps: {
      route: request =>
        new Promise((resolve, reject) =>
          routeRequests.push({ request, resolve, reject })
        ),
    },
    recordEvent: jest.fn(),
    onHaptic: jest.fn(),
    onArrival: jest.fn(),
  };
  const guidance = createGuidanceRunner(dependencies);
  await dependencies.permissions.restoreState();
  await guidance.restoreState();
  return {
    ...phone,
    ...dependencies,
    guidance,
    routeRequests,
    getState: stores.guidance.getState,
    findSpokenTexts: pattern =>
      phone.getSpokenTexts().filter(text => pattern.test(text)),
    clearOutput: () => phone.store.setState({ utterances: [], haptics: [] }),
    setOnline: isOnline => stores.system.setState({ isOnline }),
    changeSettings: changes =>
      stores.settings.setState(({ settings }) => ({
        settings: { ...settings, ...changes },
      })),
  };
}

/** Moves at 1 m/s with one fix a second. `overrides` replace fields of the fixes. */
export function createTestWalker(
  { clock, fixes, position },
  addNoise = createGpsNoise('Exact', 0)
) {
  const declinationDeg = getDeclinationDeg(START, START_TIME_MS);
  let point = getPointFromStart(0, 0);
  let bodyDeg = 0;
  let isWearableOn = false;

  function emitBodyHeading() {
    if (isWearableOn) position.setWearableHeading(bodyDeg - declinationDeg);
  }

  async function emitFix(speedMps, overrides) {
    emitBodyHeading();
    fixes.emit({
      ...addNoise({
        ...point,
        speedMps,
        courseDeg: bodyDeg,
        timeMs: clock.getTimeMs(),
      }),
      ...overrides,
    });
    await clock.advanceTime(1000);
  }

  async function standFor(durationS, overrides) {
    for (let second = 0; second < durationS; second++)
      await emitFix(0, overrides);
  }

  return {
    standFor,
    walkTo: async (eastM, northM, overrides) => {
      const target = getPointFromStart(eastM, northM);
      bodyDeg = getBearingDeg(point, target);
      for (
        let leftM = Math.round(getDistanceM(point, target)) - 1;
        leftM >= 0;
        leftM--
      ) {
        point = movePoint(target, leftM, bodyDeg + 180);
        await emitFix(1, overrides);
      }
    },
    jumpTo: (eastM, northM, durationS = 1, overrides) => {
      point = getPointFromStart(eastM, northM);
      return standFor(durationS, overrides);
    },
    /** Switches the wearable on, if it is off. */
    faceBearing: bearingDeg => {
      isWearableOn = true;
      bodyDeg = bearingDeg;
      emitBodyHeading();
    },
  };
}

/** Starts guidance, waits until the walker has heard how to set off, and clears the output. */
export async function startTestWalk(route, { settings, addNoise } = {}) {
  const app = await createTestGuidance();
  const walk = { ...app, ...createTestWalker(app, addNoise) };
  walk.changeSettings(settings);
  walk.guidance.startGuidance(LIBRARY, route);
  // Offsets the fixes from the runner's own tick, as on a phone.
  await walk.clock.advanceTime(900);
  await walk.standFor(SETTING_OFF_S);
  const settingOffTexts = walk.getSpokenTexts();
  walk.clearOutput();
  return { ...walk, settingOffTexts };
}
