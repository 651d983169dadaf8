// Builds an MCUboot image signed with the dev key, laid out as `imgtool sign` writes it.
import {
  createHash,
  createPrivateKey,
  createPublicKey,
  sign,
} from 'node:crypto';
import {
  MCUBOOT_HEADER_OFFSETS,
  MCUBOOT_IMAGE_MAGIC,
  MCUBOOT_TLV_AREA_MAGIC,
  MCUBOOT_TLV_TYPES,
} from '@noonward/shared';
import {
  DEV_FIRMWARE_PRIVATE_KEY_HEX,
  DEV_FIRMWARE_PUBLIC_KEY_HEX,
} from './devKeys';

/** Newer than the version that the simulated wearable starts with. */
const SAMPLE_FIRMWARE_VERSION = '1.3.0';
const SAMPLE_BODY_SIZE = 24 * 1024;
const HEADER_SIZE = 32;
const TLV_PREFIX_SIZE = 4;

function encodeHeader(version: string, bodySize: number): Buffer {
  const [major, minor, revision, build = 0] = version.split('.').map(Number);
  const offsets = MCUBOOT_HEADER_OFFSETS;
  const header = Buffer.alloc(HEADER_SIZE);
  header.writeUInt32LE(MCUBOOT_IMAGE_MAGIC, offsets.magic);
  header.writeUInt16LE(HEADER_SIZE, offsets.headerSize);
  header.writeUInt32LE(bodySize, offsets.bodySize);
  header.writeUInt8(major, offsets.major);
  header.writeUInt8(minor, offsets.minor);
  header.writeUInt16LE(revision, offsets.revision);
  header.writeUInt32LE(build, offsets.build);
  return header;
}

function encodeTlv(tag: number, value: Buffer, size = value.length): Buffer {
  const prefix = Buffer.alloc(TLV_PREFIX_SIZE);
  prefix.writeUInt16LE(tag, 0);
  prefix.writeUInt16LE(size, 2);
  return Buffer.concat([prefix, value]);
}

function computeSha256(bytes: Buffer): Buffer {
  return createHash('sha256').update(bytes).digest();
}

function encodeSignedTlvArea(hash: Buffer): Buffer {
  const privateKey = createPrivateKey({
    format: 'jwk',
    key: {
      kty: 'OKP',
      crv: 'Ed25519',
      d: Buffer.from(DEV_FIRMWARE_PRIVATE_KEY_HEX, 'hex').toString('base64url'),
      x: Buffer.from(DEV_FIRMWARE_PUBLIC_KEY_HEX, 'hex').toString('base64url'),
    },
  });
  const publicKey = createPublicKey(privateKey).export({
    type: 'spki',
    format: 'der',
  });
  const tlvs = Buffer.concat([
    encodeTlv(MCUBOOT_TLV_TYPES.sha256, hash),
    encodeTlv(MCUBOOT_TLV_TYPES.keyHash, computeSha256(publicKey)),
    // MCUboot's Ed25519 signature is over the hash, not over the image.
    encodeTlv(MCUBOOT_TLV_TYPES.ed25519, sign(null, hash, privateKey)),
  ]);
  return encodeTlv(MCUBOOT_TLV_AREA_MAGIC, tlvs, TLV_PREFIX_SIZE + tlvs.length);
}

export function buildSampleFirmware(
  version = SAMPLE_FIRMWARE_VERSION,
  bodySize = SAMPLE_BODY_SIZE
): Buffer {
  const hashedBytes = Buffer.concat([
    encodeHeader(version, bodySize),
    Buffer.alloc(bodySize, `Noonward sample firmware ${version}\n`),
  ]);
  return Buffer.concat([
    hashedBytes,
    encodeSignedTlvArea(computeSha256(hashedBytes)),
  ]);
}
