// The packet codec, against the documented bytes and the wearable's half.
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils';
import fc from 'fast-check';
import {
  decodePattern,
  decodeSettings,
  encodeHeading,
  encodeHeadsetState,
  encodeObjectEvent,
  encodeProof,
} from '../../dev/wearable/codec';
import {
  decodeBatteryLevel,
  decodeButton,
  decodeHeading,
  decodeHeadsetState,
  decodeIdentity,
  decodeObjectEvent,
  encodePattern,
  encodeSettings,
} from '../../src/wearable/protocol/codec';
import {
  HEADSET_STATES,
  PATTERN_CODES,
} from '../../src/wearable/protocol/packetFormat';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

const uptimeMs = fc.integer({ min: 0, max: 2 ** 32 - 1 });
const bearingDeg = fc.nat(35_999).map(centidegrees => centidegrees / 100);
const heading = fc.record({
  uptimeMs,
  magneticDeg: fc.option(bearingDeg),
  isObjectSensorWorking: fc.boolean(),
});
const objectEvent = fc.record({
  uptimeMs,
  bearingDeg,
  distanceM: fc.nat(1000).map(distanceCm => distanceCm / 100),
});
const settings = fc.record({
  hapticLevel: fc.integer({ min: 1, max: 5 }),
  objectAlerts: fc.boolean(),
  objectAlertDistanceM: fc
    .integer({ min: 100, max: 400 })
    .map(distanceCm => distanceCm / 100),
});
// Half start with the valid format byte, so that they reach the field checks.
const randomPacket = fc.oneof(
  fc.uint8Array({ maxLength: 40, size: 'max' }),
  fc
    .uint8Array({ maxLength: 40, size: 'max' })
    .map(payload => Uint8Array.of(1, ...payload))
);

const IDENTITY_PACKETS = {
  serial: utf8ToBytes('NW000001'),
  firmware: utf8ToBytes('1.2.0'),
  proof: encodeProof(new Uint8Array(32).fill(0xab)),
};

describe('the documented examples', () => {
  test('decodes a heading', () => {
    expect(decodeHeading(hexToBytes('01e8030000282301'))).toEqual({
      uptimeMs: 1000,
      magneticDeg: 90,
      isObjectSensorWorking: true,
    });
  });

  test('decodes an object event', () => {
    expect(decodeObjectEvent(hexToBytes('01e8030000e8809600'))).toEqual({
      uptimeMs: 1000,
      bearingDeg: 330,
      distanceM: 1.5,
    });
  });

  test('encodes the settings', () => {
    const packet = encodeSettings({
      hapticLevel: 3,
      objectAlerts: true,
      objectAlertDistanceM: 2,
    });
    expect(bytesToHex(packet)).toBe('010301c800');
  });
});

describe('round trips', () => {
  test.each([
    ['heading', heading, encodeHeading, decodeHeading],
    ['object event', objectEvent, encodeObjectEvent, decodeObjectEvent],
    ['settings record', settings, encodeSettings, decodeSettings],
    [
      'haptic pattern',
      fc.constantFrom(...Object.keys(PATTERN_CODES)),
      encodePattern,
      decodePattern,
    ],
    [
      'headset state',
      fc.constantFrom(...HEADSET_STATES),
      encodeHeadsetState,
      decodeHeadsetState,
    ],
  ])('keeps any %s', (_name, values, encode, decode) => {
    fc.assert(
      fc.property(values, value => {
        expect(decode(encode(value))).toEqual(value);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe.each([
  ['heading', heading, encodeHeading, decodeHeading],
  ['object event', objectEvent, encodeObjectEvent, decodeObjectEvent],
])('a changed %s packet', (_name, values, encode, decode) => {
  const [value] = fc.sample(values, PROPERTY_OPTIONS);
  const packet = encode(value);

  test('is ignored when cut short at any byte', () => {
    const results = Array.from(packet, (_, length) =>
      decode(packet.subarray(0, length))
    );
    expect(results.filter(result => result !== null)).toEqual([]);
  });

  test('is ignored when its format is unknown', () => {
    expect(decode(Uint8Array.of(2, ...packet.subarray(1)))).toBeNull();
  });

  test('is read when later firmware appends a field', () => {
    expect(decode(Uint8Array.of(...packet, 9, 9))).toEqual(value);
  });
});

describe('random bytes', () => {
  test.each([
    [
      'heading',
      decodeHeading,
      ({ magneticDeg }) => magneticDeg === null || magneticDeg < 360,
    ],
    [
      'object event',
      decodeObjectEvent,
      event => event.bearingDeg < 360 && event.distanceM <= 10,
    ],
    ['button press', decodeButton, press => press === 'shortPress'],
    ['battery level', decodeBatteryLevel, percent => percent <= 100],
    [
      'headset state',
      decodeHeadsetState,
      state => HEADSET_STATES.includes(state),
    ],
    [
      'serial',
      serial => decodeIdentity({ ...IDENTITY_PACKETS, serial }),
      ({ serial }) => /^NW\d{6}$/.test(serial),
    ],
  ])('decode to null or a valid %s', (_name, decode, isValid) => {
    fc.assert(
      fc.property(randomPacket, packet => {
        const value = decode(packet);
        return value === null || isValid(value);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('the identity', () => {
  test('gives the proof in hex', () => {
    expect(decodeIdentity(IDENTITY_PACKETS)).toEqual({
      serial: 'NW000001',
      firmware: '1.2.0',
      proof: 'ab'.repeat(32),
    });
  });

  test('is rejected when the proof is short', () => {
    expect(
      decodeIdentity({
        ...IDENTITY_PACKETS,
        proof: encodeProof(new Uint8Array(31)),
      })
    ).toBeNull();
  });
});
