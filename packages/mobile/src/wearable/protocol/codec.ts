// Decodes the wearable's packets and encodes the phone's. A decoder returns
// null for a short, unknown or out-of-range packet, and never throws.
import { bytesToHex, bytesToUtf8 } from '@noble/hashes/utils';
import {
  wearableRegistrationSchema,
  type WearableRegistration,
  type WearableSettings,
} from '@noonward/shared';
import type { HeadsetState } from '../../stores/wearable';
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
  SHORT_PRESS_CODE,
  START_HEADSET_PAIRING_CODE,
  UNKNOWN_HEADING,
  type WearablePattern,
} from './packetFormat';

const PROOF_SIZE = 32;
const MAX_OBJECT_DISTANCE_M = 10;

export interface HeadingPacket {
  uptimeMs: number;
  /** Null while the wearable's compass is uncalibrated or disturbed. */
  magneticDeg: number | null;
  isObjectSensorWorking: boolean;
}

export interface ObjectPacket {
  uptimeMs: number;
  /** Clockwise from the direction that the body faces. */
  bearingDeg: number;
  distanceM: number;
}

export function decodeHeading(packet: Uint8Array): HeadingPacket | null {
  const payload = readPayload(packet, 7);
  if (!payload) return null;
  const centidegrees = payload.getUint16(4, LITTLE_ENDIAN);
  const magneticDeg =
    centidegrees === UNKNOWN_HEADING
      ? null
      : centidegrees / CENTIDEGREES_PER_DEGREE;
  if (magneticDeg !== null && magneticDeg >= 360) return null;
  return {
    uptimeMs: payload.getUint32(0, LITTLE_ENDIAN),
    magneticDeg,
    isObjectSensorWorking:
      (payload.getUint8(6) & OBJECT_SENSOR_WORKING_FLAG) !== 0,
  };
}

export function decodeObjectEvent(packet: Uint8Array): ObjectPacket | null {
  const payload = readPayload(packet, 8);
  if (!payload) return null;
  const bearingDeg =
    payload.getUint16(4, LITTLE_ENDIAN) / CENTIDEGREES_PER_DEGREE;
  const distanceM = payload.getUint16(6, LITTLE_ENDIAN) / CENTIMETRES_PER_METRE;
  if (bearingDeg >= 360 || distanceM > MAX_OBJECT_DISTANCE_M) return null;
  return {
    uptimeMs: payload.getUint32(0, LITTLE_ENDIAN),
    bearingDeg,
    distanceM,
  };
}

export function decodeButton(packet: Uint8Array): 'shortPress' | null {
  return readCode(packet) === SHORT_PRESS_CODE ? 'shortPress' : null;
}

export function decodeHeadsetState(packet: Uint8Array): HeadsetState | null {
  const code = readCode(packet);
  return code === null ? null : (HEADSET_STATES[code] ?? null);
}

/** The standard Battery Level: one byte, with no format byte. */
export function decodeBatteryLevel(packet: Uint8Array): number | null {
  return packet.length === 1 && packet[0] <= 100 ? packet[0] : null;
}

export function decodeIdentity(
  packets: Record<keyof WearableRegistration, Uint8Array>
): WearableRegistration | null {
  if (!readPayload(packets.proof, PROOF_SIZE)) return null;
  const result = wearableRegistrationSchema.safeParse({
    serial: bytesToUtf8(packets.serial),
    firmware: bytesToUtf8(packets.firmware),
    proof: bytesToHex(packets.proof.subarray(1, 1 + PROOF_SIZE)),
  });
  return result.data ?? null;
}

export function encodeSettings(settings: WearableSettings): Uint8Array {
  const distanceCm = Math.round(
    settings.objectAlertDistanceM * CENTIMETRES_PER_METRE
  );
  return buildPacket(4, payload => {
    payload.setUint8(0, settings.hapticLevel);
    payload.setUint8(1, Number(settings.objectAlerts));
    payload.setUint16(2, distanceCm, LITTLE_ENDIAN);
  });
}

export function encodePattern(pattern: WearablePattern): Uint8Array {
  return buildCodePacket(PATTERN_CODES[pattern]);
}

export function encodeHeadsetPairingRequest(): Uint8Array {
  return buildCodePacket(START_HEADSET_PAIRING_CODE);
}
