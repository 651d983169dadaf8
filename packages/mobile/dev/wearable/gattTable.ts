// What the simulated wearable does when each characteristic is read or written.
import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { utf8ToBytes } from '@noble/hashes/utils';
import { DEV_WEARABLE_SECRET } from '../../../server/dev/devKeys';
import { CHARACTERISTICS } from '../../src/wearable/protocol/characteristics';
import {
  readCode,
  START_HEADSET_PAIRING_CODE,
  type WearablePattern,
} from '../../src/wearable/protocol/packetFormat';
import {
  decodePattern,
  decodeSettings,
  encodeHeadsetState,
  encodeProof,
} from './codec';
import type { GattTable } from './gattConnection';
import type { WearableStore } from './wearableState';

interface GattTableOptions {
  store: WearableStore;
  serial: string;
  onPattern: (pattern: WearablePattern) => void;
  onHeadsetPairingRequest: () => void;
  onSmpPacket: (packet: Uint8Array) => void;
}

export function createGattTable({
  store,
  serial,
  onPattern,
  onHeadsetPairingRequest,
  onSmpPacket,
}: GattTableOptions): GattTable {
  const {
    batteryLevel,
    serialNumber,
    firmwareRevision,
    proof,
    headset,
    haptic,
    settings,
    smp,
  } = CHARACTERISTICS;
  return {
    read: {
      [batteryLevel.uuid]: () => Uint8Array.of(store.getState().batteryPercent),
      [serialNumber.uuid]: () => utf8ToBytes(serial),
      [firmwareRevision.uuid]: () =>
        utf8ToBytes(store.getState().firmwareVersion),
      // A real wearable stores only the result; the key stays at the factory.
      [proof.uuid]: () =>
        encodeProof(hmac(sha256, DEV_WEARABLE_SECRET, serial)),
      [headset.uuid]: () => encodeHeadsetState(store.getState().headsetState),
    },
    write: {
      [haptic.uuid]: packet => {
        const pattern = decodePattern(packet);
        if (pattern) onPattern(pattern);
      },
      [settings.uuid]: packet => {
        const decoded = decodeSettings(packet);
        if (decoded) store.setState({ settings: decoded });
      },
      [headset.uuid]: packet => {
        if (readCode(packet) === START_HEADSET_PAIRING_CODE)
          onHeadsetPairingRequest();
      },
    },
    writeWithoutResponse: { [smp.uuid]: onSmpPacket },
  };
}
