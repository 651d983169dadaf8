// The MCUboot image parser and the order of firmware versions.
import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareFirmwareVersions, parseMcubootImage } from '../src';

// Written by imgtool 2.5.2 with an ECDSA P-256 key, version 2.1.300+7, a 64-byte
// header and a security counter, which adds a protected TLV area.
const IMAGE = Buffer.from(
  'PbjzlgAAAABAAAwACAAAAAAAAAACASwBBwAAAAAAAAD//////////////////////////////////////////2Zpcm13YXJlCGkMAFAABAAFAAAAB2mXABAAIACe1mxJDwUYT7gwYcCXQ0j/UhviBYant8BHy7u8OJRzkAEAIAAvflDXSAuzRaU4OV+EvZzIpZeAjal/CbdrQzNPRD/xGCIARwAwRQIhANwCj7JuRfJ7ms9wlWcc20D7KYpVujfM8EHHym6FsR7DAiAXHz1l5JVZxytaOJ6dsTzeZcQZvI7OOlbh1qFup+NcUg==',
  'base64'
);

test("an image from imgtool has imgtool's version, algorithms and size", () => {
  expect(parseMcubootImage(IMAGE)).toMatchObject({
    version: '2.1.300.7',
    hash: { algorithm: 'sha256' },
    signature: { algorithm: 'ecdsa' },
    size: IMAGE.length,
  });
});

test('the hash TLV is the hash of hashedBytes, in a view at any offset', () => {
  const view = Uint8Array.of(0, 0, 0, ...IMAGE).subarray(3);

  const { hashedBytes, hash } = parseMcubootImage(view);

  expect(createHash('sha256').update(hashedBytes).digest()).toEqual(
    Buffer.from(hash.value)
  );
});

test('an image truncated at any byte is refused', () => {
  for (let size = 0; size < IMAGE.length; size++) {
    expect(() => parseMcubootImage(IMAGE.subarray(0, size))).toThrow(
      /MCUboot image header|truncated/
    );
  }
});

test('a corrupted image is never read out of bounds', () => {
  const edits = fc.array(fc.tuple(fc.nat(IMAGE.length - 1), fc.nat(255)));
  fc.assert(
    fc.property(edits, byteEdits => {
      const bytes = Uint8Array.from(IMAGE);
      for (const [offset, value] of byteEdits) bytes[offset] = value;
      try {
        return parseMcubootImage(bytes).size <= bytes.length;
      } catch (error) {
        return error.constructor === Error;
      }
    }),
    { seed: 1, numRuns: 2000 }
  );
});

test.each([
  ['1.10.0', '1.9.0', 1],
  ['1.2.0', '2.0.0', -1],
  ['1.2.0.1', '1.2.0', 1],
  ['1.2.0+4', '1.2.0.4', 0],
  ['unknown', '0.0.1', -1],
])('%s compares to %s as %i', (first, second, expected) => {
  expect(Math.sign(compareFirmwareVersions(first, second))).toBe(expected);
});
