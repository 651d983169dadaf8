// A simulated shoulder wearable that speaks the protocol of docs/wearable.md
// byte for byte, so the app's real codec and link logic run against it.
import { DEFAULT_WEARABLE_SETTINGS } from '@noonward/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../src/devices/clock';
import type {
  Characteristic,
  WearableLink,
} from '../../src/devices/wearableLink';
import { splitIntoPackets } from '../../src/wearable/firmware/smpFrames';
import { CHARACTERISTICS } from '../../src/wearable/protocol/characteristics';
import {
  buildCodePacket,
  SHORT_PRESS_CODE,
} from '../../src/wearable/protocol/packetFormat';
import { createFactoryFlash, runBootloader, type Flash } from './bootloader';
import { encodeHeading, encodeHeadsetState, encodeObjectEvent } from './codec';
import { createGattTable } from './gattTable';
import { createSimulatedHeadset } from './headset';
import { createImageManagement } from './imageManagement';
import { createObjectSensor, type ObjectSensor } from './objectSensor';
import { createSimulatedRadio } from './radio';
import { createSmpServer } from './smpServer';
import {
  createWearableStore,
  watchField,
  type SimulatedWearableState,
  type Vibration,
  type WearableStore,
} from './wearableState';

const HEADING_INTERVAL_MS = 200;
// Lets the response to the reset command leave first.
const RESET_DELAY_MS = 250;
const RESTART_DURATION_MS = 3000;
const GARBLED_PACKET = Uint8Array.of(0xde, 0xad, 0xbe, 0xef);

export interface SimulatedWearable extends ObjectSensor {
  link: WearableLink;
  store: WearableStore;
  flash: StoreApi<Flash>;
  pressButton: () => void;
  connectHeadset: () => void;
  dropConnection: () => void;
  sendNotification: (
    characteristic: Characteristic,
    packet: Uint8Array
  ) => void;
  sendGarbledPacket: () => void;
}

interface SimulatedWearableOptions {
  clock: Clock;
  serial?: string;
  initialState?: Partial<SimulatedWearableState>;
}

export function createSimulatedWearable({
  clock,
  serial = 'NW000001',
  initialState = {},
}: SimulatedWearableOptions): SimulatedWearable {
  const store = createWearableStore(initialState);
  const flash = createStore(() =>
    createFactoryFlash(store.getState().firmwareVersion)
  );
  const radio = createSimulatedRadio(store, clock, serial);
  const headset = createSimulatedHeadset(store, clock);
  let timers: CancelTimer[] = [];
  let bootTimeMs = 0;

  function getUptimeMs(): number {
    return clock.getTimeMs() - bootTimeMs;
  }

  function sendNotification(
    characteristic: Characteristic,
    packet: Uint8Array
  ): void {
    radio.getConnection()?.sendNotification(characteristic, packet);
  }

  function sendHeading(): void {
    const { headingDeg, isObjectSensorWorking } = store.getState();
    const heading = {
      uptimeMs: getUptimeMs(),
      magneticDeg: headingDeg,
      isObjectSensorWorking,
    };
    sendNotification(CHARACTERISTICS.heading, encodeHeading(heading));
  }

  function playVibration(pattern: Vibration['pattern']): void {
    store.setState(({ vibrations, settings }) => ({
      vibrations: [
        ...vibrations,
        { pattern, level: settings.hapticLevel, timeMs: clock.getTimeMs() },
      ],
    }));
  }

  function sendSmpFrame(bytes: Uint8Array): void {
    const connection = radio.getConnection();
    if (!connection) return;
    for (const packet of splitIntoPackets(
      bytes,
      connection.central.maxWriteByteCount
    )) {
      connection.sendNotification(CHARACTERISTICS.smp, packet);
    }
  }

  function stopFirmware(): void {
    timers.forEach(cancelTimer => cancelTimer());
    timers = [];
    radio.setPeripheral(null);
  }

  function restartFirmware(): void {
    stopFirmware();
    timers.push(clock.startTimeout(startFirmware, RESTART_DURATION_MS));
  }

  function startFirmware(): void {
    flash.setState(runBootloader);
    // A crash resets the wearable, and that boot reverts an unconfirmed image.
    if (store.getState().isNextImageFaulty) flash.setState(runBootloader);
    store.setState({
      firmwareVersion: flash.getState().primary.version,
      settings: DEFAULT_WEARABLE_SETTINGS,
    });
    bootTimeMs = clock.getTimeMs();
    timers.push(clock.startInterval(sendHeading, HEADING_INTERVAL_MS));

    const imageManagement = createImageManagement(flash);
    radio.setPeripheral(() =>
      createGattTable({
        store,
        serial,
        onPattern: playVibration,
        onHeadsetPairingRequest: headset.startPairing,
        onSmpPacket: createSmpServer({
          clock,
          imageManagement,
          sendFrame: sendSmpFrame,
          onResetRequest: () =>
            timers.push(clock.startTimeout(restartFirmware, RESET_DELAY_MS)),
        }),
      })
    );
  }

  watchField(store, 'isPoweredOn', isPoweredOn =>
    isPoweredOn ? startFirmware() : stopFirmware()
  );
  watchField(store, 'headingDeg', sendHeading);
  watchField(store, 'batteryPercent', percent =>
    sendNotification(CHARACTERISTICS.batteryLevel, Uint8Array.of(percent))
  );
  watchField(store, 'headsetState', state =>
    sendNotification(CHARACTERISTICS.headset, encodeHeadsetState(state))
  );
  if (store.getState().isPoweredOn) startFirmware();

  return {
    store,
    flash,
    sendNotification,
    link: radio.link,
    dropConnection: radio.dropConnection,
    connectHeadset: headset.connectHeadset,
    pressButton: () =>
      sendNotification(
        CHARACTERISTICS.button,
        buildCodePacket(SHORT_PRESS_CODE)
      ),
    ...createObjectSensor(store, clock, obstacle => {
      playVibration('obstacle');
      const packet = encodeObjectEvent({
        ...obstacle,
        uptimeMs: getUptimeMs(),
      });
      sendNotification(CHARACTERISTICS.objectEvent, packet);
    }),
    sendGarbledPacket: () =>
      Object.values(CHARACTERISTICS).forEach(characteristic =>
        sendNotification(characteristic, GARBLED_PACKET)
      ),
  };
}
