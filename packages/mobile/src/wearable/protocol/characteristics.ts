// The wearable's GATT services and characteristics, as in docs/wearable.md.
import type { Characteristic } from '../../devices/wearableLink';

function expandStandardUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function expandNoonwardUuid(shortUuid: string): string {
  return `6dba${shortUuid}-aa9f-4adc-ba3c-9206207580d9`;
}

export const NOONWARD_SERVICE_UUID = expandNoonwardUuid('0001');
const BATTERY_SERVICE_UUID = expandStandardUuid('180f');
const DEVICE_INFORMATION_SERVICE_UUID = expandStandardUuid('180a');

function defineNoonwardCharacteristic(shortUuid: string): Characteristic {
  return {
    serviceUuid: NOONWARD_SERVICE_UUID,
    uuid: expandNoonwardUuid(shortUuid),
  };
}

export const CHARACTERISTICS = {
  batteryLevel: {
    serviceUuid: BATTERY_SERVICE_UUID,
    uuid: expandStandardUuid('2a19'),
  },
  serialNumber: {
    serviceUuid: DEVICE_INFORMATION_SERVICE_UUID,
    uuid: expandStandardUuid('2a25'),
  },
  firmwareRevision: {
    serviceUuid: DEVICE_INFORMATION_SERVICE_UUID,
    uuid: expandStandardUuid('2a26'),
  },
  heading: defineNoonwardCharacteristic('0002'),
  objectEvent: defineNoonwardCharacteristic('0003'),
  button: defineNoonwardCharacteristic('0004'),
  haptic: defineNoonwardCharacteristic('0005'),
  settings: defineNoonwardCharacteristic('0006'),
  proof: defineNoonwardCharacteristic('0007'),
  headset: defineNoonwardCharacteristic('0008'),
  smp: {
    serviceUuid: '8d53dc1d-1db7-4cd3-868b-8a527460aa84',
    uuid: 'da2e7828-fbce-4e01-ae9e-261174997c48',
  },
} satisfies Record<string, Characteristic>;
