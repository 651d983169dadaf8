// The framing and the field values that every packet of the Noonward service
// shares. A packet is a format byte followed by a little-endian payload.
import { createView } from '@noble/hashes/utils';
import type { HapticPattern } from '../../devices/haptics';
import type { HeadsetState } from '../../stores/wearable';

const PACKET_FORMAT = 1;

export const LITTLE_ENDIAN = true;
export const CENTIDEGREES_PER_DEGREE = 100;
export const CENTIMETRES_PER_METRE = 100;

export const UNKNOWN_HEADING = 0xffff;
export const OBJECT_SENSOR_WORKING_FLAG = 0x01;
export const SHORT_PRESS_CODE = 1;
export const START_HEADSET_PAIRING_CODE = 1;

/** 'preview' lets the user feel a new haptic level. */
export type WearablePattern = HapticPattern | 'preview';

export const PATTERN_CODES: Record<WearablePattern, number> = {
  left: 1,
  right: 2,
  ahead: 3,
  crossing: 4,
  offRoute: 5,
  arrival: 6,
  aligned: 7,
  listening: 8,
  preview: 9,
};

/** Indexed by the code in the packet. */
export const HEADSET_STATES: HeadsetState[] = [
  'unpaired',
  'discoverable',
  'disconnected',
  'connected',
];

export function buildPacket(
  payloadSize: number,
  writePayload: (payload: DataView) => void
): Uint8Array {
  const packet = new Uint8Array(1 + payloadSize);
  packet[0] = PACKET_FORMAT;
  writePayload(createView(packet.subarray(1)));
  return packet;
}

export function buildCodePacket(code: number): Uint8Array {
  return Uint8Array.of(PACKET_FORMAT, code);
}

/**
 * Returns null for a short packet or an unknown format. Bytes after
 * `payloadSize` are allowed, so that later firmware can append fields.
 */
export function readPayload(
  packet: Uint8Array,
  payloadSize: number
): DataView | null {
  if (packet.length < 1 + payloadSize || packet[0] !== PACKET_FORMAT)
    return null;
  return createView(packet.subarray(1));
}

export function readCode(packet: Uint8Array): number | null {
  return readPayload(packet, 1)?.getUint8(0) ?? null;
}
