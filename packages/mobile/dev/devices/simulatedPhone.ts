// Assembles the simulated devices into one phone. It has one app process: to
// simulate a restart, create a new phone on the same storage.
import type { HostInstance } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Devices } from '../../src/devices';
import type { Clock } from '../../src/devices/clock';
import { createEmitter, type Emitter } from '../../src/devices/emitter';
import type { CompassReading, Fix } from '../../src/devices/sensors';
import type { NotificationAction } from '../../src/devices/system';
import {
  createSimulatedListener,
  createSimulatedScreenReader,
  createSimulatedSpeaker,
} from './audio';
import {
  createPhoneStore,
  createWatcher,
  type PhoneState,
  type PhoneStore,
} from './phoneState';
import {
  createSimulatedKeychain,
  createSimulatedStorage,
  type StorageBacking,
} from './storage';
import { createSimulatedSystem } from './system';

const CALIBRATED_ACCURACY_DEG = 10;
const UNCALIBRATED_ACCURACY_DEG = 180;

export interface SimulatedPhone {
  /** Everything except the Bluetooth link, which the simulated wearable supplies. */
  devices: Omit<Devices, 'wearableLink'>;
  store: PhoneStore;
  /** A sensor is running while its emitter has a listener. */
  fixes: Emitter<Fix>;
  compassReadings: Emitter<CompassReading>;
  notificationActions: Emitter<NotificationAction>;
  focusMoves: Emitter<HostInstance>;
}

export function createSimulatedPhone(
  clock: Clock,
  backing: StorageBacking,
  initialState: Partial<PhoneState> = {}
): SimulatedPhone {
  const store = createPhoneStore(initialState);
  const fixes = createEmitter<Fix>();
  const compassReadings = createEmitter<CompassReading>();
  const notificationActions = createEmitter<NotificationAction>();
  const focusMoves = createEmitter<HostInstance>();

  function emitCompassReading(): void {
    const { compassDeg: magneticDeg, isCompassCalibrated } = store.getState();
    if (magneticDeg === null) return;
    compassReadings.emit({
      magneticDeg,
      accuracyDeg: isCompassCalibrated
        ? CALIBRATED_ACCURACY_DEG
        : UNCALIBRATED_ACCURACY_DEG,
    });
  }
  const watchCompassChange = createWatcher(store, state => state.compassDeg);
  const watchCalibration = createWatcher(
    store,
    state => state.isCompassCalibrated
  );
  watchCompassChange(emitCompassReading);
  watchCalibration(emitCompassReading);

  const devices: SimulatedPhone['devices'] = {
    ...createSimulatedSystem(store, notificationActions.subscribe),
    appInfo: { appVersion: '0.1.0', osVersion: 'Simulator 1' },
    clock,
    haptics: {
      playPattern: pattern =>
        store.setState(({ haptics }) => ({
          haptics: [...haptics, { pattern, timeMs: clock.getTimeMs() }],
        })),
    },
    heading: {
      watchCompass: listener => {
        const unsubscribe = compassReadings.subscribe(listener);
        emitCompassReading();
        return unsubscribe;
      },
    },
    keychain: createSimulatedKeychain(backing),
    listener: createSimulatedListener(store, clock),
    location: { watchFixes: fixes.subscribe },
    random: { createUuid: () => createUuid() },
    screenReader: createSimulatedScreenReader(store, clock, focusMoves.emit),
    speaker: createSimulatedSpeaker(store, clock),
    storage: createSimulatedStorage(backing),
  };
  const watchListening = createWatcher(store, state => state.isListening);
  watchListening(isListening => {
    if (isListening) devices.haptics.playPattern('listening');
  });

  return {
    devices,
    store,
    fixes,
    compassReadings,
    notificationActions,
    focusMoves,
  };
}
