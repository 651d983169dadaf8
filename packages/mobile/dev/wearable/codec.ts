// The wearable's half of the packet codec in src/wearable/protocol.
import {
  normalizeBearing,
  wearableSettingsSchema,
  type WearableSettings,
} from '@noonward/shared';
import type { HeadsetState } from '../../src/stores/wearable';
import type {
  HeadingPacket,
  ObjectPacket,
} from '../../src/wearable/protocol/codec';
import {
  buildCodePacket,
  buildPacket,
  CENTIDEGREES_PER_DEGREE,
  CENTIMETRES_PER_METRE,
  HEADSET_STATES,
  LITTLE_ENDIAN,
  OBJECT_SENSOR_WORKING_FLAG,
  PATTERN_CODES,
  readCode,
  readPayload,
  UNKNOWN_HEADING,
  type WearablePattern,
} from '../../src/wearable/protocol/packetFormat';

function convertToCentidegrees(bearingDeg: number): number {
  const centidegrees = Math.round(
    normalizeBearing(bearingDeg) * CENTIDEGREES_PER_DEGREE
  );
  return centidegrees % (360 * CENTIDEGREES_PER_DEGREE);
}

export function encodeHeading({
  uptimeMs,
  magneticDeg,
  isObjectSensorWorking,
}: HeadingPacket): Uint8Array {
  const heading =
    magneticDeg === null ? UNKNOWN_HEADING : convertToCentidegrees(magneticDeg);
  return buildPacket(7, payload => {
    payload.setUint32(0, uptimeMs, LITTLE_ENDIAN);
    payload.setUint16(4, heading, LITTLE_ENDIAN);
    payload.setUint8(6, isObjectSensorWorking ? OBJECT_SENSOR_WORKING_FLAG : 0);
  });
}

export function encodeObjectEvent({
  uptimeMs,
  bearingDeg,
  distanceM,
}: ObjectPacket): Uint8Array {
  const distanceCm = Math.round(distanceM * CENTIMETRES_PER_METRE);
  return buildPacket(8, payload => {
    payload.setUint32(0, uptimeMs, LITTLE_ENDIAN);
    payload.setUint16(4, convertToCentidegrees(bearingDeg), LITTLE_ENDIAN);
    payload.setUint16(6, distanceCm, LITTLE_ENDIAN);
  });
}

export function encodeProof(proof: Uint8Array): Uint8Array {
  return buildPacket(proof.length, payload =>
    proof.forEach((byte, index) => payload.setUint8(index, byte))
  );
}

export function encodeHeadsetState(state: HeadsetState): Uint8Array {
  return buildCodePacket(HEADSET_STATES.indexOf(state));
}

export function decodeSettings(packet: Uint8Array): WearableSettings | null {
  const payload = readPayload(packet, 4);
  if (!payload) return null;
  const result = wearableSettingsSchema.safeParse({
    hapticLevel: payload.getUint8(0),
    objectAlerts: payload.getUint8(1) !== 0,
    objectAlertDistanceM:
      payload.getUint16(2, LITTLE_ENDIAN) / CENTIMETRES_PER_METRE,
  });
  return result.data ?? null;
}

export function decodePattern(packet: Uint8Array): WearablePattern | null {
  const patterns = Object.keys(PATTERN_CODES) as WearablePattern[];
  return (
    patterns.find(pattern => PATTERN_CODES[pattern] === readCode(packet)) ??
    null
  );
}
